import { createDamagedError } from '../../services/Package/packageFormat';
import { listDocumentFiles } from '../../services/Vault/createVault';
import { throwIfCancelled } from '../../utils/throwIfCancelled';
import { MANIFEST_SCHEMAS } from './manifestSchema';

/** Decrypts and validates the manifest of `reader`, and returns access to the files that it lists. */
export async function readPackageContents(reader, key) {
  const { data: manifest, error } = MANIFEST_SCHEMAS[reader.kind].safeParse(
    await reader.readManifest(key),
  );
  if (error) throw createDamagedError(`manifest is invalid at ${error.issues[0].path.join('.')}`);

  const files = manifest.documents.flatMap(listDocumentFiles);
  const fileIndexes = new Map(files.map((file, index) => [file.id, index]));
  if (files.length !== reader.fileCount || fileIndexes.size !== reader.fileCount) {
    throw createDamagedError(
      `manifest must list ${reader.fileCount} distinct files, received ${fileIndexes.size} of ${files.length}`,
    );
  }

  function readFile(file, { signal, onProgress }) {
    throwIfCancelled(signal);
    const fileIndex = fileIndexes.get(file.id);
    onProgress({ current: fileIndex + 1, total: files.length });
    return reader.readFile(key, fileIndex);
  }

  return { kind: reader.kind, manifest, files, readFile };
}

/** Decrypts every file of `contents` and compares it with its SHA-256. */
export async function verifyPackageFiles(crypto, contents, { signal, onProgress }) {
  const options = {
    signal,
    onProgress: (progress) => onProgress({ ...progress, isVerifying: true }),
  };
  for (const file of contents.files) {
    if ((await crypto.computeSha256(await contents.readFile(file, options))) !== file.sha256) {
      throw createDamagedError(`sha256 of file ${file.id} does not match the manifest`);
    }
  }
}
