// Queries over the rows, cells and tokens that `parseDocument` returns.

export const isDate = (token) => token?.kind === 'date';
export const isTime = (token) => token?.kind === 'time';
export const isWord = (token) => token?.kind === 'word';
export const isSubject = (token) => token?.kind === 'subject';
export const isDateLabel = (token) => token?.kind === 'dateLabel';
export const isFieldLabel = (token) => token?.kind === 'fieldLabel';
export const isLabel = (token) => isDateLabel(token) || isFieldLabel(token);
export const isLowercaseWord = (token) => isWord(token) && /^[a-z]{2}/.test(token.text);
export const isNumericWord = (token) => isWord(token) && /\d/.test(token.text);
const isSignificant = ({ kind }) => kind !== 'filler' && kind !== 'time';

export const hasRole = (token, ...roles) => roles.includes(token?.role);

/** A full stop after a short word marks an abbreviation, as in `Exp.` and `Regn.`. */
export const endsSentence = (token) =>
  /^\)?[.;](?: |$)/.test(token.gapAfter) && token.text.length > 4 && !/\b\w{1,3}$/.test(token.text);

export const isProse = (cell) => cell.tokens.filter(isLowercaseWord).length > 3;

export const hasOnlySubjects = ({ tokens }) =>
  tokens.some(isSubject) && tokens.every((token) => isSubject(token) || token.kind === 'filler');

export const getCellText = ({ row, start, end }) => row.line.slice(start, end);

/** Returns the tokens to the left of `token` in its row, nearest first. */
export const getTokensBefore = (token) => token.row.tokens.slice(0, token.index).reverse();

export const getTokensAfter = (token) => token.row.tokens.slice(token.index + 1);

function findSignificant({ row, index }, step) {
  const neighbor = row.tokens[index + step];
  return !neighbor || isSignificant(neighbor) ? neighbor : findSignificant(neighbor, step);
}

/** Returns the nearest token to the left that is neither a filler word nor a time. */
export const findSignificantBefore = (token) => findSignificant(token, -1);

export const findSignificantAfter = (token) => findSignificant(token, 1);

/** Returns the elements of `items` before the first for which `isBoundary` is true. */
export function takeUntil(items, isBoundary) {
  const boundaryIndex = items.findIndex(isBoundary);
  return boundaryIndex === -1 ? items : items.slice(0, boundaryIndex);
}

/** Returns up to `count` rows above `row`, nearest first. */
export const getRowsAbove = (row, count) =>
  count > 0 && row.previous ? [row.previous, ...getRowsAbove(row.previous, count - 1)] : [];

export const getRowsBelow = (row, count) =>
  count > 0 && row.next ? [row.next, ...getRowsBelow(row.next, count - 1)] : [];

export const measureOverlap = (first, second) =>
  Math.min(first.end, second.end) - Math.max(first.start, second.start);

/** Returns the cell of `row` that is in the same column as `cell`, or `undefined`. */
export function findAlignedCell(cell, row) {
  const siblings = cell.row.cells;
  const hasSameColumns =
    siblings.length === row.cells.length &&
    (siblings.length === 1 || measureOverlap(siblings[0], row.cells[0]) > 0);
  if (hasSameColumns) return row.cells[cell.index];

  const nearestCell = row.cells.reduce((best, candidate) =>
    measureOverlap(cell, candidate) > measureOverlap(cell, best) ? candidate : best,
  );
  return measureOverlap(cell, nearestCell) >= 0 ? nearestCell : undefined;
}
