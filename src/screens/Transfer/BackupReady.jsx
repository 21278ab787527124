import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { CheckRow } from '../../components/form/CheckRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SecretCard } from '../../components/SecretCard';
import { TaskButton } from '../../components/TaskButton';
import { confirmBackupSaved } from '../../features/Transfer/backupThunks';
import { sharePackage } from '../../features/Transfer/exportPackage';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';

export function BackupReady({ backup }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const shareTask = useTask();
  const confirmTask = useTask();
  const [hasShared, setHasShared] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  const shareFile = () =>
    shareTask.runTask(async () => {
      await dispatch(sharePackage(backup.uri));
      setHasShared(true);
    });
  const finishBackup = () =>
    confirmTask.runTask(async () => {
      await dispatch(confirmBackupSaved(backup));
      showSuccess(t('backup.done'));
      navigation.goBack();
    });

  const shareButton = (
    <TaskButton
      task={shareTask}
      variant={hasShared ? 'secondary' : 'primary'}
      icon="share-outline"
      label={t('backup.saveFile')}
      onPress={shareFile}
    />
  );
  // The share sheet also resolves on cancel, so only the user can say that the file was saved.
  const confirmation = (
    <>
      <RowCard>
        <CheckRow
          title={t('backup.confirmation')}
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
        />
      </RowCard>
      <TaskButton
        task={confirmTask}
        label={t('backup.finish')}
        isDisabled={!isConfirmed}
        onPress={finishBackup}
      />
    </>
  );

  return (
    <Screen title={t('backup.readyTitle')} footer={hasShared ? confirmation : shareButton}>
      <Notice tone="success" title={t('backup.verified')} />
      <SecretCard
        label={t('fields.recoveryCode')}
        secret={backup.recoveryCode}
        message={t('backup.codeMessage')}
      />
      <Card>
        <AppText color="textMuted">{t('backup.fileMessage')}</AppText>
        {hasShared && shareButton}
      </Card>
    </Screen>
  );
}
