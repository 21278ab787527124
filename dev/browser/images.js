import { PAGE_JPEG_QUALITY } from '../../src/constants/pages';
import { readBlob } from './blobs';

async function encodeCanvas(canvas, format) {
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: PAGE_JPEG_QUALITY });
  return { bytes: await blob.bytes(), width: canvas.width, height: canvas.height };
}

export function createBrowserImages(fileSystem) {
  const decodeImage = async (uri) => createImageBitmap(await readBlob(fileSystem, uri));
  return {
    async resizeImage(uri, { maxEdgePixels, format }) {
      const bitmap = await decodeImage(uri);
      const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
      const canvas = new OffscreenCanvas(
        Math.round(bitmap.width * scale),
        Math.round(bitmap.height * scale),
      );
      const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
      context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      return encodeCanvas(canvas, format);
    },

    async rotateImage(uri) {
      const bitmap = await decodeImage(uri);
      const canvas = new OffscreenCanvas(bitmap.height, bitmap.width);
      const context = canvas.getContext('2d');
      context.rotate(Math.PI / 2);
      context.drawImage(bitmap, 0, -bitmap.height);
      return encodeCanvas(canvas, 'jpeg');
    },
  };
}
