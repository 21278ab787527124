import { buildOcrItems, buildPage } from './factories';

/** Makes the photo picker return one photo for each of `contents`, which OCR reads as `lines`. */
export function preparePhotos(phone, { contents = ['photo'], lines = [] } = {}) {
  phone.ocr.recognizeText = async () => buildOcrItems(lines);
  phone.pickers.pickPhotos = async () =>
    contents.map((content, index) => {
      const uri = `file:///cache/ImagePicker/${index}.jpg`;
      phone.files.set(uri, buildPage(content).bytes);
      return uri;
    });
}
