import { AppError } from '../../utils/AppError';
import { ENVELOPE_OVERHEAD_BYTE_COUNT } from '../Vault/createCipher';
import {
  assertInRange,
  assertPackageSize,
  CHECKSUM_BYTE_COUNT,
  computeChecksum,
  createDamagedError,
  decodeHeader,
  decodeUint32,
  getAssociatedData,
  HEADER_BYTE_COUNT,
  LENGTH_BYTE_COUNT,
  MAX_RECORD_BYTE_COUNT,
} from './packageFormat';

/** Returns `{offset, length}` for each record. The records must end exactly at `endOffset`. */
async function locateRecords(fileSystem, uri, recordCount, endOffset) {
  const ranges = [];
  let offset = HEADER_BYTE_COUNT;
  while (ranges.length < recordCount) {
    assertInRange('record offset', offset, HEADER_BYTE_COUNT, endOffset - LENGTH_BYTE_COUNT);
    const length = decodeUint32(await fileSystem.readRange(uri, offset, LENGTH_BYTE_COUNT));
    assertInRange('record length', length, ENVELOPE_OVERHEAD_BYTE_COUNT, MAX_RECORD_BYTE_COUNT);
    ranges.push({ offset: offset + LENGTH_BYTE_COUNT, length });
    offset += LENGTH_BYTE_COUNT + length;
  }
  assertInRange('end of records', offset, endOffset, endOffset);
  return ranges;
}

/** Checks everything in the package at `uri` that needs no key, and returns its reader. */
export async function openPackage(services, uri) {
  const { fileSystem, crypto, encoding, cipher } = services;
  const byteCount = await fileSystem.getFileSize(uri);
  const headerBytes = await fileSystem.readRange(uri, 0, HEADER_BYTE_COUNT);
  const header = decodeHeader(headerBytes);
  assertPackageSize(byteCount);

  const checksumOffset = byteCount - CHECKSUM_BYTE_COUNT;
  const ranges = await locateRecords(fileSystem, uri, header.recordCount, checksumOffset);
  const readEnvelope = (index) =>
    fileSystem.readRange(uri, ranges[index].offset, ranges[index].length);

  const manifestEnvelope = await readEnvelope(0);
  const checksum = encoding.encodeHex(
    await fileSystem.readRange(uri, checksumOffset, CHECKSUM_BYTE_COUNT),
  );
  if (checksum !== (await computeChecksum(services, headerBytes, manifestEnvelope))) {
    throw createDamagedError('checksum does not match the header and manifest');
  }

  async function readManifest(key) {
    const plaintext = await cipher
      .decryptBytes(key, manifestEnvelope, getAssociatedData(headerBytes, 0))
      .catch((cause) => {
        throw new AppError(`${header.kind}_wrong_secret`, 'key does not decrypt record 0', {
          cause,
        });
      });
    return JSON.parse(encoding.decodeUtf8(plaintext));
  }

  async function readFile(key, fileIndex) {
    const recordIndex = fileIndex + 1;
    const envelope = await readEnvelope(recordIndex);
    return cipher
      .decryptBytes(key, envelope, getAssociatedData(headerBytes, recordIndex))
      .catch((cause) => {
        throw createDamagedError(`record ${recordIndex} fails authentication`, cause);
      });
  }

  return {
    kind: header.kind,
    fileCount: header.recordCount - 1,
    deriveKey: (secret) => crypto.derivePbkdf2Key(secret, header.salt, header.iterationCount),
    readManifest,
    readFile,
  };
}
