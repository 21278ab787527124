import { createCipher } from './createCipher';

export const BLOB_DIRECTORY_NAME = 'blobs';
const DIRTY_MARKER_NAME = 'dirty';

/**
 * The immutable encrypted files of the store in `directory`. A marker file exists while the
 * directory may hold blobs that the index does not reference, so that an interrupted change is
 * cleaned up without listing every blob on every launch.
 */
export function createBlobFiles(adapters, directory) {
  const { fileSystem, crypto, encoding } = adapters;
  const cipher = createCipher(adapters);
  const blobDirectory = `${directory}/${BLOB_DIRECTORY_NAME}`;
  const dirtyMarkerUri = `${directory}/${DIRTY_MARKER_NAME}`;

  const markDirty = () => fileSystem.writeFile(dirtyMarkerUri, new Uint8Array(1));

  /** Stores `bytes` and returns the file record: `metadata` with `id`, `sha256` and `byteCount`. */
  async function writeBlob(key, { bytes, id = crypto.createId(), ...metadata }) {
    const envelope = await cipher.encryptBytes(key, bytes, encoding.encodeUtf8(id));
    await fileSystem.writeFile(`${blobDirectory}/${id}`, envelope);
    return { ...metadata, id, sha256: await crypto.computeSha256(bytes), byteCount: bytes.length };
  }

  async function readBlob(key, id) {
    const envelope = await fileSystem.readFile(`${blobDirectory}/${id}`);
    return cipher.decryptBytes(key, envelope, encoding.encodeUtf8(id));
  }

  async function deleteBlobs(ids) {
    for (const id of ids) await fileSystem.deleteFile(`${blobDirectory}/${id}`);
    await fileSystem.deleteFile(dirtyMarkerUri);
  }

  async function listUnreferencedIds(referencedIds) {
    const referencedIdSet = new Set(referencedIds);
    return (await fileSystem.listNames(blobDirectory)).filter((id) => !referencedIdSet.has(id));
  }

  const isDirty = async () => (await fileSystem.listNames(directory)).includes(DIRTY_MARKER_NAME);

  return { markDirty, isDirty, writeBlob, readBlob, deleteBlobs, listUnreferencedIds };
}
