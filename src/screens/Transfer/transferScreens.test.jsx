import { act, screen } from '@testing-library/react-native';

import { launchWithVehicle } from '../../../test/launchApp';
import { exportSalePackage } from '../../../test/packages';
import {
  openVehicleDetail,
  pressControl,
  renderUnlockedApp,
  typeText,
} from '../../../test/renderApp';

async function renderOwner() {
  const { phone } = await launchWithVehicle({ documents: [{ type: 'fitness' }] });
  // The real derivation finishes on another thread, which fake timers do not wait for.
  phone.crypto.derivePbkdf2Key = async (secret) => Buffer.alloc(32, secret);
  phone.sharing.shareFile = jest.fn();
  return renderUnlockedApp(phone);
}

async function openExport() {
  const app = await renderOwner();
  await openVehicleDetail();
  await pressControl('Export package');
  return app;
}

test('an export suggests a 12-digit PIN first', async () => {
  await openExport();

  expect(screen.getByTestId('secret')).toHaveTextContent(/^\d{4} \d{4} \d{4}$/);
});

test.each([
  ['12345', '12345', 'A PIN has 6 to 12 digits'],
  ['123456', '123457', 'The two PINs are different'],
])('the PINs %s and %s are refused', async (pin, confirmation, expectedMessage) => {
  await openExport();

  await pressControl('Choose my own PIN');
  await typeText('PIN', pin);
  await typeText('PIN again', confirmation);
  await pressControl('Create package');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('after an export, the sold vehicle can be removed', async () => {
  await openExport();
  await pressControl('Create package');

  await pressControl('Remove sold vehicle');
  await pressControl('Delete');

  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});

test('a shared package whose plate is taken imports under the plate that the user types', async () => {
  const app = await renderOwner();
  app.phone.files.set('content://package', (await exportSalePackage(app)).bytes);
  await act(() => app.phone.sharing.shareToApp(['content://package']));
  await typeText('PIN', '482913');
  await pressControl('Continue');
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('1234AB2');

  await typeText('Plate', '5678 cd');
  await pressControl('Add to my garage');

  expect(app.getRecords().vehicles.map(({ plate }) => plate)).toEqual(['1234AB', '5678CD']);
});

describe('a backup', () => {
  async function startBackup() {
    await pressControl(/Back up your papers/);
    await pressControl('Create backup');
  }

  test('keeps the screen awake while it runs', async () => {
    const { phone } = await renderOwner();
    phone.crypto.derivePbkdf2Key = () => new Promise(() => {});

    await startBackup();

    expect(phone.screen.state.awakeTags.size).toBe(1);
  });

  test('cannot be finished until the user confirms that it is saved', async () => {
    await renderOwner();
    await startBackup();

    await pressControl('Save backup file');

    expect(screen.getByRole('button', { name: 'Finish backup' })).toBeDisabled();
  });
});
