import { createEncryptedStore } from './createEncryptedStore';

export const EMPTY_RECORDS = {
  vehicles: [],
  documents: [],
  passes: [],
  licence: null,
  tickets: [],
  papersRevision: 0,
  backup: { recoveryCode: null, savedAt: null, savedRevision: 0, dismissedRevision: 0 },
};

/** Returns the file records of `document`: its pages, then its original PDF if it has one. */
export const listDocumentFiles = ({ pages, original }) => (original ? [...pages, original] : pages);

export const listFileIds = ({ documents }) =>
  documents.flatMap(listDocumentFiles).map((file) => file.id);

function subtractItems(items, excludedItems) {
  const excludedSet = new Set(excludedItems);
  return items.filter((item) => !excludedSet.has(item));
}

// Records are immutable and a blob belongs to one document, so only replaced documents matter.
function listRemovedFileIds(previous, next) {
  return subtractItems(
    listFileIds({ documents: subtractItems(previous.documents, next.documents) }),
    listFileIds({ documents: subtractItems(next.documents, previous.documents) }),
  );
}

export const createVault = (adapters) =>
  createEncryptedStore(adapters, {
    name: 'vault',
    emptyRecords: EMPTY_RECORDS,
    listFileIds,
    listRemovedFileIds,
  });
