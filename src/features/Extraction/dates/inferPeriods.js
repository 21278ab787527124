import { describeOwner } from '../labels/describeOwner';
import { findLabelBeside } from '../labels/findLabelBeside';
import { isOpenLabel } from '../labels/isOpenLabel';
import {
  endsSentence,
  findAlignedCell,
  findSignificantAfter,
  findSignificantBefore,
  getTokensBefore,
  hasRole,
  isLowercaseWord,
  isProse,
  isSubject,
} from '../text/navigation';
import { RANKS } from './rankPeriod';
import { spansStandardTerm } from './terms';

const MAX_ROW_DISTANCE = 3;
const TERM_ROLES = ['period', 'validity', 'expiry', 'start'];

const LIMIT_PATTERN = /^(?:within|than|exceed|exceeding|least)$/i;

const createPeriod = (properties) => ({ rank: RANKS.weak, cueCount: 0, ...properties });

/** Returns the first mention of this document that has the first of `roles` to occur. */
export function findOwnMention(mentions, roles) {
  const ownMentions = mentions.filter(
    ({ isForeign, isDoubtful, isOwn, token }) =>
      !isForeign && (isOwn || !isDoubtful) && !token.isMonthOnly,
  );
  return roles.map((role) => ownMentions.find((mention) => mention.role === role)).find(Boolean);
}

function findDurationLabel(duration) {
  const rowAbove = duration.row.previous;
  const startsCell = findSignificantBefore(duration)?.cell !== duration.cell;
  const cellAbove = startsCell && rowAbove ? findAlignedCell(duration.cell, rowAbove) : undefined;
  return findLabelBeside(duration) ?? cellAbove?.tokens.findLast(isOpenLabel);
}

/** Detects `within 14 days`, `7 days before` and `7 days notice`. */
function isLimit(duration) {
  const [previous, next] = [findSignificantBefore(duration), findSignificantAfter(duration)];
  if (LIMIT_PATTERN.test(previous?.text ?? '')) return true;
  return next?.cell === duration.cell && (hasRole(next, 'unrelated') || /^notice/i.test(next.text));
}

/** Tells whether `duration` is the term of the document that begins at the mention `start`. */
function isTerm(duration, start, type) {
  const label = findDurationLabel(duration);
  const termLabel = hasRole(label, ...TERM_ROLES) ? label : undefined;
  const { isForeign, isDoubtful, isOwn } = describeOwner(duration, termLabel, type);
  if (isForeign || isLimit(duration)) return false;

  const next = findSignificantAfter(duration);
  const adjoinsStart = findSignificantBefore(duration) === start.token || next === start.label;
  if (duration.isFormField || adjoinsStart) return true;

  const isNearStart = Math.abs(duration.row.index - start.token.row.index) <= MAX_ROW_DISTANCE;
  if (termLabel) return isOwn || (!isDoubtful && (isNearStart || !isProse(termLabel.cell)));
  // `30-day cover note`
  if (isSubject(next) && hasRole(next, type, 'document') && next.cell === duration.cell) {
    return isNearStart || !duration.cell.tokens.some(isLowercaseWord);
  }
  const followsFor = /^for$/i.test(getTokensBefore(duration)[0]?.text ?? '');
  return isNearStart && followsFor && (isOwn || hasRole(next, 'from', 'start'));
}

/** Returns a `{start, duration}` period for each duration that states the document's term. */
export function listDurationPeriods(tokens, mentions, type) {
  const start =
    findOwnMention(mentions, ['start', 'from', 'period']) ??
    mentions.find((mention) => hasRole(mention, 'start', 'from') && !mention.isForeign) ??
    findOwnMention(mentions, mentions.length === 1 ? ['issue', 'unspecified'] : ['issue']);
  if (!start) return [];
  return tokens
    .filter((token) => token.kind === 'duration' && token.count > 0 && isTerm(token, start, type))
    .map((duration) => createPeriod({ start, duration }));
}

/** Returns the labels with one of `roles` for which no value was found. */
export function listDetachedLabels(tokens, mentions, ...roles) {
  const assignedCells = new Set(mentions.map(({ label }) => label?.cell));
  return tokens.filter(
    (token) =>
      hasRole(token, ...roles) &&
      !assignedCells.has(token.cell) &&
      !token.cell.tokens.some(isLowercaseWord) &&
      !endsSentence(token) &&
      findSignificantAfter(token)?.kind !== 'duration',
  );
}

/**
 * Returns consecutive dates that are a standard term apart, on a document whose expiry label was
 * separated from its value.
 */
export function listDetachedPeriods(tokens, mentions) {
  const hasDetachedLabel = listDetachedLabels(tokens, mentions, 'expiry', 'period').length > 0;
  const candidates = mentions.filter(
    (mention) =>
      !mention.isForeign &&
      !mention.token.isMonthOnly &&
      hasRole(mention, undefined, 'unspecified', 'start', 'from', 'period', 'issue'),
  );
  return candidates.slice(1).flatMap((end, index) => {
    const start = candidates[index];
    const isExpected = hasDetachedLabel || hasRole(start, 'period', 'from');
    return isExpected && spansStandardTerm(start, end) ? [createPeriod({ start, end })] : [];
  });
}
