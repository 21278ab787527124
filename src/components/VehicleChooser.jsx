import { useState } from 'react';
import { useSelector } from 'react-redux';

import { matchesVehicleSearch } from '../features/Vehicles/matchesVehicleSearch';
import { selectVehiclesByPlate } from '../features/Vehicles/vehicleSelectors';
import { Card } from './Card';
import { CardList } from './CardList';
import { Icon } from './Icon';
import { NoSearchResults, SearchInput } from './SearchInput';
import { Touchable } from './Touchable';
import { VehicleRow } from './VehicleRow';

const MIN_SEARCHABLE_COUNT = 7;

/** A searchable list of the garage, by plate. */
export function VehicleChooser({ onChoose }) {
  const vehicles = useSelector(selectVehiclesByPlate);
  const [query, setQuery] = useState('');

  return (
    <CardList
      data={vehicles.filter((vehicle) => matchesVehicleSearch(vehicle, query))}
      header={
        vehicles.length >= MIN_SEARCHABLE_COUNT ? (
          <SearchInput subject="vehicles" value={query} onChangeText={setQuery} />
        ) : null
      }
      emptyState={<NoSearchResults subject="vehicles" />}
      renderItem={({ item: vehicle }) => (
        <Card className="">
          <Touchable onPress={() => onChoose(vehicle.id)} className="flex-row items-center p-4">
            <VehicleRow vehicle={vehicle} />
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Touchable>
        </Card>
      )}
    />
  );
}
