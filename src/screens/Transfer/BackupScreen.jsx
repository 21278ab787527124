import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TaskButton } from '../../components/TaskButton';
import { createBackup } from '../../features/Transfer/backupThunks';
import { selectRecords } from '../../features/Vault/recordsSlice';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTask } from '../../hooks/useTask';
import { formatInstantDate } from '../../utils/formatDates';
import { BackupReady } from './BackupReady';

export function BackupScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const {
    vehicles,
    documents,
    backup: { savedAt },
  } = useSelector(selectRecords);
  const task = useTask();
  const [backup, setBackup] = useState(null);
  useKeepAwake(task.isPending);

  if (backup) return <BackupReady backup={backup} />;

  const footer = (
    <TaskButton
      task={task}
      icon="save-outline"
      label={t('backup.create')}
      progressLabel={t(task.progress?.isVerifying ? 'transfer.verifying' : 'transfer.encrypting')}
      progressUnit="file"
      onPress={() =>
        task.runTask(async (options) => setBackup(await dispatch(createBackup(options))))
      }
    />
  );
  return (
    <Screen title={t('settings.Backup.title')} footer={footer}>
      <EmptyState icon="save" title={t('backup.introTitle')} message={t('backup.introMessage')} />
      <RowCard>
        <DetailRow label={t('transfer.vehicles')} value={vehicles.length} />
        <DetailRow label={t('transfer.documents')} value={documents.length} />
        <DetailRow
          label={t('backup.last')}
          value={savedAt ? formatInstantDate(savedAt) : t('backup.never')}
        />
      </RowCard>
    </Screen>
  );
}
