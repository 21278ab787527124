import { screen } from '@testing-library/react-native';

import { launchWithVehicle, seedPass } from '../../../test/launchApp';
import { pickDate, pressControl, renderUnlockedApp, typeText } from '../../../test/renderApp';

async function openPasses({ documents = [{ expiryDate: '2027-01-13' }], passes = [] } = {}) {
  const storedApp = await launchWithVehicle({ documents });
  for (const pass of passes) await seedPass(storedApp, pass);
  const app = await renderUnlockedApp(storedApp.phone);
  await pressControl('Passes', 'tab');
  return app;
}

test('finds a pass by its renter, ignoring accents', async () => {
  await openPasses({ passes: [{ id: 'first' }, { id: 'second', renterName: 'Sécond Renter' }] });

  await pressControl('Search');
  await typeText('Search passes', 'second');

  expect(screen.getByText(/ Renter$/)).toHaveTextContent('Sécond Renter');
});

test('shows a pass as ended once its time has passed', async () => {
  await openPasses({ passes: [{ expiresAt: '2027-01-08T16:59:00.000Z' }] });

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test('shows how often and when a pass was opened', async () => {
  const { phone } = await openPasses({ passes: [{}] });
  phone.server.setResponse('GET /passes/pass-1/activity', {
    viewCount: 2,
    lastViewedAt: '2027-01-08T08:14:00-05:00',
  });

  await pressControl(/Sample Renter/);

  expect(await screen.findByText('Twice')).toBeOnTheScreen();
  expect(screen.getByText('Last opened 8 Jan, 8:14 AM')).toBeOnTheScreen();
});

test('a reissue opens the form with the same renter', async () => {
  await openPasses({ passes: [{}] });

  await pressControl(/Sample Renter/);
  await pressControl('Reissue to extend the rental');

  expect(screen.getByLabelText("Renter's name")).toHaveDisplayValue('Sample Renter');
});

test('warns when a paper expires before the pass ends', async () => {
  await openPasses();

  await pressControl('New pass');
  await pickDate('End date', '2027-01-14');

  expect(
    screen.getByText('Insurance runs out on 13 Jan 2027, before this pass ends.'),
  ).toBeOnTheScreen();
});

test('refuses an end beyond 90 days, and states the limits', async () => {
  await openPasses();

  await pressControl('New pass');
  await pickDate('End date', '2027-06-01');
  await pressControl('Preview');

  expect(screen.getByText('A pass must end between 1 hour and 90 days from now')).toBeOnTheScreen();
});

test('offers Add document for a vehicle without papers', async () => {
  await openPasses({ documents: [] });

  await pressControl('New pass');

  expect(screen.getByRole('button', { name: 'Add document' })).toBeOnTheScreen();
});
