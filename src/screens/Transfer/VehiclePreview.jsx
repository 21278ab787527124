import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { Card, RowCard } from '../../components/Card';
import { useValidityText } from '../../components/documents/useValidityText';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatusBadge } from '../../components/StatusBadge';
import { VehicleRow } from '../../components/VehicleRow';
import { DOCUMENT_ICONS } from '../../constants/documentIcons';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { importVehicle, proposeUniquePlate } from '../../features/Transfer/importVehicle';
import { formatPlate } from '../../features/Vehicles/plates';
import { createUniquePlateSchema } from '../../features/Vehicles/vehicleSchema';
import { selectPlates } from '../../features/Vehicles/vehicleSelectors';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';

export function VehiclePreview({ contents }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const describeValidity = useValidityText();
  const task = useTask();
  // The plates from before the import, which itself adds one.
  const [takenPlates] = useState(useSelector(selectPlates));
  const {
    vehicles: [vehicle],
    documents,
  } = contents.manifest;
  const form = useValidatedForm(z.object({ plate: createUniquePlateSchema(takenPlates) }), {
    defaultValues: { plate: proposeUniquePlate(vehicle.plate, takenPlates) },
  });

  async function handleImport({ plate }, options) {
    const vehicleId = await dispatch(importVehicle(contents, plate, options));
    showSuccess(t('vehicleForm.added'));
    navigation.replace('VehicleDetail', { vehicleId });
  }

  return (
    <Screen
      title={t('import.previewTitle')}
      footer={
        <SubmitButton
          form={form}
          task={task}
          icon="add"
          label={t('import.addVehicle')}
          progressLabel={t('import.importing')}
          progressUnit="file"
          onSubmit={handleImport}
        />
      }
    >
      <Card>
        <VehicleRow vehicle={vehicle} />
      </Card>
      {takenPlates.includes(vehicle.plate) && (
        <>
          <Notice
            tone="warning"
            message={t('import.plateConflict', { plate: formatPlate(vehicle.plate) })}
          />
          <TextField
            form={form}
            name="plate"
            label={t('fields.plate')}
            autoCapitalize="characters"
          />
        </>
      )}
      {documents.length === 0 ? (
        <Notice message={t('import.noDocuments')} />
      ) : (
        <RowCard>
          {documents.map((document) => (
            <ListRow
              key={document.id}
              icon={DOCUMENT_ICONS[document.type]}
              title={getDocumentName(document)}
              subtitle={describeValidity(document)}
              badge={<StatusBadge document={document} />}
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}
