import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Input } from './form/Input';

export function SearchInput({ subject, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={t(`search.${subject}.label`)}
      placeholder={t(`search.${subject}.placeholder`)}
      enterKeyHint="search"
      autoCapitalize="characters"
      {...props}
    />
  );
}

export function NoSearchResults({ subject }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t(`search.${subject}.emptyTitle`)}
      message={t(`search.${subject}.emptyMessage`)}
    />
  );
}
