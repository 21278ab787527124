/** Hermes has no global `Buffer`, and its `TextDecoder` is a slow polyfill. */
export function createEncodingAdapter(Buffer) {
  const wrapBytes = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    concatBytes: (parts) => Buffer.concat(parts),
    encodeUtf8: (text) => Buffer.from(text, 'utf8'),
    decodeUtf8: (bytes) => wrapBytes(bytes).toString('utf8'),
    encodeBase64: (bytes) => wrapBytes(bytes).toString('base64'),
    decodeBase64: (text) => Buffer.from(text, 'base64'),
    encodeHex: (bytes) => wrapBytes(bytes).toString('hex'),
    decodeHex: (text) => Buffer.from(text, 'hex'),
  };
}
