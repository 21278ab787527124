import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '../AppText';
import { TaskButton } from '../TaskButton';

/** Validates `form`, then runs `onSubmit(values, {signal, onProgress})` as `task`. */
export function SubmitButton({ form, task, onSubmit, ...buttonProps }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    return task.runTask((options) => onSubmit(values, options));
  });

  return (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText variant="label" color="danger" className="text-center">
          {t('form.hasErrors')}
        </AppText>
      )}
      <TaskButton task={task} onPress={submitForm} {...buttonProps} />
    </>
  );
}
