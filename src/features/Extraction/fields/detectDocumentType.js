import { getCellText, hasRole, isDateLabel, isLowercaseWord } from '../text/navigation';
import { getWordKey } from '../text/lexicon';
import { foldText } from '../text/ocrConfusions';
import { DOCUMENT_TYPES } from '../vocabulary/documentTypes';

const MIN_TITLE_LENGTH = 9;
const TYPE_KEYS = DOCUMENT_TYPES.map(({ type, titles, cues }) => ({
  type,
  titlePattern: new RegExp(titles.map(foldText).join('|')),
  cueKeys: [...titles, ...cues].map(foldText),
}));

// `Fitness Certificate Expiry` and `Motor Vehicle Registration No.` are captions, not titles.
const isCaption = (token) =>
  hasRole(token, 'plate') || (isDateLabel(token) && hasRole(token, 'expiry', 'unrelated'));

function findTitleType(cell) {
  if (cell.end - cell.start < MIN_TITLE_LENGTH) return null;
  if (cell.tokens.filter(isLowercaseWord).length > 1 || cell.tokens.some(isCaption)) return null;
  const key = getCellText(cell).split(' ').map(getWordKey).join('');
  return TYPE_KEYS.find(({ titlePattern }) => titlePattern.test(key))?.type ?? null;
}

function findCueType(text) {
  const key = foldText(text);
  const [best, runnerUp] = TYPE_KEYS.map(({ type, cueKeys }) => ({
    type,
    cueCount: cueKeys.filter((cueKey) => key.includes(cueKey)).length,
  })).sort((first, second) => second.cueCount - first.cueCount);
  return best.cueCount > runnerUp.cueCount ? best.type : null;
}

/** Returns `registration`, `fitness`, `insurance` or `null` for a parsed text. */
export function detectDocumentType({ text, rows }) {
  const titleCell = rows.flatMap(({ cells }) => cells).find(findTitleType);
  return titleCell ? findTitleType(titleCell) : findCueType(text);
}
