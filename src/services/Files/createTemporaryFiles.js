const OWN_DIRECTORY_NAME = 'criss';
// The cache directories in which the Expo modules leave plaintext.
const LIBRARY_DIRECTORY_NAMES = [
  'ImagePicker',
  'DocumentPicker',
  'Camera',
  'ImageManipulator',
  'expo-sharing',
];

/** Cache files for the libraries that accept only a URI. */
export function createTemporaryFiles({ fileSystem, crypto }) {
  /** Returns an unused URI whose last segment is `fileName`. */
  const createUri = (fileName) =>
    `${fileSystem.cacheDirectory}/${OWN_DIRECTORY_NAME}/${crypto.createId()}/${fileName}`;

  /** Writes `bytes` to a file that exists only while `callback(uri)` runs. */
  async function withTemporaryFile({ bytes, fileName }, callback) {
    const uri = createUri(fileName);
    try {
      await fileSystem.writeFile(uri, bytes);
      return await callback(uri);
    } finally {
      await fileSystem.deleteFile(uri);
    }
  }

  async function deleteAllFiles() {
    for (const name of [OWN_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      await fileSystem.deleteDirectory(`${fileSystem.cacheDirectory}/${name}`);
    }
  }

  return { createUri, withTemporaryFile, deleteAllFiles };
}
