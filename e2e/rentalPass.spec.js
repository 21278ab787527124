import { createWorker, OEM } from 'tesseract.js';

import {
  addSpecimenVehicle,
  completeFirstRun,
  getButton,
  getInput,
  getText,
  importSample,
  openTab,
  pressButton,
  restartApp,
  runDevAction,
} from './support/app';
import { decodeQrCode, scanQrCode } from './support/images';
import { getDrawnPages } from './support/passes';
import { expect, test } from './support/test';

/** Creates a pass that ends tomorrow, and returns the link in its QR code. */
async function createPass(page, { renterName = 'Sample Renter', fileName = 'fitness.pdf' } = {}) {
  await completeFirstRun(page);
  await addSpecimenVehicle(page);
  await importSample(page, fileName);
  await pressButton(page, 'Share with renter');
  await getInput(page, "Renter's name").fill(renterName);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Create pass');
  return scanQrCode(page.getByRole('img', { name: 'QR code of the pass link' }));
}

async function openFirstPage(renterPage, link) {
  await renterPage.goto(link);
  const canvas = getDrawnPages(renterPage).first().locator('canvas');
  await canvas.waitFor();
  return canvas;
}

/** Levels the diagonal watermark, darkens it and reads it with OCR. */
async function readWatermark(canvas) {
  const dataUrl = await canvas.evaluate((source) => {
    const target = Object.assign(document.createElement('canvas'), {
      width: source.width,
      height: 600,
    });
    const context = Object.assign(target.getContext('2d'), {
      filter: 'brightness(0.55) contrast(30)',
    });
    context.translate(source.width / 2, 0);
    context.rotate(Math.PI / 7);
    context.drawImage(source, -source.width / 2, -source.height / 2);
    return target.toDataURL();
  });
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: 'build/preview/generated/ocr',
    cacheMethod: 'none',
  });
  const { data } = await worker.recognize(dataUrl);
  await worker.terminate();
  return data.text;
}

test("acceptance check 9: the link shows pages with the renter's name, until it is revoked", async ({
  page,
  otherPage,
}) => {
  const link = await createPass(page);
  expect(await readWatermark(await openFirstPage(otherPage, link))).toContain('Sample Renter');

  await pressButton(page, 'Revoke pass');
  await pressButton(page, 'Revoke');
  await expect(getText(page, 'Revoked')).toBeVisible();
  await otherPage.reload();

  await expect(getText(otherPage, 'This pass is no longer active')).toBeVisible();
});

const WATERMARK_CASES = [
  { renterName: 'Sämplé Rëñter', fileName: 'insurance.pdf' },
  { renterName: 'Sample Renter '.repeat(5).trim(), fileName: 'registration.pdf' },
  { renterName: '<img src=x>', fileName: 'fitness-scanned-fax.pdf' },
  { renterName: 'W', fileName: 'fitness-exif-rotated.jpg' },
];
for (const { renterName, fileName } of WATERMARK_CASES) {
  test(`a pass for "${renterName}" shows that name, and keeps the QR code of ${fileName}`, async ({
    page,
    otherPage,
  }) => {
    const canvas = await openFirstPage(otherPage, await createPass(page, { renterName, fileName }));

    await expect(getText(otherPage, renterName)).toBeVisible();
    expect(await decodeQrCode(canvas)).toBe(
      `https://example.test/verify/${fileName.split(/\W/)[0]}`,
    );
  });
}

test("the key is in none of the owner's or the renter's requests", async ({ page, otherPage }) => {
  const requests = [];
  for (const source of [page, otherPage]) source.on('request', (request) => requests.push(request));
  const link = await createPass(page);

  await openFirstPage(otherPage, link);

  const traffic = JSON.stringify(
    requests.map((request) => [request.url(), request.headers(), request.postData()]),
  );
  expect(traffic).not.toContain(link.slice(-64));
});

test('after a restart, the pass shows its QR code and that it was opened', async ({
  page,
  otherPage,
}) => {
  const link = await createPass(page);
  await openFirstPage(otherPage, link);

  await restartApp(page);
  await openTab(page, 'Passes');
  await pressButton(page, /Sample Renter/);

  await expect(getText(page, 'Once')).toBeVisible();
  expect(await scanQrCode(page.getByRole('img', { name: 'QR code of the pass link' }))).toBe(link);
});

test('an offline revoke is sent on reconnect', async ({ page, otherPage }) => {
  const link = await createPass(page);
  await runDevAction(page, 'Offline');
  await pressButton(page, 'Revoke pass');
  await pressButton(page, 'Revoke');
  await expect(getText(page, 'Revoking…')).toBeVisible();

  await runDevAction(page, 'Offline');

  await expect(getButton(page, 'Remove from list')).toBeVisible();
  await otherPage.goto(link);
  await expect(getText(otherPage, 'This pass is no longer active')).toBeVisible();
});
