import { selectHasRecords } from '../Lock/lockSlice';
import { selectSettings } from '../Settings/settingsSlice';
import { selectRecords } from '../Vault/recordsSlice';
import {
  createReminderNotification,
  getReminderId,
  REMINDER_ID_PREFIX,
} from './createReminderNotification';
import { buildReminderSchedule } from './reminderSchedule';
import { listReminderSubjects } from './reminderSubjects';

// iOS retains at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

const getSubjectKey = ({ documentId, expiryDate }) => `${documentId} ${expiryDate}`;

/**
 * Returns one entry for everything that fell due since the `previous` sync and was not delivered,
 * or null. An entry is undelivered if it never was scheduled, or if its alarm is still pending.
 */
function findOverdueEntry(previous, { subjects, pendingIds, now }) {
  if (!previous) return null;
  const entries = buildReminderSchedule(previous.subjects, new Date(previous.syncedAt)).filter(
    ({ fireAt }) => {
      const id = getReminderId(fireAt);
      return (
        new Date(fireAt) <= now && (pendingIds.includes(id) || !previous.scheduledIds.includes(id))
      );
    },
  );
  const overdueKeys = new Set(entries.flatMap((entry) => entry.subjects.map(getSubjectKey)));
  const overdueSubjects = subjects.filter((subject) => overdueKeys.has(getSubjectKey(subject)));
  return overdueSubjects.length > 0
    ? { fireAt: entries.at(-1).fireAt, subjects: overdueSubjects }
    : null;
}

/** Makes the system's notifications match `subjects`, and returns the ids that it scheduled. */
async function applySchedule(notifications, { previous, subjects, now }) {
  const pendingIds = (await notifications.listScheduledIds()).filter((id) =>
    id.startsWith(REMINDER_ID_PREFIX),
  );
  const schedule = buildReminderSchedule(subjects, now);
  const entries = schedule.slice(0, MAX_SCHEDULED_COUNT);
  const scheduledIds = entries.map(({ fireAt }) => getReminderId(fireAt));

  for (const id of pendingIds) {
    if (!scheduledIds.includes(id)) await notifications.cancelNotification(id);
  }
  const overdueEntry = findOverdueEntry(previous, { subjects, pendingIds, now });
  if (overdueEntry) {
    await notifications.presentNotification(
      createReminderNotification(overdueEntry, { shownAt: now }),
    );
  }
  for (const entry of entries) {
    const shownAt = new Date(entry.fireAt);
    const isLast = entry === entries.at(-1) && schedule.length > entries.length;
    await notifications.scheduleNotification(
      createReminderNotification(entry, { shownAt, isLast }),
      shownAt,
    );
  }
  return scheduledIds;
}

/** Syncs from the vault's records once they are in memory, and from the background store before. */
export const syncReminders =
  () =>
  (dispatch, getState, { backgroundStore, notifications, clock, mutexes }) =>
    mutexes.reminders.runExclusive(async () => {
      const { reminders: previous } = await backgroundStore.readRecords();
      const isPermitted = (await notifications.getPermission()) === 'granted';
      const state = getState();
      const now = clock.getNow();
      const subjects = selectHasRecords(state)
        ? listReminderSubjects(selectRecords(state), now)
        : previous?.subjects;
      if (!subjects) return;

      const isEnabled = isPermitted && selectSettings(state).remindersOn;
      const scheduledIds = await applySchedule(notifications, {
        previous,
        subjects: isEnabled ? subjects : [],
        now,
      });
      const reminders = { subjects, scheduledIds, syncedAt: now.toISOString() };
      await backgroundStore.updateRecords((records) => ({ ...records, reminders }));
    });
