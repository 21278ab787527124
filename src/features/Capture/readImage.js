import { PAGE_LONG_EDGE_PIXELS, PAGE_MIME_TYPE } from '../../constants/pages';
import { AppError } from '../../utils/AppError';
import { recognizePageText } from './recognizePageText';

async function createPage(services, { bytes, width, height }) {
  const text = await recognizePageText(services, bytes);
  return { bytes, mime: PAGE_MIME_TYPE, width, height, text, hasTextLayer: false };
}

// Android's JPEG encoder turns transparent pixels black, so the renderer draws them on white.
async function flattenPng({ renderer, encoding }, bytes) {
  const { base64, width, height } = await renderer.runSession((sendRequest) =>
    sendRequest('flattenPng', { base64: encoding.encodeBase64(bytes) }),
  );
  return { bytes: encoding.decodeBase64(base64), width, height };
}

/** Re-encodes the image at `uri` as an upright page without metadata. */
export const readImage =
  (uri, { isOpaque }) =>
  async (dispatch, getState, services) => {
    const image = await services.images
      .resizeImage(uri, { maxEdgePixels: PAGE_LONG_EDGE_PIXELS, format: isOpaque ? 'jpeg' : 'png' })
      .catch((cause) => {
        throw new AppError('image_unreadable', `image decoding failed: ${cause.message}`, {
          cause,
        });
      });
    return createPage(services, isOpaque ? image : await flattenPng(services, image.bytes));
  };

/** Returns a draft or stored `page` turned 90 degrees clockwise. */
export const rotatePage = (page) => async (dispatch, getState, services) => {
  const bytes = page.bytes ?? (await services.vault.readFile(page.id));
  const image = await services.temporaryFiles.withTemporaryFile(
    { bytes, extension: 'jpg' },
    services.images.rotateImage,
  );
  return page.hasTextLayer ? { ...page, ...image } : createPage(services, image);
};
