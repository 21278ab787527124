import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { deferredRouteOpened, selectDeferredRoute } from '../../features/Routing/routingSlice';
import { EraseVaultButton } from '../Settings/EraseVaultButton';

export function VaultUnreadableScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const deferredRoute = useSelector(selectDeferredRoute);

  // The user may have launched Criss by opening their backup file.
  function openRestore() {
    const hasIncomingPackage = deferredRoute?.name === 'ImportPackage';
    navigation.navigate('ImportPackage', hasIncomingPackage ? deferredRoute.params : undefined);
    if (hasIncomingPackage) dispatch(deferredRouteOpened());
  }

  const footer = (
    <>
      <Button icon="download-outline" label={t('unreadable.restore')} onPress={openRestore} />
      <EraseVaultButton message={t('unreadable.eraseMessage')} />
    </>
  );
  return (
    <Screen title={t('app.name')} hasBackButton={false} footer={footer}>
      <EmptyState
        icon="key"
        tone="error"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
      />
    </Screen>
  );
}
