import { AppError } from '../../utils/AppError';

const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const AUTH_TAG_BYTE_COUNT = 16;
export const ENVELOPE_OVERHEAD_BYTE_COUNT = IV_BYTE_COUNT + AUTH_TAG_BYTE_COUNT;

/**
 * AES-256-GCM envelopes, `iv || ciphertext || authTag`, for the vault, passes and packages.
 * `key`, `plaintext`, `envelope` and `associatedData` are byte arrays.
 */
export function createCipher({ crypto, encoding }) {
  async function encryptBytes(key, plaintext, associatedData) {
    const iv = crypto.getRandomBytes(IV_BYTE_COUNT);
    const { ciphertext, authTag } = await crypto.encryptAesGcm({
      key,
      iv,
      plaintext,
      associatedData,
    });
    return encoding.concatBytes([iv, ciphertext, authTag]);
  }

  async function decryptBytes(key, envelope, associatedData) {
    if (envelope.length < ENVELOPE_OVERHEAD_BYTE_COUNT) {
      throw new AppError(
        'decryption_failed',
        `envelope must be at least ${ENVELOPE_OVERHEAD_BYTE_COUNT} bytes, received ${envelope.length}`,
      );
    }
    try {
      return await crypto.decryptAesGcm({
        key,
        iv: envelope.subarray(0, IV_BYTE_COUNT),
        ciphertext: envelope.subarray(IV_BYTE_COUNT, -AUTH_TAG_BYTE_COUNT),
        authTag: envelope.subarray(-AUTH_TAG_BYTE_COUNT),
        associatedData,
      });
    } catch (cause) {
      throw new AppError('decryption_failed', 'authTag does not match the ciphertext', { cause });
    }
  }

  return { createKey: () => crypto.getRandomBytes(KEY_BYTE_COUNT), encryptBytes, decryptBytes };
}
