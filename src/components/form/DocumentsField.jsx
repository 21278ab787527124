import { useController } from 'react-hook-form';

import { DOCUMENT_ICONS } from '../../constants/documentIcons';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { RowCard } from '../Card';
import { useValidityText } from '../documents/useValidityText';
import { CheckRow } from './CheckRow';
import { Field } from './Field';

/** A checklist of `documents`, for the form's `documentIds`. */
export function DocumentsField({ form, label, hint, documents }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'documentIds' });
  const describeValidity = useValidityText();

  function setChecked(changedId, isChecked) {
    onChange(
      documents
        .map(({ id }) => id)
        .filter((id) => (id === changedId ? isChecked : value.includes(id))),
    );
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <RowCard>
        {documents.map((document) => (
          <CheckRow
            key={document.id}
            icon={DOCUMENT_ICONS[document.type]}
            title={getDocumentName(document)}
            subtitle={describeValidity(document)}
            isChecked={value.includes(document.id)}
            onChange={(isChecked) => setChecked(document.id, isChecked)}
          />
        ))}
      </RowCard>
    </Field>
  );
}
