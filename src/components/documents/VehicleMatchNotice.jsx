import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { compareWithVehicle, findMatchingVehicle } from '../../features/Capture/vehicleMatch';
import { formatPlate } from '../../features/Vehicles/plates';
import { selectVehicles } from '../../features/Vehicles/vehicleSelectors';
import { Notice } from '../Notice';

/** Says whether a paper's extracted `fields` belong to `vehicle`, and offers the one they do. */
export function VehicleMatchNotice({ vehicle, fields, onSwitchVehicle }) {
  const { t } = useTranslation();
  const otherVehicles = useSelector(selectVehicles).filter(({ id }) => id !== vehicle.id);
  const comparison = compareWithVehicle(vehicle, fields);
  const otherVehicle = findMatchingVehicle(otherVehicles, fields);
  const plate = formatPlate(vehicle.plate);

  if (comparison?.isMatch)
    return (
      <Notice tone="success" title={t(`vehicleMatch.matches.${comparison.fieldName}`, { plate })} />
    );
  if (otherVehicle) {
    const otherPlate = formatPlate(otherVehicle.plate);
    const switchAction = {
      label: t('vehicleMatch.switch', { plate: otherPlate }),
      onPress: () => onSwitchVehicle(otherVehicle.id),
    };
    return (
      <Notice
        tone="warning"
        title={t('vehicleMatch.belongsToOther', { plate, otherPlate })}
        actions={onSwitchVehicle ? [switchAction] : []}
      />
    );
  }
  if (!comparison) return null;
  return (
    <Notice
      tone="warning"
      title={t('vehicleMatch.differsTitle')}
      message={t(`vehicleMatch.differs.${comparison.fieldName}`, {
        found: fields[comparison.fieldName],
        expected: vehicle[comparison.fieldName],
      })}
    />
  );
}
