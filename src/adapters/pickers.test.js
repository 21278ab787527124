import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-application', () => ({ applicationId: 'app.criss.wallet' }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

test('returns the URIs of the picked photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }],
  });

  expect(await pickers.pickPhotos(30)).toEqual(['file:///a', 'file:///b']);
});

test('asks for a cache copy of a file, and returns nothing on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFile('*/*')).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test.each([[null], [{ code: 'ERR', message: 'failed' }]])(
  'returns no pending photos for %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await pickers.getPendingPhotoUris()).toEqual([]);
  },
);

test('deletes the copy that iOS makes of a picked file', async () => {
  const copy = new File(Paths.document.parentDirectory, 'tmp/app.criss.wallet-Inbox/policy.pdf');
  copy.create({ intermediates: true });

  await pickers.pickFile('application/pdf');

  expect(copy.exists).toBe(false);
});
