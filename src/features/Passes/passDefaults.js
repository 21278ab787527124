import { addDays, getJamaicaDate, getJamaicaTime } from '../../utils/jamaicaTime';
import { selectNow } from '../Clock/clockSlice';
import { getDocumentStatus, listPapers } from '../Documents/currentDocuments';
import { selectDocumentById, selectLiveDocuments } from '../Documents/documentSelectors';
import { selectPassById } from './passSelectors';

const DEFAULT_END_TIME = '17:00';

/** Returns the pass form's initial values. A reissue keeps the renter and the kinds of paper. */
export function getPassDefaults(state, { vehicleId, reissuedPassId }) {
  const documents = selectLiveDocuments(state, vehicleId);
  const pass = selectPassById(state, reissuedPassId);
  const previousDocuments = pass?.documentIds.map((id) => selectDocumentById(state, id));
  // The kind of a deleted document is unknown, so the selection then starts afresh.
  const isIncluded = previousDocuments?.every(Boolean)
    ? (document) =>
        previousDocuments.some(
          ({ type, title }) => type === document.type && title === document.title,
        )
    : (document) => document.isShownToOfficer;
  const start = pass?.state === 'active' ? new Date(pass.expiresAt) : selectNow(state);

  return {
    vehicleId,
    renterName: pass?.renterName ?? '',
    documentIds: documents.filter(isIncluded).map(({ id }) => id),
    endDate: addDays(getJamaicaDate(start), 1),
    endTime: pass ? getJamaicaTime(new Date(pass.expiresAt)) : DEFAULT_END_TIME,
  };
}

/** Returns the `documents` of a pass that expire before `endsAt` with no renewal among them. */
export const listDocumentsExpiringBefore = (documents, endsAt, now) =>
  listPapers(documents, now)
    .map((paper) => paper.tracked)
    .filter((document) => document && getDocumentStatus(document, endsAt) === 'expired');
