import { i18n } from '../../locales/i18n';
import { formatDate } from '../../utils/formatDates';
import { countDaysUntil } from '../../utils/jamaicaTime';
import { compareByExpiry } from '../Documents/currentDocuments';
import { formatPlate } from '../Vehicles/plates';

export const REMINDER_ID_PREFIX = 'reminder-';

export const getReminderId = (fireAt) => `${REMINDER_ID_PREFIX}${fireAt}`;

function describeSubject({ plate, name, expiryDate }, shownAt) {
  const count = countDaysUntil(expiryDate, shownAt);
  return i18n.t(count < 0 ? 'reminders.hasExpired' : 'reminders.expiresIn', {
    plate: formatPlate(plate),
    name,
    count,
  });
}

/**
 * Returns the notification for one schedule entry, worded for the time `shownAt`. `isLast` adds a
 * request to open the app, which schedules the entries that did not fit.
 */
export function createReminderNotification({ fireAt, subjects }, { shownAt, isLast = false }) {
  const descriptions = [...subjects]
    .sort(compareByExpiry)
    .map((subject) => describeSubject(subject, shownAt));
  const isMerged = subjects.length > 1;
  const lines = isMerged
    ? descriptions
    : [i18n.t('reminders.singleBody', { date: formatDate(subjects[0].expiryDate) })];
  return {
    id: getReminderId(fireAt),
    channel: 'reminders',
    title: isMerged ? i18n.t('reminders.mergedTitle', { total: subjects.length }) : descriptions[0],
    body: (isLast ? [i18n.t('reminders.openApp'), ...lines] : lines).join('\n'),
    route: isMerged
      ? { name: 'AllDocuments' }
      : { name: 'Document', params: { documentId: subjects[0].documentId } },
  };
}
