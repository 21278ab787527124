import { compareStrings, groupBy } from '../../utils/collections';
import { compareByExpiry, listPapers } from './currentDocuments';

const STATUS_RANKS = { expired: 0, urgent: 1, amber: 2, missing: 3, valid: 4 };

/**
 * Returns the `papers` of `vehicle`, the worst `status` among them, how many are valid or missing,
 * and `nextDocument`, which expires first.
 */
export function summarizeVehicle(vehicle, documents, now) {
  const papers = listPapers(documents, now);
  const statuses = papers
    .map((paper) => paper.status)
    .sort((a, b) => STATUS_RANKS[a] - STATUS_RANKS[b]);
  const trackedDocuments = papers.map((paper) => paper.tracked).filter(Boolean);
  return {
    vehicle,
    papers,
    status: statuses[0],
    validCount: statuses.filter((status) => status === 'valid').length,
    missingCount: papers.length - trackedDocuments.length,
    nextDocument: trackedDocuments.sort(compareByExpiry)[0] ?? null,
  };
}

export const compareWorstFirst = (first, second) =>
  STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
  compareStrings(first.nextDocument?.expiryDate ?? '', second.nextDocument?.expiryDate ?? '') ||
  compareStrings(first.vehicle.plate, second.vehicle.plate);

/** Returns `{vehicle, documents}` for each vehicle. */
export function groupDocumentsByVehicle({ vehicles, documents }) {
  const documentsByVehicleId = groupBy(documents, (document) => document.vehicleId);
  return vehicles.map((vehicle) => ({
    vehicle,
    documents: documentsByVehicleId.get(vehicle.id) ?? [],
  }));
}

/** Returns a summary of each vehicle in `records`, worst first. */
export const summarizeGarage = (records, now) =>
  groupDocumentsByVehicle(records)
    .map(({ vehicle, documents }) => summarizeVehicle(vehicle, documents, now))
    .sort(compareWorstFirst);

export function countPapers(summaries) {
  const paperCount = summaries.reduce((total, summary) => total + summary.papers.length, 0);
  const validCount = summaries.reduce((total, summary) => total + summary.validCount, 0);
  return { validCount, attentionCount: paperCount - validCount };
}
