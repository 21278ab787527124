import tokens from '../../constants/tokens.json';
import { i18n } from '../../locales/i18n';
import { formatDate } from '../../utils/formatDates';
import { compareWorstFirst, countPapers } from '../Documents/vehicleSummary';
import { formatPlate, getPlateClass, PLATE_COLOR_TOKENS } from '../Vehicles/plates';

/** The link that a tap on a widget opens. */
export const WIDGET_URL = 'criss://lock';

const MAX_ROW_COUNT = 3;

// One pass, because a fleet's timeline calls this for each of its entries.
function listWorstSummaries(summaries) {
  let worst = [];
  for (const summary of summaries) {
    if (worst.length < MAX_ROW_COUNT || compareWorstFirst(summary, worst.at(-1)) < 0) {
      worst = [...worst, summary].sort(compareWorstFirst).slice(0, MAX_ROW_COUNT);
    }
  }
  return worst;
}

function createRow({ vehicle, status, nextDocument }) {
  const plateColors = PLATE_COLOR_TOKENS[getPlateClass(vehicle.plate)];
  return {
    plate: formatPlate(vehicle.plate),
    plateTextColor: tokens.colors.fixed[plateColors.text],
    plateFillColor: tokens.colors.fixed[plateColors.fill],
    status,
    badge: i18n.t(`widget.badges.${status}`),
    paper: nextDocument ? i18n.t(`documentTypes.${nextDocument.type}`) : i18n.t('widget.noPapers'),
    expiry: nextDocument ? formatDate(nextDocument.expiryDate) : '',
  };
}

/** Content with a `message` in place of rows. iOS stores it as a property list, so it has no null. */
export const createMessageContent = (message) => ({
  title: i18n.t('app.name'),
  overview: '',
  message,
  rows: [],
});

/** Returns all that a widget displays for `summaries`. */
export function createWidgetContent(summaries) {
  if (summaries.length === 0) return createMessageContent(i18n.t('widget.empty'));
  const { validCount, attentionCount } = countPapers(summaries);
  return {
    ...createMessageContent(''),
    overview: i18n.t('widget.overview', { validCount, count: attentionCount }),
    rows: listWorstSummaries(summaries).map(createRow),
  };
}
