import { Buffer } from 'buffer';

const AUTH_TAG_BYTE_COUNT = 16;

const importAesKey = (key) =>
  crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);
const createParameters = (iv, additionalData) => ({ name: 'AES-GCM', iv, additionalData });

export const browserCrypto = {
  createId: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  getRandomInteger: (exclusiveMaximum) =>
    crypto.getRandomValues(new Uint32Array(1))[0] % exclusiveMaximum,
  computeSha256: async (bytes) =>
    Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex'),

  async encryptAesGcm({ key, iv, plaintext, associatedData }) {
    const output = new Uint8Array(
      await crypto.subtle.encrypt(
        createParameters(iv, associatedData),
        await importAesKey(key),
        plaintext,
      ),
    );
    return {
      ciphertext: output.subarray(0, -AUTH_TAG_BYTE_COUNT),
      authTag: output.subarray(-AUTH_TAG_BYTE_COUNT),
    };
  },

  async decryptAesGcm({ key, iv, ciphertext, authTag, associatedData }) {
    const input = Buffer.concat([ciphertext, authTag]);
    return new Uint8Array(
      await crypto.subtle.decrypt(
        createParameters(iv, associatedData),
        await importAesKey(key),
        input,
      ),
    );
  },

  async derivePbkdf2Key(secret, salt, iterations) {
    const material = await crypto.subtle.importKey('raw', Buffer.from(secret), 'PBKDF2', false, [
      'deriveBits',
    ]);
    return new Uint8Array(
      await crypto.subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt, iterations },
        material,
        256,
      ),
    );
  },
};
