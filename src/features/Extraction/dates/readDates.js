import { findExpiryTime } from './findExpiryTime';
import {
  findOwnMention,
  listDetachedLabels,
  listDetachedPeriods,
  listDurationPeriods,
} from './inferPeriods';
import { listMentions } from './listMentions';
import { listPeriods } from './listPeriods';
import { rankPeriod, RANKS } from './rankPeriod';
import { resolveDateOrder } from './resolveDateOrder';
import { isPlausibleDate, keepHighest, readPeriod, selectPeriods } from './selectPeriods';
import { spansStandardTerm } from './terms';

const NO_DATES = { issueDate: null, expiryDate: null };

/** Returns the periods with the best evidence: a labelled end, else a duration, else a guess. */
function listBestPeriods(tokens, mentions, type) {
  const rankedPeriods = listPeriods(mentions)
    .map((period) => rankPeriod(period, type))
    .filter(({ rank }) => rank > RANKS.rejected);
  const printedPeriods = keepHighest(rankedPeriods, ({ rank }) => rank);
  if (printedPeriods[0]?.rank > RANKS.weak) return printedPeriods;

  // An expiry label with no value means that the true expiry was not read.
  const isExpiryUnread = listDetachedLabels(tokens, mentions, 'expiry').length > 0;
  const durationPeriods = isExpiryUnread ? [] : listDurationPeriods(tokens, mentions, type);
  if (durationPeriods.length > 0) return durationPeriods;
  const weakPeriods = printedPeriods.filter(
    ({ start, end }) => !isExpiryUnread || spansStandardTerm(start, end),
  );
  return weakPeriods.length > 0 ? weakPeriods : listDetachedPeriods(tokens, mentions);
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
