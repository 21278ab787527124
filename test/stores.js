import { clearAllListeners } from '@reduxjs/toolkit';

const runningStores = new Set();

export function trackStore(store) {
  runningStores.add(store);
  return store;
}

/** Cancels each store's delayed background work, as killing the app would. */
export function stopAllStores() {
  runningStores.forEach((store) => store.dispatch(clearAllListeners()));
  runningStores.clear();
}
