/** Stores each page that has `bytes`. A page without them is already a file record. */
export async function writePages(pages, writeFile) {
  const fileRecords = [];
  for (const page of pages) {
    const { bytes, mime, width, height } = page;
    fileRecords.push(bytes ? await writeFile({ bytes, mime, width, height }) : page);
  }
  return fileRecords;
}

/** Stores the files of a new document and returns its record. */
export async function createDocumentRecord(
  { crypto, clock },
  { pages, original, ...fields },
  writeFile,
) {
  return {
    ...fields,
    id: crypto.createId(),
    pages: await writePages(pages, writeFile),
    original: original ? await writeFile(original) : null,
    archivedAt: null,
    createdAt: clock.getNow().toISOString(),
  };
}
