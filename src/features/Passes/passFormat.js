// The parts of the pass format that the app and the renter's viewer share.

export const PASS_FORMAT_VERSION = 1;
export const MANIFEST_FILE_INDEX = 0;

/** Returns the text whose UTF-8 bytes are the associated data of the file at `fileIndex`. */
export const getPassFileLabel = (fileIndex) => `pass-file-${fileIndex}`;
