import { getDocumentStatus, hasStarted, listPapers } from './currentDocuments';

/** Returns what Officer Mode shows for one vehicle. `verdict` is `valid`, `expired` or `empty`. */
export function createOfficerView(vehicleDocuments, now) {
  const papers = listPapers(vehicleDocuments, now);
  const documents = papers
    .map((paper) => paper.current)
    .filter((document) => document?.isShownToOfficer && hasStarted(document, now));
  const expiredDocuments = documents.filter(
    (document) => getDocumentStatus(document, now) === 'expired',
  );

  let verdict = 'valid';
  if (documents.length === 0) verdict = 'empty';
  else if (expiredDocuments.length > 0) verdict = 'expired';

  const missingTypes = papers.filter((paper) => !paper.current).map((paper) => paper.type);
  return { verdict, documents, expiredDocuments, missingTypes };
}
