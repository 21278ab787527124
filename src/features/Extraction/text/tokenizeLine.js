import { findDates } from '../values/findDates';
import { findDayCounts, findDurations } from '../values/findDurations';
import { findTimes } from '../values/findTimes';
import { findEntry, getWordKey, isKeyPrefix } from './lexicon';

// The first alternative splits words that lost their space: `ExpiryDate`.
const WORD_PATTERN = /[A-Z]?[a-z]{2,}(?=[A-Z][a-z])|[A-Za-z\d]+(?:['!][A-Za-z]+){0,3}|#/g;
const MASK_CHARACTER = '\0';
const WORD_GAP_PATTERN = /^(?:[.,]? ?| ?[/&(-] ?|\. ?\/ ?)$/;
// Justified text stretches the spaces inside a label.
const STRETCHED_GAP_PATTERN = /^ {2,3}$/;

/** Overwrites `tokens` in `line`, so that later passes skip them and indexes stay valid. */
function maskTokens(line, tokens) {
  const parts = tokens.map(
    ({ start, end }, index) =>
      line.slice(tokens[index - 1]?.end ?? 0, start) + MASK_CHARACTER.repeat(end - start),
  );
  return parts.join('') + line.slice(tokens.at(-1)?.end ?? 0);
}

/** Returns the longest lexicon phrase that starts at `words[firstIndex]`. */
function matchPhrase(line, words, firstIndex) {
  let match = { entry: { kind: 'word' }, lastIndex: firstIndex };
  let key = '';
  let isStretched = false;
  for (let index = firstIndex; index < words.length; index += 1) {
    key += words[index].key;
    if (!isKeyPrefix(key)) break;
    if (index > firstIndex) {
      const gap = line.slice(words[index - 1].end, words[index].start);
      if (STRETCHED_GAP_PATTERN.test(gap)) isStretched = true;
      else if (!WORD_GAP_PATTERN.test(gap)) break;
    }
    const entry = findEntry(key);
    if (entry && (!isStretched || entry.kind === 'dateLabel')) match = { entry, lastIndex: index };
  }
  return match;
}

function findPhrases(line) {
  const words = Array.from(line.matchAll(WORD_PATTERN), ({ 0: word, index }) => ({
    key: getWordKey(word),
    start: index,
    end: index + word.length,
  }));
  const tokens = [];
  for (let index = 0; index < words.length;) {
    const { entry, lastIndex } = matchPhrase(line, words, index);
    const { kind, role } = entry;
    tokens.push({ kind, role, start: words[index].start, end: words[lastIndex].end });
    index = lastIndex + 1;
  }
  return tokens;
}

/**
 * Splits `line` into `{kind, role, start, end}` tokens. `kind` is `date`, `time`, `duration`,
 * `dateLabel`, `fieldLabel`, `subject`, `filler`, or `word` for anything else.
 */
export function tokenizeLine(line) {
  let remainder = line;
  return [findDates, findTimes, findDayCounts, findDurations, findPhrases]
    .flatMap((findTokens) => {
      const tokens = findTokens(remainder);
      remainder = maskTokens(remainder, tokens);
      return tokens;
    })
    .sort((first, second) => first.start - second.start);
}
