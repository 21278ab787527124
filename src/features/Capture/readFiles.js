import { detectFileKind } from '../../services/Files/detectFileKind';
import { AppError } from '../../utils/AppError';
import { throwIfCancelled } from '../../utils/throwIfCancelled';
import { assertFileSize, assertPageCount } from './captureLimits';
import { readImage } from './readImage';
import { readPdf } from './readPdf';

const readFile =
  (uri, options) =>
  async (dispatch, getState, { fileSystem }) => {
    const kind = await detectFileKind(fileSystem, uri);
    if (kind === 'package')
      throw new AppError('file_is_package', 'expected an image or a PDF, received a package');
    if (kind === 'pdf') return dispatch(readPdf(await fileSystem.readFile(uri), options));
    return {
      pages: [await dispatch(readImage(uri, { isOpaque: kind === 'photo' }))],
      original: null,
    };
  };

/**
 * Converts the images and PDFs at `uris` to `{pages, original}`, and deletes them whatever the
 * outcome. `options` holds `existingPageCount`, `signal`, `onProgress` and `requestPassword`.
 */
export const readFiles =
  (uris, options) =>
  async (dispatch, getState, { fileSystem }) => {
    const { existingPageCount, signal, onProgress } = options;
    try {
      assertPageCount(existingPageCount + uris.length);
      for (const uri of uris) assertFileSize(await fileSystem.getFileSize(uri));

      const pages = [];
      let original = null;
      for (const [index, uri] of uris.entries()) {
        onProgress({ current: index + 1, total: uris.length });
        const result = await dispatch(readFile(uri, options));
        throwIfCancelled(signal);
        pages.push(...result.pages);
        original ??= result.original;
      }
      assertPageCount(existingPageCount + pages.length);
      return { pages, original };
    } finally {
      await Promise.all(uris.map((uri) => fileSystem.deleteFile(uri)));
    }
  };
