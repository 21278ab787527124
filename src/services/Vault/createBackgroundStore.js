import { Mutex } from 'async-mutex';

import { createEncryptedStore } from './createEncryptedStore';
import { isUnreadableStoreError } from './isUnreadableStoreError';

const EMPTY_RECORDS = {
  reminders: null,
  widgetTimeline: null,
  deviceToken: null,
  shownMessageIds: [],
  pendingRequests: [],
};

/** The encrypted store that background work can use while the phone and the vault are locked. */
export function createBackgroundStore(adapters) {
  const store = createEncryptedStore(adapters, {
    name: 'background',
    emptyRecords: EMPTY_RECORDS,
    isBackgroundReadable: true,
  });
  const openMutex = new Mutex();
  let isOpen = false;

  async function ensureOpen() {
    if (isOpen) return;
    try {
      await store.openStore();
    } catch (error) {
      if (!isUnreadableStoreError(error)) throw error;
      // A restored phone has these files without their key. They hold no papers.
      await store.eraseStore();
      await store.openStore();
    }
    isOpen = true;
  }

  async function updateRecords(change) {
    await openMutex.runExclusive(ensureOpen);
    return store.updateRecords(change);
  }

  return {
    updateRecords,
    readRecords: () => updateRecords((records) => records),
    /** Deletes everything except the pending server requests. */
    resetRecords: () =>
      updateRecords(({ pendingRequests }) => ({ ...EMPTY_RECORDS, pendingRequests })),
  };
}
