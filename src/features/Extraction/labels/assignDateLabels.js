import { isDate } from '../text/navigation';
import { findLabelAbove } from './findLabelAbove';
import { findLabelBeside } from './findLabelBeside';
import { isOpenLabel } from './isOpenLabel';
import { matchLabelRuns } from './matchLabelRuns';

/** Tells whether a date follows `label` inside its own cell. */
const precedesDate = (label) =>
  label.cell.tokens.some((token) => isDate(token) && token.index > label.index);

/** Returns a map from each date token to its label token, or to `undefined` if it has none. */
export function assignDateLabels(tokens) {
  const dates = tokens.filter(isDate);
  const runLabels = new Map(matchLabelRuns(tokens));
  const labelByDate = new Map(
    dates.map((date) => [date, runLabels.get(date) ?? findLabelBeside(date)]),
  );

  const availableLabels = new Set(
    tokens.filter((token) => isOpenLabel(token) && !precedesDate(token)),
  );
  labelByDate.forEach((label, date) => {
    if (label?.row === date.row || label?.row.cells.length === 1) availableLabels.delete(label);
  });
  const isAvailable = (token) => availableLabels.has(token);

  for (const date of dates) {
    if (!labelByDate.get(date))
      labelByDate.set(date, findLabelAbove(date, labelByDate, isAvailable));
  }
  return labelByDate;
}
