import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const SIZES = {
  regular: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 320, height: 568 }, textScale: 2 },
};
const MAX_FRAME_COUNT = 4;

/** Scrolls the top-most scroll view by `heightCount` of its heights. Returns whether it moved. */
const scrollContent = (page, heightCount) =>
  page.evaluate((count) => {
    const scroller = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    const previousTop = scroller?.scrollTop;
    if (scroller) scroller.scrollTop += count * scroller.clientHeight;
    return scroller?.scrollTop !== previousTop;
  }, heightCount);

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#dev-menu')
    .exclude('iframe')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/**
 * Defines `runTour({page, settings, captureState})` as a test for each theme and size.
 * `captureState(name, locator)` waits for `locator`, checks the screen with axe, and saves a
 * screenshot of each part of its scrolling content.
 */
export function defineTour(title, runTour) {
  for (const colorScheme of ['light', 'dark']) {
    for (const [sizeName, { viewport, textScale }] of Object.entries(SIZES)) {
      test(`${title}, ${colorScheme} ${sizeName}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

        async function captureState(name, locator) {
          await expect(locator).toBeVisible();
          expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
          await scrollContent(page, -100);
          for (let frame = 1; frame <= MAX_FRAME_COUNT; frame += 1) {
            const path = `build/screenshots/${name}-${frame}.${colorScheme}.${sizeName}.png`;
            const hiddenSelectors =
              name === 'toast' ? '#dev-menu' : '#dev-menu, [data-testid=toastAnimatedContainer]';
            await page.screenshot({
              path,
              style: `${hiddenSelectors} { display: none !important }`,
            });
            if (!(await scrollContent(page, 0.9))) break;
          }
          await scrollContent(page, -100);
        }

        await runTour({ page, settings: { textScale }, captureState });
      });
    }
  }
}
