import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { useAppearance } from '../../context/AppearanceContext';
import { formatDate, formatTime } from '../../utils/formatDates';
import { getJamaicaDate } from '../../utils/jamaicaTime';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { getInputClass } from './Input';

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatDate, getDefaultValue: getJamaicaDate },
  time: { icon: 'time-outline', formatValue: formatTime, getDefaultValue: () => '12:00' },
};

function PickerSheet({ title, mode, initialValue, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { InlinePicker } = useAdapters().datePicker;
  const { colorScheme } = useAppearance();
  const [value, setValue] = useState(initialValue);

  function handleDone() {
    onConfirm(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <InlinePicker mode={mode} value={value} colorScheme={colorScheme} onChange={setValue} />
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
}

/** Holds `YYYY-MM-DD`, `HH:mm` in `time` mode, or ''. An empty field's picker opens at `pickerValue`. */
export function DateField({
  form,
  name,
  label,
  hint,
  mode = 'date',
  isOptional,
  pickerValue,
  suggestion,
  children,
}) {
  const { t } = useTranslation();
  const { datePicker, clock } = useAdapters();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, formatValue, getDefaultValue } = MODES[mode];
  const initialValue = value || pickerValue || getDefaultValue(clock.getNow());
  const placeholder = t(isOptional ? 'form.optional' : 'form.choose');
  const text = value ? formatValue(value) : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    if (datePicker.openDialog) datePicker.openDialog({ mode, value: initialValue, onChange });
    else setIsSheetOpen(true);
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error}
      isSuggested={Boolean(value) && value === suggestion}
    >
      <View className="flex-row items-center gap-1">
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={openPicker}
          className={`flex-1 flex-row items-center ${getInputClass({ hasError: fieldState.invalid })}`}
        >
          <AppText variant="input" color={value ? 'text' : 'textMuted'} className="flex-1">
            {text}
          </AppText>
          <Icon name={icon} size={20} color="textMuted" />
        </Touchable>
        {isOptional && Boolean(value) && (
          <IconButton
            icon="close-circle-outline"
            color="textMuted"
            label={t('form.clear', { label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {children}
      {isSheetOpen && (
        <PickerSheet
          title={label}
          mode={mode}
          initialValue={initialValue}
          onConfirm={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
