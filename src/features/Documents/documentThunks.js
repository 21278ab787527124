import { updateById } from '../../utils/collections';
import { updateVault } from '../Vault/updateVault';
import { createDocumentRecord, writeDocumentFiles } from './documentRecords';

/** Adds a document and, in the same change, archives those in `replacedIds`. */
export const addDocument =
  (values, replacedIds = []) =>
  (dispatch, getState, services) =>
    dispatch(
      updateVault(async (records, writeFile) => {
        const newDocument = await createDocumentRecord(services, values, writeFile);
        const documents = records.documents.map((document) =>
          replacedIds.includes(document.id)
            ? { ...document, archivedAt: newDocument.createdAt }
            : document,
        );
        return { ...records, documents: [...documents, newDocument] };
      }),
    );

export const editDocument = (id, values) =>
  updateVault(async (records, writeFile) => {
    const document = { ...records.documents.find((record) => record.id === id), ...values };
    const changes = { ...values, ...(await writeDocumentFiles(document, writeFile)) };
    return { ...records, documents: updateById(records.documents, id, changes) };
  });

export const setDocumentArchived =
  (id, isArchived) =>
  (dispatch, getState, { clock }) =>
    dispatch(editDocument(id, { archivedAt: isArchived ? clock.getNow().toISOString() : null }));

export const deleteDocument = (id) =>
  updateVault((records) => ({
    ...records,
    documents: records.documents.filter((document) => document.id !== id),
  }));
