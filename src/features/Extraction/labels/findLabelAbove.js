import {
  findAlignedCell,
  findSignificantAfter,
  findSignificantBefore,
  getRowsAbove,
  getTokensBefore,
  hasRole,
  isDate,
  isDateLabel,
  isFieldLabel,
  isLowercaseWord,
  isNumericWord,
  isSubject,
  isWord,
  takeUntil,
} from '../text/navigation';
import { isPreposition } from './findLabelBeside';

const MAX_ROW_DISTANCE = 4;

/** Tells whether text to the left of `date` describes it, even though it is no known label. */
function hasOwnCaption(date) {
  const preceding = takeUntil(getTokensBefore(date), isDate);
  if (date.gapBefore.includes(':') && preceding.slice(0, 2).some(isWord)) return true;
  const inCell = preceding.filter(({ cell }) => cell === date.cell);
  if (
    /^on$/i.test(inCell[0]?.text ?? '') &&
    inCell.some((token) => isWord(token) && !isNumericWord(token))
  )
    return true;
  return inCell.some((token) => isLowercaseWord(token) || isDateLabel(token));
}

const listLabels = (cell, isAvailable) => cell?.tokens.filter(isAvailable) ?? [];

function resolveHeaderCell(cell, isAvailable) {
  const labels = listLabels(cell, isAvailable);
  const label = labels.at(-1);
  const isRival = (other) =>
    other.role !== label.role && !hasRole(other, 'period', 'validity', 'unspecified');
  const cellAbove = cell.row.previous && findAlignedCell(cell, cell.row.previous);
  const labelsAbove = listLabels(cellAbove, isAvailable);
  // A header such as `Expiry Date` may wrap after its first word.
  if (labels.length === 1 && hasRole(label, 'unspecified') && !cell.tokens.some(isWord)) {
    return labelsAbove.findLast(({ text }) => !/date/i.test(text)) ?? label;
  }
  // With rival labels in the column and one value, the owner of the value is unknown.
  const isStack = cell.row.cells.length === 1 && cellAbove?.row.cells.length === 1;
  return [...labels, ...(isStack ? labelsAbove : [])].some(isRival) ? undefined : label;
}

function findLabelInColumn(date, labelByDate, isAvailable) {
  let unknownCellCount = 0;
  for (const row of getRowsAbove(date.row, MAX_ROW_DISTANCE)) {
    const cell = findAlignedCell(date.cell, row);
    const isSpeck = cell && cell.end - cell.start === 1 && !date.isMonthOnly;
    if (!cell || isSpeck) continue;
    if (cell.tokens.some(isAvailable)) {
      const label = resolveHeaderCell(cell, isAvailable);
      return unknownCellCount > 0 && isPreposition(label) ? undefined : label;
    }
    const dateAbove = cell.tokens.find(isDate);
    if (dateAbove) {
      const header = labelByDate.get(dateAbove);
      const isTable = header?.row !== row && row.cells.length > 1 && date.row.cells.length > 1;
      return isTable ? header : undefined;
    }
    if (cell.tokens.some((token) => isFieldLabel(token) || isNumericWord(token))) return undefined;
    // One unknown cell may be a translation of the label.
    if (cell.tokens.some(isWord)) unknownCellCount += 1;
    if (unknownCellCount > 1) return undefined;
  }
  return undefined;
}

/** Returns the label that ends the previous row, for a date that starts its own row. */
function findWrappedLabel(date, isAvailable) {
  const row = date.row.previous;
  if (!row || findSignificantBefore(date) || !row.tokens.some(isDate)) return undefined;
  const label = row.tokens.findLast(isAvailable);
  const nextToken = label && findSignificantAfter(label);
  return nextToken && !isSubject(nextToken) ? undefined : label;
}

/** Returns a label whose last words wrap into the cell to the left of `date`. */
function findLabelOverRemainder({ cell, row }, isAvailable) {
  const remainder = row.cells[cell.index - 1];
  const isRemainder = remainder?.tokens.every(
    (token) => isSubject(token) || token.kind === 'filler',
  );
  if (!isRemainder || !row.previous || row.previous.tokens.some(isDate)) return undefined;
  return findAlignedCell(remainder, row.previous)?.tokens.findLast(isAvailable);
}

/** Detects `date, label, date, label` down a column, where captions may be under their values. */
function isCaptionUnderValue(date, label, labelByDate, isAvailable) {
  const dateAbove = label.row.previous?.tokens.find(isDate);
  const labelBelow = date.row.next?.tokens.find(isAvailable);
  return (
    dateAbove?.cell.tokens.length === 1 &&
    !labelByDate.get(dateAbove) &&
    hasRole(labelBelow, 'start', 'issue', 'expiry') &&
    !labelBelow.row.next?.tokens.some(isDate)
  );
}

/**
 * Returns the label of `date` in an earlier row, or `undefined`.
 *
 * @param {Map} labelByDate The labels of the dates that precede `date`.
 * @param {Function} isAvailable Tells whether a token is a label with no value beside it.
 */
export function findLabelAbove(date, labelByDate, isAvailable) {
  if (hasOwnCaption(date)) return undefined;
  const label =
    findLabelInColumn(date, labelByDate, isAvailable) ??
    findWrappedLabel(date, isAvailable) ??
    findLabelOverRemainder(date, isAvailable);
  return label && isCaptionUnderValue(date, label, labelByDate, isAvailable) ? undefined : label;
}
