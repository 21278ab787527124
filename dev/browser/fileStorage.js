import { del, get, keys, set } from 'idb-keyval';

/** Files in IndexedDB. Their URIs are cached, because a phone lists a directory without a scan. */
export function createBrowserFileStorage() {
  const urisPromise = keys().then((uris) => new Set(uris));
  return {
    get,
    keys: () => urisPromise,
    async set(uri, bytes) {
      await set(uri, bytes);
      (await urisPromise).add(uri);
    },
    async delete(uri) {
      await del(uri);
      (await urisPromise).delete(uri);
    },
  };
}
