import { AppError } from '../../utils/AppError';
import { logError } from '../../utils/logError';
import { createCipher } from './createCipher';

const FORMAT_VERSION = 1;
const COPY_NAMES = ['a', 'b'];
const INDEX_FILE_PATTERN = /^index-(\d+)-[ab]$/;

export const isIndexFile = (fileName) => INDEX_FILE_PATTERN.test(fileName);

const parseGeneration = (fileName) => Number(INDEX_FILE_PATTERN.exec(fileName)[1]);

/** Reads and writes the numbered generations of the encrypted JSON index in `directory`. */
export function createIndexFiles(adapters, directory) {
  const { fileSystem, encoding } = adapters;
  const cipher = createCipher(adapters);

  const getAssociatedData = (generation) => encoding.encodeUtf8(`index-${generation}`);
  const getTemporaryUri = (copyName) => `${directory}/temporary-${copyName}`;
  const listIndexFiles = async () => (await fileSystem.listNames(directory)).filter(isIndexFile);

  /** Returns the records in `fileName`, or null if it fails authentication. */
  async function readCopy(key, fileName) {
    const envelope = await fileSystem.readFile(`${directory}/${fileName}`);
    const plaintext = await cipher
      .decryptBytes(key, envelope, getAssociatedData(parseGeneration(fileName)))
      .catch(() => null);
    if (!plaintext) return null;

    const { formatVersion, records } = JSON.parse(encoding.decodeUtf8(plaintext));
    if (formatVersion > FORMAT_VERSION) {
      throw new AppError(
        'vault_newer_format',
        `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
      );
    }
    return records;
  }

  /** Returns the records in the first readable copy, or null if every copy is corrupt. */
  async function readGeneration(key, fileNames) {
    let readError = null;
    for (const fileName of fileNames) {
      try {
        const records = await readCopy(key, fileName);
        if (records) return records;
      } catch (error) {
        readError = error;
      }
    }
    // A failed read may succeed on retry, so it must not fall back to an older generation.
    if (readError) throw readError;
    return null;
  }

  /** Returns the newest readable records. `lastGeneration` is the highest number on disk. */
  async function readIndex(key) {
    const fileNames = await listIndexFiles();
    const generations = [...new Set(fileNames.map(parseGeneration))].sort((a, b) => b - a);
    const [lastGeneration] = generations;
    for (const generation of generations) {
      const copies = fileNames.filter((fileName) => parseGeneration(fileName) === generation);
      const records = await readGeneration(key, copies);
      if (records) return { records, lastGeneration, isFallback: generation !== lastGeneration };
    }
    throw new AppError('vault_damaged', `none of ${fileNames.length} index files is readable`);
  }

  /** Rejects only if `generation` is not on disk. Moving the first copy is the commit point. */
  async function writeIndex(key, generation, records) {
    const plaintext = encoding.encodeUtf8(
      JSON.stringify({ formatVersion: FORMAT_VERSION, records }),
    );
    const envelope = await cipher.encryptBytes(key, plaintext, getAssociatedData(generation));
    const moveCopy = (copyName) =>
      fileSystem.moveFile(
        getTemporaryUri(copyName),
        `${directory}/index-${generation}-${copyName}`,
      );

    for (const copyName of COPY_NAMES) {
      await fileSystem.writeFile(getTemporaryUri(copyName), envelope);
    }
    await moveCopy(COPY_NAMES[0]);
    await moveCopy(COPY_NAMES[1]).catch(logError);
  }

  async function deleteGenerationsBefore(generation) {
    for (const fileName of await listIndexFiles()) {
      if (parseGeneration(fileName) < generation) {
        await fileSystem.deleteFile(`${directory}/${fileName}`);
      }
    }
  }

  return { readIndex, writeIndex, deleteGenerationsBefore };
}
