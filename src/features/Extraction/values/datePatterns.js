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
  j: '[j39]',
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
const LEADING_YEAR = `(${FOUR_DIGIT_YEAR}|2 0\\d\\d|20\\d \\d|20 [23]\\d)`;
const END_OF_DAY_PART = '(?:(?![a-z\\d])|(?<=\\d\\d)(?=20\\d\\d))';
// Spellings without clear separators allow no misread digits.
const PAIR = '(\\d\\d)';
const PLAIN_YEAR = '(20\\d\\d)';

const SEPARATOR = '(?: {0,2}[/-] {0,2}| ?\\. ?|,)';
const NAME_SEPARATOR = "\\.? {0,3}(?:[/,'-] {0,2})?";
const MISREAD_SLASH = '[/17il!]';
const SPACES = ' {1,16}';

// A date may follow a word directly, as in `From01/02/2026`, but not continue a code or a time.
const START = '(?:(?<![a-z\\d])|(?<=[a-z]{2})(?=\\d)|(?<=\\dto))(?<![a-z\\d]/|\\b\\d\\d?:)';
const END = '(?:(?![a-z\\d])|(?=t\\d|[a-z]{2})(?<=\\d\\d)|(?=\\d\\d:\\d\\d))(?!/\\w)';
// Spellings that resemble other numbers, or the remains of a misread date, must stand alone.
const ISOLATED_START = '(?:(?<![^ :(])|(?<=date))(?<!\\b\\d{1,2} ?[/.,-] |/ )';
const ISOLATED_END = '(?=[.,;)]?(?: |$))(?! ?[/.,]\\S| \\S{1,2}(?: {2}|$)(?<![a-z]{2} *))';

// In `5 May 14, 2027` and `2015 May 14, 2027`, the first number is not part of the date.
const NOT_BEFORE_YEAR = `(?!(?<= \\d\\d?)(?:st|nd|rd|th)?(?:, ?20\\d\\d\\b| 20\\d\\d\\b(?! [a-z]{3} \\d\\d?\\b(?!,? 20))))`;

const createSpelling = (parts, source) => ({
  parts: parts.split(' '),
  pattern: new RegExp(START + source + END, 'gi'),
});

const createIsolatedSpelling = (parts, source) => ({
  parts: parts.split(' '),
  pattern: new RegExp(ISOLATED_START + source + ISOLATED_END, 'gi'),
});

const createTentativeSpelling = (parts, source) => ({
  ...createIsolatedSpelling(parts, source),
  isTentative: true,
});

/**
 * Date spellings, in order of precedence. `parts` names the capture groups; `first` and `second`
 * are a day and a month in unknown order. A match of a tentative spelling is a date only if it
 * parses; any other match that fails to parse is an unreadable date.
 */
export const DATE_PATTERNS = [
  // 2027/09/14
  createSpelling('year month day', [LEADING_YEAR, NUMBER, NUMBER].join(SEPARATOR)),
  // 14/09/2027, 9-14-27
  createSpelling('first second year', [NUMBER, NUMBER, YEAR].join(SEPARATOR)),
  // 14-Sep-27, 14th day of September, 2027
  createSpelling(
    'day monthName year',
    [`${DAY}(?: day)?(?: of)?`, MONTH, YEAR].join(NAME_SEPARATOR) + NOT_BEFORE_YEAR,
  ),
  // September 14, 2027, SEP142027
  createSpelling(
    'monthName day year',
    [MONTH, `(?:the )?${DAY}${END_OF_DAY_PART}`, YEAR].join(NAME_SEPARATOR),
  ),
  // 2027/SEP/14
  createSpelling(
    'year monthName day',
    [FULL_YEAR, MONTH, NUMBER].join(`(?:${SEPARATOR}| )?`) + NOT_A_TIME + NOT_BEFORE_YEAR,
  ),
  // 2027 09 14, 20270914
  createTentativeSpelling(
    'year month day',
    `${[PLAIN_YEAR, PAIR, PAIR].join(SPACES)}(?!${SPACES}20\\d\\d$)`,
  ),
  createTentativeSpelling('year month day', PLAIN_YEAR + PAIR + PAIR),
  // 2027109114, 1410912027
  createTentativeSpelling('year month day', [PLAIN_YEAR, PAIR, PAIR].join(MISREAD_SLASH)),
  createTentativeSpelling('first second year', [PAIR, PAIR, PLAIN_YEAR].join(MISREAD_SLASH)),
  // 14 09 2027, 14092027, 14 09 27
  createTentativeSpelling('first second year', [PAIR, PAIR, PLAIN_YEAR].join(SPACES)),
  createTentativeSpelling('first second year', PAIR + PAIR + PLAIN_YEAR),
  createTentativeSpelling('first second year', `(?<!\\d )${PAIR} ${PAIR} ${PAIR}(?! \\d)`),
  // 14    September    2027
  createIsolatedSpelling('day monthName year', [DAY, MONTH, FULL_YEAR].join(` ${SPACES}`)),
  // 2027/SEP
  createIsolatedSpelling(
    'year monthName',
    `${FULL_YEAR}(?:${SEPARATOR}|[ il1])?${MONTH}(?! \\d\\d?\\b[^/.:-])`,
  ),
  // September 2027, SEP-27
  createIsolatedSpelling(
    'monthName year',
    `${MONTH}${NAME_SEPARATOR}(${FOUR_DIGIT_YEAR}|(?<=[/'-])\\d\\d)`,
  ),
  // 09/2027, 09/27, 2027-09
  createTentativeSpelling('month year', `${NUMBER} ?[/.-] ?${FULL_YEAR}`),
  createTentativeSpelling('month year', `${PAIR}/([23]\\d)`),
  createTentativeSpelling('year month', `${FULL_YEAR}[/-](${TWO_DIGITS})`),
];
