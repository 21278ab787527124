import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { VehicleMatchNotice } from '../../components/documents/VehicleMatchNotice';
import { Field } from '../../components/form/Field';
import { getInputClass } from '../../components/form/Input';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { VehicleRow } from '../../components/VehicleRow';
import { findMatchingVehicle } from '../../features/Capture/vehicleMatch';
import { selectVehicles } from '../../features/Vehicles/vehicleSelectors';

/** The vehicle that a paper is saved to, and whether its extracted `fields` agree with it. */
export function VehicleField({ form, fields, isChangeable, onChoose, onBrowse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useSelector(selectVehicles);
  const {
    field: { value },
    fieldState,
  } = useController({ control: form.control, name: 'vehicleId' });
  const vehicle = vehicles.find(({ id }) => id === value);

  return (
    <>
      {isChangeable && (
        <Field label={t('fields.vehicle')} error={fieldState.error}>
          {vehicles.length > 0 && (
            <Touchable
              accessibilityHint={t('common.chooseVehicle')}
              onPress={onBrowse}
              className={`flex-row items-center ${getInputClass({ hasError: fieldState.invalid })}`}
            >
              {vehicle ? (
                <VehicleRow vehicle={vehicle} />
              ) : (
                <AppText variant="input" color="textMuted" className="flex-1">
                  {t('common.chooseVehicle')}
                </AppText>
              )}
              <Icon name="chevron-forward" size={18} color="textMuted" />
            </Touchable>
          )}
          {!findMatchingVehicle(vehicles, fields) && (
            <Button
              variant="secondary"
              isCompact
              icon="add"
              label={t('documentForm.addVehicle')}
              onPress={() => navigation.push('AddVehicle', { extractedFields: fields })}
            />
          )}
        </Field>
      )}
      {vehicle && (
        <VehicleMatchNotice vehicle={vehicle} fields={fields} onSwitchVehicle={onChoose} />
      )}
    </>
  );
}
