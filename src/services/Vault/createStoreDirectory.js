import { BLOB_DIRECTORY_NAME } from './createBlobFiles';
import { isIndexFile } from './createIndexFiles';

/** The directory of the store called `name`, and its renamed copies `<name>-<label>-<id>`. */
export function createStoreDirectory({ fileSystem, crypto }, name) {
  const uri = `${fileSystem.documentDirectory}/${name}`;

  async function hasFiles() {
    const fileNames = await fileSystem.listNames(uri);
    return fileNames.some((fileName) => isIndexFile(fileName) || fileName === BLOB_DIRECTORY_NAME);
  }

  async function renameDirectory(label) {
    if ((await fileSystem.listNames(uri)).length > 0) {
      await fileSystem.renameDirectory(uri, `${name}-${label}-${crypto.createId()}`);
    }
  }

  async function deleteRenamedDirectories(label) {
    for (const entryName of await fileSystem.listNames(fileSystem.documentDirectory)) {
      if (entryName.startsWith(`${name}-${label}-`)) {
        await fileSystem.deleteDirectory(`${fileSystem.documentDirectory}/${entryName}`);
      }
    }
  }

  return { uri, hasFiles, renameDirectory, deleteRenamedDirectories };
}
