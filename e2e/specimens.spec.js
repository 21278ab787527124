import {
  addSpecimenVehicle,
  chooseFiles,
  completeFirstRun,
  getButton,
  getInput,
  getSamplePath,
  getText,
  pickSamples,
  pressButton,
  runDevAction,
  saveDocument,
} from './support/app';
import { decodeQrCode, readPixels } from './support/images';
import { expect, setSpecimenDate, test } from './support/test';

const REGISTRATION = {
  type: 'Registration',
  dates: ['Issue date, 4 Sep 2026', 'Expiry date, 31 Aug 2027'],
};
const FITNESS = { type: 'Fitness', dates: ['Issue date, 15 Sep 2026', 'Expiry date, 14 Sep 2027'] };
const INSURANCE = {
  type: 'Insurance',
  dates: ['Cover starts, 14 Jan 2026', 'Expiry date, 13 Jan 2027'],
};
const SPECIMENS = {
  'registration.pdf': { ...REGISTRATION, certificateNo: 'R0000001' },
  'registration-sideways.pdf': { ...REGISTRATION, certificateNo: 'R0000001' },
  'fitness.pdf': { ...FITNESS, certificateNo: 'F0000001' },
  'fitness-scanned-fax.pdf': FITNESS,
  'fitness-exif-rotated.jpg': FITNESS,
  'insurance.pdf': { ...INSURANCE, certificateNo: 'MC-000123/26' },
  'insurance-copy-restricted.pdf': { ...INSURANCE, certificateNo: 'MC-000123/26' },
  'insurance-password-1234AB.pdf': {
    ...INSURANCE,
    certificateNo: 'MC-000123/26',
    password: '1234AB',
  },
  'insurance-transparent.png': INSURANCE,
};

const getDraftPage = (page) => page.getByAltText('Page 1 of 1');
const listFileNames = (page, directory) =>
  page.evaluate((uri) => window.previewAdapters.fileSystem.listNames(uri), `file:///${directory}`);

test.beforeEach(async ({ page }) => {
  await setSpecimenDate(page);
  await completeFirstRun(page);
});

test.describe('Add document', () => {
  test.beforeEach(async ({ page }) => {
    await addSpecimenVehicle(page);
    await pressButton(page, 'Add document');
  });

  for (const [fileName, { type, dates, certificateNo, password }] of Object.entries(SPECIMENS)) {
    test(`${fileName} pre-fills the form, and its stored page keeps its QR code`, async ({
      page,
    }) => {
      await pickSamples(page, fileName);
      if (password) {
        await getInput(page, 'PDF password').fill(password);
        await pressButton(page, 'Open PDF');
      }

      await expect(page.getByRole('radio', { name: type })).toBeChecked({ timeout: 60_000 });
      for (const label of dates) await expect(getButton(page, label)).toBeVisible();
      if (certificateNo)
        await expect(getInput(page, 'Certificate number')).toHaveValue(certificateNo);
      await saveDocument(page);
      await pressButton(page, new RegExp(`^${type}`));
      expect(await decodeQrCode(page.getByAltText(`${type}, page 1`))).toBe(
        `https://example.test/verify/${type.toLowerCase()}`,
      );
      expect(await listFileNames(page, 'cache')).toEqual([]);
    });
  }

  test('a photo is stored upright and without its EXIF data', async ({ page }) => {
    await pickSamples(page, 'fitness-exif-rotated.jpg');

    const { width, height } = await readPixels(getDraftPage(page));
    const jpeg = Buffer.from(
      (await getDraftPage(page).getAttribute('src')).split(',')[1],
      'base64',
    );

    expect(height).toBeGreaterThan(width);
    expect(jpeg.includes('Exif')).toBe(false);
  });

  test('a transparent image is stored on white', async ({ page }) => {
    await pickSamples(page, 'insurance-transparent.png');

    expect((await readPixels(getDraftPage(page))).luminances[0]).toBe(255);
  });

  test('a sideways page can be rotated', async ({ page }) => {
    await pickSamples(page, 'registration-sideways.pdf');
    await expect(getDraftPage(page)).toHaveJSProperty('naturalWidth', 2200);

    await pressButton(page, 'Rotate');

    await expect(getDraftPage(page)).toHaveJSProperty('naturalHeight', 2200);
  });

  test('a truncated PDF is reported as damaged, and nothing is stored', async ({ page }) => {
    await pickSamples(page, 'insurance-truncated.pdf');

    await expect(page.getByRole('alert')).toContainText('This PDF is damaged');
    expect([
      ...(await listFileNames(page, 'cache')),
      ...(await listFileNames(page, 'documents/vault/blobs')),
    ]).toEqual([]);
  });

  test('cancelling the password prompt leaves no temporary file', async ({ page }) => {
    await pickSamples(page, 'insurance-password-1234AB.pdf');
    await getInput(page, 'PDF password').waitFor();

    await pressButton(page, 'Cancel');

    await expect(getButton(page, /^Import a PDF/)).toBeVisible();
    expect(await listFileNames(page, 'cache')).toEqual([]);
  });
});

test('Scan registration adds the vehicle and its document without typing', async ({ page }) => {
  await pressButton(page, 'Add vehicle');
  await pressButton(page, /^Scan registration/);

  await pickSamples(page, 'registration.pdf');
  await pressButton(page, 'Save vehicle');

  await expect(getText(page, '2015 · Silver · NZE161-0000001')).toBeVisible();
  await expect(getButton(page, /^Registration Expires 31 Aug 2027/)).toBeVisible();
});

test('a PDF that is shared to an empty garage can add its vehicle', async ({ page }) => {
  await chooseFiles(
    page,
    () => runDevAction(page, 'Share a file to Criss'),
    getSamplePath('registration.pdf'),
  );

  await pressButton(page, 'Add as a new vehicle');
  await pressButton(page, 'Save vehicle');
  await saveDocument(page);

  await expect(getButton(page, /^Registration Expires 31 Aug 2027/)).toBeVisible();
});
