import {
  addSpecimenVehicle,
  completeFirstRun,
  getButton,
  getText,
  pressButton,
} from './support/app';
import { denyCamera, showToCamera } from './support/camera';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await completeFirstRun(page);
  await addSpecimenVehicle(page);
  await pressButton(page, 'Add document');
});

async function scanCard(page) {
  await showToCamera(page, ['Expires 2025-11-30']);
  await pressButton(page, /^Scan with camera/);
  await pressButton(page, 'Take photo');
  await expect(getText(page, 'Expires 30 Nov 2025')).toBeVisible({ timeout: 60_000 });
}

test('acceptance check 6: a scanned card shows its expiry in the camera, then in the form', async ({
  page,
}) => {
  await scanCard(page);

  await pressButton(page, 'Done');

  await expect(getButton(page, 'Expiry date, 30 Nov 2025')).toBeVisible();
});

test('a second photo adds a page', async ({ page }) => {
  await scanCard(page);

  await pressButton(page, 'Take photo');
  await pressButton(page, 'Done');

  await expect(getText(page, 'Page 1 of 2')).toBeVisible();
});

test('Retake discards the last page', async ({ page }) => {
  await scanCard(page);

  await pressButton(page, 'Retake');

  await expect(getText(page, 'Fit the whole page in the frame')).toBeVisible();
});

test('a denied camera offers the phone settings', async ({ page }) => {
  await denyCamera(page);

  await pressButton(page, /^Scan with camera/);

  await expect(getButton(page, 'Open phone settings')).toBeVisible();
});
