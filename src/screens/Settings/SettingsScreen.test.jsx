import { screen } from '@testing-library/react-native';

import { pressControl, renderWithVehicle } from '../../../test/renderApp';

async function openSettings() {
  const app = await renderWithVehicle({ documents: [{ expiryDate: '2027-01-13' }] });
  await pressControl('Settings', 'tab');
  return app;
}

test.each([
  [/Expiry reminders/, 'remindersOn'],
  [/Integrity checks/, 'integrityOn'],
  [/Unlock to leave Officer Mode/, 'officerExitLockOn'],
])('switching off %s is stored', async (name, settingName) => {
  const { phone } = await openSettings();

  await pressControl(name, 'switch');

  expect((await phone.preferences.readSettings())[settingName]).toBe(false);
});

test("links to Android's exact-alarm screen", async () => {
  const { phone } = await openSettings();

  await pressControl(/On-time reminders/);

  expect(phone.links.openedTargets).toEqual(['exact alarm settings']);
});

test("previews the widget with the garage's own data", async () => {
  await openSettings();

  await pressControl(/Home-screen widget/);

  expect(screen.getByText('Urgent')).toBeOnTheScreen();
});

test.each([
  ['Dark', { color: '#F0F5F1' }],
  ['200%', { fontSize: 30 }],
])('choosing %s restyles the text', async (option, expectedStyle) => {
  await openSettings();
  await pressControl(/Appearance and accessibility/);

  await pressControl(option, 'radio');

  expect(screen.getByText('Reduce motion')).toHaveStyle(expectedStyle);
});
