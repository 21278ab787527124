import { createNodeFileSystem } from '../../../dev/nodeFileSystem';
import { detectFileKind } from './detectFileKind';

test.each([
  ['dev/samples/fitness.pdf', 'pdf'],
  ['dev/samples/fitness.heic', 'photo'],
  ['dev/samples/fitness-exif-rotated.jpg', 'photo'],
  ['dev/samples/insurance-transparent.png', 'unknown'],
  ['test/fixtures/version-1/backup.criss', 'package'],
])('%s is %s', async (filePath, expectedKind) => {
  expect(await detectFileKind(createNodeFileSystem('.'), filePath)).toBe(expectedKind);
});
