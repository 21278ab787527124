import {
  addLicence,
  completeFirstRun,
  getButton,
  getInput,
  getText,
  pickSamples,
  pressButton,
  restartApp,
  runDevAction,
  saveDocument,
} from '../support/app';
import { defineTour } from './defineTour';

const LONG_VALUES = {
  Plate: 'WWWW8888',
  Make: 'Mercedes-Benz',
  Model: 'Sprinter 519 CDI Extra Long Wheelbase',
  Year: '2020',
  Colour: 'Metallic Champagne Silver',
};

defineTour('long names and missing data', async ({ page, settings, captureState }) => {
  await completeFirstRun(page, settings);
  await restartApp(page, 'Unlock to Officer Mode');
  await captureState('edge-officer-no-vehicle', getText(page, 'No vehicle to show'));
  await pressButton(page, 'Back');
  await page.evaluate(() =>
    window.previewAdapters.notifications.tapNotification({
      route: { name: 'Document', params: { documentId: 'deleted' } },
    }),
  );
  await captureState('edge-document-deleted', getText(page, 'This document was deleted'));
  await pressButton(page, 'Back');

  await pressButton(page, 'Add vehicle');
  await pressButton(page, /^Scan registration/);
  await pickSamples(page, 'registration.pdf');
  await captureState('edge-vehicle-scanned', getButton(page, 'Save vehicle'));
  await pressButton(page, 'Remove');
  for (const [label, value] of Object.entries(LONG_VALUES)) await getInput(page, label).fill(value);
  await pressButton(page, 'Save vehicle');
  await pressButton(page, 'Share with renter');
  await captureState('edge-pass-no-papers', getText(page, 'No papers to share yet'));

  await pressButton(page, 'Add document');
  await pickSamples(page, 'fitness.pdf');
  await page.getByRole('radio', { name: 'Other' }).click();
  await getInput(page, 'Name').fill('Transport Authority contract carriage road licence');
  await captureState('edge-confirm-other', page.getByRole('switch'));
  await saveDocument(page);
  await captureState('edge-vehicle', getButton(page, 'Add document'));
  await pressButton(page, 'Officer Mode');
  await captureState('edge-officer', page.getByAltText(/page 1$/));
  await pressButton(page, 'Close Officer Mode');
  await pressButton(page, 'Share with renter');
  await captureState('edge-pass-form', getButton(page, 'Preview'));
  await restartApp(page);
  await captureState('edge-garage', page.getByTestId('vehicle-card'));
});

defineTour('a fleet and many tickets', async ({ page, settings, captureState }) => {
  await completeFirstRun(page, settings);
  await runDevAction(page, 'Load fleet of 50');
  await captureState('edge-fleet', getText(page, 'Valid documents'));
  await addLicence(page, '000000002');
  await page.getByRole('switch').click();
  await pressButton(page, 'Turn on alerts');
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.evaluate(() => {
    window.previewAdapters.clock.getNow = () => new Date(Date.now() + 3 * 24 * 3_600_000);
    return window.previewAdapters.appState.emitEvent('active');
  });
  await captureState('edge-tickets', getText(page, 'Alerts may be late'));
  await restartApp(page, 'Unlock to Officer Mode');
  await captureState('edge-fleet-chooser', getText(page, 'Which vehicle?'));
});
