import {
  findAlignedCell,
  getCellText,
  getRowsAbove,
  getRowsBelow,
  getTokensAfter,
  hasRole,
  isDate,
  isDateLabel,
  isFieldLabel,
  isLabel,
  isProse,
  isWord,
  takeUntil,
} from '../text/navigation';

// `Registration Number of the Vehicle`, `Chassis No. (VIN)`
const LABEL_SUFFIX_PATTERN =
  /^(?:[ .]*(?:of (?:the )?(?:insured |motor )?(?:vehicle|car)s?\b|\([^)]{0,30}\)?))*[\s.:;#=)-]*/i;

const MAX_BLOCK_ROW_COUNT = 12;

/** Tells whether `token` starts the next caption. `DT` in `1234 DT` and `C CLASS` are values. */
function startsCaption(token) {
  if (token.gapAfter.includes(':')) return true;
  const { tokens } = token.cell;
  const previous = tokens[tokens.indexOf(token) - 1];
  const endsValue =
    previous &&
    !isLabel(previous) &&
    token === tokens.at(-1) &&
    (isDateLabel(token) || hasRole(token, 'ignored'));
  const repeatsLabel = hasRole(token, 'model') && hasRole(previous, 'model');
  const isHyphenated = [token.gapBefore, token.gapAfter].some((gap) => /^[/-]$/.test(gap));
  return isLabel(token) && !endsValue && !repeatsLabel && !isHyphenated;
}

const isCaptionCell = ({ tokens }) =>
  tokens.some(startsCaption) &&
  !takeUntil(tokens, startsCaption).some((token) => isWord(token) || isDate(token));

function readUntilCaption(tokens, start) {
  const lastToken = takeUntil(tokens, startsCaption).at(-1);
  return lastToken ? lastToken.row.line.slice(start, lastToken.end) : '';
}

const readCell = (cell) =>
  cell && !isCaptionCell(cell) ? readUntilCaption(cell.tokens, cell.start) : '';

const isCaptionRow = ({ cells }) =>
  cells.length === 1 &&
  isCaptionCell(cells[0]) &&
  !cells[0].tokens.some((token) => isWord(token) || isDate(token));

/** Reads a block of captions that is followed by a block of values, in the same order. */
function readFromBlock(rowsAbove, rowsBelow, row) {
  const captionCount = rowsAbove.length + 1 + rowsBelow.length;
  const valueRows = getRowsBelow(rowsBelow.at(-1) ?? row, captionCount);
  const isComplete = valueRows.length === captionCount && !valueRows.some(isCaptionRow);
  return isComplete ? readCell(valueRows[rowsAbove.length].cells[0]) : '';
}

function readBelow({ cell, row }) {
  const [rowsAbove, rowsBelow] = [getRowsAbove, getRowsBelow].map((getRows) =>
    takeUntil(getRows(row, MAX_BLOCK_ROW_COUNT), (other) => !isCaptionRow(other)),
  );
  if (isCaptionRow(row) && rowsAbove.length + rowsBelow.length > 0) {
    return readFromBlock(rowsAbove, rowsBelow, row);
  }

  const cellsBelow = getRowsBelow(row, 2).map((rowBelow) => findAlignedCell(cell, rowBelow));
  // The first row may hold only the second line of a wrapped header.
  const isHeaderRemainder = !row.next?.tokens.some(
    (token) => isWord(token) || isDate(token) || isLabel(token),
  );
  // On a warped page, the values of two columns may fall into separate rows.
  const isSplitRow = !cellsBelow[0] && !row.next?.tokens.some(isLabel);
  return readCell(cellsBelow[isHeaderRemainder || isSplitRow ? 1 : 0]);
}

/** Returns the texts that may be the value of `label`, the likeliest first. */
export function listValueTexts(label) {
  const { cell, row } = label;
  // `Engine No. / Chassis No.` is followed by two values.
  if (label.gapBefore.includes('/') && hasRole(row.tokens[label.index - 1], 'ignored')) return [];

  const following = getTokensAfter(label).filter((token) => token.cell === cell);
  const [suffix] = LABEL_SUFFIX_PATTERN.exec(row.line.slice(label.end, cell.end));
  const valueStart = label.end + suffix.length;
  const valueTokens = following.filter(({ start }) => start >= valueStart);
  const textInCell = readUntilCaption(valueTokens, valueStart);
  const isVerb = hasRole(label, 'make') && /^[a-z]/.test(textInCell);
  if (isProse(cell) || isVerb || valueTokens.some(isLabel)) return [textInCell];

  const [previousCell, nextCell] = [row.cells[cell.index - 1], row.cells[cell.index + 1]];
  const sharesCell = cell.tokens.some((token) => token.index < label.index && isFieldLabel(token));
  const hasColon = row.line.slice(label.end, nextCell?.start ?? cell.end + 2).includes(':');
  const isInHeaderRow =
    !hasColon &&
    previousCell &&
    isCaptionCell(previousCell) &&
    !/[\d:]/.test(getCellText(previousCell)) &&
    !previousCell.tokens.some(isWord);
  const [beside, below] = [readCell(nextCell), sharesCell ? '' : readBelow(label)];
  // Forms set captions in title case and values in capitals, so `Model    Trim` is a header.
  const isBesideUnknownCaption =
    !hasColon && /^[A-Z][a-z]+(?: [A-Za-z.]+)*$/.test(beside) && /^[^a-z]+$/.test(below);
  return isInHeaderRow || isBesideUnknownCaption
    ? [textInCell, below]
    : [textInCell, beside, below];
}
