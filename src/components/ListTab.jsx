import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from './AddButton';
import { Card } from './Card';
import { CardList } from './CardList';
import { HeroOverlap, HeroScreen } from './HeroScreen';
import { IconButton } from './IconButton';
import { NoSearchResults, SearchInput } from './SearchInput';

/**
 * A tab with a searchable list of `items` and a floating Add button. `header` starts with a
 * `HeroOverlap`, and gives way to the search field. `subject` names the search's texts.
 */
export function ListTab({
  title,
  subject,
  items,
  matchesQuery,
  header,
  addLabel,
  onAdd,
  ...listProps
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;

  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      color="onHeader"
      label={t(isSearching ? 'search.close' : 'search.open')}
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );
  const searchHeader = (
    <HeroOverlap>
      <Card className="p-3">
        <SearchInput autoFocus subject={subject} value={query} onChangeText={setQuery} />
      </Card>
    </HeroOverlap>
  );

  return (
    <HeroScreen title={title} action={searchButton} hasOverlap>
      <CardList
        data={isSearching ? items.filter((item) => matchesQuery(item, query)) : items}
        header={isSearching ? searchHeader : header}
        emptyState={<NoSearchResults subject={subject} />}
        {...listProps}
      />
      {!isSearching && <AddButton label={addLabel} onPress={onAdd} />}
    </HeroScreen>
  );
}
