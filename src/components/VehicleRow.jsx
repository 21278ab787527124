import { View } from 'react-native';

import { formatVehicleName, joinDetails } from '../features/Vehicles/vehicleText';
import { AppText } from './AppText';
import { LicencePlate } from './LicencePlate';

export function VehicleRow({ vehicle, plateSize, color, detailColor = 'textMuted' }) {
  return (
    <View className="shrink grow flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <LicencePlate plate={vehicle.plate} size={plateSize} />
      <View className="max-w-full">
        <AppText variant="heading" color={color}>
          {formatVehicleName(vehicle)}
        </AppText>
        <AppText variant="caption" color={detailColor}>
          {joinDetails(vehicle.year, vehicle.colour)}
        </AppText>
      </View>
    </View>
  );
}
