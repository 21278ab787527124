import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { RowCard } from '../../components/Card';
import { DiscardGuard, SAVED_BACK_ACTION } from '../../components/DiscardGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { suggestVehicleFields } from '../../features/Capture/suggestVehicleFields';
import { selectNow } from '../../features/Clock/clockSlice';
import {
  createDocumentFormValues,
  documentFieldsSchema,
} from '../../features/Documents/documentSchema';
import { addVehicle } from '../../features/Vehicles/saveVehicle';
import { createVehicleSchema } from '../../features/Vehicles/vehicleSchema';
import { selectPlates } from '../../features/Vehicles/vehicleSelectors';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { CaptureStep } from '../DocumentForm/CaptureStep';
import { DocumentFields } from '../DocumentForm/DocumentFields';
import { DraftPages } from '../DocumentForm/DraftPages';
import { useDraft } from '../DocumentForm/useDraft';
import { useSuggestedForm } from '../DocumentForm/useSuggestedForm';
import { createVehicleFormValues, VehicleFields } from './VehicleFields';

/** `route.params.extractedFields` pre-fills the form for Add document, to which it then returns. */
export function AddVehicleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSuccess = useSuccessToast();
  const task = useTask();
  const draft = useDraft();
  const [isCapturing, setIsCapturing] = useState(false);
  const callerFields = route.params?.extractedFields;
  const hasPages = draft.pages.length > 0;

  const { fields } = draft.analysis;
  const suggestions = createVehicleFormValues(suggestVehicleFields(callerFields ?? fields));
  const vehicle = createVehicleSchema({
    takenPlates: useSelector(selectPlates),
    now: useSelector(selectNow),
  });
  const form = useSuggestedForm(
    z.object(hasPages ? { vehicle, fields: documentFieldsSchema } : { vehicle }),
    {
      vehicle: suggestions,
      fields: createDocumentFormValues({ ...fields, type: fields.type ?? 'registration' }),
    },
  );

  async function saveVehicle(values) {
    const vehicleId = await dispatch(
      addVehicle(values.vehicle, values.fields && { ...values.fields, ...draft.files }),
    );
    showSuccess(t('vehicleForm.added'));
    if (callerFields) navigation.dispatch(SAVED_BACK_ACTION);
    else navigation.replace('VehicleDetail', { vehicleId });
  }

  const stopCapturing = () => setIsCapturing(false);
  return (
    <>
      <DiscardGuard
        isDirty={form.hasEdits || hasPages}
        onBack={isCapturing ? stopCapturing : undefined}
      />
      {isCapturing ? (
        <CaptureStep title={t('vehicleForm.scan')} draft={draft} onDone={stopCapturing} />
      ) : (
        <Screen
          title={t('garage.addVehicle')}
          footer={
            <SubmitButton
              form={form}
              task={task}
              label={t('vehicleForm.save')}
              onSubmit={saveVehicle}
            />
          }
        >
          {hasPages && <DraftPages draft={draft} onAddPages={() => setIsCapturing(true)} />}
          {!hasPages && !callerFields && (
            <RowCard>
              <ListRow
                icon="scan"
                title={t('vehicleForm.scan')}
                subtitle={t('vehicleForm.scanHint')}
                onPress={() => setIsCapturing(true)}
              />
            </RowCard>
          )}
          <VehicleFields form={form} suggestions={suggestions} />
          {hasPages && (
            <Section title={t('vehicleForm.documentSection')}>
              <DocumentFields form={form} analysis={draft.analysis} />
            </Section>
          )}
        </Screen>
      )}
    </>
  );
}
