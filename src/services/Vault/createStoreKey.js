import { AppError } from '../../utils/AppError';
import { createCipher } from './createCipher';

/** One store's key: its key-store entry, and the copy in memory while the store is unlocked. */
export function createStoreKey(adapters, { keyName, isBackgroundReadable }) {
  const { keyStore, encoding } = adapters;
  let activeKey = null;
  let pendingResolvers = [];

  async function readKey() {
    const hexKey = await keyStore.readKey(keyName);
    if (hexKey === null) throw new AppError('vault_key_lost', `key store has no entry ${keyName}`);
    return encoding.decodeHex(hexKey);
  }

  async function createKey() {
    const hexKey = encoding.encodeHex(createCipher(adapters).createKey());
    await keyStore.writeKey(keyName, hexKey, { isBackgroundReadable });
    if ((await keyStore.readKey(keyName)) !== hexKey) {
      throw new Error(`key store did not persist entry ${keyName}`);
    }
    return encoding.decodeHex(hexKey);
  }

  function activateKey(key) {
    activeKey = key;
    pendingResolvers.forEach((resolve) => resolve(key));
    pendingResolvers = [];
  }

  function dropKey() {
    activeKey = null;
  }

  /** Resolves with the key: at once while unlocked, otherwise at the next `activateKey`. */
  async function waitForKey() {
    return activeKey ?? new Promise((resolve) => pendingResolvers.push(resolve));
  }

  const deleteKey = () => keyStore.deleteKey(keyName);

  return { readKey, createKey, deleteKey, activateKey, dropKey, waitForKey };
}
