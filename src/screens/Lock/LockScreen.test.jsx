import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { deleteVaultKey } from '../../../dev/vaultFaults';
import { launchWithVehicle } from '../../../test/launchApp';
import {
  leaveApp,
  openVehicleDetail,
  pressControl,
  renderApp,
  renderUnlockedApp,
  renderWithVehicle,
  typeText,
} from '../../../test/renderApp';

test('a cold start shows the Lock screen without prompting', async () => {
  const { phone } = await launchWithVehicle();
  phone.authentication.state.promptCount = 0;

  renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(phone.authentication.state.promptCount).toBe(0);
});

test('acceptance check 5: after 10 seconds away, the Lock screen hides the Garage', async () => {
  const { phone } = await renderWithVehicle();

  await leaveApp(phone, 10_000);

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByText('1234 AB')).toBeNull();
});

test('a failed unlock reads no key', async () => {
  const { phone } = await launchWithVehicle();
  phone.authentication.state.result = 'failed';
  const readKeySpy = jest.spyOn(phone.keyStore, 'readKey');

  await renderUnlockedApp(phone);

  expect(screen.getByText(/didn't recognise you/)).toBeOnTheScreen();
  expect(readKeySpy).not.toHaveBeenCalledWith('criss.vault');
});

test('a re-lock resumes the same form with its values', async () => {
  const { phone } = await renderWithVehicle();
  await openVehicleDetail();
  await pressControl('Fetch certificate');
  await typeText('Certificate number', 'F12');

  await leaveApp(phone, 120_000);
  await pressControl('Unlock');

  expect(screen.getByLabelText('Certificate number')).toHaveDisplayValue('F12');
});

test('a re-lock drops decrypted pages', async () => {
  const { phone } = await renderWithVehicle({ documents: [{}] }, 'Unlock to Officer Mode');
  await screen.findByLabelText('Insurance, page 1');

  await leaveApp(phone, 10_000);

  expect(screen.queryByLabelText('Insurance, page 1', { includeHiddenElements: true })).toBeNull();
});

test('a re-lock closes an open sheet', async () => {
  const { phone } = await renderWithVehicle();
  await pressControl('Settings', 'tab');
  await pressControl('Erase vault');

  await leaveApp(phone, 10_000);
  await pressControl('Unlock');

  expect(screen.queryByText('Erase the vault?')).toBeNull();
});

test("Android's back button leaves the app instead of navigating behind the lock", async () => {
  const { phone } = await renderWithVehicle();
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const exitSpy = jest.spyOn(BackHandler, 'exitApp');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await leaveApp(phone, 10_000);
  platform.restore();

  const isHandled = listenerSpy.mock.lastCall[1]();

  expect([isHandled, exitSpy.mock.calls.length]).toEqual([true, 1]);
});

test('a tap on the widget opens the Lock screen', async () => {
  const { phone } = await renderWithVehicle();

  await act(() => phone.links.emitEvent('criss://lock'));

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('a tap on a reminder opens its document after the unlock', async () => {
  const { phone, getRecords } = await launchWithVehicle({ documents: [{}] });
  renderApp(phone);
  await act(() =>
    phone.notifications.tapNotification({
      route: { name: 'Document', params: { documentId: getRecords().documents[0].id } },
    }),
  );

  await pressControl('Unlock');

  expect(await screen.findByLabelText('Insurance, page 1')).toBeOnTheScreen();
});

test('a failed key read offers Retry, which opens the vault', async () => {
  const { phone } = await launchWithVehicle();
  renderApp(phone);
  await screen.findByRole('button', { name: 'Unlock' });
  jest.spyOn(phone.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain is locked'));

  await pressControl('Unlock');
  await pressControl('Retry');

  expect(screen.getByText('1234 AB')).toBeOnTheScreen();
});

test('a lost key shows "Vault can\'t be opened", and Erase returns to first run', async () => {
  const { phone } = await launchWithVehicle();
  await deleteVaultKey(phone);

  await renderUnlockedApp(phone);
  expect(screen.getByText("Vault can't be opened")).toBeOnTheScreen();
  await pressControl('Erase vault');
  await pressControl('Erase everything');

  expect(screen.getByText('Before you start')).toBeOnTheScreen();
});

test('the vault still opens, with a banner, after the screen lock is removed', async () => {
  const { phone } = await launchWithVehicle();
  phone.authentication.state.result = 'noScreenLock';

  await renderUnlockedApp(phone);

  expect(screen.getByText('This phone has no screen lock')).toBeOnTheScreen();
});
