const { expect, test } = require('@playwright/test');

const { createPass, getDrawnPages, openPass, setTabHidden } = require('./support/passes');

/** Returns whether the viewer cancelled the last `eventType` event that `performAction` caused. */
async function isEventCancelled(page, eventType, performAction) {
  await page.evaluate((type) => {
    window.addEventListener(type, (event) => (window.lastEvent = event));
  }, eventType);
  await performAction();
  return page.evaluate(() => window.lastEvent.defaultPrevented);
}

test('the key is in no request or console message', async ({ page }) => {
  const requests = [];
  const consoleTexts = [];
  page.on('request', (request) => requests.push(request));
  page.on('console', (message) => consoleTexts.push(message.text()));

  const pass = await openPass(page);
  await pass.revoke();
  await setTabHidden(page, false);
  await page.getByText('no longer active').waitFor();

  const requestContents = await Promise.all(
    requests.map(async (request) => [
      request.url(),
      await request.allHeaders(),
      request.postData(),
    ]),
  );
  expect(JSON.stringify(requestContents)).toContain(pass.serverPassId);
  expect(JSON.stringify([requestContents, consoleTexts])).not.toContain(pass.keyHex);
});

test('markup in the manifest is shown as text', async ({ page }) => {
  const markup = '<img src=x>';

  await openPass(page, {
    renterName: markup,
    vehicle: { make: markup },
    documents: [{ title: markup }],
  });

  await expect(page.getByText(markup)).toHaveCount(3);
  await expect(page.locator('img')).toHaveCount(0);
});

test('opening a pass logs no error or policy violation', async ({ page }) => {
  const errorTexts = [];
  page.on('console', (message) => errorTexts.push(message.text()));
  page.on('pageerror', (error) => errorTexts.push(error.message));

  await openPass(page);
  await getDrawnPages(page).click();

  expect(errorTexts).toEqual([]);
});

test('the content security policy refuses an injected script', async ({ page }) => {
  await openPass(page);

  await expect(page.addScriptTag({ content: 'window.isInjected = true' })).rejects.toThrow();

  expect(await page.evaluate(() => window.isInjected)).toBeUndefined();
});

test('a page with a modified byte is withheld, and the others are shown', async ({ page }) => {
  await openPass(page, {
    documents: [{ pageCount: 2 }],
    editFiles: (files) => files.with(1, files[1].with(100, files[1][100] ^ 1)),
  });

  await expect(page.getByText('Possibly altered')).toHaveCount(1);
  await expect(page.getByRole('img', { name: 'page 1 of 2' })).toHaveJSProperty('width', 0);
});

test('pages whose file indexes were swapped are withheld', async ({ page }) => {
  const pass = await createPass(page, {
    documents: [{ title: 'Fitness' }, { title: 'Insurance' }],
    editFiles: ([manifest, firstPage, secondPage]) => [manifest, secondPage, firstPage],
  });

  await page.goto(pass.link);

  await expect(page.getByText('Possibly altered')).toHaveCount(2);
});

test.describe('an open pass', () => {
  test.beforeEach(({ page }) => openPass(page));

  test('has no context menu', async ({ page }) => {
    const rightClickPage = () => getDrawnPages(page).click({ button: 'right' });

    expect(await isEventCancelled(page, 'contextmenu', rightClickPage)).toBe(true);
  });

  test('cannot be dragged', async ({ page }) => {
    const dragPage = () => page.getByRole('img').dispatchEvent('dragstart');

    expect(await isEventCancelled(page, 'dragstart', dragPage)).toBe(true);
  });

  for (const shortcut of ['Control+s', 'Meta+s', 'Control+p']) {
    test(`ignores ${shortcut}`, async ({ page }) => {
      const pressShortcut = () => page.keyboard.press(shortcut);

      expect(await isEventCancelled(page, 'keydown', pressShortcut)).toBe(true);
    });
  }

  test('prints no page, enlarged or not', async ({ page }) => {
    await getDrawnPages(page).click();

    await page.emulateMedia({ media: 'print' });

    await expect(page.locator('canvas:visible')).toHaveCount(0);
  });

  test('hides its pages while the tab is hidden', async ({ page }) => {
    await getDrawnPages(page).click();

    await setTabHidden(page, true);

    await expect(page.locator('canvas:visible')).toHaveCount(0);
  });

  test('shows its pages when the tab is visible again', async ({ page }) => {
    await setTabHidden(page, true);

    await setTabHidden(page, false);

    await expect(page.getByRole('img', { name: 'Fitness' })).toBeVisible();
  });
});
