import { useController } from 'react-hook-form';

import { Field } from './Field';
import { Input } from './Input';

/** The return key moves to the field called `nextName`. `suggestion` is the value read from a scan. */
export function TextField({ form, name, label, hint, nextName, suggestion, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error}
      isSuggested={Boolean(value) && value === suggestion}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextName && form.setFocus(nextName)}
        {...inputProps}
      />
    </Field>
  );
}
