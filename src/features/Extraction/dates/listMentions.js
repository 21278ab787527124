import { assignDateLabels } from '../labels/assignDateLabels';
import { describeOwner } from '../labels/describeOwner';
import { getTokensBefore, isWord } from '../text/navigation';

// `1? March 2027` is a date with an unreadable day, not a month.
function followsUnreadableDay(token) {
  const [previous] = getTokensBefore(token);
  return isWord(previous) && previous.cell === token.cell && previous.text.length <= 4;
}

/**
 * Returns a mention for each date in `tokens`: its `token`, `readings`, `label`, the label's
 * `role`, and the flags of `describeOwner`.
 */
export const listMentions = (tokens, type) =>
  Array.from(assignDateLabels(tokens), ([token, label]) => ({
    token,
    label,
    role: label?.role,
    readings: token.isMonthOnly && followsUnreadableDay(token) ? {} : token.readings,
    ...describeOwner(token, label, type),
  }));
