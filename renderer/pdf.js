// The worker module comes first: pdf.js then finds it and runs it on the main thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PAGE_LONG_EDGE_PIXELS } from '../src/constants/pages';
import { AppError } from '../src/utils/AppError';
import { createWhiteCanvas, exportPage } from './canvas';
import { readTextItems } from './pdfText';

/* global EMBEDDED_FILES -- scripts/buildRenderer.mjs maps each font and decoder name to base64. */
class EmbeddedDataFactory {
  async fetch({ filename }) {
    return Uint8Array.fromBase64(EMBEDDED_FILES[filename]);
  }
}

let openDocument = null;

const createDamagedError = (cause) => new AppError('pdf_damaged', cause.message, { cause });

export async function openPdf({ base64, password }) {
  try {
    openDocument = await getDocument({
      // The legacy build of pdf.js polyfills `Uint8Array.fromBase64`.
      data: Uint8Array.fromBase64(base64),
      password,
      useWorkerFetch: false,
      useSystemFonts: false,
      BinaryDataFactory: EmbeddedDataFactory,
    }).promise;
  } catch (error) {
    if (error.name === 'PasswordException') return { needsPassword: true };
    throw createDamagedError(error);
  }
  if (openDocument.numPages === 0)
    throw new AppError('pdf_damaged', 'numPages must be positive, received 0');
  return { pageCount: openDocument.numPages };
}

export async function renderPdfPage({ pageNumber }) {
  try {
    const page = await openDocument.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: PAGE_LONG_EDGE_PIXELS / Math.max(width, height) });
    const canvas = createWhiteCanvas(Math.round(viewport.width), Math.round(viewport.height));
    // The default intent waits for animation frames, which a hidden WebView does not get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    const textItems = await readTextItems(page, viewport);
    page.cleanup();
    return { ...exportPage(canvas), textItems };
  } catch (error) {
    throw createDamagedError(error);
  }
}
