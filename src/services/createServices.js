import { createTemporaryFiles } from './Files/createTemporaryFiles';
import { createBackgroundStore } from './Vault/createBackgroundStore';
import { createCipher } from './Vault/createCipher';
import { createVault } from './Vault/createVault';

/** Returns the thunks' extra argument: `adapters`, with the services that are built on them. */
export const createServices = (adapters) => ({
  ...adapters,
  cipher: createCipher(adapters),
  vault: createVault(adapters),
  backgroundStore: createBackgroundStore(adapters),
  temporaryFiles: createTemporaryFiles(adapters),
});
