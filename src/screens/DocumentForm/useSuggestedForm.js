import { useValidatedForm } from '../../hooks/useValidatedForm';

/** A form whose fields follow `suggestedValues` until the user edits them. */
export function useSuggestedForm(schema, suggestedValues) {
  const form = useValidatedForm(schema, {
    values: suggestedValues,
    resetOptions: { keepDirtyValues: true },
  });
  // `keepDirtyValues` works only while `dirtyFields` is read during render.
  return { ...form, hasEdits: Object.keys(form.formState.dirtyFields).length > 0 };
}
