import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DiscardGuard } from '../../components/DiscardGuard';
import { useSaveDocument } from '../../components/documents/useSaveDocument';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFrame } from '../../components/Screen';
import { VehicleChooser } from '../../components/VehicleChooser';
import { suggestVehicle } from '../../features/Capture/vehicleMatch';
import {
  createDocumentFormValues,
  documentFormSchema,
} from '../../features/Documents/documentSchema';
import { selectDocumentById } from '../../features/Documents/documentSelectors';
import { selectVehicles } from '../../features/Vehicles/vehicleSelectors';
import { useTask } from '../../hooks/useTask';
import { CaptureStep } from './CaptureStep';
import { DocumentFields } from './DocumentFields';
import { DraftPages } from './DraftPages';
import { useDraft } from './useDraft';
import { useSuggestedForm } from './useSuggestedForm';
import { VehicleField } from './VehicleField';

function suggestFields(fields, requestedType, renewedDocument) {
  // The extractor knows no `other` type, so it cannot overrule that choice.
  const type = requestedType === 'other' ? requestedType : (fields.type ?? requestedType);
  const { title, isShownToOfficer } = renewedDocument ?? {};
  return createDocumentFormValues({ ...fields, type, title, isShownToOfficer });
}

/**
 * Captures pages, then confirms their fields. `route.params` may hold `vehicleId`, `type` and
 * `renewedId`, or the `uris` of files that were shared to Criss, or the `error` from receiving them.
 */
export function AddDocumentScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, type, renewedId, uris, error } = route.params;
  const vehicles = useSelector(selectVehicles);
  const renewedDocument = useSelector((state) => selectDocumentById(state, renewedId));
  const { saveDocument, replaceSheet } = useSaveDocument(renewedId);
  const task = useTask();
  const draft = useDraft();
  const [step, setStep] = useState('capture');
  const showForm = () => setStep('confirm');
  const hasPages = draft.pages.length > 0;
  if (!hasPages && step !== 'capture') setStep('capture');

  const { fields } = draft.analysis;
  const form = useSuggestedForm(documentFormSchema, {
    vehicleId: vehicleId ?? suggestVehicle(vehicles, fields)?.id ?? '',
    fields: suggestFields(fields, type, renewedDocument),
  });

  const addSharedFiles = useEffectEvent(
    () => uris && draft.addFiles(() => uris, { onAdded: showForm }),
  );
  useEffect(() => {
    addSharedFiles();
  }, []);

  function chooseVehicle(id) {
    form.setValue('vehicleId', id, { shouldDirty: true, shouldValidate: true });
    showForm();
  }

  function renderStep() {
    if (step === 'capture') {
      return (
        <CaptureStep
          title={t('vehicle.actions.AddDocument')}
          draft={draft}
          initialError={error}
          onDone={showForm}
        />
      );
    }
    if (step === 'vehicle') {
      return (
        <ScreenFrame title={t('common.chooseVehicle')}>
          <VehicleChooser onChoose={chooseVehicle} />
        </ScreenFrame>
      );
    }
    const handleSubmit = (values) =>
      saveDocument({ ...values.fields, ...draft.files, vehicleId: values.vehicleId });
    return (
      <Screen
        title={t('documentForm.title')}
        footer={
          <SubmitButton
            form={form}
            task={task}
            icon="lock-closed"
            label={t('documentForm.save')}
            isDisabled={draft.task.isPending}
            onSubmit={handleSubmit}
          />
        }
      >
        <DraftPages draft={draft} onAddPages={() => setStep('capture')} />
        <VehicleField
          form={form}
          fields={fields}
          isChangeable={!vehicleId}
          onChoose={chooseVehicle}
          onBrowse={() => setStep('vehicle')}
        />
        {!fields.expiryDate && <Notice message={t('documentForm.nothingRead')} />}
        <DocumentFields form={form} analysis={draft.analysis} />
      </Screen>
    );
  }

  return (
    <>
      <DiscardGuard
        isDirty={hasPages}
        onBack={hasPages && step !== 'confirm' ? showForm : undefined}
      />
      {renderStep()}
      {replaceSheet}
    </>
  );
}
