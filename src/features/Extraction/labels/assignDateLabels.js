import { findSignificantBefore, isDate } from '../text/navigation';
import { findLabelAbove } from './findLabelAbove';
import { findLabelBeside } from './findLabelBeside';
import { getColumnTitleSubjects } from './findSubjects';
import { isOpenLabel } from './isOpenLabel';
import { matchLabelRuns } from './matchLabelRuns';

/** Tells whether a date follows `label` inside its own cell. */
const precedesDate = (label) =>
  label.cell.tokens.some((token) => isDate(token) && token.index > label.index);

/** In a table with titled columns, the label at the left applies to each date in the row. */
const findRowLabel = (date, labelByDate) =>
  getColumnTitleSubjects(date).length > 0
    ? labelByDate.get(findSignificantBefore(date))
    : undefined;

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

  for (const date of dates.filter((token) => !labelByDate.get(token))) {
    labelByDate.set(
      date,
      findLabelAbove(date, labelByDate, isAvailable) ?? findRowLabel(date, labelByDate),
    );
  }
  return labelByDate;
}
