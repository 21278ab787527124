import { updateById } from '../../utils/collections';
import { updateVault } from '../Vault/updateVault';
import { createDocumentRecord, writePages } from './documentRecords';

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

export const editDocument = (id, { pages, ...fields }) =>
  updateVault(async (records, writeFile) => {
    const changes = pages ? { ...fields, pages: await writePages(pages, writeFile) } : fields;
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
