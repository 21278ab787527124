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
  const directory = `${fileSystem.cacheDirectory}/${OWN_DIRECTORY_NAME}`;

  const createUri = (extension) => `${directory}/${crypto.createId()}.${extension}`;

  /** Writes `bytes` to a file that exists only while `callback(uri)` runs. */
  async function withTemporaryFile({ bytes, extension }, callback) {
    const uri = createUri(extension);
    try {
      await fileSystem.writeFile(uri, bytes);
      return await callback(uri);
    } finally {
      await fileSystem.deleteFile(uri);
    }
  }

  const deleteOwnFiles = () => fileSystem.deleteDirectory(directory);

  async function deleteLibraryFiles() {
    for (const name of LIBRARY_DIRECTORY_NAMES) {
      await fileSystem.deleteDirectory(`${fileSystem.cacheDirectory}/${name}`);
    }
  }

  return { directory, createUri, withTemporaryFile, deleteOwnFiles, deleteLibraryFiles };
}
