import {
  endsSentence,
  findAlignedCell,
  findSignificantBefore,
  getCellText,
  getRowsAbove,
  getRowsBelow,
  getTokensAfter,
  getTokensBefore,
  hasRole,
  isDate,
  isDateLabel,
  isTime,
  takeUntil,
} from '../text/navigation';

// North American policies state one time of day for both ends of the period.
const SHARED_TIME_PATTERN =
  /\b(?:standard|local|std\.?) time|\bboth (?:days|dates) at|\ball times/i;
const SHARED_TIME_ROW_DISTANCE = 2;

const isBoundary = (token) => token.kind !== 'filler' && !isTime(token);

const findAdjacentTime = (tokens) => takeUntil(tokens, isBoundary).find(isTime);

/** Returns a time that starts the cell under `token`, or that continues its sentence. */
function findTimeBelow(token) {
  const cell = token.row.next && findAlignedCell(token.cell, token.row.next);
  const endsCell = !getTokensAfter(token).some(
    (next) => next.cell === token.cell && isBoundary(next),
  );
  return cell && endsCell && !cell.tokens.some(isDate) ? findAdjacentTime(cell.tokens) : undefined;
}

function findTimeBefore({ token }) {
  const time = findAdjacentTime(getTokensBefore(token));
  if (!time) return undefined;
  const previous = findSignificantBefore(time);
  const isNearer = time.cell === token.cell && time.cell !== previous?.cell;
  const belongsToPrevious =
    isDate(previous) && !isNearer && !findAdjacentTime(getTokensBefore(previous));
  return belongsToPrevious ? undefined : time;
}

function findTimeAfter({ token }) {
  const time = endsSentence(token) ? undefined : findAdjacentTime(getTokensAfter(token));
  const belongsToNext = time?.cell !== token.cell && time?.cell.tokens.some(isDate);
  return belongsToNext ? undefined : time;
}

function findAttachedTime(end) {
  const [before, after] = [findTimeBefore(end), findTimeAfter(end)];
  const timeInCell = [after, before].find((time) => time?.cell === end.token.cell);
  const timeInLabel = end.label && findAdjacentTime(getTokensAfter(end.label));
  return timeInCell ?? after ?? before ?? timeInLabel ?? findTimeBelow(end.token);
}

function findLabelledTime(tokens) {
  const label = tokens.find((token) => hasRole(token, 'expiryTime'));
  if (label) return findAdjacentTime(getTokensAfter(label)) ?? findTimeBelow(label);
  return tokens.find((token) => {
    const previous = isTime(token) ? findSignificantBefore(token) : undefined;
    return isDateLabel(previous) && hasRole(previous, 'expiry') && !token.row.tokens.some(isDate);
  });
}

function findSharedTime({ token: { row } }) {
  const rows = [
    row,
    ...getRowsBelow(row, SHARED_TIME_ROW_DISTANCE),
    ...getRowsAbove(row, SHARED_TIME_ROW_DISTANCE),
  ];
  return rows
    .flatMap(({ tokens }) => tokens.filter(isTime))
    .find((time) => {
      const previous = findSignificantBefore(time);
      const belongsToStart =
        previous?.cell === time.cell && (isDate(previous) || hasRole(previous, 'start', 'from'));
      const qualifiesPeriod = hasRole(previous, 'period') && !time.cell.tokens.some(isDate);
      return (
        !belongsToStart && (qualifiesPeriod || SHARED_TIME_PATTERN.test(getCellText(time.cell)))
      );
    });
}

/** Returns the printed `HH:mm` at which cover ends, or `null`. `ends` mention the expiry date. */
export function findExpiryTime(tokens, ends) {
  const time =
    ends.map(findAttachedTime).find(Boolean) ??
    findLabelledTime(tokens) ??
    ends.map(findSharedTime).find(Boolean);
  return time?.time ?? null;
}
