import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { DiscardGuard, SAVED_BACK_ACTION } from '../../components/DiscardGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import {
  createDocumentFormValues,
  documentFormSchema,
} from '../../features/Documents/documentSchema';
import { selectDocumentById } from '../../features/Documents/documentSelectors';
import { editDocument } from '../../features/Documents/documentThunks';
import { useRecord } from '../../hooks/useRecord';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { CaptureStep } from './CaptureStep';
import { DocumentFields } from './DocumentFields';
import { DraftPages } from './DraftPages';
import { useDraft } from './useDraft';

export function EditDocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSuccess = useSuccessToast();
  const task = useTask();
  const document = useRecord(selectDocumentById, route.params.documentId);
  const draft = useDraft({ pages: document.pages, original: document.original });
  const [isCapturing, setIsCapturing] = useState(false);
  if (draft.pages.length === 0 && !isCapturing) setIsCapturing(true);
  const form = useValidatedForm(documentFormSchema, {
    defaultValues: { vehicleId: document.vehicleId, fields: createDocumentFormValues(document) },
  });

  async function saveChanges({ fields }) {
    await dispatch(
      editDocument(document.id, { ...fields, pages: draft.pages, original: draft.files.original }),
    );
    showSuccess(t('common.changesSaved'));
    navigation.dispatch(SAVED_BACK_ACTION);
  }

  const stopCapturing = () => setIsCapturing(false);
  return (
    <>
      <DiscardGuard
        isDirty={form.formState.isDirty || draft.pages !== document.pages}
        onBack={isCapturing && draft.pages.length > 0 ? stopCapturing : undefined}
      />
      {isCapturing ? (
        <CaptureStep title={t('pages.add')} draft={draft} onDone={stopCapturing} />
      ) : (
        <Screen
          title={t('document.edit')}
          footer={
            <SubmitButton
              form={form}
              task={task}
              label={t('common.saveChanges')}
              isDisabled={draft.task.isPending}
              onSubmit={saveChanges}
            />
          }
        >
          <DraftPages draft={draft} onAddPages={() => setIsCapturing(true)} />
          <DocumentFields form={form} analysis={draft.analysis} />
        </Screen>
      )}
    </>
  );
}
