import nodeCrypto from 'node:crypto';

import { createCryptoAdapter } from './createCryptoAdapter';

const adapter = createCryptoAdapter(nodeCrypto);
// Test case 14 of the GCM specification (McGrew and Viega).
const INPUT = { key: Buffer.alloc(32), iv: Buffer.alloc(12), associatedData: Buffer.alloc(0) };
const OUTPUT = {
  ciphertext: Buffer.from('cea7403d4d606b6e074ec5d3baf39d18', 'hex'),
  authTag: Buffer.from('d0d1c8a799996bf0265b98b5d48ab919', 'hex'),
};

test('encrypts the AES-256-GCM test vector', async () => {
  expect(await adapter.encryptAesGcm({ ...INPUT, plaintext: Buffer.alloc(16) })).toEqual(OUTPUT);
});

test('refuses a truncated tag', async () => {
  await expect(
    adapter.decryptAesGcm({ ...INPUT, ...OUTPUT, authTag: OUTPUT.authTag.subarray(0, 12) }),
  ).rejects.toThrow('authTag must be 16 bytes, received 12');
});

test('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  const key = await adapter.derivePbkdf2Key('passwd', Buffer.from('salt'), 1);

  expect(key.toString('hex')).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});
