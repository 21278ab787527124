import { Mutex } from 'async-mutex';

import { AppError } from '../../utils/AppError';
import { logError } from '../../utils/logError';
import { createBlobFiles } from './createBlobFiles';
import { createIndexFiles } from './createIndexFiles';
import { createStoreDirectory } from './createStoreDirectory';
import { createStoreKey } from './createStoreKey';

function throwWriteError(cause) {
  throw new AppError('vault_write_failed', `store write failed: ${cause.message}`, { cause });
}

/**
 * A directory holding one encrypted JSON index and the blobs that it references.
 *
 * `listFileIds(records)` returns every referenced blob id, and `listRemovedFileIds(previous, next)`
 * the ids that a change stopped referencing.
 */
export function createEncryptedStore(
  adapters,
  {
    name,
    emptyRecords,
    isBackgroundReadable = false,
    listFileIds = () => [],
    listRemovedFileIds = () => [],
  },
) {
  const directory = createStoreDirectory(adapters, name);
  const storeKey = createStoreKey(adapters, { keyName: `criss.${name}`, isBackgroundReadable });
  const indexFiles = createIndexFiles(adapters, directory.uri);
  const blobFiles = createBlobFiles(adapters, directory.uri);
  const mutex = new Mutex();
  let records = null;
  let generation = 0;
  // True while `records` come from an older generation, because the newest is corrupt.
  let isFallback = false;

  async function commitRecords(key, nextGeneration, nextRecords) {
    await indexFiles.writeIndex(key, nextGeneration, nextRecords).catch(throwWriteError);
    records = nextRecords;
    generation = nextGeneration;
    isFallback = false;
  }

  async function createStore() {
    const key = await storeKey.createKey();
    await commitRecords(key, 1, emptyRecords);
    return key;
  }

  async function finishInterruptedChange() {
    if (isFallback || !(await blobFiles.isDirty())) return;
    await indexFiles.deleteGenerationsBefore(generation);
    await blobFiles.deleteBlobs(await blobFiles.listUnreferencedIds(listFileIds(records)));
  }

  async function loadStore() {
    const key = await storeKey.readKey();
    const index = await indexFiles.readIndex(key);
    records = { ...emptyRecords, ...index.records };
    generation = index.lastGeneration;
    isFallback = index.isFallback;
    await finishInterruptedChange().catch(logError);
    return key;
  }

  async function loadOrCreateStore() {
    await directory.deleteRenamedDirectories('erased').catch(logError);
    return (await directory.hasFiles()) ? loadStore() : createStore();
  }

  /** Reads the key, and the index unless it is in memory. Creates the store if it has no files. */
  const openStore = () =>
    mutex.runExclusive(async () => {
      storeKey.activateKey(records ? await storeKey.readKey() : await loadOrCreateStore());
      return records;
    });

  async function applyChange(key, change) {
    let isDirty = false;
    async function markDirty() {
      if (!isDirty) await blobFiles.markDirty().catch(throwWriteError);
      isDirty = true;
    }
    async function writeFile(file) {
      await markDirty();
      return blobFiles.writeBlob(key, file).catch(throwWriteError);
    }

    const nextRecords = await change(records, writeFile);
    if (nextRecords === records) return;
    const removedIds = listRemovedFileIds(records, nextRecords);
    if (removedIds.length > 0) await markDirty();
    await commitRecords(key, generation + 1, nextRecords);

    // The change is committed, so a failed clean-up must not be reported as a failed save.
    try {
      await indexFiles.deleteGenerationsBefore(generation);
      if (isDirty) await blobFiles.deleteBlobs(removedIds);
    } catch (error) {
      logError(error);
    }
  }

  /**
   * Stores the records that `change(records, writeFile)` returns, all or nothing, and resolves
   * with them. Changes run serially, and wait while the store is locked.
   */
  async function updateRecords(change) {
    const key = await storeKey.waitForKey();
    return mutex.runExclusive(async () => {
      try {
        await applyChange(key, change);
        return records;
      } catch (error) {
        await finishInterruptedChange().catch(logError);
        throw error;
      }
    });
  }

  const readFile = async (id) => blobFiles.readBlob(await storeKey.waitForKey(), id);

  /** Renames the directory, which is the commit point, then deletes the key and the files. */
  function eraseStore() {
    storeKey.dropKey();
    return mutex.runExclusive(async () => {
      await directory.renameDirectory('erased');
      records = null;
      await storeKey.deleteKey();
      await directory.deleteRenamedDirectories('erased');
      await directory.deleteRenamedDirectories('unreadable');
    });
  }

  /** Renames an unreadable store's directory, so that `openStore` creates a new store. */
  const renameUnreadableStore = () =>
    mutex.runExclusive(async () => {
      await directory.renameDirectory('unreadable');
      records = null;
    });

  return {
    hasFiles: directory.hasFiles,
    openStore,
    lockStore: storeKey.dropKey,
    updateRecords,
    readFile,
    eraseStore,
    renameUnreadableStore,
  };
}
