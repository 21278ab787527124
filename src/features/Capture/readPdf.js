import { PAGE_MIME_TYPE, PDF_MIME_TYPE } from '../../constants/pages';
import { AppError } from '../../utils/AppError';
import { throwIfCancelled } from '../../utils/throwIfCancelled';
import { rebuildRows } from '../Extraction/rebuildRows';
import { assertPageCount } from './captureLimits';
import { recognizePageText } from './recognizePageText';

// Scanner apps add a short text layer, such as their name, to a page that is only an image.
const MIN_TEXT_LAYER_LENGTH = 80;

/** Opens the PDF in the renderer, and calls `requestPassword` until it has the right password. */
async function openPdf(sendRequest, base64, requestPassword) {
  let password = null;
  let reply = await sendRequest('openPdf', { base64 });
  while (reply.needsPassword) {
    password = await requestPassword({ isRetry: password !== null });
    if (password === null) throw new AppError('cancelled', 'password prompt was cancelled');
    reply = await sendRequest('openPdf', { base64, password });
  }
  return { pageCount: reply.pageCount, password };
}

/** Renders the PDF in `bytes` and returns `{pages, original}`. Each page carries its text. */
export const readPdf =
  (bytes, { signal, onProgress, requestPassword }) =>
  (dispatch, getState, services) =>
    services.renderer.runSession(async (sendRequest) => {
      const { encoding } = services;
      const { pageCount, password } = await openPdf(
        sendRequest,
        encoding.encodeBase64(bytes),
        requestPassword,
      );
      assertPageCount(pageCount);

      const pages = [];
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        throwIfCancelled(signal);
        onProgress({ current: pageNumber, total: pageCount });
        const { base64, width, height, textItems } = await sendRequest('renderPdfPage', {
          pageNumber,
        });
        const pageBytes = encoding.decodeBase64(base64);
        const layerText = rebuildRows(textItems);
        const hasTextLayer = layerText.replace(/\s/g, '').length >= MIN_TEXT_LAYER_LENGTH;
        const text = hasTextLayer
          ? layerText
          : (await recognizePageText(services, pageBytes)) || layerText;
        pages.push({ bytes: pageBytes, mime: PAGE_MIME_TYPE, width, height, text, hasTextLayer });
      }
      return { pages, original: { bytes, mime: PDF_MIME_TYPE, password, hasRemovedPages: false } };
    });
