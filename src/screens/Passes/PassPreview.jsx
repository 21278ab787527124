import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card, Divider } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { PagePreview } from '../../components/documents/PagePreview';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { TaskButton } from '../../components/TaskButton';
import { ValueColumns } from '../../components/ValueColumns';
import { VehicleRow } from '../../components/VehicleRow';
import { selectIsOnline } from '../../features/Device/deviceSlice';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { createPass } from '../../features/Passes/passThunks';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { formatInstant } from '../../utils/formatDates';

export function PassPreview({ vehicle, documents, values, page, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const isOnline = useSelector(selectIsOnline);
  const task = useTask();
  useKeepAwake(task.isPending);
  const documentNames = documents
    .filter(({ id }) => values.documentIds.includes(id))
    .map(getDocumentName);

  const handleCreate = () =>
    task.runTask(async (options) => {
      const passId = await dispatch(createPass(values, options));
      showSuccess(t('passForm.created'));
      navigation.replace('Pass', { passId });
    });

  const footer = (
    <TaskButton
      task={task}
      icon="qr-code-outline"
      label={t('passForm.create')}
      progressLabel={t(task.progress?.isUploading ? 'passForm.uploading' : 'passForm.watermarking')}
      isDisabled={!isOnline}
      onPress={handleCreate}
    />
  );
  return (
    <Screen title={t('passForm.previewTitle')} footer={footer}>
      <DiscardGuard onBack={onBack} />
      <OfflineNotice message={t('passForm.offline')} />
      <Card>
        <VehicleRow vehicle={vehicle} />
        <Divider />
        <ValueColumns
          columns={[
            { label: t('passForm.sharedWith'), value: values.renterName },
            { label: t('passForm.ends'), value: formatInstant(values.expiresAt) },
          ]}
        />
        <ValueColumns
          columns={[{ label: t('passForm.papers'), value: documentNames.join(', ') }]}
        />
      </Card>
      <PagePreview page={page} label={t('passForm.previewPage')} />
      <Notice message={t('passForm.renterLimits')} />
    </Screen>
  );
}
