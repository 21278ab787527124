// The formats of src/utils/formatDates.js, whose date library is larger than the whole viewer.
import { getJamaicaDate, getJamaicaTime } from '../src/utils/jamaicaTime';

const formatMonth = (date) =>
  new Date(date).toLocaleDateString('en-US', { month: 'short', timeZone: 'UTC' });

const formatDayAndMonth = (date) => `${Number(date.slice(8))} ${formatMonth(date)}`;

/** `2027-09-14` → `14 Sep 2027` */
export const formatDate = (date) => `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;

/** `17:00` → `5:00 PM` */
export function formatTime(time) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** A `Date` → `15 Jan, 5:00 PM`, in Jamaica time. */
export const formatInstant = (instant) =>
  `${formatDayAndMonth(getJamaicaDate(instant))}, ${formatTime(getJamaicaTime(instant))}`;
