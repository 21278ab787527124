import { File } from 'expo-file-system';

import { createFileSystemAdapter } from './fileSystem';

// The package ships an in-memory mock of its native module, which jest-expo loads.
jest.unmock('expo-file-system');

const fileSystem = createFileSystemAdapter();
const directory = `${fileSystem.documentDirectory}/store`;
const uri = `${directory}/blobs/one`;

beforeEach(() => fileSystem.writeFile(uri, Uint8Array.of(1, 2, 3)));
afterEach(() => fileSystem.deleteDirectory(directory));

test('creates parent directories on write', async () => {
  expect(await fileSystem.listNames(directory)).toEqual(['blobs']);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileSystem.listNames(`${directory}/missing`)).toEqual([]);
});

test('appends to a file', async () => {
  await fileSystem.appendFile(uri, Uint8Array.of(4));

  expect([...(await fileSystem.readFile(uri))]).toEqual([1, 2, 3, 4]);
});

test('reads a range that ends past the end of the file', async () => {
  expect([...(await fileSystem.readRange(uri, 1, 10))]).toEqual([2, 3]);
});

test('moves a file', async () => {
  await fileSystem.moveFile(uri, `${directory}/blobs/two`);

  expect(await fileSystem.listNames(`${directory}/blobs`)).toEqual(['two']);
});

test('copies a file into a new directory', async () => {
  await fileSystem.copyFile(uri, `${directory}/copies/one`);

  expect(await fileSystem.getFileSize(`${directory}/copies/one`)).toBe(3);
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileSystem.deleteFile(`${directory}/missing`)).resolves.toBeUndefined();
});

test('rejects a short write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {});

  await expect(fileSystem.writeFile(uri, new Uint8Array(9))).rejects.toThrow(
    'one must be 9 bytes, found 3',
  );
});

test('passes a Buffer to the native module as a plain Uint8Array', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write');

  await fileSystem.writeFile(uri, Buffer.from('abc'));

  expect(writeSpy.mock.lastCall[0].constructor.name).toBe('Uint8Array');
});
