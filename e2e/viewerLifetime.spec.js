const { expect, test } = require('@playwright/test');

const { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } = require('../src/utils/jamaicaTime');
const {
  createPass,
  getDateInDays,
  getDrawnPages,
  openPass,
  setTabHidden,
  VIEWER_STATES,
} = require('./support/passes');

async function expectInactive(page) {
  await expect(page.getByRole('alert')).toContainText('This pass is no longer active');
  await expect(page.locator('canvas')).toHaveCount(0);
  await expect(page.getByText('Sample Renter')).toHaveCount(0);
}

test.describe('revocation', () => {
  test('a revoked pass is inactive after a reload', async ({ page }) => {
    const pass = await openPass(page);

    await pass.revoke();
    await page.reload();

    await expectInactive(page);
  });

  test('an open pass clears within a minute', async ({ page }) => {
    await page.clock.install();
    const pass = await openPass(page);

    await pass.revoke();
    await page.clock.fastForward(MS_PER_MINUTE / 2);

    await expectInactive(page);
  });

  test('an open pass clears when its tab becomes visible', async ({ page }) => {
    const pass = await openPass(page);
    await setTabHidden(page, true);

    await pass.revoke();
    await setTabHidden(page, false);

    await expectInactive(page);
  });

  test('an open pass clears when the signal returns', async ({ page, context }) => {
    const pass = await openPass(page);
    await context.setOffline(true);

    await pass.revoke();
    await context.setOffline(false);

    await expectInactive(page);
  });

  test('checks do not count as views', async ({ page }) => {
    await page.clock.install();
    const pass = await openPass(page, { documents: [{ pageCount: 2 }] });
    const checkResponse = page.waitForResponse(`**/passes/${pass.serverPassId}`);

    await page.clock.fastForward(MS_PER_MINUTE);
    await checkResponse;

    expect((await pass.getActivity()).viewCount).toBe(1);
  });
});

test.describe('expiry', () => {
  test('an open pass clears at its end without a connection', async ({ page, context }) => {
    await page.clock.install();
    await openPass(page, { expiresAt: new Date(Date.now() + MS_PER_HOUR) });
    await context.setOffline(true);

    await page.clock.fastForward(MS_PER_HOUR);

    await expectInactive(page);
  });

  test('an enlarged page clears with the pass', async ({ page }) => {
    await page.clock.install();
    await VIEWER_STATES.zoom(page);

    await page.clock.fastForward(MS_PER_DAY);

    await expectInactive(page);
  });

  test('a phone clock that is ahead does not end the pass', async ({ page }) => {
    await page.clock.install({ time: Date.now() + 400 * MS_PER_DAY });

    await openPass(page);

    await expect(page.getByText('Valid')).toBeVisible();
  });

  test('a phone clock that is behind does not extend the pass', async ({ page }) => {
    await page.clock.install({ time: Date.now() - 400 * MS_PER_DAY });
    await openPass(page);

    await page.clock.fastForward(MS_PER_DAY);

    await expectInactive(page);
  });

  test('a badge changes when its document expires', async ({ page }) => {
    await page.clock.install();
    await openPass(page, {
      expiresAt: new Date(Date.now() + 90 * MS_PER_DAY),
      documents: [{ expiryDate: getDateInDays(1) }],
    });

    await page.clock.fastForward(2 * MS_PER_DAY);

    await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  });
});

test.describe('connection', () => {
  test('the renter is told that opening the pass needs internet', async ({ page }) => {
    await openPass(page);

    await expect(page.getByText('Opening this pass needs internet')).toBeInViewport();
  });

  test('losing the signal leaves the pass open', async ({ page, context }) => {
    await page.clock.install();
    await openPass(page);
    await context.setOffline(true);
    const failedCheck = page.waitForEvent('requestfailed');

    await page.clock.fastForward(MS_PER_HOUR);
    await failedCheck;
    await page.clock.runFor(MS_PER_MINUTE);

    await expect(getDrawnPages(page)).toHaveCount(1);
  });

  test('a page that was never scrolled to is readable offline', async ({ page, context }) => {
    await openPass(page, { documents: [{ pageCount: 10 }] });
    await page.locator('.page:last-child[data-state="downloaded"]').waitFor();
    await context.setOffline(true);

    const lastCanvas = page.getByRole('img', { name: 'page 10 of 10' });
    await lastCanvas.scrollIntoViewIfNeeded();

    await expect(lastCanvas).toHaveJSProperty('width', 1700);
  });

  for (const stateName of ['offline', 'server-error', 'page-failed']) {
    test(`Retry recovers from the ${stateName} state`, async ({ page }) => {
      await VIEWER_STATES[stateName](page);
      await page.unrouteAll();

      await page.getByRole('button', { name: 'Retry' }).click();

      await expect(getDrawnPages(page)).toHaveCount(1);
    });
  }

  test('a failed page loads after the next successful check', async ({ page }) => {
    await page.clock.install();
    await VIEWER_STATES['page-failed'](page);
    await page.unrouteAll();

    await page.clock.fastForward(MS_PER_MINUTE);

    await expect(getDrawnPages(page)).toHaveCount(1);
  });

  test('a stalled request times out', async ({ page }) => {
    await page.clock.install();
    await page.route('**/files/*', () => {});
    await page.goto((await createPass(page)).link);

    await page.clock.fastForward(20_000);

    await expect(page.getByRole('alert')).toContainText('No connection');
  });
});
