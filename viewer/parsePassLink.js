import { AppError } from '../src/utils/AppError';

// Unanchored at the end, because messengers append punctuation and tracking parameters.
const FRAGMENT_PATTERN = /^#([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.([\da-f]{64})/;

/** Returns `{passId, keyBytes}` for `#<serverPassId>.<key in hex>`. */
export function parsePassLink(fragment) {
  const match = FRAGMENT_PATTERN.exec(fragment.toLowerCase());
  if (!match) throw new AppError('incomplete_link', 'fragment must be #<UUID>.<64 hex digits>');
  const [, passId, keyHex] = match;
  return { passId, keyBytes: Uint8Array.from(keyHex.match(/../g), (byte) => parseInt(byte, 16)) };
}
