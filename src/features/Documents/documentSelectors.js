import { createSelector } from '@reduxjs/toolkit';

import { selectNow } from '../Clock/clockSlice';
import { selectVehicles } from '../Vehicles/vehicleSelectors';
import { compareByExpiry, listEarlierDocuments, listPapers } from './currentDocuments';
import { createOfficerView } from './officerView';
import { summarizeGarage } from './vehicleSummary';

const selectDocuments = (state) => state.records.documents;

export const selectDocumentById = (state, documentId) =>
  selectDocuments(state).find(({ id }) => id === documentId);

export const selectVehicleDocuments = createSelector(
  [selectDocuments, (state, vehicleId) => vehicleId],
  (documents, vehicleId) => documents.filter((document) => document.vehicleId === vehicleId),
);

export const selectVehiclePapers = createSelector([selectVehicleDocuments, selectNow], listPapers);

export const selectEarlierDocuments = createSelector(
  [selectVehicleDocuments, selectNow],
  listEarlierDocuments,
);

export const selectOfficerView = createSelector(
  [selectVehicleDocuments, selectNow],
  createOfficerView,
);

/** The current documents of a vehicle, each followed by its upcoming renewals. */
export const selectLiveDocuments = createSelector([selectVehiclePapers], (papers) =>
  papers.flatMap(({ current, upcoming }) => [current, ...upcoming]).filter(Boolean),
);

export const selectGarageSummaries = createSelector(
  [selectVehicles, selectDocuments, selectNow],
  (vehicles, documents, now) => summarizeGarage({ vehicles, documents }, now),
);

/** Every paper as `{vehicle, paper}`: `dated` ones by expiry, and `missing` ones. */
export const selectGaragePapers = createSelector([selectGarageSummaries], (summaries) => {
  const rows = summaries.flatMap(({ vehicle, papers }) =>
    papers.map((paper) => ({ vehicle, paper })),
  );
  return {
    dated: rows
      .filter(({ paper }) => paper.tracked)
      .sort((first, second) => compareByExpiry(first.paper.tracked, second.paper.tracked)),
    missing: rows.filter(({ paper }) => !paper.tracked),
  };
});
