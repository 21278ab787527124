import {
  endsSentence,
  findAlignedCell,
  getCellText,
  getRowsAbove,
  getTokensAfter,
  getTokensBefore,
  hasOnlySubjects,
  hasRole,
  isDate,
  isDateLabel,
  isFieldLabel,
  isLabel,
  isNumericWord,
  isSubject,
  isWord,
  takeUntil,
} from '../text/navigation';

const MAX_QUALIFIER_TOKEN_COUNT = 10;
const MAX_HEADING_TOKEN_COUNT = 6;
const MAX_HEADING_DISTANCE = 5;
const MAX_COLUMN_TITLE_DISTANCE = 3;
const SECTION_TITLE_PATTERN =
  /details|information|particulars|(?:named|authori[sz]ed|listed) drivers/i;
const COPY_MARK_PATTERN = /^original$/i;

/**
 * Returns the subjects in the clause that ends at `anchor`: `adjacent` in `Driver's licence
 * expiry`, and `distant` in `Roadside Plus expiry`, where an unknown word intervenes.
 */
export function getSubjectsBefore(anchor) {
  const clause = takeUntil(
    getTokensBefore(anchor).slice(0, MAX_QUALIFIER_TOKEN_COUNT),
    (token) =>
      token.cell !== anchor.cell ||
      isDate(token) ||
      isFieldLabel(token) ||
      isNumericWord(token) ||
      endsSentence(token) ||
      (isDateLabel(token) && /. date$/i.test(token.text)),
  );
  const phrase = takeUntil(clause, isWord);
  const adjacent = phrase.filter(isSubject);
  return { adjacent, distant: adjacent.length > 0 ? [] : clause.filter(isSubject) };
}

/** Returns the subjects that complete `label`: expiry `of licence`. */
export function getSubjectsAfter(label) {
  const following = takeUntil(
    getTokensAfter(label),
    (token) => token.cell !== label.cell || token.gapBefore.includes(','),
  );
  const phrase = takeUntil(following, (token) => isLabel(token) || isDate(token));
  const qualifiesNextLabel =
    isLabel(following[phrase.length]) &&
    !hasRole(following[phrase.length], 'from') &&
    !/^(?:of|for)$/i.test(phrase[0]?.text ?? '');
  return qualifiesNextLabel ? [] : phrase.filter(isSubject);
}

/** Returns the subjects of a table row's first cell: `Licence    01/02/2026    01/02/2031`. */
export function getRowTitleSubjects(date) {
  const [firstCell, secondCell] = date.row.cells;
  if (getTokensBefore(date).some(isLabel)) return [];
  if (firstCell === date.cell) return takeUntil(firstCell.tokens, (token) => !isSubject(token));
  const isRowTitle = hasOnlySubjects(firstCell) && !secondCell.tokens[0].gapBefore.includes(':');
  return isRowTitle ? firstCell.tokens.filter(isSubject) : [];
}

/** Returns the subjects of a table column's title, such as `Previous Policy`. */
export function getColumnTitleSubjects({ cell, row }) {
  if (row.tokens.filter(isDate).length < 2) return [];
  const titleRow = getRowsAbove(row, MAX_COLUMN_TITLE_DISTANCE).find(
    ({ cells }) => cells.length > 1 && cells.slice(-2).every(hasOnlySubjects),
  );
  return (titleRow && findAlignedCell(cell, titleRow)?.tokens.filter(isSubject)) ?? [];
}

/** Tells whether `token` names an item, as in `Licence No. 123` but not in `Drivers: Open`. */
function namesItem(token) {
  if (!isSubject(token)) return isFieldLabel(token);
  const next = getTokensAfter(token).find((other) => !isSubject(other));
  if (isWord(next)) return /\d|^n(?:o|umber)$|#/i.test(next.text);
  const qualifiesLabel = isDateLabel(next) && next.cell === token.cell;
  return !qualifiesLabel && token.cell.tokens.indexOf(token) < 3;
}

/** Returns the captions to the left of `anchor`: `Licence No. 123    Expires`. */
export const getRowCaptions = (anchor) =>
  takeUntil(getTokensBefore(anchor).slice(0, MAX_QUALIFIER_TOKEN_COUNT), endsSentence).filter(
    namesItem,
  );

/** Returns the subjects of a numbered item directly above `anchor`: `Licence No. 123`. */
export function getItemSubjectsAbove({ cell, row }) {
  const cellAbove = row.previous && findAlignedCell(cell, row.previous);
  const isItem = cellAbove?.tokens.some(isNumericWord) && !cellAbove.tokens.some(isDate);
  return isItem ? takeUntil(cellAbove.tokens, (token) => !isSubject(token)) : [];
}

function isHeading(cell) {
  const [previousCell, nextCell] = [cell.row.cells[cell.index - 1], cell.row.cells[cell.index + 1]];
  const text = getCellText(cell);
  const isValue = isLabel(previousCell?.tokens.at(-1)) || text.includes(':');
  const hasValue = nextCell?.tokens.some((token) => isWord(token) || isDate(token));
  if (
    isValue ||
    hasValue ||
    COPY_MARK_PATTERN.test(text) ||
    cell.tokens.length > MAX_HEADING_TOKEN_COUNT
  )
    return false;
  return SECTION_TITLE_PATTERN.test(text) || hasOnlySubjects(cell);
}

const endsSection = (token) => hasRole(token, 'expiry', 'to', 'until');

/** Returns the subjects of the nearest heading. A heading covers only the first expiry under it. */
export function getHeadingSubjects(anchor) {
  for (const row of getRowsAbove(anchor.row, MAX_HEADING_DISTANCE)) {
    if (row.tokens.some(endsSection)) break;
    const cell = row.cells.length === 1 ? row.cells[0] : findAlignedCell(anchor.cell, row);
    if (cell && isHeading(cell)) return cell.tokens.filter(isSubject);
  }
  return [];
}
