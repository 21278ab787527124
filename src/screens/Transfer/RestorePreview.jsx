import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TaskButton } from '../../components/TaskButton';
import { selectHasRecords } from '../../features/Lock/lockSlice';
import { planRestore } from '../../features/Transfer/planRestore';
import { restoreBackup } from '../../features/Transfer/restoreBackup';
import { selectRecords } from '../../features/Vault/recordsSlice';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { formatInstantDate } from '../../utils/formatDates';

const RECORD_KINDS = ['vehicles', 'documents', 'passes'];

export function RestorePreview({ contents }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const records = useSelector(selectRecords);
  const isVaultReadable = useSelector(selectHasRecords);
  const { manifest } = contents;
  const [plan] = useState(() => (isVaultReadable ? planRestore(records, manifest) : manifest));
  const task = useTask();
  useKeepAwake(task.isPending);

  const handleRestore = () =>
    task.runTask(async (options) => {
      await dispatch(restoreBackup(contents, options));
      showSuccess(t('restore.done'));
      // Restoring an unreadable vault replaces this navigator with the app's own.
      if (isVaultReadable) navigation.popTo('Tabs', { screen: 'Garage' });
    });

  return (
    <Screen
      title={t('restore.title')}
      footer={
        <TaskButton
          task={task}
          icon="download-outline"
          label={t('restore.confirm')}
          progressLabel={t('restore.restoring')}
          progressUnit="file"
          onPress={handleRestore}
        />
      }
    >
      <EmptyState
        icon="save"
        title={t('restore.madeOn', { date: formatInstantDate(manifest.createdAt) })}
        message={t('restore.message')}
      />
      <RowCard>
        {RECORD_KINDS.map((kind) => (
          <DetailRow
            key={kind}
            label={t(`transfer.${kind}`)}
            value={t('restore.missingCount', {
              missing: plan[kind].length,
              total: manifest[kind].length,
            })}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
