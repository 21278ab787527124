import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeroOverlap } from '../../components/HeroScreen';
import { ListTab } from '../../components/ListTab';
import { selectGarageSummaries } from '../../features/Documents/documentSelectors';
import { matchesVehicleSearch } from '../../features/Vehicles/matchesVehicleSearch';
import { BackupSuggestion } from './BackupSuggestion';
import { EmptyGarage } from './EmptyGarage';
import { GarageBanners } from './GarageBanners';
import { OverviewCard } from './OverviewCard';
import { VehicleCard } from './VehicleCard';

export function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const summaries = useSelector(selectGarageSummaries);
  if (summaries.length === 0) return <EmptyGarage />;

  const header = (
    <>
      <HeroOverlap>
        <OverviewCard summaries={summaries} />
      </HeroOverlap>
      <GarageBanners />
      <BackupSuggestion />
    </>
  );
  return (
    <ListTab
      title={t('tabs.Garage')}
      subject="vehicles"
      items={summaries}
      matchesQuery={({ vehicle }, query) => matchesVehicleSearch(vehicle, query)}
      keyExtractor={({ vehicle }) => vehicle.id}
      initialNumToRender={3}
      header={header}
      renderItem={({ item }) => <VehicleCard summary={item} />}
      addLabel={t('garage.addVehicle')}
      onAdd={() => navigation.navigate('AddVehicle')}
    />
  );
}
