import { getSharedPayloads, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing');

test('returns shared files and images, but not text or web links', () => {
  getSharedPayloads.mockReturnValue(
    ['file', 'text', 'image', 'url'].map((shareType) => ({
      shareType,
      value: `content://${shareType}`,
    })),
  );

  expect(sharing.getSharedUris()).toEqual(['content://file', 'content://image']);
});

test('shares a package as binary data', async () => {
  await sharing.shareFile('file:///backup.criss');

  expect(shareAsync).toHaveBeenCalledWith('file:///backup.criss', {
    mimeType: 'application/octet-stream',
  });
});

test("shares a link through React Native's share sheet", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('https://criss.test/p#id.key');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'https://criss.test/p#id.key' });
});
