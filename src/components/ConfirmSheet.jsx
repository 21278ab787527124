import { useTranslation } from 'react-i18next';

import { useTask } from '../hooks/useTask';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/** Confirms a destructive action. It closes when `onConfirm` resolves, and shows a rejection. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onClose }) {
  const { t } = useTranslation();
  const task = useTask();

  const handleConfirm = () =>
    task.runTask(async () => {
      await onConfirm();
      onClose();
    });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted" className="pb-2">
        {message}
      </AppText>
      <ErrorNotice error={task.error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isPending={task.isPending}
        onPress={handleConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
