import { compareStrings } from '../../../utils/collections';
import { addDays, countDaysBetween } from '../../../utils/jamaicaTime';
import { getLastDay, spansStandardTerm } from './terms';

const MAX_PAST_DAY_COUNT = 50 * 366;
const MAX_FUTURE_DAY_COUNT = 20 * 366;

// A document that pads `01/04/2026` does not print `3/03/2027`: OCR dropped a digit.
const hasDroppedDigit = (start, end) =>
  /^0\d[/.-]/.test(start.token.text) &&
  /^\d[/.-]\d\d/.test(end.token.text) &&
  !spansStandardTerm(start, end);

/** Returns the `startDate` and `endDate` of `period` when its numeric dates are read in `order`. */
export function readPeriod({ start, end, duration }, order) {
  const startDate = (start && !start.token.isMonthOnly && start.readings[order]) || null;
  if (start && end && hasDroppedDigit(start, end)) return { startDate, endDate: null };
  const endDate = duration ? startDate && getLastDay(startDate, duration) : end?.readings[order];
  return { startDate, endDate: endDate ?? null };
}

export function isPlausibleDate(date, today) {
  const dayCount = countDaysBetween(today, date);
  return date !== null && !(dayCount < -MAX_PAST_DAY_COUNT || dayCount > MAX_FUTURE_DAY_COUNT);
}

export function keepHighest(items, getScore) {
  const highestScore = items.reduce((best, item) => Math.max(best, getScore(item)), -Infinity);
  return items.filter((item) => getScore(item) === highestScore);
}

/** Drops each period that another continues, as a renewal continues the expiring policy. */
function removeSuperseded(periods) {
  const startDates = new Set(
    periods
      .filter(({ startDate, endDate }) => startDate !== endDate)
      .map(({ startDate }) => startDate),
  );
  return periods.filter(
    ({ endDate }) => !endDate || !(startDates.has(endDate) || startDates.has(addDays(endDate, 1))),
  );
}

/** Of covers that start together, keeps the first to end, because it needs renewal first. */
function keepShortest(periods) {
  const startDate = periods.find((period) => period.startDate)?.startDate;
  const sharesStart = (period) =>
    period.endDate > startDate &&
    (period.startDate ? period.startDate === startDate : period.end?.isOwn);
  if (!periods.every(sharesStart)) return periods;
  const [earliestEnd] = periods.map(({ endDate }) => endDate).sort(compareStrings);
  return periods.filter(({ endDate }) => endDate === earliestEnd);
}

/**
 * Resolves `periods` of equal rank to those that state the document's expiry. Returns an empty
 * array if they contradict each other.
 */
export function selectPeriods(periods, order) {
  const currentPeriods = removeSuperseded(
    periods.map((period) => ({ ...period, ...readPeriod(period, order) })),
  );
  if (currentPeriods.length === 0) return [];
  const bestPeriods = keepHighest(keepShortest(currentPeriods), ({ cueCount }) => cueCount);
  const { endDate } = bestPeriods[0];
  if (bestPeriods.some((period) => period.endDate !== endDate)) return [];
  return [...bestPeriods, ...currentPeriods.filter((period) => period.endDate === endDate)];
}
