import fs from 'node:fs';
import path from 'node:path';

function createParentDirectory(filePath) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** The `fileSystem` adapter over real files below `rootDirectory`, for benchmarks and fixtures. */
export const createNodeFileSystem = (rootDirectory) => ({
  documentDirectory: `${rootDirectory}/documents`,
  cacheDirectory: `${rootDirectory}/cache`,
  listNames: async (directory) => (fs.existsSync(directory) ? fs.readdirSync(directory) : []),
  getFileSize: async (filePath) => fs.statSync(filePath).size,
  async getFreeByteCount() {
    const { bavail, bsize } = fs.statfsSync(rootDirectory);
    return bavail * bsize;
  },
  readFile: async (filePath) => fs.readFileSync(filePath),
  async readRange(filePath, offset, length) {
    const descriptor = fs.openSync(filePath);
    const bytes = Buffer.allocUnsafe(length);
    const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
    fs.closeSync(descriptor);
    return bytes.subarray(0, byteCount);
  },
  writeFile: async (filePath, bytes) => fs.writeFileSync(createParentDirectory(filePath), bytes),
  appendFile: async (filePath, bytes) => fs.appendFileSync(filePath, bytes),
  moveFile: async (sourcePath, targetPath) => fs.renameSync(sourcePath, targetPath),
  deleteFile: async (filePath) => fs.rmSync(filePath, { force: true }),
  deleteDirectory: async (directory) => fs.rmSync(directory, { recursive: true, force: true }),
});
