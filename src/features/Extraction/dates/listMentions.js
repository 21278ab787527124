import { assignDateLabels } from '../labels/assignDateLabels';
import { describeOwner } from '../labels/describeOwner';
import { getTokensBefore, isWord } from '../text/navigation';

/** Tells whether a month and year are what remains of a misread date, as in `1? March 2027`. */
function isDateRemainder(token, type) {
  const [previous] = getTokensBefore(token);
  const followsDay = isWord(previous) && previous.cell === token.cell && previous.text.length <= 4;
  const needsDay = type === 'insurance' || type === 'fitness';
  return followsDay || (needsDay && token.isTentative && !/\d{4}$/.test(token.text));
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
    readings: token.isMonthOnly && isDateRemainder(token, type) ? {} : token.readings,
    ...describeOwner(token, label, type),
  }));
