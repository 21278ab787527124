import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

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

  pickFile: async (mimeType) =>
    getAssetUris(
      await DocumentPicker.getDocumentAsync({ type: mimeType, copyToCacheDirectory: true }),
    ),

  /** Returns the photos that were picked after Android killed the app behind the picker. */
  getPendingPhotoUris: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
