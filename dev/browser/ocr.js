import { createWorker, OEM, PSM } from 'tesseract.js';

import { readBlob } from './blobs';

async function startWorker() {
  const baseUrl = `${location.origin}/generated/ocr`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${baseUrl}/worker.min.js`,
    corePath: `${baseUrl}/core.wasm.js`,
    langPath: baseUrl,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
  return worker;
}

export function createBrowserOcr(fileSystem) {
  let workerPromise = null;
  return {
    async recognizeText(uri) {
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      const { data } = await worker.recognize(
        await readBlob(fileSystem, uri),
        { rotateAuto: true },
        { blocks: true },
      );
      return data.blocks
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
        }));
    },
  };
}
