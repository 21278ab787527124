import moment from 'moment';

import { repairDigits } from '../text/ocrConfusions';
import { parseNumberWords } from '../vocabulary/numberWords';
import { DATE_PATTERNS, MONTH_SOURCES } from './datePatterns';

const MONTH_PATTERNS = MONTH_SOURCES.map((source) => new RegExp(`^${source}$`, 'i'));

const readNumber = (text) =>
  String(parseNumberWords(text) || repairDigits(text.replace(' ', ''))).padStart(2, '0');

const readMonthName = (name) =>
  String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1);

/** Returns `YYYY-MM-DD`, or `null` if no such date exists. No `day` means the month's last day. */
function parseDate(year, month, day) {
  const text = [year, month, day ?? '1'].map(readNumber).join('-');
  const date = moment.utc(text, year.length === 2 ? 'YY-MM-DD' : 'YYYY-MM-DD', true);
  if (!date.isValid()) return null;
  return (day ? date : date.endOf('month')).format('YYYY-MM-DD');
}

function listReadings({ year, month, monthName, day, first, second }) {
  if (!first) {
    const date = parseDate(year, month ?? readMonthName(monthName), day);
    return { dayFirst: date, monthFirst: date, yearFirst: date };
  }
  const dayFirst = parseDate(year, second, first);
  return {
    dayFirst,
    monthFirst: parseDate(year, first, second),
    yearFirst: year.length === 2 && first.length === 2 ? parseDate(first, second, year) : dayFirst,
  };
}

/** Detects a one-digit day whose other digit OCR split off, misread or dropped. */
function hasDamagedDay({ input, index }, { first, day, month }) {
  if ((first ?? day)?.length !== 1) return false;
  if (month) return /^[0o]/i.test(month);
  return /(?:(?:^|[ :])[0-3] |[^\w :(,.-])$/.test(input.slice(Math.max(0, index - 3), index));
}

function createToken(match, { parts: partNames, isTentative = false }) {
  const parts = Object.fromEntries(partNames.map((name, index) => [name, match[index + 1]]));
  const readings = hasDamagedDay(match, parts) ? {} : listReadings(parts);
  if (isTentative && !readings.dayFirst && !readings.monthFirst) return null;
  return {
    kind: 'date',
    start: match.index,
    end: match.index + match[0].length,
    readings,
    isTentative,
    isMonthOnly: partNames.length === 2,
  };
}

/** Returns the search with the leftmost match from `position`. Matches further on are reused. */
function findEarliestSearch(searches, line, position) {
  let earliest = null;
  for (const search of searches) {
    if (search.match === undefined || search.match?.index < position) {
      search.spelling.pattern.lastIndex = position;
      search.match = search.spelling.pattern.exec(line);
    }
    if (search.match && (!earliest || search.match.index < earliest.match.index)) earliest = search;
  }
  return earliest;
}

/**
 * Returns the dates in `line`, left to right. `readings` holds the value of a date under each
 * order of its parts: `dayFirst`, `monthFirst` and `yearFirst`.
 */
export function findDates(line) {
  if (!/\d\D*\d/.test(line)) return [];
  const searches = DATE_PATTERNS.map((spelling) => ({ spelling, match: undefined }));
  const tokens = [];
  let search = findEarliestSearch(searches, line, 0);
  while (search) {
    const token = createToken(search.match, search.spelling);
    if (token) tokens.push(token);
    search = findEarliestSearch(searches, line, token?.end ?? search.match.index + 1);
  }
  return tokens;
}
