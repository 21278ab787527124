import { useState } from 'react';
import { TextInput } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useTextProps } from '../../hooks/useTextProps';

export function getInputClass({ hasError, isFocused }) {
  const restingBorderClass = isFocused ? 'border-accent' : 'border-inputBorder';
  return `min-h-[52px] rounded-input border-[1.5px] bg-surface px-3.5 py-2 ${hasError ? 'border-danger' : restingBorderClass}`;
}

export function Input({ hasError, onBlur, ...props }) {
  const { colors, colorScheme } = useAppearance();
  const { style, maxFontSizeMultiplier } = useTextProps('input', 'text');
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      className={getInputClass({ hasError, isFocused })}
      // On iOS a line height pushes single-line text off centre.
      style={{ ...style, lineHeight: undefined }}
      {...props}
    />
  );
}
