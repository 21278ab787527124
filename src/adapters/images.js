import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PAGE_JPEG_QUALITY } from '../constants/pages';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Runs `callback(image)`, then releases the native bitmaps, which can be 200 MB for a photo. */
async function withRenderedImage(context, callback) {
  let image;
  try {
    image = await context.renderAsync();
    return await callback(image);
  } finally {
    image?.release();
    context.release();
  }
}

const encodeImage = (context, format) =>
  withRenderedImage(context, async (image) => {
    const { uri, width, height } = await image.saveAsync({
      format: SAVE_FORMATS[format],
      compress: PAGE_JPEG_QUALITY,
    });
    const file = new File(uri);
    try {
      return { bytes: await file.bytes(), width, height };
    } finally {
      file.delete();
    }
  });

/** Both methods apply the EXIF orientation, drop all metadata and return `{bytes, width, height}`. */
export const images = {
  resizeImage: async (uri, { maxEdgePixels, format }) =>
    withRenderedImage(ImageManipulator.manipulate(uri), (source) => {
      const context = ImageManipulator.manipulate(source);
      const longEdge = source.width >= source.height ? 'width' : 'height';
      if (source[longEdge] > maxEdgePixels) context.resize({ [longEdge]: maxEdgePixels });
      return encodeImage(context, format);
    }),

  rotateImage: async (uri) => encodeImage(ImageManipulator.manipulate(uri).rotate(90), 'jpeg'),
};
