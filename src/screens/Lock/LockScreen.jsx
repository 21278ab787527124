import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { unlockVault } from '../../features/Lock/lockThunks';
import { useBackButton } from '../../hooks/useBackButton';
import { useTask } from '../../hooks/useTask';
import { BrandBackdrop } from './BrandBackdrop';

export function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const task = useTask();
  const requestUnlock = (options) => task.runTask(() => dispatch(unlockVault(options)));

  // The hidden navigator must receive neither the back button nor keystrokes.
  useBackButton(BackHandler.exitApp);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <BrandBackdrop>
      <ErrorNotice error={task.error} />
      <Button
        variant="brand"
        icon="finger-print"
        label={t(task.error?.code === 'vault_read_failed' ? 'common.retry' : 'lock.unlock')}
        isPending={task.isPending}
        onPress={requestUnlock}
      />
      <Button
        variant="dark"
        icon="shield-checkmark"
        label={t('lock.unlockToOfficerMode')}
        onPress={() => requestUnlock({ opensOfficerMode: true })}
      />
      <View className="flex-row items-center justify-center gap-1.5 py-1">
        <Icon name="lock-closed" size={14} color="onDarkMuted" />
        <AppText variant="caption" color="onDarkMuted" className="shrink text-center">
          {t('lock.encrypted')}
        </AppText>
      </View>
    </BrandBackdrop>
  );
}
