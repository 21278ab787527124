import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DateField } from '../../components/form/DateField';
import { DocumentsField } from '../../components/form/DocumentsField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { VehicleRow } from '../../components/VehicleRow';
import { useAdapters } from '../../context/AdaptersContext';
import { selectNow } from '../../features/Clock/clockSlice';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { getPassDefaults, listDocumentsExpiringBefore } from '../../features/Passes/passDefaults';
import { createPassPreview } from '../../features/Passes/passFiles';
import { createPassSchema } from '../../features/Passes/passSchema';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatExpiry } from '../../utils/formatDates';
import { getJamaicaInstant } from '../../utils/jamaicaTime';
import { PassPreview } from './PassPreview';

function ExpiryNotices({ form, documents }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const { documentIds, endDate, endTime } = useWatch({ control: form.control });
  const chosenDocuments = documents.filter(({ id }) => documentIds.includes(id));
  return listDocumentsExpiringBefore(chosenDocuments, getJamaicaInstant(endDate, endTime), now).map(
    (document) => (
      <Notice
        key={document.id}
        tone="warning"
        message={t('passForm.expiresEarly', {
          name: getDocumentName(document),
          date: formatExpiry(document),
        })}
      />
    ),
  );
}

export function PassForm({ vehicle, documents, reissuedPassId }) {
  const { t } = useTranslation();
  const store = useStore();
  const { clock } = useAdapters();
  const task = useTask();
  const [preview, setPreview] = useState(null);
  const [defaultValues] = useState(() =>
    getPassDefaults(store.getState(), { vehicleId: vehicle.id, reissuedPassId }),
  );
  const form = useValidatedForm(createPassSchema(clock.getNow), { defaultValues });

  if (preview)
    return (
      <PassPreview
        vehicle={vehicle}
        documents={documents}
        {...preview}
        onBack={() => setPreview(null)}
      />
    );

  const showPreview = async (values) =>
    setPreview({ values, page: await store.dispatch(createPassPreview(values)) });
  return (
    <Screen
      title={t('passes.new')}
      footer={
        <SubmitButton
          form={form}
          task={task}
          icon="eye-outline"
          label={t('passForm.preview')}
          onSubmit={showPreview}
        />
      }
    >
      <DiscardGuard isDirty={form.formState.isDirty} />
      <OfflineNotice message={t('passForm.offline')} />
      <Card>
        <VehicleRow vehicle={vehicle} />
      </Card>
      <TextField
        form={form}
        name="renterName"
        label={t('fields.renterName')}
        hint={t('passForm.renterHint')}
        autoCapitalize="words"
      />
      <DateField form={form} name="endDate" label={t('fields.endDate')} />
      <DateField form={form} name="endTime" mode="time" label={t('fields.endTime')} />
      <ExpiryNotices form={form} documents={documents} />
      <DocumentsField form={form} label={t('passForm.documents')} documents={documents} />
    </Screen>
  );
}
