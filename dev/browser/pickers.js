import { writeCacheBlob } from './blobs';

const chooseFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...attributes,
    });
    function resolveFiles() {
      resolve([...input.files]);
      input.remove();
    }
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });

export function createBrowserPickers(fileSystem) {
  async function pickToCache(directoryName, attributes) {
    const files = await chooseFiles(attributes);
    return Promise.all(files.map((file) => writeCacheBlob(fileSystem, directoryName, file)));
  }
  return {
    pickPhotos: () => pickToCache('ImagePicker', { accept: 'image/*', multiple: true }),
    pickFile: (mimeType) => pickToCache('DocumentPicker', { accept: mimeType }),
    getPendingPhotoUris: async () => [],
  };
}
