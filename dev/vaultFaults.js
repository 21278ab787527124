export const deleteVaultKey = ({ keyStore }) => keyStore.deleteKey('criss.vault');

/** Flips one bit in the middle of the file at `uri`. */
export async function corruptFile(fileSystem, uri) {
  const bytes = Uint8Array.from(await fileSystem.readFile(uri));
  bytes[Math.floor(bytes.length / 2)] ^= 1;
  await fileSystem.writeFile(uri, bytes);
}

/** Corrupts every stored page. A second call flips the same bits back. */
export async function toggleBlobCorruption({ fileSystem }) {
  const directory = `${fileSystem.documentDirectory}/vault/blobs`;
  for (const name of await fileSystem.listNames(directory))
    await corruptFile(fileSystem, `${directory}/${name}`);
}
