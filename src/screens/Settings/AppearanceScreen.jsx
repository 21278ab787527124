import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingSwitch } from './SettingSwitch';
import { useSetting } from './useSetting';

const THEMES = ['system', 'light', 'dark'];
const TEXT_SCALES = [1, 1.25, 1.5, 2];

function SettingChoice({ name, options }) {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  const label = t(`settings.${name}.title`);
  return (
    <Field label={label} hint={t(`settings.${name}.hint`)}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}

export function AppearanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.Appearance.title')}>
      <SettingChoice
        name="theme"
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
      />
      <SettingChoice
        name="textScale"
        options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
      />
      <RowCard>
        <SettingSwitch name="reduceMotionOn" icon="pause-circle-outline" />
      </RowCard>
      <Notice icon="volume-high" message={t('settings.screenReader')} />
    </Screen>
  );
}
