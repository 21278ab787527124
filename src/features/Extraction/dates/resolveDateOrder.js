import { AMERICAN_TERMS, DAY_FIRST_MARKERS, MONTH_FIRST_MARKERS } from '../vocabulary/regions';
import { countWholeMonths, DATE_ORDERS, isStandardTerm } from './terms';

const [DAY, MONTH, YEAR] = ['(?:dd|day)', '(?:mm|month|mo)', '(?:yy|year|yr)'];
// OCR reads a slash as `I`.
const createLegend = (...parts) => new RegExp(`\\b${parts.join('[ /.i-]{0,4}')}`, 'i');
const LEGENDS = {
  dayFirst: createLegend(DAY, MONTH, YEAR),
  monthFirst: createLegend(MONTH, DAY, YEAR),
  yearFirst: createLegend(YEAR, MONTH, DAY),
};
const MIN_AMERICAN_TERM_COUNT = 3;

/** Returns the order that satisfies `predicate`, or `undefined` if none or both do. */
function findOnlyOrder(predicate) {
  const orders = DATE_ORDERS.filter(predicate);
  return orders.length === 1 ? orders[0] : undefined;
}

const findOrderOfDates = (mentions) =>
  findOnlyOrder((order) =>
    mentions.some(({ readings }) => findOnlyOrder((other) => readings[other]) === order),
  );

// Repeated legends overlap (`YY MM DD  YY MM DD` contains `MM DD  YY`), so the first one counts.
const findLegendOrder = (text) =>
  Object.entries(LEGENDS)
    .map(([order, pattern]) => ({ order, index: text.search(pattern) }))
    .filter(({ index }) => index !== -1)
    .sort((first, second) => first.index - second.index)[0]?.order;

function inferOrder(text, { start, end }) {
  const hasMarker = (markers) => markers.some((marker) => marker.test(text));
  const isAmerican =
    hasMarker(MONTH_FIRST_MARKERS) ||
    AMERICAN_TERMS.filter((term) => term.test(text)).length >= MIN_AMERICAN_TERM_COUNT;
  const findTermOrder = (isTerm) =>
    findOnlyOrder((order) => isTerm(start?.readings[order], end?.readings[order]));

  return (
    findTermOrder((startDate, endDate) => countWholeMonths(startDate, endDate) === 12) ??
    // Six months in one order is six days in the other, which a cover note can last.
    (hasMarker(DAY_FIRST_MARKERS) ? 'dayFirst' : findTermOrder(isStandardTerm)) ??
    (isAmerican ? 'monthFirst' : 'dayFirst')
  );
}

/**
 * Decides the order of day and month in the numeric dates of `period`.
 *
 * @returns {{order: string, isProved: boolean}} `order` is a key of a date's `readings`.
 */
export function resolveDateOrder(text, mentions, period) {
  const { start, end } = period;
  const legendOrder = findLegendOrder(text);
  if (legendOrder === 'yearFirst') return { order: legendOrder, isProved: true };

  // A short code such as `10-15-20` may be a sort code or a form's edition, and proves nothing.
  const otherDates = mentions.filter(
    ({ token, label }) => !token.isTentative && (label || /\d{4}/.test(token.text)),
  );
  const provedOrder =
    findOrderOfDates([start, end].filter(Boolean)) ??
    legendOrder ??
    findOrderOfDates(otherDates) ??
    findOnlyOrder((order) => start?.readings[order] <= end?.readings[order]);
  return { order: provedOrder ?? inferOrder(text, period), isProved: provedOrder !== undefined };
}
