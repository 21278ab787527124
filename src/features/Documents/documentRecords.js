/** Stores each page and original that has `bytes`. One without them is already a file record. */
export async function writeDocumentFiles({ pages, original }, writeFile) {
  const pageRecords = [];
  for (const page of pages) {
    const { bytes, mime, width, height } = page;
    pageRecords.push(bytes ? await writeFile({ bytes, mime, width, height }) : page);
  }
  return { pages: pageRecords, original: original?.bytes ? await writeFile(original) : original };
}

/** Stores the files of a new document and returns its record. */
export const createDocumentRecord = async ({ crypto, clock }, values, writeFile) => ({
  ...values,
  ...(await writeDocumentFiles(values, writeFile)),
  id: crypto.createId(),
  archivedAt: null,
  createdAt: clock.getNow().toISOString(),
});
