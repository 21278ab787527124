// Bundles renderer/ with pdf.js, its standard fonts and its image decoders into one offline page.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'assets/generated';
const DATA_DIRECTORIES = ['node_modules/pdfjs-dist/standard_fonts', 'node_modules/pdfjs-dist/wasm'];
const EMBEDDED_FILE_PATTERN = /\.(pfb|ttf)$|^(jbig2|openjpeg)\.wasm$/;

const embeddedFiles = Object.fromEntries(
  DATA_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory)
      .filter((fileName) => EMBEDDED_FILE_PATTERN.test(fileName))
      .map((fileName) => [fileName, readFileSync(`${directory}/${fileName}`, 'base64')]),
  ),
);

const { outputFiles } = await build({
  entryPoints: ['renderer/index.js'],
  bundle: true,
  minify: true,
  write: false,
  format: 'iife',
  target: ['chrome100', 'safari16.4'],
  define: { EMBEDDED_FILES: JSON.stringify(embeddedFiles) },
  logLevel: 'error',
});
const script = outputFiles[0].text;
const scriptHash = createHash('sha256').update(script).digest('base64');
const policy = `default-src 'none'; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'; img-src data: blob:; font-src data:; style-src 'unsafe-inline'`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/renderer.html`,
  `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><body><script>${script}</script>`,
);
