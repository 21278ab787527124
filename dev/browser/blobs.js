export const readBlob = async (fileSystem, uri, type) =>
  new Blob([await fileSystem.readFile(uri)], { type });

/** Writes `blob` to the cache directory that the phone's library would use, and returns its URI. */
export async function writeCacheBlob(fileSystem, directoryName, blob) {
  const uri = `${fileSystem.cacheDirectory}/${directoryName}/${crypto.randomUUID()}`;
  await fileSystem.writeFile(uri, await blob.bytes());
  return uri;
}
