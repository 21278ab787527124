import { PAGE_MIME_TYPE, PDF_MIME_TYPE } from '../../constants/pages';
import { AppError } from '../../utils/AppError';
import { throwIfCancelled } from '../../utils/throwIfCancelled';
import { rebuildRows } from '../Extraction/rebuildRows';
import { assertPageCount } from './captureLimits';
import { recognizePageText } from './recognizePageText';

// Scanner apps add a short text layer, such as their name, to a page that is only an image.
const MIN_TEXT_LAYER_LENGTH = 80;

async function createPage(services, { base64, width, height, textItems }) {
  const bytes = services.encoding.decodeBase64(base64);
  const layerText = rebuildRows(textItems);
  const hasTextLayer = layerText.replace(/\s/g, '').length >= MIN_TEXT_LAYER_LENGTH;
  const text = hasTextLayer ? layerText : (await recognizePageText(services, bytes)) || layerText;
  return { bytes, mime: PAGE_MIME_TYPE, width, height, text, hasTextLayer };
}

/** Returns the pages of the PDF in `base64`, or null if `password` does not open it. */
const renderPages = (services, { base64, password }, { signal, onProgress }) =>
  services.renderer.runSession(async (sendRequest) => {
    const { needsPassword, pageCount } = await sendRequest('openPdf', { base64, password });
    if (needsPassword) return null;
    assertPageCount(pageCount);

    const pages = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      throwIfCancelled(signal);
      onProgress({ current: pageNumber, total: pageCount });
      pages.push(await createPage(services, await sendRequest('renderPdfPage', { pageNumber })));
    }
    return pages;
  });

/**
 * Renders the PDF in `bytes` and returns `{pages, original}`. Each page carries its text.
 * `requestPassword` is called until it resolves with the right password, or with null to cancel.
 */
export const readPdf =
  (bytes, { requestPassword, ...options }) =>
  async (dispatch, getState, services) => {
    const base64 = services.encoding.encodeBase64(bytes);
    let password = null;
    let pages = await renderPages(services, { base64, password }, options);
    while (!pages) {
      password = await requestPassword({ isRetry: password !== null });
      if (password === null) throw new AppError('cancelled', 'password prompt was cancelled');
      pages = await renderPages(services, { base64, password }, options);
    }
    return { pages, original: { bytes, mime: PDF_MIME_TYPE, password, hasRemovedPages: false } };
  };
