import { PAGE_JPEG_QUALITY, PAGE_MIME_TYPE } from '../src/constants/pages';

export function createWhiteCanvas(width, height) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return canvas;
}

export async function drawImageOnWhite(mimeType, base64) {
  const image = new Image();
  // `image.decode()` waits for a frame, which a hidden WebView may never draw.
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`base64 is not a decodable ${mimeType}`));
    image.src = `data:${mimeType};base64,${base64}`;
  });
  const canvas = createWhiteCanvas(image.naturalWidth, image.naturalHeight);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas;
}

/** Returns `canvas` as a JPEG page, and frees its pixels: iOS caps a page's total canvas memory. */
export function exportPage(canvas) {
  const { width, height } = canvas;
  const [, base64] = canvas.toDataURL(PAGE_MIME_TYPE, PAGE_JPEG_QUALITY).split(',');
  canvas.width = 0;
  return { base64, width, height };
}

export const flattenPng = async ({ base64 }) =>
  exportPage(await drawImageOnWhite('image/png', base64));
