import { BYTES_PER_MEGABYTE, MAX_PACKAGE_BYTE_COUNT } from '../../constants/limits';
import { AppError } from '../../utils/AppError';

// docs/formats.md specifies this format. Integers are big-endian.
export const PACKAGE_MAGIC = 'CRISSPKG';
export const HEADER_BYTE_COUNT = 34;
export const SALT_BYTE_COUNT = 16;
export const LENGTH_BYTE_COUNT = 4;
export const CHECKSUM_BYTE_COUNT = 32;
export const MIN_ITERATION_COUNT = 310_000;
export const MAX_RECORD_BYTE_COUNT = 32 * BYTES_PER_MEGABYTE;

const FORMAT_VERSION = 1;
const MAX_ITERATION_COUNT = 2_000_000;
const MAX_RECORD_COUNT = 100_000;
const KINDS = ['transfer', 'backup'];
const OFFSETS = { version: 8, kind: 9, salt: 10, iterationCount: 26, recordCount: 30 };

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const createDamagedError = (message, cause) =>
  new AppError('package_damaged', message, { cause });

export function assertInRange(name, value, minimum, maximum) {
  if (value < minimum || value > maximum) {
    throw createDamagedError(`${name} must be ${minimum} to ${maximum}, received ${value}`);
  }
}

export function assertPackageSize(byteCount) {
  if (byteCount > MAX_PACKAGE_BYTE_COUNT) {
    throw new AppError(
      'package_too_large',
      `byteCount must be at most ${MAX_PACKAGE_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

export function encodeUint32(value) {
  const bytes = new Uint8Array(LENGTH_BYTE_COUNT);
  createView(bytes).setUint32(0, value);
  return bytes;
}

export const decodeUint32 = (bytes, offset = 0) => createView(bytes).getUint32(offset);

export const getAssociatedData = (headerBytes, recordIndex) =>
  Uint8Array.of(...headerBytes, ...encodeUint32(recordIndex));

/** Needs no key, so that a reader can tell a damaged file from a wrong PIN. */
export const computeChecksum = ({ crypto, encoding }, headerBytes, manifestEnvelope) =>
  crypto.computeSha256(encoding.concatBytes([headerBytes, manifestEnvelope]));

export const encodeHeader = ({ kind, salt, iterationCount, recordCount }) =>
  Uint8Array.of(
    ...Array.from(PACKAGE_MAGIC, (character) => character.charCodeAt(0)),
    FORMAT_VERSION,
    KINDS.indexOf(kind),
    ...salt,
    ...encodeUint32(iterationCount),
    ...encodeUint32(recordCount),
  );

export function decodeHeader(bytes) {
  if (String.fromCharCode(...bytes.subarray(0, OFFSETS.version)) !== PACKAGE_MAGIC) {
    throw new AppError('package_not_criss', `file does not start with ${PACKAGE_MAGIC}`);
  }
  assertInRange('header length', bytes.length, HEADER_BYTE_COUNT, HEADER_BYTE_COUNT);

  const version = bytes[OFFSETS.version];
  if (version > FORMAT_VERSION) {
    throw new AppError(
      'package_newer_format',
      `version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
  const iterationCount = decodeUint32(bytes, OFFSETS.iterationCount);
  const recordCount = decodeUint32(bytes, OFFSETS.recordCount);
  assertInRange('version', version, 1, FORMAT_VERSION);
  assertInRange('kind', bytes[OFFSETS.kind], 0, KINDS.length - 1);
  assertInRange('iterationCount', iterationCount, MIN_ITERATION_COUNT, MAX_ITERATION_COUNT);
  assertInRange('recordCount', recordCount, 1, MAX_RECORD_COUNT);

  const salt = bytes.subarray(OFFSETS.salt, OFFSETS.salt + SALT_BYTE_COUNT);
  return { kind: KINDS[bytes[OFFSETS.kind]], salt, iterationCount, recordCount };
}
