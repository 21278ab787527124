import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BrandBackdrop } from '../Lock/BrandBackdrop';
import { SetupStep } from './SetupStep';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const [hasAccepted, setHasAccepted] = useState(false);

  if (hasAccepted) return <SetupStep />;
  return (
    <BrandBackdrop>
      <View className="gap-2 rounded-card bg-darkSurface p-4">
        <AppText variant="heading" color="onDark" role="heading">
          {t('welcome.title')}
        </AppText>
        {['affiliation', 'responsibility', 'originals'].map((topic) => (
          <AppText key={topic} color="tabInactive">
            {t(`disclaimer.${topic}.text`)}
          </AppText>
        ))}
      </View>
      <Button variant="brand" label={t('welcome.accept')} onPress={() => setHasAccepted(true)} />
    </BrandBackdrop>
  );
}
