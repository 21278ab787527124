import { act, screen } from '@testing-library/react-native';

import { addSampleVehicles, listFleetVehicles } from '../../../dev/sampleGarage';
import { buildPage } from '../../../test/factories';
import { launchApp, launchWithVehicle } from '../../../test/launchApp';
import {
  leaveApp,
  pressControl,
  renderUnlockedApp,
  renderWithVehicle,
  typeText,
} from '../../../test/renderApp';

async function createSamplePhone(samples) {
  const { phone, dispatch } = await launchApp();
  await dispatch(addSampleVehicles(() => buildPage(), samples));
  return phone;
}

const listTexts = (pattern) =>
  screen.getAllByText(pattern).map((element) => element.props.children);

test('acceptance check 3: a document with 5 days left gives the urgent badge', async () => {
  await renderWithVehicle({ documents: [{ expiryDate: '2027-01-13' }] });

  expect(screen.getByText('5 days left')).toHaveStyle({ color: '#A83A00' });
});

test('counts a missing paper as needing attention', async () => {
  await renderWithVehicle({ documents: [{}] });

  expect(screen.getByRole('button', { name: /Valid document/ })).toHaveTextContent(
    /^1Valid document2Need attention/,
  );
});

test('lists the worst vehicle first', async () => {
  await renderUnlockedApp(await createSamplePhone(listFleetVehicles(5).reverse()));

  expect(listTexts(/^RR \d{4}$/).slice(0, 3)).toEqual(['RR 1000', 'RR 1003', 'RR 1001']);
});

test.each(['pd-48', 'white  PROBOX'])('the search %j finds one vehicle', async (query) => {
  await renderUnlockedApp(await createSamplePhone());

  await pressControl('Search');
  await typeText('Search vehicles', query);

  expect(screen.getByTestId('vehicle-card')).toHaveTextContent(/PD 4821/);
});

test('the overview opens all documents by expiry', async () => {
  await renderUnlockedApp(await createSamplePhone());

  await pressControl(/Valid documents/);

  expect(listTexts(/ · \d+ \w+ 20/).slice(0, 3)).toEqual([
    '1234 AB · 13 Jan 2027',
    'PD 4821 · 31 Jan 2027',
    'PD 4821 · 31 Mar 2027',
  ]);
});

test('a badge changes at midnight while the screen is open', async () => {
  const { phone } = await launchWithVehicle({ documents: [{ expiryDate: '2027-01-08' }] });
  phone.clock.setNow('2027-01-08T23:59:30-05:00');
  await renderUnlockedApp(phone);
  expect(screen.getByText('Expires today')).toBeOnTheScreen();

  phone.clock.advanceTime(31_000);
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

describe('with 500 vehicles', () => {
  test('mounts only the first cards', async () => {
    await renderUnlockedApp(await createSamplePhone(listFleetVehicles(500)));

    expect(screen.getAllByTestId('vehicle-card')).toHaveLength(3);
  });

  test('decrypts no page', async () => {
    const phone = await createSamplePhone(listFleetVehicles(500));
    const readSpy = jest.spyOn(phone.fileSystem, 'readFile');

    await renderUnlockedApp(phone);

    expect(readSpy).not.toHaveBeenCalledWith(expect.stringContaining('/blobs/'));
  });
});

describe('with notifications denied', () => {
  async function renderDenied() {
    const { phone } = await launchWithVehicle();
    phone.notifications.state.permission = 'denied';
    return renderUnlockedApp(phone);
  }

  test('the banner opens the system settings', async () => {
    const { phone } = await renderDenied();

    await pressControl('Open phone settings');

    expect(phone.links.openedTargets).toEqual(['app settings']);
  });

  test('the banner clears on return with the permission granted', async () => {
    const { phone } = await renderDenied();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    phone.notifications.state.permission = 'granted';
    await leaveApp(phone, 3000);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
