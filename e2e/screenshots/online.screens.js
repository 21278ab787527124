import {
  addLicence,
  getButton,
  getInput,
  getText,
  openSampleGarage,
  openTab,
  openVehicle,
  pressButton,
  runDevAction,
} from '../support/app';
import { defineTour } from './defineTour';

defineTour('certificate fetch', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openVehicle(page, '1234AB');
  await pressButton(page, 'Fetch certificate');
  await runDevAction(page, 'Offline');
  await captureState('fetch-offline', getText(page, 'Needs internet'));
  await runDevAction(page, 'Offline');
  await getInput(page, 'Certificate number').fill('F9999999');

  const heldRequest = new Promise((resolve) =>
    page.route('**/certificates/fetch', resolve, { times: 1 }),
  );
  await pressButton(page, 'Fetch');
  await captureState('fetch-pending', getButton(page, 'Cancel'));
  await (await heldRequest).continue();
  await captureState('fetch-not-found', page.getByRole('alert'));
  await getInput(page, 'Certificate number').fill('F0000001');
  await pressButton(page, 'Fetch');
  await captureState('fetch-preview', page.getByAltText('Fitness, page 1'));
});

defineTour('tickets', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openTab(page, 'Tickets');
  await captureState('tickets-empty', getButton(page, 'Add your licence'));
  await addLicence(page, '123456789');
  await captureState('licence', page.getByRole('alert'));
  await getInput(page, 'Licence number').fill('900000000');
  await pressButton(page, 'Check for tickets');
  await captureState('tickets-clear', getText(page, 'All clear'));
  await pressButton(page, /^Edit licence/);
  await getInput(page, 'Licence number').fill('000000001');
  await pressButton(page, 'Check for tickets');
  await page.getByRole('switch').click();
  await captureState('sheet-alerts', getButton(page, 'Turn on alerts'));
  await pressButton(page, 'Turn on alerts');
  await captureState('tickets', page.getByRole('switch', { checked: true }));
  await page.route('**/tickets/lookup', (route) =>
    route.fulfill({ status: 502, json: { code: 'portal_unavailable' } }),
  );
  await pressButton(page, 'Check again');
  await captureState('tickets-error', page.getByRole('alert'));
  await runDevAction(page, 'Offline');
  await captureState('tickets-offline', getText(page, 'Needs internet'));
});

defineTour('rental passes', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openTab(page, 'Passes');
  await captureState('passes-empty', getButton(page, 'New pass'));
  await pressButton(page, 'New pass');
  await openVehicle(page, '1234AB');
  await getInput(page, "Renter's name").fill('Sample Renter');
  await captureState('pass-form', getButton(page, 'Preview'));
  await pressButton(page, 'Preview');
  await captureState('pass-preview', page.getByAltText('First page, with the watermark'));
  await pressButton(page, 'Create pass');
  await captureState('pass', getButton(page, 'Share link'));
  await runDevAction(page, 'Offline');
  await pressButton(page, 'Revoke pass');
  await captureState('sheet-revoke', getButton(page, 'Revoke'));
  await pressButton(page, 'Revoke');
  await captureState('pass-revoking', getText(page, 'Revoking…'));
  await runDevAction(page, 'Offline');
  await captureState('pass-revoked', getText(page, 'Revoked'));
  await pressButton(page, 'Back');
  await captureState('passes', getText(page, 'Open now'));
});
