import { splitPhrases } from './splitPhrases';

const CARDINALS = splitPhrases(`one, two, three, four, five, six, seven, eight, nine, ten, eleven,
  twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`);
const ORDINALS = splitPhrases(`first, second, third, fourth, fifth, sixth, seventh, eighth, ninth,
  tenth, eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth,
  nineteenth, twentieth`);
const TENS = splitPhrases('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety');

const WORD_VALUES = new Map([
  ['thirtieth', 30],
  ...ORDINALS.map((word, index) => [word, index + 1]),
  ...CARDINALS.map((word, index) => [word, index + 1]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
]);

const OPTIONAL_TENS = `(?:(?:${TENS.join('|')})[ -])?`;
export const CARDINAL_SOURCE = `${OPTIONAL_TENS}(?:${[...TENS, ...CARDINALS].join('|')})`;
export const ORDINAL_SOURCE = `${OPTIONAL_TENS}(?:thirtieth|${ORDINALS.join('|')})`;

/** `twenty-first` → 21. Returns `NaN` for any other text. */
export const parseNumberWords = (text) =>
  text
    .toLowerCase()
    .split(/[ -]/)
    .reduce((sum, word) => sum + WORD_VALUES.get(word), 0);
