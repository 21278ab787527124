import { recordsChanged } from './recordsSlice';

/**
 * Performs every change to the vault. `change(records, writeFile)` returns the next records; the
 * Redux state follows only once they are on disk.
 */
export const updateVault =
  (change) =>
  async (dispatch, getState, { vault }) => {
    const storedRecords = await vault.updateRecords(async (records, writeFile) => {
      const next = await change(records, writeFile);
      const havePapersChanged =
        next.vehicles !== records.vehicles || next.documents !== records.documents;
      return havePapersChanged ? { ...next, papersRevision: records.papersRevision + 1 } : next;
    });
    dispatch(recordsChanged(storedRecords));
  };
