import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Each of `options` is `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-surfaceMuted p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`grow items-center justify-center rounded-xl px-2 ${isSelected ? 'bg-primary' : 'bg-surfaceMuted'}`}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
