import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { Icon } from '../../components/Icon';
import { LicencePlate } from '../../components/LicencePlate';
import { ScrollContent } from '../../components/Screen';
import { GarageBanners } from './GarageBanners';

function PapersIllustration() {
  return (
    <View aria-hidden className="h-44 w-[200px] justify-end">
      <View
        className="absolute left-2 top-3 h-32 w-[184px] rounded-card bg-plateYellow"
        style={{ transform: [{ rotate: '-8deg' }] }}
      />
      <View
        className="absolute left-1 top-4 h-32 w-48 rounded-card bg-brand"
        style={{ transform: [{ rotate: '6deg' }] }}
      />
      <Card className="h-36 items-center justify-center gap-1">
        <Icon name="car-sport" size={64} />
        <LicencePlate plate="0000JA" size="small" />
      </Card>
    </View>
  );
}

export function EmptyGarage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroScreen title={t('tabs.Garage')}>
      <ScrollContent>
        <EmptyState
          illustration={<PapersIllustration />}
          title={t('garage.emptyTitle')}
          message={t('garage.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('garage.addVehicle')}
            onPress={() => navigation.navigate('AddVehicle')}
          />
          <Button
            variant="link"
            label={t('import.open')}
            onPress={() => navigation.navigate('ImportPackage')}
          />
        </EmptyState>
        <GarageBanners />
      </ScrollContent>
    </HeroScreen>
  );
}
