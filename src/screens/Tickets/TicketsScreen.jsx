import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ScrollContent } from '../../components/Screen';
import { selectIsOnline } from '../../features/Device/deviceSlice';
import { selectLicence } from '../../features/Tickets/ticketSelectors';
import { TicketList } from './TicketList';

export function TicketsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const licence = useSelector(selectLicence);
  const isOnline = useSelector(selectIsOnline);

  if (licence) return <TicketList licence={licence} alertMessageId={route.params?.messageId} />;
  return (
    <HeroScreen title={t('tabs.Tickets')}>
      <ScrollContent>
        <EmptyState
          icon="receipt"
          title={t('tickets.emptyTitle')}
          message={t('tickets.emptyMessage')}
        >
          <OfflineNotice message={t('licence.offline')} />
          <Button
            icon="add"
            label={t('tickets.addLicence')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Licence')}
          />
        </EmptyState>
      </ScrollContent>
    </HeroScreen>
  );
}
