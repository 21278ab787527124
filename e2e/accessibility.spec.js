// The screenshot tours run axe on every screen and state.
import { completeFirstRun, openTab, pressButton } from './support/app';
import { expect, test } from './support/test';

async function openSheet(page, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await completeFirstRun(page);
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    window.animationCount = 0;
    document.addEventListener('animationstart', () => (window.animationCount += 1));
  });
  await pressButton(page, 'Erase vault');
  return page.getByRole('dialog', { name: 'Erase the vault?' });
}

test('focus moves into a sheet', async ({ page }) => {
  const sheet = await openSheet(page, 'no-preference');

  await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`a sheet runs ${expectedCount} animations with reduced motion "${reducedMotion}"`, async ({
    page,
  }) => {
    await expect(await openSheet(page, reducedMotion)).toBeVisible();

    expect(await page.evaluate(() => window.animationCount)).toBe(expectedCount);
  });
}
