import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { RowCard } from '../../components/Card';
import { HeroOverlap, HeroScreen } from '../../components/HeroScreen';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAdapters } from '../../context/AdaptersContext';
import { selectBackupState } from '../../features/Transfer/backupThunks';
import { formatInstantDate } from '../../utils/formatDates';
import { EraseVaultButton } from './EraseVaultButton';
import { SettingSwitch } from './SettingSwitch';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { savedAt } = useSelector(selectBackupState);

  const renderLink = (screenName, icon, subtitle = t(`settings.${screenName}.hint`)) => (
    <ListRow
      icon={icon}
      title={t(`settings.${screenName}.title`)}
      subtitle={subtitle}
      onPress={() => navigation.navigate(screenName)}
    />
  );

  return (
    <HeroScreen title={t('tabs.Settings')} hasOverlap>
      <ScrollContent>
        <HeroOverlap>
          <RowCard>
            {renderLink(
              'Backup',
              'save-outline',
              savedAt ? t('backup.lastSaved', { date: formatInstantDate(savedAt) }) : undefined,
            )}
            {renderLink('ImportPackage', 'download-outline')}
          </RowCard>
        </HeroOverlap>
        <Section title={t('settings.remindersSection')}>
          <RowCard>
            <SettingSwitch name="remindersOn" icon="notifications-outline" />
            {links.hasExactAlarmSettings && (
              <ListRow
                icon="alarm-outline"
                title={t('settings.exactAlarms.title')}
                subtitle={t('settings.exactAlarms.hint')}
                onPress={() => links.openExactAlarmSettings()}
              />
            )}
            {renderLink('Widget', 'grid-outline')}
          </RowCard>
        </Section>
        <Section title={t('settings.securitySection')}>
          <RowCard>
            <SettingSwitch name="officerExitLockOn" icon="shield-checkmark-outline" />
            <SettingSwitch name="integrityOn" icon="finger-print-outline" />
          </RowCard>
        </Section>
        <Section title={t('settings.appSection')}>
          <RowCard>
            {renderLink('Appearance', 'accessibility-outline')}
            {renderLink('Disclaimer', 'information-circle-outline')}
          </RowCard>
        </Section>
        <View className="pt-3">
          <EraseVaultButton message={t('erase.message')} />
        </View>
      </ScrollContent>
    </HeroScreen>
  );
}
