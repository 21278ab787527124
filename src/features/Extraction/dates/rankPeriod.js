import { describeOwner } from '../labels/describeOwner';
import { getRowsAbove, getTokensBefore, hasRole, isProse, isWord } from '../text/navigation';
import { spansStandardTerm } from './terms';

export const RANKS = { rejected: 0, weak: 1, likely: 2, explicit: 3 };

const PERIOD_HEADING_DISTANCE = 3;

/** Returns the nearest label such as `Period of Insurance` shortly before `mention`. */
function findPeriodLabel({ token }) {
  const precedingTokens = [
    ...getTokensBefore(token),
    ...getRowsAbove(token.row, PERIOD_HEADING_DISTANCE).flatMap((row) => row.tokens),
  ];
  return precedingTokens.find(
    (other) => hasRole(other, 'period', 'validity') && !isProse(other.cell),
  );
}

function followsPeriodLabel(mention) {
  const label = findPeriodLabel(mention);
  return label !== undefined && !describeOwner(label, label, null).isForeign;
}

function rankRange({ start, end }, isOwn) {
  if (hasRole(start, 'unrelated')) return RANKS.rejected;
  if (hasRole(start, 'period', 'validity', 'start', 'expiry')) return RANKS.explicit;
  const cues = [
    isOwn || followsPeriodLabel(start),
    hasRole(start, 'from'),
    spansStandardTerm(start, end),
  ];
  if (start.isQualified && !cues.some(Boolean)) return RANKS.rejected;
  return Math.min(RANKS.weak + cues.filter(Boolean).length, RANKS.explicit);
}

function rankLabel({ start, end }, type) {
  switch (end.role) {
    case 'expiry':
      return RANKS.explicit;
    case 'nextInspection':
      return type === 'fitness' ? RANKS.likely : RANKS.rejected;
    // On a renewal notice this label gives the start of cover, so a policy needs an earlier start.
    case 'renewal':
      return type !== 'insurance' || spansStandardTerm(start, end) ? RANKS.weak : RANKS.rejected;
    case 'validity':
      return /validity/i.test(end.label.text) ? RANKS.likely : RANKS.rejected;
    case 'until':
      if (end.isOwn || followsPeriodLabel(end)) return RANKS.likely;
      return end.label.cell.tokens.some(isWord) ? RANKS.rejected : RANKS.weak;
    default:
      return followsPeriodLabel(end) ? RANKS.likely : RANKS.rejected;
  }
}

/**
 * Returns `period` with its `rank`, which says how clearly the text makes it the document's own
 * period, and its `cueCount`, which orders periods of one rank.
 */
export function rankPeriod(period, type) {
  const { start, end, isRange } = period;
  // The caption of a range stands before its start.
  const captions = isRange ? [start, ...(end.label ? [end] : [])] : [end];
  const isOwn = captions.some((mention) => mention.isOwn);
  const isStandard = spansStandardTerm(start, end);
  const sharesForeignStart = start?.isForeign && !isOwn && start.label?.row === end.token.row;

  let rank = isRange ? rankRange(period, isOwn) : rankLabel(period, type);
  if (captions.some((mention) => mention.isSecondary)) rank = Math.min(rank, RANKS.likely);
  if (captions[0].isDoubtful && !isOwn) {
    rank = Math.min(rank, isStandard || hasRole(start, 'start') ? RANKS.weak : RANKS.rejected);
  }
  if (captions[0].isQualified) {
    rank = Math.min(rank, isOwn || isStandard ? RANKS.likely : RANKS.weak);
  }
  if (captions.some((mention) => mention.isForeign) || sharesForeignStart) rank = RANKS.rejected;

  return { ...period, rank, cueCount: [isOwn, start, isStandard].filter(Boolean).length };
}
