import { compareByExpiry } from '../Documents/currentDocuments';
import { getInlineDocumentName } from '../Documents/documentTypes';
import { summarizeGarage } from '../Documents/vehicleSummary';

/** Returns the documents of `papers` that get reminders: each tracked one, and later renewals. */
export const listRemindedDocuments = (papers) =>
  papers.flatMap(({ tracked, upcoming }) =>
    tracked
      ? [tracked, ...upcoming.filter((renewal) => compareByExpiry(renewal, tracked) > 0)]
      : upcoming,
  );

/** Returns what the background task needs to know about each document that gets reminders. */
export const listReminderSubjects = (records, now) =>
  summarizeGarage(records, now).flatMap(({ vehicle, papers }) =>
    listRemindedDocuments(papers).map((document) => ({
      documentId: document.id,
      plate: vehicle.plate,
      name: getInlineDocumentName(document),
      expiryDate: document.expiryDate,
    })),
  );
