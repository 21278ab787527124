const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const { openPass, VIEWER_STATES } = require('./support/passes');

for (const [stateName, enterState] of Object.entries(VIEWER_STATES)) {
  test(`axe reports nothing in the ${stateName} state`, async ({ page }) => {
    await enterState(page);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations, colorScheme).toEqual([]);
    }
  });
}

test('the plate is read out character by character', async ({ page }) => {
  await openPass(page);

  expect(await page.getByRole('main').ariaSnapshot()).toContain('Plate 1 2 3 4 A B');
});

test('the loading state does not animate under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await VIEWER_STATES.loading(page);

  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
