import { compareStrings } from '../../utils/collections';
import { countDaysBetween, countDaysUntil } from '../../utils/jamaicaTime';
import { REQUIRED_TYPES } from './documentTypes';
import { getExpiryStatus } from './expiryStatus';

const END_OF_DAY = '23:59';

export const hasStarted = ({ issueDate }, now) => !issueDate || countDaysUntil(issueDate, now) <= 0;

export const getDocumentStatus = ({ expiryDate, expiryTime }, now) =>
  getExpiryStatus(expiryDate, now, expiryTime);

export const compareByExpiry = (first, second) =>
  compareStrings(first.expiryDate, second.expiryDate) ||
  compareStrings(first.expiryTime ?? END_OF_DAY, second.expiryTime ?? END_OF_DAY);

/** True if `renewal` starts by the time that `document` ends. */
function isGaplessRenewal(document, renewal) {
  const coversLastDay = (document.expiryTime ?? END_OF_DAY) === END_OF_DAY;
  const gapDayCount = countDaysBetween(document.expiryDate, renewal.issueDate);
  return gapDayCount <= (coversLastDay ? 1 : 0) && compareByExpiry(renewal, document) > 0;
}

function createPaper(type, current, upcoming, now) {
  let tracked = current;
  for (const renewal of upcoming) {
    if (tracked && isGaplessRenewal(tracked, renewal)) tracked = renewal;
  }
  return {
    type,
    current,
    upcoming,
    tracked,
    status: tracked ? getDocumentStatus(tracked, now) : 'missing',
  };
}

/**
 * Returns one paper for each required type, then one for each `other` document, from the
 * `documents` of one vehicle. A paper has:
 * - `current`: the document to show today, or null;
 * - `upcoming`: the renewals that have not started;
 * - `tracked`: the last of an unbroken run of renewals, which `status` and reminders follow.
 */
export function listPapers(documents, now) {
  const unarchived = documents.filter((document) => !document.archivedAt).sort(compareByExpiry);
  const listByType = (type) => unarchived.filter((document) => document.type === type);

  const requiredPapers = REQUIRED_TYPES.map((type) => {
    const candidates = listByType(type);
    const current = candidates.findLast((document) => hasStarted(document, now)) ?? null;
    return createPaper(
      type,
      current,
      candidates.filter((document) => !hasStarted(document, now)),
      now,
    );
  });
  return [
    ...requiredPapers,
    ...listByType('other').map((document) => createPaper('other', document, [], now)),
  ];
}

/** Returns the archived and superseded `documents` of one vehicle, latest expiry first. */
export function listEarlierDocuments(documents, now) {
  const liveDocuments = listPapers(documents, now).flatMap(({ current, upcoming }) => [
    current,
    ...upcoming,
  ]);
  return documents
    .filter((document) => !liveDocuments.includes(document))
    .sort(compareByExpiry)
    .reverse();
}

/** Returns the `documents` of one vehicle that saving `fields` should offer to archive. */
export function listReplaceableDocuments(documents, fields, { now, renewedId }) {
  if (!hasStarted(fields, now)) return [];
  return documents.filter((document) => {
    if (document.archivedAt || document.type !== fields.type) return false;
    if (document.id === renewedId) return true;
    return (
      document.type !== 'other' &&
      hasStarted(document, now) &&
      getDocumentStatus(document, now) !== 'expired'
    );
  });
}
