import {
  getPassFileLabel,
  MANIFEST_FILE_INDEX,
  PASS_FORMAT_VERSION,
} from '../src/features/Passes/passFormat';
import { AppError } from '../src/utils/AppError';
import { fetchBytes } from './fetchBytes';

const IV_BYTE_COUNT = 12;

/** Downloads and decrypts the files of one pass. `keyBytes` is never part of a request. */
export function createPassClient({ passId, keyBytes }) {
  const passUrl = `${process.env.VIEWER_API_URL}/passes/${passId}`;

  async function decryptFile(fileIndex, envelope) {
    const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);
    const additionalData = new TextEncoder().encode(getPassFileLabel(fileIndex));
    try {
      return await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv: new Uint8Array(envelope, 0, IV_BYTE_COUNT), additionalData },
        key,
        new Uint8Array(envelope, IV_BYTE_COUNT),
      );
    } catch (cause) {
      throw new AppError('decryption_failed', `File ${fileIndex} failed its GCM tag`, { cause });
    }
  }

  async function fetchManifest() {
    const { bytes, headers } = await fetchBytes(`${passUrl}/files/${MANIFEST_FILE_INDEX}`);
    const plaintext = await decryptFile(MANIFEST_FILE_INDEX, bytes);
    const manifest = JSON.parse(new TextDecoder().decode(plaintext));
    if (manifest.formatVersion !== PASS_FORMAT_VERSION) {
      throw new AppError(
        'unsupported_format',
        `formatVersion must be ${PASS_FORMAT_VERSION}, received ${manifest.formatVersion}`,
      );
    }
    return { manifest, serverTime: new Date(headers.get('X-Server-Time') ?? Date.now()) };
  }

  async function fetchPage(fileIndex) {
    const { bytes } = await fetchBytes(`${passUrl}/files/${fileIndex}`);
    return new Blob([await decryptFile(fileIndex, bytes)], { type: 'image/jpeg' });
  }

  return { fetchManifest, fetchPage, assertActive: () => fetchBytes(passUrl) };
}
