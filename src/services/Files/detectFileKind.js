import { PACKAGE_MAGIC } from '../Package/packageFormat';

// A PDF's signature may be anywhere in its first 1,024 bytes.
const SIGNATURE_BYTE_COUNT = 1024;

/**
 * Classifies the file at `uri` by its content, because messengers drop names and MIME types.
 * `photo` is JPEG or HEIC, which have no transparency.
 *
 * @returns {Promise<'package' | 'photo' | 'pdf' | 'unknown'>}
 */
export async function detectFileKind(fileSystem, uri) {
  const signature = String.fromCharCode(
    ...(await fileSystem.readRange(uri, 0, SIGNATURE_BYTE_COUNT)),
  );
  if (signature.startsWith(PACKAGE_MAGIC)) return 'package';
  if (signature.startsWith('\xFF\xD8\xFF') || signature.startsWith('ftyphei', 4)) return 'photo';
  return signature.includes('%PDF-') ? 'pdf' : 'unknown';
}
