import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DocumentTypeField } from '../../components/form/DocumentTypeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { VehicleRow } from '../../components/VehicleRow';
import {
  CERTIFICATE_TYPES,
  certificateSchema,
} from '../../features/Certificates/certificateSchema';
import { fetchCertificate } from '../../features/Certificates/fetchCertificate';
import { selectIsOnline } from '../../features/Device/deviceSlice';
import { selectVehicleById } from '../../features/Vehicles/vehicleSelectors';
import { useRecord } from '../../hooks/useRecord';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { CertificatePreview } from './CertificatePreview';

export function FetchCertificateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const vehicle = useRecord(selectVehicleById, route.params.vehicleId);
  const isOnline = useSelector(selectIsOnline);
  const task = useTask();
  const [certificate, setCertificate] = useState(null);
  const form = useValidatedForm(certificateSchema, {
    defaultValues: {
      type: 'fitness',
      certificateNo: '',
      chassisNo: vehicle.chassisNo,
      mvId: vehicle.mvId ?? '',
    },
  });

  if (certificate)
    return (
      <CertificatePreview vehicle={vehicle} {...certificate} onBack={() => setCertificate(null)} />
    );

  const importPdf = () =>
    navigation.replace('AddDocument', { vehicleId: vehicle.id, type: form.getValues('type') });
  const footer = (
    <SubmitButton
      form={form}
      task={task}
      icon="cloud-download-outline"
      label={t('certificate.fetch')}
      progressLabel={t('certificate.fetching')}
      isDisabled={!isOnline}
      fallbackAction={{ label: t('certificate.importInstead'), onPress: importPdf }}
      onSubmit={async (query, options) =>
        setCertificate(await dispatch(fetchCertificate(query, options)))
      }
    />
  );
  return (
    <Screen title={t('vehicle.actions.FetchCertificate')} footer={footer}>
      <DiscardGuard isDirty={form.formState.isDirty} />
      <OfflineNotice message={t('certificate.offline')} />
      <Card>
        <VehicleRow vehicle={vehicle} />
      </Card>
      <DocumentTypeField form={form} name="type" types={CERTIFICATE_TYPES} />
      <TextField
        form={form}
        name="certificateNo"
        nextName="chassisNo"
        label={t('fields.certificateNo')}
        hint={t('certificate.numberHint')}
        autoCapitalize="characters"
      />
      <TextField
        form={form}
        name="chassisNo"
        nextName="mvId"
        label={t('fields.chassisNo')}
        autoCapitalize="characters"
      />
      <TextField
        form={form}
        name="mvId"
        label={t('fields.mvId')}
        hint={t('certificate.eitherHint')}
        autoCapitalize="characters"
      />
    </Screen>
  );
}
