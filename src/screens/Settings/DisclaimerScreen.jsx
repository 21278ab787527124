import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TextCard } from './TextCard';

const TOPICS = ['affiliation', 'responsibility', 'originals', 'privacy'];

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.Disclaimer.title')}>
      {TOPICS.map((topic) => (
        <TextCard
          key={topic}
          title={t(`disclaimer.${topic}.title`)}
          text={t(`disclaimer.${topic}.text`)}
        />
      ))}
    </Screen>
  );
}
