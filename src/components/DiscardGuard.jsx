import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

// Every other action that removes a screen follows a save or a delete.
const isAbandoningAction = ({ type, payload }) =>
  (['GO_BACK', 'POP'].includes(type) && !payload?.isSaved) || payload?.name === 'Tabs';

/** The navigation action that goes back without the guard's question, for use after a save. */
export const SAVED_BACK_ACTION = { type: 'GO_BACK', payload: { isSaved: true } };

/** Asks before going back while `isDirty`. With `onBack`, going back calls it instead. */
export function DiscardGuard({ isDirty, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty || Boolean(onBack), ({ data: { action } }) => {
    if (!isAbandoningAction(action)) navigation.dispatch(action);
    else if (onBack) onBack();
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
