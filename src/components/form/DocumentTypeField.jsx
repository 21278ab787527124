import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

export function DocumentTypeField({ form, name, types, suggestion }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const options = types.map((type) => ({ value: type, label: t(`documentTypes.${type}`) }));
  return (
    <Field label={t('fields.type')} error={fieldState.error} isSuggested={value === suggestion}>
      <SegmentedControl
        label={t('fields.type')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
