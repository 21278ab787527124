import { applicationId } from 'expo-application';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { logError } from '../utils/logError';

/** iOS copies a picked file into the app's `tmp` directory, and the library leaves it there. */
async function deleteIosImportCopies() {
  const directory = new Directory(Paths.document.parentDirectory, 'tmp', `${applicationId}-Inbox`);
  if (directory.exists) directory.list().forEach((entry) => entry.delete());
}

const getAssetUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** Each method returns the URIs of cache copies, which the caller deletes, or [] on cancel. */
export const pickers = {
  pickPhotos: async (selectionLimit) =>
    getAssetUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
    ),

  async pickFile(mimeType) {
    const result = await DocumentPicker.getDocumentAsync({
      type: mimeType,
      copyToCacheDirectory: true,
    });
    if (Platform.OS === 'ios') await deleteIosImportCopies().catch(logError);
    return getAssetUris(result);
  },

  /** Returns the photos that were picked after Android killed the app behind the picker. */
  getPendingPhotoUris: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
