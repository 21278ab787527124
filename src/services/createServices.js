import { Mutex } from 'async-mutex';

import { createTemporaryFiles } from './Files/createTemporaryFiles';
import { createRenderer } from './Renderer/createRenderer';
import { createBackgroundStore } from './Vault/createBackgroundStore';
import { createCipher } from './Vault/createCipher';
import { createVault } from './Vault/createVault';

/** Returns the thunks' extra argument: `adapters`, with the services that are built on them. */
export function createServices(adapters) {
  const backgroundStore = createBackgroundStore(adapters);
  return {
    ...adapters,
    backgroundStore,
    cipher: createCipher(adapters),
    vault: createVault(adapters),
    temporaryFiles: createTemporaryFiles(adapters),
    renderer: createRenderer(),
    pushService: adapters.createPushService({ ...adapters, backgroundStore }),
    // The app and its background task start these jobs independently; each must run serially.
    mutexes: {
      reminders: new Mutex(),
      serverState: new Mutex(),
      alertMessages: new Mutex(),
      incomingFiles: new Mutex(),
    },
  };
}
