import { assertFreeSpace } from '../Files/assertFreeSpace';
import { ENVELOPE_OVERHEAD_BYTE_COUNT } from '../Vault/createCipher';
import {
  assertPackageSize,
  CHECKSUM_BYTE_COUNT,
  computeChecksum,
  encodeHeader,
  encodeUint32,
  getAssociatedData,
  HEADER_BYTE_COUNT,
  LENGTH_BYTE_COUNT,
  MIN_ITERATION_COUNT,
  SALT_BYTE_COUNT,
} from './packageFormat';

const RECORD_OVERHEAD_BYTE_COUNT = LENGTH_BYTE_COUNT + ENVELOPE_OVERHEAD_BYTE_COUNT;

const computePackageSize = (recordByteCounts) =>
  recordByteCounts.reduce(
    (total, byteCount) => total + byteCount + RECORD_OVERHEAD_BYTE_COUNT,
    HEADER_BYTE_COUNT + CHECKSUM_BYTE_COUNT,
  );

/**
 * Writes a package to `uri` and returns its key. `readFile(file, fileIndex)` supplies the bytes of
 * each of `files`, one at a time.
 */
export async function writePackage(services, { uri, kind, secret, manifest, files, readFile }) {
  const { fileSystem, crypto, encoding, cipher } = services;
  const manifestBytes = encoding.encodeUtf8(JSON.stringify(manifest));
  const byteCount = computePackageSize([
    manifestBytes.length,
    ...files.map((file) => file.byteCount),
  ]);
  assertPackageSize(byteCount);
  await assertFreeSpace(fileSystem, byteCount);

  const header = {
    kind,
    salt: crypto.getRandomBytes(SALT_BYTE_COUNT),
    iterationCount: MIN_ITERATION_COUNT,
    recordCount: files.length + 1,
  };
  const headerBytes = encodeHeader(header);
  const key = await crypto.derivePbkdf2Key(secret, header.salt, header.iterationCount);

  async function appendRecord(recordIndex, plaintext) {
    const envelope = await cipher.encryptBytes(
      key,
      plaintext,
      getAssociatedData(headerBytes, recordIndex),
    );
    await fileSystem.appendFile(uri, encodeUint32(envelope.length));
    await fileSystem.appendFile(uri, envelope);
    return envelope;
  }

  await fileSystem.writeFile(uri, headerBytes);
  const checksum = await computeChecksum(
    services,
    headerBytes,
    await appendRecord(0, manifestBytes),
  );
  for (const [fileIndex, file] of files.entries()) {
    await appendRecord(fileIndex + 1, await readFile(file, fileIndex));
  }
  await fileSystem.appendFile(uri, encoding.decodeHex(checksum));
  return key;
}
