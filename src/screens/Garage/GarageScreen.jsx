import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AddButton } from '../../components/AddButton';
import { CardList } from '../../components/CardList';
import { HeroOverlap, HeroScreen } from '../../components/HeroScreen';
import { IconButton } from '../../components/IconButton';
import { NoSearchResults, SearchInput } from '../../components/SearchInput';
import { selectGarageSummaries } from '../../features/Documents/documentSelectors';
import { matchesVehicleSearch } from '../../features/Vehicles/matchesVehicleSearch';
import { Card } from '../../components/Card';
import { BackupSuggestion } from './BackupSuggestion';
import { EmptyGarage } from './EmptyGarage';
import { GarageBanners } from './GarageBanners';
import { OverviewCard } from './OverviewCard';
import { VehicleCard } from './VehicleCard';

export function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const summaries = useSelector(selectGarageSummaries);
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;

  if (summaries.length === 0) return <EmptyGarage />;

  const searchButton = isSearching ? (
    <IconButton
      icon="close"
      color="onHeader"
      label={t('search.close')}
      onPress={() => setQuery(null)}
    />
  ) : (
    <IconButton
      icon="search"
      color="onHeader"
      label={t('search.open')}
      onPress={() => setQuery('')}
    />
  );
  const header = isSearching ? (
    <HeroOverlap>
      <Card className="p-3">
        <SearchInput autoFocus value={query} onChangeText={setQuery} />
      </Card>
    </HeroOverlap>
  ) : (
    <>
      <HeroOverlap>
        <OverviewCard summaries={summaries} />
      </HeroOverlap>
      <GarageBanners />
      <BackupSuggestion />
    </>
  );

  return (
    <HeroScreen title={t('tabs.Garage')} action={searchButton} hasOverlap>
      <CardList
        data={summaries.filter(({ vehicle }) => matchesVehicleSearch(vehicle, query ?? ''))}
        keyExtractor={({ vehicle }) => vehicle.id}
        initialNumToRender={3}
        header={header}
        emptyState={<NoSearchResults />}
        renderItem={({ item }) => <VehicleCard summary={item} />}
      />
      <AddButton label={t('garage.addVehicle')} onPress={() => navigation.navigate('AddVehicle')} />
    </HeroScreen>
  );
}
