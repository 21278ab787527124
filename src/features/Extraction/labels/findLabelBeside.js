import {
  endsSentence,
  getTokensBefore,
  hasRole,
  isDate,
  isDateLabel,
  isLabel,
  isNumericWord,
  isProse,
  isWord,
  takeUntil,
} from '../text/navigation';

// A translation or a legal phrase may follow a label.
export const MAX_TRAILING_WORD_COUNT = 4;

/** Prepositions are common in prose, so they label only a date that follows directly. */
export const isPreposition = (label) => hasRole(label, 'from', 'to', 'until');

/** Returns the date label to the left of `value` in its row, or `undefined`. */
export function findLabelBeside(value) {
  const precedingTokens = getTokensBefore(value);
  const between = takeUntil(precedingTokens, (token) => isLabel(token) || isDate(token));
  const label = precedingTokens[between.length];
  if (!isDateLabel(label)) return undefined;
  if (label.cell.tokens.some(isWord) && [label, ...between].some(endsSentence)) return undefined;

  const words = between.filter(isWord);
  if (words.length === 0) {
    const outerLabel = hasRole(label, 'unspecified') ? findLabelBeside(label) : undefined;
    return outerLabel?.cell === label.cell ? outerLabel : label;
  }
  const isSeparated = value.cell !== label.cell || value.gapBefore.includes(':');
  const wordsExtendLabel =
    words.length <= MAX_TRAILING_WORD_COUNT &&
    !label.gapAfter.includes(':') &&
    words.every((word) => word.cell === label.cell && !isNumericWord(word));
  const isCaption = !isPreposition(label) && !isProse(label.cell);
  return isSeparated && wordsExtendLabel && isCaption ? label : undefined;
}
