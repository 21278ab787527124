const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { readFileSync } = require('node:fs');
const { createServer } = require('node:http');

const { expect, test } = require('@playwright/test');

const { formatDate, formatInstant } = require('../src/utils/formatDates');
const { getJamaicaInstant } = require('../src/utils/jamaicaTime');
const version1Fixture = require('../viewer/fixtures/pass-v1.json');
const { createPass, getDateInDays, getDrawnPages, openPass } = require('./support/passes');
const { API_URL } = require('./support/urls');

const getPageCanvas = (page, name) => page.getByRole('main').getByRole('img', { name });

test.describe('active pass', () => {
  test('shows the vehicle and the renter', async ({ page }) => {
    await openPass(page);

    await expect(page.getByText('1234 AB')).toBeVisible();
    await expect(page.getByText('Toyota Axio · Silver')).toBeVisible();
    await expect(page.getByText('Sample Renter')).toBeVisible();
  });

  test('draws the decrypted page at full resolution', async ({ page }) => {
    await openPass(page);

    const canvas = getPageCanvas(page, 'Fitness, page 1 of 1');
    const inkPixelCount = await canvas.evaluate((element) => {
      const { data } = element.getContext('2d').getImageData(0, 0, element.width, 300);
      return data.filter((red, offset) => offset % 4 === 0 && red < 80 && data[offset + 3]).length;
    });

    await expect(canvas).toHaveJSProperty('width', 1700);
    expect(inkPixelCount).toBeGreaterThan(5000);
  });

  test('opens the stored pass of format version 1', async ({ page }) => {
    const { keyHex, filesBase64 } = version1Fixture;
    const { serverPassId } = await createPass(page, {
      editFiles: () => filesBase64.map((base64) => Buffer.from(base64, 'base64')),
    });

    await page.goto(`${API_URL}/p#${serverPassId}.${keyHex}`);

    await expect(getPageCanvas(page, 'Fitness, page 1 of 1')).toHaveJSProperty('width', 17);
  });

  test('omits an empty make and model', async ({ page }) => {
    await openPass(page, { vehicle: { make: '', model: '' } });

    await expect(page.getByText('Silver', { exact: true })).toBeVisible();
  });

  test('draws a public passenger plate in white on red', async ({ page }) => {
    await openPass(page, { vehicle: { plate: 'PA1234' } });

    await expect(page.getByText('PA 1234')).toHaveCSS('background-color', 'rgb(185, 28, 28)');
  });

  for (const [dayCount, expectedText] of [
    [31, 'Valid'],
    [30, '30 days left'],
    [1, '1 day left'],
    [0, 'Expires today'],
    [-1, 'Expired'],
  ]) {
    test(`shows "${expectedText}" for a document that expires in ${dayCount} days`, async ({
      page,
    }) => {
      await openPass(page, { documents: [{ expiryDate: getDateInDays(dayCount) }] });

      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    });
  }

  test('draws only the pages near the viewport', async ({ page }) => {
    await openPass(page, { documents: [{ pageCount: 40 }] });

    await getPageCanvas(page, 'page 40 of 40').scrollIntoViewIfNeeded();

    await expect(getPageCanvas(page, 'page 40 of 40')).toHaveJSProperty('width', 1700);
    await expect(getPageCanvas(page, 'page 1 of 40')).toHaveJSProperty('width', 0);
  });

  test('requests the first page before the manifest arrives', async ({ page }) => {
    const pass = await createPass(page);
    await page.route('**/files/0', () => {});
    const firstPageResponse = page.waitForResponse('**/files/1');

    await page.goto(pass.link);

    expect((await firstPageResponse).status()).toBe(200);
  });
});

test.describe('in another time zone and language', () => {
  test.use({ timezoneId: 'Asia/Tokyo', locale: 'de-DE' });

  for (const time of ['00:05', '12:00', '23:30']) {
    test(`formats an end at ${time} in Jamaica as the app does`, async ({ page }) => {
      const expiresAt = getJamaicaInstant(getDateInDays(3), time);

      await openPass(page, { expiresAt });

      await expect(page.getByText(formatInstant(expiresAt), { exact: true })).toBeVisible();
    });
  }

  test('formats a document expiry as the app does', async ({ page }) => {
    await openPass(page, { documents: [{ expiryDate: '2099-09-01', expiryTime: '16:00' }] });

    await expect(page.getByText(`Expires ${formatDate('2099-09-01')}, 4:00 PM`)).toBeVisible();
  });
});

test.describe('zoom', () => {
  test.beforeEach(async ({ page }) => {
    await openPass(page);
    await page.getByRole('button', { name: 'Enlarge Fitness' }).click();
  });

  test('opens at twice the screen width', async ({ page }) => {
    await expect(page.getByRole('dialog').getByRole('img')).toHaveCSS('width', '780px');
  });

  test('enlarges the page on Zoom in', async ({ page }) => {
    await page.getByRole('button', { name: 'Zoom in' }).click();

    await expect(page.getByRole('dialog').getByRole('img')).toHaveCSS('width', '1170px');
  });

  test('disables Zoom out at the screen width', async ({ page }) => {
    await page.getByRole('button', { name: 'Zoom out' }).click();

    await expect(page.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  test('returns the focus on Close', async ({ page }) => {
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('button', { name: 'Enlarge Fitness' })).toBeFocused();
  });
});

test.describe('link', () => {
  for (const [description, editLink] of Object.entries({
    'a full stop appended': (link) => `${link}.`,
    'a bracket and a space appended': (link) => `${link}),%20`,
    'a tracking parameter appended': (link) => `${link}?utm_source=chat&fbclid=abc`,
    'a tracking parameter before the fragment': (link) => link.replace('#', '?fbclid=abc#'),
    'an uppercase fragment': (link) => link.replace(/#.*/, (fragment) => fragment.toUpperCase()),
  })) {
    test(`opens with ${description}`, async ({ page }) => {
      await page.goto(editLink((await createPass(page)).link));

      await expect(getDrawnPages(page)).toHaveCount(1);
    });
  }

  for (const [description, editLink] of Object.entries({
    'no fragment': (link) => link.split('#')[0],
    'a truncated key': (link) => link.slice(0, -1),
    'a wrong key': (link) => link.slice(0, -64) + '0'.repeat(64),
  })) {
    test(`is reported as incomplete with ${description}`, async ({ page }) => {
      await page.goto(editLink((await createPass(page)).link));

      await expect(page.getByRole('alert')).toContainText('This link is incomplete');
    });
  }

  test('is reported as inactive with an unknown pass id', async ({ page }) => {
    await page.goto(`${API_URL}/p#${randomUUID()}.${'0'.repeat(64)}`);

    await expect(page.getByRole('alert')).toContainText('This pass is no longer active');
  });

  test('replaces the pass that is open in the same tab', async ({ page }) => {
    const secondPass = await createPass(page, { renterName: 'Second Renter' });
    await openPass(page);

    await page.goto(secondPass.link);

    await expect(page.getByText('Second Renter')).toBeVisible();
  });

  test('opens in a viewer built for another origin', async ({ page }, testInfo) => {
    const htmlPath = testInfo.outputPath('index.html');
    execFileSync(process.execPath, ['scripts/buildViewer.mjs', htmlPath], {
      env: { ...process.env, VIEWER_API_URL: `${API_URL}/` },
    });
    const server = createServer((request, response) =>
      response.setHeader('Content-Type', 'text/html').end(readFileSync(htmlPath)),
    );
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    const { hash } = new URL((await createPass(page)).link);

    await page.goto(`http://127.0.0.1:${server.address().port}/${hash}`);
    server.close();

    await expect(getDrawnPages(page)).toHaveCount(1);
  });
});
