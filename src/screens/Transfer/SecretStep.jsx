import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { PinField } from '../../components/form/PinField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { pinSchema, recoveryCodeSchema } from '../../features/Transfer/secrets';
import { unlockPackage } from '../../features/Transfer/unlockPackage';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatCountdown } from '../../utils/formatDates';
import { usePinLockout } from './usePinLockout';

const SCHEMAS = {
  transfer: z.object({ secret: pinSchema }),
  backup: z.object({ secret: recoveryCodeSchema }),
};

/** Asks for the PIN of a sale package, or the recovery code of a backup. */
export function SecretStep({ reader, onUnlocked }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const task = useTask();
  const form = useValidatedForm(SCHEMAS[reader.kind], { defaultValues: { secret: '' } });
  const isTransfer = reader.kind === 'transfer';
  const remainingSeconds = usePinLockout();
  const isLockedOut = isTransfer && remainingSeconds > 0;

  async function handleSubmit({ secret }) {
    try {
      onUnlocked(await dispatch(unlockPackage(reader, secret)));
    } finally {
      // A masked PIN cannot be corrected, only retyped.
      if (isTransfer) form.reset();
    }
  }

  const label = isLockedOut
    ? t('import.retryIn', { time: formatCountdown(remainingSeconds) })
    : t('common.continue');
  return (
    <Screen
      title={t(`import.${reader.kind}.title`)}
      footer={
        <SubmitButton
          form={form}
          task={task}
          label={label}
          isDisabled={isLockedOut}
          onSubmit={handleSubmit}
        />
      }
    >
      <AppText color="textMuted">{t(`import.${reader.kind}.message`)}</AppText>
      {isTransfer ? (
        <PinField form={form} name="secret" label={t('fields.pin')} />
      ) : (
        <TextField
          form={form}
          name="secret"
          label={t('fields.recoveryCode')}
          hint={t('import.codeHint')}
          autoCapitalize="characters"
          multiline
        />
      )}
      {isLockedOut && (
        <Notice
          tone="warning"
          icon="time"
          title={t('import.lockedOutTitle')}
          message={t('errors.pin_locked_out')}
        />
      )}
    </Screen>
  );
}
