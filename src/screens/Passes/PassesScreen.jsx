import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeroOverlap, HeroScreen } from '../../components/HeroScreen';
import { LicencePlate } from '../../components/LicencePlate';
import { ListTab } from '../../components/ListTab';
import { ScrollContent } from '../../components/Screen';
import { Totals } from '../../components/Totals';
import { Touchable } from '../../components/Touchable';
import { ValueColumns } from '../../components/ValueColumns';
import { isPassOpen, selectPasses } from '../../features/Passes/passSelectors';
import { matchesVehicleSearch } from '../../features/Vehicles/matchesVehicleSearch';
import { selectVehicles } from '../../features/Vehicles/vehicleSelectors';
import { PassBadge } from './PassBadge';
import { getEndColumn } from './PassTicket';

function PassCard({ pass, vehicle, onPress }) {
  const { t } = useTranslation();
  return (
    <Card className="">
      <Touchable onPress={onPress} className="gap-3 p-4">
        <AdaptiveRow>
          <LicencePlate plate={vehicle.plate} />
          <PassBadge state={pass.state} />
        </AdaptiveRow>
        <ValueColumns
          columns={[{ label: t('passes.renter'), value: pass.renterName }, getEndColumn(pass, t)]}
        />
      </Touchable>
    </Card>
  );
}

export function PassesScreen({ navigation }) {
  const { t } = useTranslation();
  const passes = useSelector(selectPasses);
  const vehicles = useSelector(selectVehicles);
  const getVehicle = (pass) => vehicles.find(({ id }) => id === pass.vehicleId);
  const openCount = passes.filter(isPassOpen).length;
  const createPass = () => navigation.navigate('CreatePass');

  if (passes.length === 0) {
    return (
      <HeroScreen title={t('tabs.Passes')}>
        <ScrollContent>
          <EmptyState
            icon="qr-code"
            title={t('passes.emptyTitle')}
            message={t('passes.emptyMessage')}
          >
            <Button icon="add" label={t('passes.new')} onPress={createPass} />
          </EmptyState>
        </ScrollContent>
      </HeroScreen>
    );
  }

  const totals = [
    { value: openCount, label: t('passes.openTotal'), color: 'accent' },
    { value: passes.length - openCount, label: t('passes.endedTotal'), color: 'textMuted' },
  ];
  return (
    <ListTab
      title={t('tabs.Passes')}
      subject="passes"
      items={passes}
      matchesQuery={(pass, query) => matchesVehicleSearch(getVehicle(pass), query, pass.renterName)}
      keyExtractor={(pass) => pass.id}
      header={
        <HeroOverlap>
          <Card>
            <Totals totals={totals} />
          </Card>
        </HeroOverlap>
      }
      renderItem={({ item }) => (
        <PassCard
          pass={item}
          vehicle={getVehicle(item)}
          onPress={() => navigation.navigate('Pass', { passId: item.id })}
        />
      )}
      addLabel={t('passes.new')}
      onAdd={createPass}
    />
  );
}
