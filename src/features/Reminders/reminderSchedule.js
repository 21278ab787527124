import { compareStrings, groupBy } from '../../utils/collections';
import { getJamaicaInstant, MS_PER_DAY } from '../../utils/jamaicaTime';

const OFFSET_DAYS = [30, 14, 7, 1];
const REMINDER_TIME = '09:00';

/**
 * @param {string} expiryDate `YYYY-MM-DD`
 * @param {Date} now
 * @returns {{offsetDays: number, fireAt: string}[]} The reminders after `now`, soonest first.
 */
export function getReminderTimes(expiryDate, now) {
  const expiryMorningMs = getJamaicaInstant(expiryDate, REMINDER_TIME).getTime();
  const getFireAtMs = (offsetDays) => expiryMorningMs - offsetDays * MS_PER_DAY;
  return OFFSET_DAYS.filter((offsetDays) => getFireAtMs(offsetDays) > now.getTime()).map(
    (offsetDays) => ({
      offsetDays,
      fireAt: new Date(getFireAtMs(offsetDays)).toISOString(),
    }),
  );
}

/** Returns `{fireAt, subjects}` for each time after `now` that any of `subjects` is due. */
export function buildReminderSchedule(subjects, now) {
  const reminders = [...groupBy(subjects, (subject) => subject.expiryDate)].flatMap(
    ([expiryDate, dueSubjects]) =>
      getReminderTimes(expiryDate, now).map(({ fireAt }) => ({ fireAt, dueSubjects })),
  );
  return [...groupBy(reminders, (reminder) => reminder.fireAt)]
    .map(([fireAt, group]) => ({
      fireAt,
      subjects: group.flatMap((reminder) => reminder.dueSubjects),
    }))
    .sort((first, second) => compareStrings(first.fireAt, second.fireAt));
}
