// Builds viewer/ into one HTML file: `node scripts/buildViewer.mjs [outputPath]`.
// VIEWER_API_URL is the API's address, for a viewer that is hosted on another origin.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const BROWSER_TARGETS = ['chrome98', 'firefox102', 'safari15.4', 'ios15.4'];
const ROOT_FONT_SIZE = 16;

const outputPath = process.argv[2] ?? 'viewer/dist/index.html';
const tokens = JSON.parse(readFileSync('src/constants/tokens.json', 'utf8'));

/** Returns VIEWER_API_URL without a trailing slash, or '' for the viewer's own origin. */
function getApiUrl() {
  const apiUrl = (process.env.VIEWER_API_URL ?? '').trim().replace(/\/+$/, '');
  if (apiUrl && !(/^https?:\/\//i.test(apiUrl) && URL.canParse(apiUrl))) {
    throw new Error(`VIEWER_API_URL must be an absolute http(s) URL, received "${apiUrl}"`);
  }
  return apiUrl;
}

function bundleEntryPoint(entryPoint, define) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    charset: 'utf8',
    target: BROWSER_TARGETS,
    loader: { '.woff2': 'dataurl' },
    define,
  });
  return outputFiles[0].text.trim();
}

/** Returns the CSS `font` shorthand of a text style, which scales with the browser's text size. */
function formatFont({ fontFamily, fontSize, lineHeight, maxScale }) {
  const [family, variant] = fontFamily.split('_');
  const size = `min(${fontSize / ROOT_FONT_SIZE}rem,${Math.round(fontSize * maxScale)}px)`;
  const lineHeightRatio = (lineHeight / fontSize).toFixed(3);
  return `${parseInt(variant, 10)} ${size}/${lineHeightRatio} ${family},system-ui,sans-serif`;
}

const formatProperties = (prefix, values, formatValue = String) =>
  Object.entries(values)
    .map(([name, value]) => `--${prefix}-${name}:${formatValue(value)};`)
    .join('');

function formatTokenStyles({ colors, radius, typography }) {
  const properties =
    formatProperties('color', { ...colors.fixed, ...colors.light }) +
    formatProperties('radius', radius, (value) => `${value}px`) +
    formatProperties('font', typography, formatFont);
  const darkProperties = formatProperties('color', colors.dark);
  return `:root{${properties}}@media screen and (prefers-color-scheme:dark){:root{${darkProperties}}}`;
}

function formatThemeElements({ colors }) {
  const themeColors = ['light', 'dark'].map(
    (scheme) =>
      `<meta name="theme-color" media="(prefers-color-scheme:${scheme})" content="${colors[scheme].header}">`,
  );
  const iconUrl = `data:image/svg+xml;base64,${readFileSync('assets/mark.svg', 'base64')}`;
  return `${themeColors.join('')}<link rel="icon" href="${iconUrl}">`;
}

const formatHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const formatPolicy = ({ script, styles, apiUrl }) =>
  [
    "default-src 'none'",
    `script-src ${formatHashSource(script)}`,
    `style-src ${formatHashSource(styles)}`,
    `connect-src ${apiUrl ? new URL(apiUrl).origin : "'self'"}`,
    'font-src data:',
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "require-trusted-types-for 'script'",
  ].join('; ');

const readUnindented = (filePath) => readFileSync(filePath, 'utf8').replace(/^\s+/gm, '');

const apiUrl = getApiUrl();
const script = bundleEntryPoint('viewer/main.js', {
  'process.env.VIEWER_API_URL': JSON.stringify(apiUrl),
});
const styles = formatTokenStyles(tokens) + bundleEntryPoint('viewer/styles/index.css');
const policy = formatPolicy({ script, styles, apiUrl });

const fragments = {
  policy: `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
  theme: formatThemeElements(tokens),
  styles: `<style>${styles}</style>`,
  templates: readUnindented('viewer/templates.html'),
  script: `<script>${script}</script>`,
};
const html = readUnindented('viewer/index.html').replace(
  /<!-- build:(\w+) -->/g,
  (marker, name) => fragments[name],
);

mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, html);
