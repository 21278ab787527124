const ALGORITHM = 'aes-256-gcm';
const AUTH_TAG_BYTE_COUNT = 16;
const DERIVED_KEY_BYTE_COUNT = 32;

/** `library` has the signatures of `node:crypto`, as react-native-quick-crypto does. */
export const createCryptoAdapter = (library) => ({
  createId: () => library.randomUUID(),
  getRandomBytes: (byteCount) => library.randomBytes(byteCount),
  getRandomInteger: (exclusiveMaximum) => library.randomInt(exclusiveMaximum),
  computeSha256: async (bytes) => library.createHash('sha256').update(bytes).digest('hex'),

  // GCM is a stream mode: `update` returns every byte, and `final` only handles the tag.
  async encryptAesGcm({ key, iv, plaintext, associatedData }) {
    const cipher = library.createCipheriv(ALGORITHM, key, iv);
    cipher.setAAD(associatedData);
    const ciphertext = cipher.update(plaintext);
    cipher.final();
    return { ciphertext, authTag: cipher.getAuthTag() };
  },

  async decryptAesGcm({ key, iv, ciphertext, authTag, associatedData }) {
    if (authTag.length !== AUTH_TAG_BYTE_COUNT) {
      throw new Error(`authTag must be ${AUTH_TAG_BYTE_COUNT} bytes, received ${authTag.length}`);
    }
    const decipher = library.createDecipheriv(ALGORITHM, key, iv);
    decipher.setAAD(associatedData);
    decipher.setAuthTag(authTag);
    const plaintext = decipher.update(ciphertext);
    decipher.final();
    return plaintext;
  },

  derivePbkdf2Key: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      library.pbkdf2(
        secret,
        salt,
        iterationCount,
        DERIVED_KEY_BYTE_COUNT,
        'sha256',
        (error, key) => (error ? reject(error) : resolve(key)),
      );
    }),
});
