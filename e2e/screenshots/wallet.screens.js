import {
  addSpecimenVehicle,
  getButton,
  getInput,
  getText,
  openApp,
  openSampleGarage,
  openTab,
  openVehicle,
  pickValue,
  pressButton,
  runDevAction,
} from '../support/app';
import { defineTour } from './defineTour';

defineTour('first run and lock', async ({ page, settings, captureState }) => {
  await openApp(page, settings);
  await captureState('welcome', getText(page, 'Before you start'));
  await pressButton(page, 'I understand');
  await runDevAction(page, 'No screen lock');
  await captureState('welcome-screen-lock', getText(page, 'Set a screen lock first'));
  await runDevAction(page, 'No screen lock');
  await captureState('welcome-setup', getButton(page, 'Allow notifications'));
  await pressButton(page, 'Allow notifications');
  await captureState('garage-empty', getText(page, 'Add your first vehicle'));

  await pressButton(page, 'Add vehicle');
  await captureState('vehicle-form', getButton(page, 'Save vehicle'));
  await getInput(page, 'Plate').fill('12#4');
  await pressButton(page, 'Save vehicle');
  await captureState('vehicle-form-errors', getText(page, 'Use 1 to 8 letters and digits'));
  await pressButton(page, 'Back');
  await captureState('sheet-discard', getButton(page, 'Discard'));
  await pressButton(page, 'Discard');
  await addSpecimenVehicle(page);
  await captureState('toast', getButton(page, 'Add document'));
  await pressButton(page, 'Officer Mode');
  await captureState('officer-empty', getText(page, 'EMPTY'));

  await page.reload();
  await captureState('lock', getButton(page, 'Unlock'));
  await runDevAction(page, 'Failed unlock');
  await pressButton(page, 'Unlock');
  await captureState('lock-failed', page.getByRole('alert'));
  await Promise.all([page.waitForEvent('load'), runDevAction(page, 'Lose the key')]);
  await pressButton(page, 'Unlock');
  await captureState('lock-unreadable', getText(page, "Vault can't be opened"));
});

defineTour('garage and Officer Mode', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await runDevAction(page, 'Notifications denied');
  await runDevAction(page, 'No screen lock');
  await captureState('garage-banners', getText(page, 'This phone has no screen lock'));
  await runDevAction(page, 'Notifications denied');
  await runDevAction(page, 'No screen lock');
  await pressButton(page, 'Dismiss backup suggestion');
  await captureState('garage', getText(page, 'Valid documents'));
  await pressButton(page, 'Search');
  await getInput(page, 'Search vehicles').fill('nissan');
  await captureState('garage-search', getText(page, 'No vehicle matches'));
  await pressButton(page, 'Close search');
  await pressButton(page, /Valid documents/);
  await captureState('garage-all-documents', getText(page, 'All documents'));
  await pressButton(page, 'Back');

  await runDevAction(page, 'Lock now');
  await pressButton(page, 'Unlock to Officer Mode');
  await captureState('officer-chooser', getText(page, 'Which vehicle?'));
  await openVehicle(page, '1234AB');
  await openTab(page, 'Fitness');
  await captureState('officer-valid', page.getByAltText('Fitness, page 1'));
  await pressButton(page, 'Close Officer Mode');
  await captureState('vehicle', getButton(page, 'Add document'));
  await pressButton(page, 'Edit vehicle');
  await captureState('vehicle-edit', getButton(page, 'Save changes'));
  await pressButton(page, 'Delete vehicle');
  await captureState('sheet-delete-vehicle', getButton(page, 'Delete'));
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Insurance/);
  await pressButton(page, 'Edit document');
  await captureState('document-edit', getButton(page, 'Save changes'));
  await pressButton(page, 'Clear Cover starts');
  await pickValue(page, 'Expiry date', '2026-01-13');
  await pressButton(page, 'Save changes');
  await captureState('document-expired', getButton(page, 'Renew'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Officer Mode');
  await captureState('officer-expired', page.getByAltText('Registration, page 1'));
});

defineTour('settings', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openTab(page, 'Settings');
  await captureState('settings', getText(page, 'No backup yet'));
  const screens = {
    widget: 'Home-screen widget',
    appearance: 'Appearance and accessibility',
    disclaimer: 'Disclaimer and privacy',
  };
  for (const [name, title] of Object.entries(screens)) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureState(`settings-${name}`, page.getByRole('heading', { name: title }));
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Erase vault');
  await captureState('sheet-erase', getButton(page, 'Erase everything'));
});
