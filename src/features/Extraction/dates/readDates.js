import { findExpiryTime } from './findExpiryTime';
import { findOwnMention, listDetachedPeriods, listDurationPeriods } from './inferPeriods';
import { listMentions } from './listMentions';
import { listPeriods } from './listPeriods';
import { rankPeriod, RANKS } from './rankPeriod';
import { resolveDateOrder } from './resolveDateOrder';
import { isPlausibleDate, keepHighest, readPeriod, selectPeriods } from './selectPeriods';

const NO_DATES = { issueDate: null, expiryDate: null };

/** Returns the periods with the best evidence: a printed end, else a duration, else a bare pair. */
function listBestPeriods(tokens, mentions, type) {
  const printedPeriods = listPeriods(mentions)
    .map((period) => rankPeriod(period, type))
    .filter(({ rank }) => rank > RANKS.rejected);
  if (printedPeriods.length > 0) return keepHighest(printedPeriods, ({ rank }) => rank);
  const durationPeriods = listDurationPeriods(tokens, mentions, type);
  return durationPeriods.length > 0 ? durationPeriods : listDetachedPeriods(tokens, mentions);
}

/** For insurance the issue date is the start of cover, not the day that the paper was issued. */
function findIssueMention(mentions, period, type) {
  const periodStart = period?.start?.isForeign ? undefined : period?.start;
  const start = periodStart ?? findOwnMention(mentions, ['start']);
  return type === 'insurance' ? start : (findOwnMention(mentions, ['issue']) ?? start);
}

/** An expiry before the issue date means that one was misread, so neither is returned. */
function readInOrder(issue, period, order, today) {
  const keepPlausible = (date) => (isPlausibleDate(date, today) ? date : null);
  const issueDate = keepPlausible(readPeriod({ start: issue }, order).startDate);
  const expiryDate = keepPlausible(readPeriod(period ?? {}, order).endDate);
  return issueDate && expiryDate && expiryDate < issueDate ? NO_DATES : { issueDate, expiryDate };
}

/** Returns the `issueDate`, `expiryDate`, `expiryTime` and `alternativeDates` of a parsed text. */
export function readDates({ text, tokens }, type, today) {
  const mentions = listMentions(tokens, type);
  const candidates = listBestPeriods(tokens, mentions, type);
  const [likeliest] = keepHighest(candidates, ({ cueCount }) => cueCount);
  const { order, isProved } = resolveDateOrder(text, mentions, {
    start: findIssueMention(mentions, likeliest, type),
    end: likeliest?.end,
  });

  const periods = selectPeriods(candidates, order);
  const issue = findIssueMention(mentions, periods[0], type);
  const dates = readInOrder(issue, periods[0], order, today);
  const otherOrder = order === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  const otherDates = isProved ? NO_DATES : readInOrder(issue, periods[0], otherOrder, today);
  const getAlternative = (name) =>
    dates[name] && otherDates[name] !== dates[name] ? otherDates[name] : null;
  const ends = periods.flatMap(({ end }) => end ?? []);

  return {
    ...dates,
    expiryTime: dates.expiryDate && findExpiryTime(tokens, ends),
    alternativeDates: {
      issueDate: getAlternative('issueDate'),
      expiryDate: getAlternative('expiryDate'),
    },
  };
}
