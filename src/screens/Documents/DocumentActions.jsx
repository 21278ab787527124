import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RowCard } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { deleteDocument, setDocumentArchived } from '../../features/Documents/documentThunks';
import { getInlineDocumentName } from '../../features/Documents/documentTypes';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';

export function DocumentActions({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const task = useTask();
  const archiveAction = document.archivedAt ? 'restore' : 'archive';

  const toggleArchived = () =>
    task.runTask(async () => {
      await dispatch(setDocumentArchived(document.id, !document.archivedAt));
      showSuccess(t(`document.${archiveAction}.done`));
    });

  async function handleDelete() {
    await dispatch(deleteDocument(document.id));
    showSuccess(t('deleteDocument.done'));
    navigation.goBack();
  }

  return (
    <>
      <RowCard>
        {document.original && (
          <ListRow
            icon="document-attach-outline"
            title={t('document.viewOriginal')}
            subtitle={t('document.viewOriginalHint')}
            onPress={() => navigation.navigate('OriginalPdf', { documentId: document.id })}
          />
        )}
        <ListRow
          icon="archive-outline"
          title={t(`document.${archiveAction}.title`)}
          subtitle={t(`document.${archiveAction}.hint`)}
          accessory={false}
          onPress={toggleArchived}
        />
      </RowCard>
      <ErrorNotice error={task.error} />
      <ConfirmButton
        label={t('deleteDocument.open')}
        title={t('deleteDocument.title', { name: getInlineDocumentName(document) })}
        message={t('deleteDocument.message', { count: document.pages.length })}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />
    </>
  );
}
