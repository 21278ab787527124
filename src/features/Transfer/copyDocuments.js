import { assertFreeSpace } from '../../services/Files/assertFreeSpace';
import { listDocumentFiles } from '../../services/Vault/createVault';

/**
 * Copies the files of `documents` from a package's `contents` to the vault, one at a time, and
 * returns the documents with their new file records. `getFileId(file)` chooses each blob's id.
 */
export async function copyDocuments(
  fileSystem,
  { contents, documents, writeFile, getFileId },
  options,
) {
  const byteCount = documents
    .flatMap(listDocumentFiles)
    .reduce((total, file) => total + file.byteCount, 0);
  await assertFreeSpace(fileSystem, byteCount);

  async function copyFile(file) {
    const fileRecord = await writeFile({
      ...file,
      id: getFileId(file),
      bytes: await contents.readFile(file, options),
    });
    // The hash from the time of the scan stays, so that an altered page is still reported.
    return { ...fileRecord, sha256: file.sha256 };
  }

  const copies = [];
  for (const document of documents) {
    const pages = [];
    for (const page of document.pages) pages.push(await copyFile(page));
    copies.push({
      ...document,
      pages,
      original: document.original && (await copyFile(document.original)),
    });
  }
  return copies;
}
