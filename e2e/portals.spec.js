import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { promisify } from 'node:util';

import {
  addLicence,
  addSpecimenVehicle,
  completeFirstRun,
  getButton,
  getInput,
  getText,
  importSample,
  pressButton,
  saveDocument,
} from './support/app';
import { expect, setSpecimenDate, test } from './support/test';
import { API_PORT, PORTAL_URL } from './support/urls';

async function fetchFitness(page, certificateNo) {
  await pressButton(page, 'Fetch certificate');
  await getInput(page, 'Certificate number').fill(certificateNo);
  await pressButton(page, 'Fetch');
}

const queueAlertChecks = () =>
  promisify(execFile)('uv', ['run', 'python', '-m', 'dev.check_alerts_now'], {
    cwd: 'server',
    env: { ...process.env, DEV_DATABASE_SUFFIX: `_e2e_${API_PORT}` },
  });

test.describe('Fetch certificate', () => {
  test.beforeEach(async ({ page }) => {
    await setSpecimenDate(page);
    await completeFirstRun(page);
    await addSpecimenVehicle(page);
  });

  test('acceptance check 8: a valid number saves the PDF from the portal', async ({ page }) => {
    await fetchFitness(page, ' f0000001 ');

    await saveDocument(page);
    await pressButton(page, /^Fitness Expires 14 Sep 2027/);

    await expect(getText(page, 'Government portal')).toBeVisible();
    await expect(getButton(page, /^View original/)).toBeVisible();
  });

  test('acceptance check 8: an unknown number gives an inline error and no document', async ({
    page,
  }) => {
    await fetchFitness(page, 'F9999999');

    await expect(page.getByRole('alert')).toContainText(
      'Check the certificate number and chassis/MV ID',
    );
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(getButton(page, 'Fitness Missing')).toBeVisible();
  });

  test('replaces a saved certificate after a confirmation', async ({ page }) => {
    await importSample(page, 'fitness.pdf');
    await fetchFitness(page, 'F0000001');

    await pressButton(page, 'Save to vault');
    await pressButton(page, 'Replace');

    await expect(getButton(page, 'Earlier documents (1)')).toBeVisible();
  });
});

test('a lookup shows the outstanding total', async ({ page }) => {
  await completeFirstRun(page);

  await addLicence(page, '000-000-001');

  await expect(getText(page, 'J$12,000')).toBeVisible();
});

test('acceptance check 10: a new ticket arrives through the worker, Redis and the WebSocket', async ({
  page,
  request,
}) => {
  const licenceNo = String(randomInt(900_000_001, 999_999_999));
  await completeFirstRun(page);
  await addLicence(page, licenceNo);
  await page.getByRole('switch').click();
  const firstFrame = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await pressButton(page, 'Turn on alerts');
  await firstFrame;

  await request.post(`${PORTAL_URL}/dev/tickets`, { data: { licenceNo } });
  await queueAlertChecks();

  await expect(page.getByTestId('ticket-list')).toContainText(
    /Disobeying a red light.*J\$24,000Demerit points6Court date\d+ \w+ \d{4}/,
  );
  expect(
    await page.evaluate(() => window.previewAdapters.notifications.state.delivered),
  ).toMatchObject([{ title: 'New traffic ticket' }]);
});
