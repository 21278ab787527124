import {
  findSignificantAfter,
  findSignificantBefore,
  hasRole,
  isWord,
  measureOverlap,
} from '../text/navigation';
import { spansStandardTerm } from './terms';

const MAX_MENTION_DISTANCE = 4;
const MAX_ROW_DISTANCE = 6;
const START_ROLES = ['start', 'from', 'period', 'validity'];
const END_ROLES = ['expiry', 'to', 'until', 'renewal', 'nextInspection', 'validity'];

const getRowDistance = (first, second) => Math.abs(first.token.row.index - second.token.row.index);

/** Tells whether `end` completes a range whose preposition was misread or is followed by other text. */
function isInterruptedRange(start, end, next) {
  const isShortWord = isWord(next) && next.text.length <= 3;
  const isAdjacent = (isShortWord ? findSignificantAfter(next) : next) === end.token;
  const isJoined = isAdjacent
    ? Boolean(start.label) || start.token.cell === end.token.cell
    : hasRole(next, 'to', 'until') && getRowDistance(start, end) <= 2;
  return isJoined && !hasRole(start, 'to', 'until') && spansStandardTerm(start, end);
}

const isDirectlyBelow = ({ token: { row, cell } }, { token }) =>
  token.row === row.next &&
  findSignificantBefore(token)?.cell !== token.cell &&
  (measureOverlap(cell, token.cell) > 0 || token.row.cells.length === 1);

/** Tells whether a dash, a preposition or a shared period label joins two mentions. */
function isRange(start, end) {
  const { row, cell } = start.token;
  const next = findSignificantAfter(start.token);
  if (next && next === end.label) return hasRole(end, 'to', 'until');
  if (end.label && (end.label !== start.label || end.label.row === end.token.row)) return false;
  if (isInterruptedRange(start, end, next)) return true;

  const hasDash = row.line.slice(start.token.end, next?.start ?? cell.end + 3).includes('-');
  if (next === end.token) {
    return hasDash || (start.label?.row === row && hasRole(start, 'period', 'validity', 'from'));
  }
  return (
    next?.cell !== cell && isDirectlyBelow(start, end) && (hasDash || hasRole(start, 'period'))
  );
}

// With two dates directly after one label, either may be its value.
const hasRival = ({ token }, following) =>
  following?.token.cell === token.cell &&
  following.token.index === token.index + 1 &&
  !following.label;

/** Returns the labelled start that belongs to `end`: a standard term away, or else the nearest. */
function findLabelledStart(end, neighbors) {
  const starts = neighbors.filter(
    (mention) =>
      hasRole(mention, ...START_ROLES) &&
      getRowDistance(mention, end) <= MAX_ROW_DISTANCE &&
      (!mention.isForeign || hasRole(end, 'to', 'until') || getRowDistance(mention, end) === 0),
  );
  const isAdjacent = (start) => getRowDistance(start, end) === 0 && hasRole(end, 'to', 'until');
  return (
    starts.find(isAdjacent) ?? starts.find((start) => spansStandardTerm(start, end)) ?? starts[0]
  );
}

// `01/02/2026`, `to` and `31/01/2027` may each have a row of their own.
const findUnlabelledStart = (end, previous) =>
  hasRole(end, 'to', 'until') && previous && !previous.label && getRowDistance(previous, end) <= 2
    ? previous
    : undefined;

/** Returns `{start, end, isRange}` for each mention that may end a period. `start` is optional. */
export function listPeriods(mentions) {
  const rangeStartByEnd = new Map();
  const rangeStarts = new Set();
  const listPreceding = (index) =>
    mentions.slice(Math.max(0, index - MAX_MENTION_DISTANCE), index).reverse();
  const isUnpaired = (mention) => !rangeStarts.has(mention) && !rangeStartByEnd.has(mention);

  mentions.forEach((end, index) => {
    const start = listPreceding(index).find((other) => isUnpaired(other) && isRange(other, end));
    if (!start) return;
    rangeStartByEnd.set(end, start);
    rangeStarts.add(start);
  });

  return mentions.flatMap((end, index) => {
    if (rangeStartByEnd.has(end)) return [{ start: rangeStartByEnd.get(end), end, isRange: true }];
    if (rangeStarts.has(end) || !hasRole(end, ...END_ROLES)) return [];
    const neighbors = [...listPreceding(index), ...mentions.slice(index + 1, index + 3)];
    const start =
      findLabelledStart(end, neighbors.filter(isUnpaired)) ??
      findUnlabelledStart(end, mentions[index - 1]);
    if (hasRival(end, mentions[index + 1]) && !spansStandardTerm(start, end)) return [];
    return [{ start, end, isRange: Boolean(start) && hasRole(end, 'to', 'until') }];
  });
}
