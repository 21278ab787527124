// Copies what the browser preview loads at run time into the directory that it serves.
import { cpSync } from 'node:fs';

const SOURCE_PATHS = {
  'renderer.html': 'assets/generated/renderer.html',
  samples: 'dev/samples',
  'ocr/worker.min.js': 'node_modules/tesseract.js/dist/worker.min.js',
  'ocr/core.wasm.js': 'node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'ocr/eng.traineddata.gz': 'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
};

for (const [targetPath, sourcePath] of Object.entries(SOURCE_PATHS)) {
  cpSync(sourcePath, `dev/public/generated/${targetPath}`, { recursive: true });
}
