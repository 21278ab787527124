import {
  endsSentence,
  getTokensBefore,
  hasRole,
  isDate,
  isDateLabel,
  isLabel,
  isLowercaseWord,
  isNumericWord,
  isProse,
  isWord,
  takeUntil,
} from '../text/navigation';

// A translation or a legal phrase may follow a label.
export const MAX_TRAILING_WORD_COUNT = 4;

/** Prepositions are common in prose, so they label only a date that follows directly. */
export const isPreposition = (label) => hasRole(label, 'from', 'to', 'until');

// A speck read as a letter, or an item number such as `(4)`.
const isNoise = ({ text, gapAfter }) =>
  /^[a-z]{1,2}$/i.test(text) || (text.length === 1 && gapAfter.startsWith(')'));

function findNearestLabel(value) {
  const precedingTokens = getTokensBefore(value);
  const between = takeUntil(precedingTokens, (token) => isLabel(token) || isDate(token));
  const label = precedingTokens[between.length];
  if (!isDateLabel(label)) return undefined;
  if (label.cell.tokens.some(isLowercaseWord) && [label, ...between].some(endsSentence)) {
    return undefined;
  }

  const words = between.filter((token) => isWord(token) && !isNoise(token));
  if (words.length === 0) {
    const outerLabel = hasRole(label, 'unspecified') ? findNearestLabel(label) : undefined;
    const completesOuterLabel =
      outerLabel && (outerLabel.cell === label.cell || !/date/i.test(outerLabel.text));
    return completesOuterLabel ? outerLabel : label;
  }
  const isSeparated =
    value.cell !== label.cell || value.gapBefore.includes(':') || /[/(]/.test(label.gapAfter);
  const wordsExtendLabel =
    words.length <= MAX_TRAILING_WORD_COUNT &&
    !label.gapAfter.includes(':') &&
    words.every((word) => word.cell === label.cell && !isNumericWord(word));
  const isCaption = !isPreposition(label) && !isProse(label.cell);
  return isSeparated && wordsExtendLabel && isCaption ? label : undefined;
}

/** Reads past an aside or a name: `expires, unless cancelled, on`; `expiry of policy P-1 is`. */
function findLabelInSentence(value) {
  const sentence = takeUntil(
    getTokensBefore(value),
    (token) => token.cell !== value.cell || isDate(token) || endsSentence(token),
  );
  const labelIndex = sentence.findIndex((token) => hasRole(token, 'expiry', 'start'));
  if (labelIndex === -1 || !/^(?:on|is)$/i.test(sentence[0].text)) return undefined;

  const between = sentence.slice(0, labelIndex);
  const opensOrClosesAside = ({ gapBefore }) => /[,()]/.test(gapBefore);
  const mainClause = between.filter(
    (_, index) => between.slice(index).filter(opensOrClosesAside).length % 2 === 0,
  );
  const isInterrupted = mainClause.some((token) => isLowercaseWord(token) || isDateLabel(token));
  return isInterrupted || !mainClause.includes(sentence[0]) ? undefined : sentence[labelIndex];
}

/** Returns the date label to the left of `value` in its row, or `undefined`. */
export const findLabelBeside = (value) => findLabelInSentence(value) ?? findNearestLabel(value);
