import { Directory, File, FileMode, Paths } from 'expo-file-system';

const getDirectoryUri = (directory) => directory.uri.replace(/\/$/, '');

// Expo modules identify a typed array by its constructor's name, and throw for a `Buffer`.
const createPlainView = (bytes) => new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);

function prepareFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

// Android's `write` ignores a short write, which is how a nearly full disk first fails.
function assertFileSize(file, expectedByteCount) {
  if (file.size !== expectedByteCount) {
    throw new Error(`${file.name} must be ${expectedByteCount} bytes, found ${file.size}`);
  }
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Every method takes URIs. Directory URIs have no trailing slash. */
export const createFileSystemAdapter = () => ({
  documentDirectory: getDirectoryUri(Paths.document),
  cacheDirectory: getDirectoryUri(Paths.cache),

  async listNames(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getFileSize: async (uri) => new File(uri).size,
  getFreeByteCount: async () => Paths.availableDiskSpace,
  readFile: async (uri) => new File(uri).bytes(),

  /** Returns at most `length` bytes. Android cannot do this with another app's `content:` URI. */
  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async writeFile(uri, bytes) {
    const file = prepareFile(uri);
    await file.write(createPlainView(bytes));
    assertFileSize(file, bytes.length);
  },

  async appendFile(uri, bytes) {
    const file = new File(uri);
    const expectedByteCount = file.size + bytes.length;
    await file.write(createPlainView(bytes), { append: true });
    assertFileSize(file, expectedByteCount);
  },

  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(prepareFile(targetUri)),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
  renameDirectory: async (uri, newName) => new Directory(uri).rename(newName),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
});
