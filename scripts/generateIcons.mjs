import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.js';

const mark = readFileSync('assets/mark.svg', 'utf8');
const ICONS = [
  { name: 'icon', size: 1024, css: 'rect { rx: 0 }' },
  { name: 'adaptive-icon', size: 1024, css: 'rect { display: none } svg { scale: 0.66 }' },
  { name: 'splash-icon', size: 512, css: '' },
  { name: 'notification-icon', size: 96, css: 'rect { display: none } path { stroke: white }' },
  { name: 'favicon', size: 48, css: '' },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, css } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
