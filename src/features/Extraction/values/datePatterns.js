import { ORDINAL_SOURCE } from '../vocabulary/numberWords';
import { splitPhrases } from '../vocabulary/splitPhrases';

const MONTH_NAMES = splitPhrases(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?,
  july?, aug(?:ust)?, sep(?:tember|t)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
const MISREAD_LETTERS = {
  b: '[b8r]',
  c: '[ce]',
  e: '[ec]',
  g: '[gq6]',
  i: '[l1i]',
  l: '[l1i]',
  m: '(?:m|rn)',
  o: '[o0]',
  s: '[s5]',
  v: '[vy]',
  y: '[vy]',
};

/** The pattern source of each month's name, January first, with the letters that OCR confuses. */
export const MONTH_SOURCES = MONTH_NAMES.map((name) =>
  name.replace(/[a-z]/g, (letter) => MISREAD_LETTERS[letter] ?? letter),
);

// A digit, or a character that OCR reads in place of one.
const DIGIT = '[\\doqdil!zsb]';
// Most letters count only beside a true digit, or the word `is` would be read as 15.
const TWO_DIGITS = `\\d[\\doqdilzsb]|${DIGIT}\\d|[oil]{2}`;
const NUMBER = `(${TWO_DIGITS}|[\\dil])`;
const DAY = `(${ORDINAL_SOURCE}|${TWO_DIGITS}|[\\dil])(?: ?(?:st|nd|rd|th))?`;
// The lookahead stops `April` from being read as `Apr 11`.
const MONTH = `(${MONTH_SOURCES.join('|')})(?![a-z](?!\\d))`;
const FOUR_DIGIT_YEAR = `(?:[2z][0o]|[1il]9)${DIGIT}{2}`;
const FULL_YEAR = `(${FOUR_DIGIT_YEAR})`;
const NOT_A_TIME =
  '(?![:.]\\d| ?(?:[ap]\\.?m\\b|(?<=12 ?)(?:noon|midnight)|h(?:ou)?rs|days|months))';
const SPLIT_YEAR = `(?:2 0\\d\\d|20 [2-4]\\d|20\\d \\d)(?![/-]\\d)${NOT_A_TIME}`;
const YEAR = `(${FOUR_DIGIT_YEAR}|${SPLIT_YEAR}|(?:\\d[\\doilzsb]|z\\d)${NOT_A_TIME})`;

const SEPARATOR = '(?: {0,2}[/-] {0,2}| ?\\. ?|,)';
const NAME_SEPARATOR = "\\.? {0,3}(?:[/,'-] {0,2})?";
const MISREAD_SLASH = '[/17il!]';
const SPACES = ' {1,10}';

// A date may follow a word directly, as in `From01/02/2026`, but not be part of a longer code.
const START = '(?:(?<![a-z\\d])|(?<=[a-z]{2})(?=\\d)|(?<=\\dto))(?<![a-z\\d]/)';
const END = '(?:(?![a-z\\d])|(?=t\\d|[a-z]{2})(?<=\\d\\d)|(?=\\d\\d:\\d\\d))(?!/\\w)';
// Spellings that resemble other numbers, or the remains of a misread date, must stand alone.
const ISOLATED_START = '(?:(?<![^ :(])|(?<=date))(?<!\\b\\d{1,2} ?[/.,-] |/ )';
const ISOLATED_END = '(?=[.,;)]?(?: |$))(?! ?[/.,]\\S| \\S{1,2}(?: {2}|$)(?<![a-z]{2} *))';

const createPattern = (source) => new RegExp(START + source + END, 'gi');
const createIsolatedPattern = (source) => new RegExp(ISOLATED_START + source + ISOLATED_END, 'gi');

/**
 * Date spellings, in order of precedence. `parts` names the capture groups; `first` and `second`
 * are a day and a month in unknown order. A match of a `isTentative` spelling is a date only if it
 * parses; any other match that fails to parse is an unreadable date.
 */
export const DATE_PATTERNS = [
  {
    pattern: createPattern(
      `(${FOUR_DIGIT_YEAR}|2 0\\d\\d|20\\d \\d|20 [23]\\d)${SEPARATOR}${NUMBER}${SEPARATOR}${NUMBER}`,
    ),
    parts: ['year', 'month', 'day'],
  },
  {
    pattern: createPattern(`${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${YEAR}`),
    parts: ['first', 'second', 'year'],
  },
  {
    pattern: createPattern(
      `${DAY}(?: day)?(?: of)?${NAME_SEPARATOR}${MONTH}${NAME_SEPARATOR}${YEAR}(?!(?:st|nd|rd|th)?,? ?${FOUR_DIGIT_YEAR}\\b(?! ?h))`,
    ),
    parts: ['day', 'monthName', 'year'],
  },
  {
    pattern: createPattern(
      `${MONTH}${NAME_SEPARATOR}(?:the )?${DAY}(?:(?![a-z\\d])|(?<=\\d\\d)(?=20\\d\\d))${NAME_SEPARATOR}${YEAR}`,
    ),
    parts: ['monthName', 'day', 'year'],
  },
  {
    pattern: createPattern(
      `${FULL_YEAR}(?:${SEPARATOR}| )?${MONTH}(?:${SEPARATOR}| )?${NUMBER}${NOT_A_TIME}`,
    ),
    parts: ['year', 'monthName', 'day'],
  },
  {
    pattern: createIsolatedPattern(
      `(20\\d\\d)(?:${SPACES}(?=\\d\\d )|(?=\\d{4}))(\\d\\d) {0,10}(\\d\\d)`,
    ),
    parts: ['year', 'month', 'day'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern(`(20\\d\\d)${MISREAD_SLASH}(\\d\\d)${MISREAD_SLASH}(\\d\\d)`),
    parts: ['year', 'month', 'day'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern(`(\\d\\d)${MISREAD_SLASH}(\\d\\d)${MISREAD_SLASH}(20\\d\\d)`),
    parts: ['first', 'second', 'year'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern(
      `(\\d\\d)(?:${SPACES}(?=\\d\\d )|(?=\\d{6}))(\\d\\d) {0,10}(20\\d\\d)`,
    ),
    parts: ['first', 'second', 'year'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern('(?<!\\d )(\\d\\d) (\\d\\d) (\\d\\d)(?! \\d)'),
    parts: ['first', 'second', 'year'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern(`${DAY} ${SPACES}${MONTH} ${SPACES}${FULL_YEAR}`),
    parts: ['day', 'monthName', 'year'],
  },
  {
    pattern: createIsolatedPattern(`${FULL_YEAR}(?:${SEPARATOR}|[ il1])?${MONTH}`),
    parts: ['year', 'monthName'],
  },
  {
    pattern: createIsolatedPattern(
      `${MONTH}${NAME_SEPARATOR}(${FOUR_DIGIT_YEAR}|(?<=[/'-])\\d\\d)`,
    ),
    parts: ['monthName', 'year'],
  },
  {
    pattern: createIsolatedPattern(`${NUMBER} ?[/.-] ?${FULL_YEAR}`),
    parts: ['month', 'year'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern('(\\d\\d)/([23]\\d)'),
    parts: ['month', 'year'],
    isTentative: true,
  },
  {
    pattern: createIsolatedPattern(`${FULL_YEAR}[/-](${TWO_DIGITS})`),
    parts: ['year', 'month'],
    isTentative: true,
  },
];
