import { repairDigits } from '../text/ocrConfusions';
import { CARDINAL_SOURCE, parseNumberWords } from '../vocabulary/numberWords';

const COUNT = `(${CARDINAL_SOURCE}|\\d[\\do]{0,2})`;
const DURATION_PATTERN = new RegExp(
  `\\b(?<!hundred (?:and )?)${COUNT}\\)?(?: ?\\(${COUNT}\\))?[ -]?(?:(?:calendar|consecutive|clear) )?(day|week|month|year)s?\\b`,
  'gi',
);

const DAY_COUNT_PATTERN = /\b(?:no\.?|number) of days[ :]{1,40}(\d{1,3})\b/gi;

const createToken = ({ 0: text, 1: count, 3: unit, index }) => ({
  kind: 'duration',
  start: index,
  end: index + text.length,
  count: parseNumberWords(count) || Number(repairDigits(count)),
  unit: unit?.toLowerCase() ?? 'day',
  isFormField: unit === undefined,
});

/** Returns the durations in `line`, such as `thirty (30) days`, each with a `count` and `unit`. */
export const findDurations = (line) => Array.from(line.matchAll(DURATION_PATTERN), createToken);

/** Returns the durations in `line` that are form fields, such as `No. of days: 30`. */
export const findDayCounts = (line) => Array.from(line.matchAll(DAY_COUNT_PATTERN), createToken);
