import { DATE_LABELS, EXPIRY_TIME_LABELS } from '../vocabulary/dateLabels';
import { FIELD_LABELS } from '../vocabulary/fieldLabels';
import { FILLER_WORDS } from '../vocabulary/fillerWords';
import { splitPhrases } from '../vocabulary/splitPhrases';
import { SUBJECTS } from '../vocabulary/subjects';
import { foldText } from './ocrConfusions';

// These are recognised with one wrong, missing or extra character.
const KEYWORDS = splitPhrases(`expiry, expires, expiration, effective, commencement, insurance,
  certificate, registration, chassis, previous, licence, period, policy, issued, number`);

const MISREAD_DATE_KEYS = splitPhrases('dale, dato, datc, dafe, dote, oate').map(foldText);

const listEntries = (phrases, entry) => phrases.map((phrase) => ({ phrase, entry }));
const listRoleEntries = (kind, phrasesByRole) =>
  Object.entries(phrasesByRole).flatMap(([role, phrases]) => listEntries(phrases, { kind, role }));

const PHRASES = [
  ...listEntries(FILLER_WORDS, { kind: 'filler' }),
  ...listEntries(EXPIRY_TIME_LABELS, { kind: 'fieldLabel', role: 'expiryTime' }),
  ...listRoleEntries('subject', SUBJECTS),
  ...listRoleEntries('fieldLabel', FIELD_LABELS),
  ...listRoleEntries('dateLabel', DATE_LABELS),
];

// Keys omit spaces, so a phrase matches however OCR splits or joins its words.
const ENTRY_BY_KEY = new Map(PHRASES.map(({ phrase, entry }) => [foldText(phrase), entry]));
const KEY_PREFIXES = new Set(
  [...ENTRY_BY_KEY.keys()].flatMap((key) => [...key].map((_, index) => key.slice(0, index + 1))),
);

const KEYWORD_PATTERNS = KEYWORDS.map(foldText).map((key) => {
  const edits = [...key].map(
    (letter, index) => `${key.slice(0, index)}.?${letter}?${key.slice(index + 1)}`,
  );
  return { key, pattern: new RegExp(`^(?:${edits.join('|')})$`) };
});

/** Returns the lexicon key of one printed word. */
export function getWordKey(word) {
  if (word === '#') return 'no';
  if (!/[a-z]/i.test(word)) return word;
  const key = foldText(word);
  if (MISREAD_DATE_KEYS.includes(key)) return 'date';
  if (key.length < 5 || ENTRY_BY_KEY.has(key)) return key;
  const isMisspelling = (keyword) =>
    Math.abs(keyword.key.length - key.length) <= 1 && keyword.pattern.test(key);
  return KEYWORD_PATTERNS.find(isMisspelling)?.key ?? key;
}

export const isKeyPrefix = (key) => KEY_PREFIXES.has(key);

/** Returns the `{kind, role}` of the phrase that has `key`, or `undefined`. */
export const findEntry = (key) => ENTRY_BY_KEY.get(key);
