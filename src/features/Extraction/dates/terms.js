import moment from 'moment';

import { addDays } from '../../../utils/jamaicaTime';

const STANDARD_MONTH_COUNTS = [6, 12, 36, 60];
export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** Returns the term in months if it ends on the start's day of the month or the day before; else 0. */
export function countWholeMonths(startDate, endDate) {
  if (!startDate || !endDate) return 0;
  const anniversary = [endDate, addDays(endDate, 1)].find(
    (date) => date.slice(8) === startDate.slice(8),
  );
  return anniversary ? Math.max(getMonthIndex(anniversary) - getMonthIndex(startDate), 0) : 0;
}

export const isStandardTerm = (startDate, endDate) =>
  STANDARD_MONTH_COUNTS.includes(countWholeMonths(startDate, endDate));

/** Tells whether the mentions `start` and `end` are a standard term apart in either date order. */
export const spansStandardTerm = (start, end) =>
  DATE_ORDERS.some((order) => isStandardTerm(start?.readings[order], end.readings[order]));

/** Returns the last day of a term whose first day is `startDate`. */
export const getLastDay = (startDate, { count, unit }) =>
  moment.utc(startDate).add(count, unit).subtract(1, 'day').format('YYYY-MM-DD');
