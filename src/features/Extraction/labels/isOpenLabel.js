import {
  endsSentence,
  getTokensAfter,
  isDate,
  isDateLabel,
  isLabel,
  isNumericWord,
  isProse,
  isWord,
  takeUntil,
} from '../text/navigation';
import { isPreposition, MAX_TRAILING_WORD_COUNT } from './findLabelBeside';

/** Tells whether `token` is a date label that a value may follow, and not a word in a sentence. */
export function isOpenLabel(token) {
  if (!isDateLabel(token)) return false;
  const { cell } = token;
  const following = takeUntil(getTokensAfter(token), (next) => next.cell !== cell || isDate(next));
  const trailing = takeUntil(following, isLabel);
  if (trailing.some((next) => isNumericWord(next) || next.kind === 'duration')) return false;

  const isLowercaseAmongWords =
    /^[a-z]/.test(token.text) && !/ date$/.test(token.text) && cell.tokens.some(isWord);
  const isInSentence = isProse(cell) || isLowercaseAmongWords;
  if (isInSentence) {
    const isLast = !following.some((next) => isWord(next) || isLabel(next));
    return isLast && ![token, ...following].some(endsSentence);
  }
  const acceptsWords = !isPreposition(token) && !token.gapAfter.includes(':');
  return trailing.filter(isWord).length <= (acceptsWords ? MAX_TRAILING_WORD_COUNT : 0);
}
