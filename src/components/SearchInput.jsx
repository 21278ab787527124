import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Input } from './form/Input';

export function SearchInput(props) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={t('search.label')}
      placeholder={t('search.placeholder')}
      enterKeyHint="search"
      autoCapitalize="characters"
      {...props}
    />
  );
}

export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
  );
}
