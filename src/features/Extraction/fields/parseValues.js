import { normalizePlate } from '../../Vehicles/plates';
import { foldText, repairDigits } from '../text/ocrConfusions';
import { COLOUR_MODIFIERS, COLOURS, MAKES } from '../vocabulary/vehicleTerms';

// Each parser takes the text after a label and returns the field's value, or `null`.

const MIN_YEAR = 1950;
const MAX_PLATE_LENGTH = 10;
const MAX_NAME_WORD_COUNT = 5;
const MAKE_PATTERN = new RegExp(`\\b(?:${MAKES.join('|').replace(/ /g, '[ -]')})\\b`, 'i');
const COLOUR_KEYS = new Set(COLOURS.map(foldText));
const MODIFIER_KEYS = new Set(COLOUR_MODIFIERS.map(foldText));
const PLACEHOLDER_PATTERN = /^(?:n\/?a|nil|none|tba|tbc|unknown|not .*|as per .*|see .*|any .*)$/i;
const NUMERIC_DATE_PATTERN = /^\d{1,4}([/.-])\d{1,2}\1\d{2,4}$/;

/** `T0Y0TA` → `TOYOTA`, `S1LVER` → `SILVER` */
const repairLetters = (text) => text.replace(/[015]/g, (digit) => foldText(digit).toUpperCase());

export function parseCertificateNo(text) {
  const [code] = /^(?:[A-Z]{1,4} )?[A-Za-z\d][A-Za-z\d/.-]*(?: \d[\d/-]+\b)*/.exec(text) ?? [''];
  const isCode = /\d/.test(code) && code.length >= 3 && code.length <= 40;
  return isCode && !NUMERIC_DATE_PATTERN.test(code) ? code : null;
}

export function parsePlate(text) {
  const [printed] =
    /^(?:[A-Za-z\d]{1,4}(?:(?: ?- ?| )(?:[A-Z\d]{1,4}|\d[A-Z\d]{4}|[a-z]{1,2}$)\b){1,3}|[A-Za-z\d]+)(?![/.]?\w)/.exec(
      text,
    ) ?? [''];
  const plate = normalizePlate(printed)
    // A Jamaican private plate ends after four digits and two letters.
    .replace(/^(\d{4}[A-Z]{2})[A-Z\d]{3,}$/, '$1')
    .replace(/^(?=.*\d.*\d)[\dOIL]{4}(?=[A-Z]{2}$)/, (digits) =>
      /^L/.test(printed) ? digits : repairDigits(digits),
    );
  const isPlate = /\d/.test(plate) && plate.length >= 3 && plate.length <= MAX_PLATE_LENGTH;
  return isPlate && !NUMERIC_DATE_PATTERN.test(printed) ? plate : null;
}

export function parseChassisNo(text) {
  const [printed] = /^[a-z\d]+(?: ?- ?[a-z\d]+| \d{6,7}\b(?<!\w{9} \d+))?/i.exec(text) ?? [''];
  const code = printed.replace(/ /g, '');
  if (code.length < 6 || code.length > 17 || !/\d.*\d/.test(code)) return null;
  // A VIN has no I, O or Q, and the serial of a Japanese chassis number has only digits.
  const misreadPattern = /^\w{17}$/.test(code) ? /[IOlo]/g : /(?<=-)[\dOIlo]+$/;
  return code.replace(misreadPattern, repairDigits).toUpperCase();
}

export function parseMvId(text) {
  const [code] = /^[a-z\d-]{4,20}\b/i.exec(text) ?? [''];
  if (!/\d/.test(code)) return null;
  return /^[\doil][\doqdilzsb]+$/i.test(code) ? repairDigits(code) : code;
}

export function parseYear(text, today) {
  const year = Number(repairDigits(/^\w{4}(?![\w/-])/.exec(text)?.[0] ?? ''));
  const isFuture = year > Number.parseInt(today, 10) + 1;
  return Number.isInteger(year) && year >= MIN_YEAR && !isFuture ? year : null;
}

export function parseColour(text) {
  const words = text.split(/[ /&-]+/).map(foldText);
  const isColour =
    words.length <= 3 &&
    words.some((word) => COLOUR_KEYS.has(word)) &&
    (COLOUR_KEYS.has(words.at(-1)) || MODIFIER_KEYS.has(words.at(-1)));
  if (isColour) return repairLetters(text);
  return COLOUR_KEYS.has(words[0]) ? repairLetters(text.split(/[ /&,-]/)[0]) : null;
}

export function parseModel(text) {
  const isName =
    /^(?:[A-Z\d]|[a-z]{1,2}[\d-])[\w ./+()-]{0,39}$/.test(text) &&
    text.split(' ').length <= MAX_NAME_WORD_COUNT;
  return isName && !PLACEHOLDER_PATTERN.test(text) ? text : null;
}

export function parseKnownMake(text) {
  const match = MAKE_PATTERN.exec(repairLetters(text));
  return match?.index === 0 ? match[0] : null;
}

export const parseUnknownMake = (text) =>
  /^[A-Z][A-Za-z-]{2,19}$/.test(text) && !PLACEHOLDER_PATTERN.test(text) ? text : null;

/** `2015 TOYOTA AXIO` → `{year, make, model}`, or `null` if `text` names no known make. */
export function parseDescription(text, today) {
  const match = MAKE_PATTERN.exec(text);
  if (!match) return null;
  const remainder = text.slice(match.index + match[0].length).replace(/^[ /,-]+/, '');
  const [model] = remainder.split(/ ?[,(]| \/ | (?=(?:19|20)\d\d$|[\w-]*\d[\w-]{8})/);
  const yearBefore = text.slice(0, match.index).match(/\b\d{4}(?=[ /,]+$)/);
  const yearAfter = remainder.slice(model.length).match(/\b\d{4}\b/);
  return {
    make: match[0],
    model: parseModel(model),
    year: parseYear((yearBefore ?? yearAfter)?.[0] ?? '', today),
  };
}
