import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import { createTextValues } from '../../utils/formSchemas';

const INPUT_PROPS = {
  plate: { autoCapitalize: 'characters' },
  make: { autoCapitalize: 'words' },
  model: { autoCapitalize: 'words' },
  year: { inputMode: 'numeric' },
  colour: { autoCapitalize: 'words' },
  chassisNo: { autoCapitalize: 'characters' },
  mvId: { autoCapitalize: 'characters' },
};
const FIELD_NAMES = Object.keys(INPUT_PROPS);

export const createVehicleFormValues = (fields) => createTextValues(fields, FIELD_NAMES);

/** The fields of the form's `vehicle`. */
export function VehicleFields({ form, suggestions = {} }) {
  const { t } = useTranslation();
  return FIELD_NAMES.map((name, index) => (
    <TextField
      key={name}
      form={form}
      name={`vehicle.${name}`}
      nextName={FIELD_NAMES[index + 1] && `vehicle.${FIELD_NAMES[index + 1]}`}
      label={t(`fields.${name}`)}
      placeholder={t(`vehicleForm.placeholders.${name}`)}
      suggestion={suggestions[name]}
      {...INPUT_PROPS[name]}
    />
  ));
}
