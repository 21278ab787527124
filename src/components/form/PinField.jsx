import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { OtpInput } from 'react-native-otp-entry';

import { useAppearance } from '../../context/AppearanceContext';
import { MAX_PIN_LENGTH } from '../../features/Transfer/secrets';
import { Field } from './Field';

export function PinField({ form, name, label, hint }) {
  const { colors, isMotionReduced } = useAppearance();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const inputRef = useRef(null);

  // The input keeps its own text, so a form reset must clear it.
  useEffect(() => {
    if (value === '') inputRef.current.clear();
  }, [value]);

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <OtpInput
        ref={inputRef}
        type="numeric"
        numberOfDigits={MAX_PIN_LENGTH}
        secureTextEntry
        autoFocus={false}
        hideStick={isMotionReduced}
        focusColor={colors.accent}
        onTextChange={onChange}
        textProps={{ allowFontScaling: false }}
        textInputProps={{
          accessibilityLabel: label,
          autoComplete: 'off',
          textContentType: 'none',
          // The library would reject a pasted PIN that has spaces between its groups.
          maxLength: undefined,
          onChangeText: (text) => inputRef.current.setValue(text.replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: { gap: 3 },
          pinCodeContainerStyle: {
            flex: 1,
            width: 'auto',
            height: 52,
            borderRadius: 8,
            backgroundColor: colors.surface,
            borderColor: fieldState.invalid ? colors.danger : colors.inputBorder,
          },
          pinCodeTextStyle: { color: colors.text, fontSize: 22 },
        }}
      />
    </Field>
  );
}
