import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DocumentsField } from '../../components/form/DocumentsField';
import { PinField } from '../../components/form/PinField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { SecretCard } from '../../components/SecretCard';
import { VehicleRow } from '../../components/VehicleRow';
import { useAdapters } from '../../context/AdaptersContext';
import {
  selectEarlierDocuments,
  selectLiveDocuments,
  selectVehiclePapers,
} from '../../features/Documents/documentSelectors';
import { exportSchema, listDefaultSaleDocumentIds } from '../../features/Transfer/exportSchema';
import { exportVehicle } from '../../features/Transfer/exportPackage';
import { createRandomPin } from '../../features/Transfer/secrets';
import { selectVehicleById } from '../../features/Vehicles/vehicleSelectors';
import { useRecord } from '../../hooks/useRecord';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { PackageReady } from './PackageReady';

export function ExportPackageScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { crypto } = useAdapters();
  const { vehicleId } = route.params;
  const vehicle = useRecord(selectVehicleById, vehicleId);
  const papers = useSelector((state) => selectVehiclePapers(state, vehicleId));
  const liveDocuments = useSelector((state) => selectLiveDocuments(state, vehicleId));
  const earlierDocuments = useSelector((state) => selectEarlierDocuments(state, vehicleId));
  const documents = [...liveDocuments, ...earlierDocuments];
  const task = useTask();
  const [suggestedPin] = useState(() => createRandomPin(crypto));
  const [isPinTyped, setIsPinTyped] = useState(false);
  const [result, setResult] = useState(null);
  const form = useValidatedForm(exportSchema, {
    defaultValues: {
      documentIds: listDefaultSaleDocumentIds(papers),
      pin: suggestedPin,
      pinConfirmation: suggestedPin,
    },
  });

  if (result) return <PackageReady vehicle={vehicle} {...result} />;

  function togglePinEntry() {
    const pin = isPinTyped ? suggestedPin : '';
    form.reset({ ...form.getValues(), pin, pinConfirmation: pin }, { keepDefaultValues: true });
    setIsPinTyped(!isPinTyped);
  }

  async function createPackage({ documentIds, pin }, options) {
    setResult({
      pin,
      uri: await dispatch(exportVehicle({ vehicleId, documentIds, pin }, options)),
    });
  }

  const progressLabel = t(
    task.progress?.isVerifying ? 'transfer.verifying' : 'transfer.encrypting',
  );
  return (
    <Screen
      title={t('vehicle.actions.ExportPackage')}
      footer={
        <SubmitButton
          form={form}
          task={task}
          icon="lock-closed"
          label={t('export.create')}
          progressLabel={progressLabel}
          progressUnit="file"
          onSubmit={createPackage}
        />
      }
    >
      <DiscardGuard isDirty={form.formState.isDirty} />
      <Card>
        <VehicleRow vehicle={vehicle} />
      </Card>
      {documents.length > 0 && (
        <DocumentsField
          form={form}
          label={t('export.documents')}
          hint={t('export.documentsHint')}
          documents={documents}
        />
      )}
      {isPinTyped ? (
        <>
          <PinField form={form} name="pin" label={t('fields.pin')} hint={t('export.pinHint')} />
          <PinField form={form} name="pinConfirmation" label={t('fields.pinConfirmation')} />
        </>
      ) : (
        <SecretCard
          label={t('export.suggestedPin')}
          secret={suggestedPin}
          message={t('export.suggestedPinMessage')}
        />
      )}
      <Button
        variant="link"
        label={t(isPinTyped ? 'export.useSuggestedPin' : 'export.useOwnPin')}
        onPress={togglePinEntry}
      />
    </Screen>
  );
}
