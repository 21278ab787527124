import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '../../../test/createTestAdapters';
import { pressControl, renderApp } from '../../../test/renderApp';

async function acceptDisclaimer(authenticationResult = 'success') {
  const phone = createTestAdapters();
  phone.notifications.state.permission = 'undetermined';
  phone.authentication.state.result = authenticationResult;
  const app = renderApp(phone);
  await pressControl('I understand');
  return app;
}

test('acceptance check 1: a fresh install ends on the empty Garage', async () => {
  await acceptDisclaimer();

  await pressControl('Allow notifications');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

test.each([
  ['Allow notifications', 'granted'],
  ['Not now', 'undetermined'],
])('"%s" leaves the notification permission %s', async (label, expectedPermission) => {
  const { phone } = await acceptDisclaimer();

  await pressControl(label);

  expect(phone.notifications.state.permission).toBe(expectedPermission);
});

test('stores the ticket-alert opt-in', async () => {
  const { getState } = await acceptDisclaimer();

  await pressControl(/New-ticket alerts/, 'switch');
  await pressControl('Not now');

  expect(getState().settings.alertsOptIn).toBe(true);
});

test('asks for a screen lock before first use', async () => {
  await acceptDisclaimer('noScreenLock');

  expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
});
