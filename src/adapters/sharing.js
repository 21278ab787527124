import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const FILE_SHARE_TYPES = ['file', 'image'];

export const sharing = {
  /** Also resolves on cancel, and may resolve before the receiver has read the file. */
  shareFile: (uri) => Sharing.shareAsync(uri, { mimeType: 'application/octet-stream' }),
  shareText: (message) => Share.share({ message }),
  copyText: (text) => Clipboard.setStringAsync(text),

  getSharedUris: () =>
    Sharing.getSharedPayloads()
      .filter((payload) => FILE_SHARE_TYPES.includes(payload.shareType))
      .map((payload) => payload.value),
  /** Also deletes the library's copies of the shared files. */
  clearSharedUris: () => Sharing.clearSharedPayloads(),
};
