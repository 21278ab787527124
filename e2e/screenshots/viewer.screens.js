const { expect, test } = require('@playwright/test');

const { VIEWER_STATES } = require('../support/passes');

const LAYOUTS = {
  regular: { viewport: { width: 390, height: 844 }, fontSize: '100%' },
  small: { viewport: { width: 320, height: 568 }, fontSize: '200%' },
};

test.use({ deviceScaleFactor: 2 });

for (const [stateName, enterState] of Object.entries(VIEWER_STATES)) {
  test(`viewer: ${stateName}`, async ({ page }) => {
    await enterState(page);
    const root = page.locator('html');

    for (const [layoutName, { viewport, fontSize }] of Object.entries(LAYOUTS)) {
      await page.setViewportSize(viewport);
      await root.evaluate((element, size) => (element.style.fontSize = size), fontSize);
      await expect(root).toHaveJSProperty('scrollWidth', viewport.width);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({
          path: `build/screenshots/viewer-${stateName}.${colorScheme}.${layoutName}.png`,
          animations: 'disabled',
          // At 200% text, most of a state is below the first screen.
          fullPage: layoutName === 'small' && stateName !== 'zoom',
        });
      }
    }
  });
}
