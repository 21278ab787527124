import { hasRole, isDate } from '../text/navigation';
import { isOpenLabel } from './isOpenLabel';

const MAX_ROW_DISTANCE = 15;

const isInOneRow = (tokens) => tokens[0].row === tokens.at(-1).row;

/** Splits `tokens` into runs: consecutive labels, then the dates before the next label. */
function listRuns(tokens) {
  const runs = [];
  for (const token of tokens) {
    const run = runs.at(-1);
    const isNear = token.row.index - run?.labels.at(-1).row.index <= MAX_ROW_DISTANCE;
    if (isDate(token) && isNear) run.dates.push(token);
    if (!isOpenLabel(token)) continue;
    if (isNear && run.dates.length === 0) run.labels.push(token);
    else runs.push({ labels: [token], dates: [] });
  }
  return runs;
}

// `Effective Date of Commencement` is two tokens for one value.
const removeRepeats = (labels) =>
  labels.filter((label, index) => {
    const previous = labels[index - 1];
    return (
      hasRole(label, 'unrelated') || label.role !== previous?.role || label.cell !== previous.cell
    );
  });

function selectMatchingLabels({ labels, dates }) {
  const valueLabels = removeRepeats(labels).filter(
    (label) => !hasRole(label, 'period', 'validity'),
  );
  const specificLabels = valueLabels.filter((label) => !hasRole(label, 'unspecified'));
  const lastRowLabels = valueLabels.filter(({ row }) => row === specificLabels.at(-1)?.row);
  const firstRowDates = dates.filter(({ row }) => row === dates[0].row);

  return [valueLabels, specificLabels, lastRowLabels].find((candidates) => {
    if (candidates.length < 2) return false;
    if (isInOneRow(candidates)) return candidates.length === firstRowDates.length;
    const isStack = candidates.every(({ row }) => row.cells.length === 1);
    return isStack && candidates.length === dates.length;
  });
}

/**
 * Pairs several labels with as many dates by their order, which needs no alignment: a header row
 * over a value row, or a block of labels followed by a block of values.
 *
 * @returns {object[][]} `[date, label]` pairs.
 */
export const matchLabelRuns = (tokens) =>
  listRuns(tokens).flatMap(
    (run) => selectMatchingLabels(run)?.map((label, index) => [run.dates[index], label]) ?? [],
  );
