import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from './useSetting';

export function SettingSwitch({ name, icon }) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useSetting(name);
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.hint`)}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
