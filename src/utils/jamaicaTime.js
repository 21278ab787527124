// Calendar dates are `YYYY-MM-DD` strings and times are `HH:mm` strings. This module imports no
// date library, because the renter's viewer bundles it.

export const MS_PER_MINUTE = 60 * 1000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

// Jamaica has no daylight-saving time.
export const JAMAICA_UTC_OFFSET_MINUTES = -5 * 60;
const JAMAICA_UTC_OFFSET_MS = JAMAICA_UTC_OFFSET_MINUTES * MS_PER_MINUTE;

const formatJamaicaIso = (instant) =>
  new Date(instant.getTime() + JAMAICA_UTC_OFFSET_MS).toISOString();

export const getJamaicaDate = (instant) => formatJamaicaIso(instant).slice(0, 10);

export const getJamaicaTime = (instant) => formatJamaicaIso(instant).slice(11, 16);

export const getJamaicaInstant = (date, time) =>
  new Date(Date.parse(`${date}T${time}:00Z`) - JAMAICA_UTC_OFFSET_MS);

export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;

export const countDaysUntil = (date, now) =>
  Date.parse(date) / MS_PER_DAY - Math.floor((now.getTime() + JAMAICA_UTC_OFFSET_MS) / MS_PER_DAY);

export const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
