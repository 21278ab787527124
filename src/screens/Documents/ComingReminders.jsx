import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { NotificationBanner } from '../../components/NotificationBanner';
import { Section } from '../../components/Section';
import { selectNow } from '../../features/Clock/clockSlice';
import { selectVehiclePapers } from '../../features/Documents/documentSelectors';
import { getReminderTimes } from '../../features/Reminders/reminderSchedule';
import { listRemindedDocuments } from '../../features/Reminders/reminderSubjects';
import { selectSettings } from '../../features/Settings/settingsSlice';
import { formatInstantDate } from '../../utils/formatDates';

export function ComingReminders({ document }) {
  const { t } = useTranslation();
  const { remindersOn } = useSelector(selectSettings);
  const papers = useSelector((state) => selectVehiclePapers(state, document.vehicleId));
  const reminderTimes = getReminderTimes(document.expiryDate, useSelector(selectNow));

  if (reminderTimes.length === 0 || !listRemindedDocuments(papers).includes(document)) return null;
  if (!remindersOn) return <Notice icon="notifications-off" message={t('reminders.off')} />;
  return (
    <Section title={t('reminders.coming')}>
      <NotificationBanner message={t('notifications.remindersOff')} />
      <RowCard>
        {reminderTimes.map(({ offsetDays, fireAt }) => (
          <DetailRow
            key={fireAt}
            label={t('reminders.daysBefore', { count: offsetDays })}
            value={t('reminders.time', { date: formatInstantDate(fireAt) })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
