import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { formatPlate, getPlateClass, PLATE_COLOR_TOKENS } from '../features/Vehicles/plates';
import { spellPlate } from '../features/Vehicles/vehicleText';
import { AppText } from './AppText';

const SIZES = {
  small: {
    variant: 'plateSmall',
    frameClass: 'rounded border-[1.5px] px-1.5',
    outerClass: 'rounded-md',
  },
  medium: {
    variant: 'plateMedium',
    frameClass: 'rounded-md border-2 px-2',
    outerClass: 'rounded-lg',
  },
  large: {
    variant: 'plateLarge',
    frameClass: 'rounded-[10px] border-[3px] px-3',
    outerClass: 'rounded-xl',
  },
};

export function LicencePlate({ plate, size = 'medium' }) {
  const { colors } = useAppearance();
  const { text, fill } = PLATE_COLOR_TOKENS[getPlateClass(plate)];
  const { variant, frameClass, outerClass } = SIZES[size];
  // A white frame is inset, so that it shows against a white card.
  const insetClass = text === 'white' ? 'p-0.5' : '';
  return (
    <View
      accessible
      role="img"
      aria-label={spellPlate(plate)}
      className={`${outerClass} ${insetClass}`}
      style={{ backgroundColor: colors[fill] }}
    >
      <View className={frameClass} style={{ borderColor: colors[text] }}>
        <AppText variant={variant} color={text}>
          {formatPlate(plate)}
        </AppText>
      </View>
    </View>
  );
}
