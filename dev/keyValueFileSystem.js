const FREE_BYTE_COUNT = 8 * 1024 ** 3;

/** The `fileSystem` adapter over `storage`, which has the methods of a Map from URI to bytes. */
export function createKeyValueFileSystem(storage) {
  const listUris = async (directory) =>
    [...(await storage.keys())].filter((uri) => uri.startsWith(`${directory}/`));
  const writeFile = async (uri, bytes) => storage.set(uri, new Uint8Array(bytes));
  const deleteFile = async (uri) => storage.delete(uri);

  async function readFile(uri) {
    const bytes = await storage.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri}`);
    return bytes;
  }

  async function copyFile(sourceUri, targetUri) {
    if (await storage.get(targetUri)) throw new Error(`EEXIST: ${targetUri}`);
    await writeFile(targetUri, await readFile(sourceUri));
  }

  async function moveFile(sourceUri, targetUri) {
    await copyFile(sourceUri, targetUri);
    await deleteFile(sourceUri);
  }

  return {
    documentDirectory: 'file:///documents',
    cacheDirectory: 'file:///cache',
    readFile,
    writeFile,
    deleteFile,
    copyFile,
    moveFile,
    getFileSize: async (uri) => (await readFile(uri)).length,
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    readRange: async (uri, offset, length) => (await readFile(uri)).slice(offset, offset + length),
    async listNames(directory) {
      const uris = await listUris(directory);
      return [...new Set(uris.map((uri) => uri.slice(directory.length + 1).split('/')[0]))];
    },
    async appendFile(uri, bytes) {
      const existingBytes = await readFile(uri);
      const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      combinedBytes.set(existingBytes);
      combinedBytes.set(bytes, existingBytes.length);
      await writeFile(uri, combinedBytes);
    },
    async renameDirectory(directory, newName) {
      const targetDirectory = directory.replace(/[^/]+$/, newName);
      for (const uri of await listUris(directory))
        await moveFile(uri, uri.replace(directory, targetDirectory));
    },
    async deleteDirectory(directory) {
      for (const uri of await listUris(directory)) await deleteFile(uri);
    },
  };
}
