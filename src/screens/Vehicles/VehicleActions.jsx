import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../context/AppearanceContext';

const ICONS_BY_SCREEN = {
  AddDocument: 'scan-outline',
  FetchCertificate: 'cloud-download-outline',
  CreatePass: 'qr-code-outline',
  ExportPackage: 'lock-closed-outline',
};

export function VehicleActions({ onOpen }) {
  const { t } = useTranslation();
  const { isStacked } = useAppearance();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Object.entries(ICONS_BY_SCREEN).map(([screenName, icon]) => (
        <Card key={screenName} className={isStacked ? 'w-full' : 'w-2/5 grow'}>
          <Touchable
            onPress={() => onOpen(screenName)}
            className="grow flex-row items-center gap-2.5 py-4 pl-3.5 pr-1"
          >
            <Icon name={icon} color="accent" />
            <AppText variant="label" className="flex-1">
              {t(`vehicle.actions.${screenName}`)}
            </AppText>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}
