/** True when retrying cannot open the store: its key is gone or every index copy is corrupt. */
export const isUnreadableStoreError = (error) =>
  ['vault_key_lost', 'vault_damaged'].includes(error.code);
