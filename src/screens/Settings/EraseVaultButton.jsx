import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmButton } from '../../components/ConfirmButton';
import { eraseVault } from '../../store/eraseVault';

export function EraseVaultButton({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ConfirmButton
      label={t('erase.open')}
      title={t('erase.title')}
      message={message}
      confirmLabel={t('erase.confirm')}
      onConfirm={() => dispatch(eraseVault())}
    />
  );
}
