import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../utils/collections';
import { MS_PER_HOUR } from '../../utils/jamaicaTime';
import { selectNow } from '../Clock/clockSlice';

const STALE_CHECK_MS = 48 * MS_PER_HOUR;
const STATUS_RANKS = { warrant: 0, court: 1, outstanding: 2, other: 3, paid: 4 };
const OWED_STATUSES = ['warrant', 'court', 'outstanding'];

export const selectLicence = (state) => state.records.licence;

/** Orders by status, then an owed ticket by its due date and any other by the newest. */
const compareTickets = (first, second) =>
  STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
  (OWED_STATUSES.includes(first.status)
    ? compareStrings(first.paymentDueDate ?? '', second.paymentDueDate ?? '')
    : compareStrings(second.issueDate ?? '', first.issueDate ?? ''));

export const selectTickets = createSelector([(state) => state.records.tickets], (tickets) =>
  [...tickets].sort(compareTickets),
);

/** `unclearCount` counts the tickets whose status Criss does not know, which the total leaves out. */
export const selectTicketTotals = createSelector([selectTickets], (tickets) => {
  const owedTickets = tickets.filter(({ status }) => OWED_STATUSES.includes(status));
  const owedCents = owedTickets.reduce(
    (total, { fineJmd }) => total + Math.round(Number(fineJmd) * 100),
    0,
  );
  return {
    outstandingJmd: owedCents / 100,
    pointCount: tickets.reduce((total, { demeritPoints }) => total + demeritPoints, 0),
    unclearCount: tickets.filter(({ status }) => status === 'other').length,
  };
});

export function selectAreAlertsStale(state) {
  const licence = selectLicence(state);
  if (!licence?.alertsOn) return false;
  return (
    selectNow(state) - new Date(licence.lastServerCheckAt ?? licence.alertsChangedAt) >
    STALE_CHECK_MS
  );
}

/** True if the list is over an hour old, or older than the server's last check. */
export function selectAreTicketsOutdated(state) {
  const licence = selectLicence(state);
  if (!licence) return false;
  const checkedAt = new Date(licence.lastCheckedAt);
  return (
    selectNow(state) - checkedAt > MS_PER_HOUR ||
    new Date(licence.lastServerCheckAt ?? 0) > checkedAt
  );
}
