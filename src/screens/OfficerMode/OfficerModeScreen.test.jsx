import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildPage } from '../../../test/factories';
import { launchWithVehicle, seedVehicle } from '../../../test/launchApp';
import {
  leaveApp,
  pressControl,
  renderUnlockedApp,
  renderWithVehicle,
} from '../../../test/renderApp';
import { updateSettings } from '../../features/Settings/settingsSlice';

const UNLOCK_LABEL = 'Unlock to Officer Mode';
const ALL_PAPERS = [{ type: 'registration' }, { type: 'fitness' }, { type: 'insurance' }];
const openOfficerMode = (documents = ALL_PAPERS) => renderWithVehicle({ documents }, UNLOCK_LABEL);

test('one tap from the Lock screen shows VALID and the first page', async () => {
  await openOfficerMode();

  expect(screen.getByText('VALID')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Registration, page 1')).toBeOnTheScreen();
});

test('with several vehicles, a second tap chooses the plate', async () => {
  const app = await launchWithVehicle();
  await seedVehicle(app, { plate: '5678CD', model: 'Probox', documents: ALL_PAPERS });
  await renderUnlockedApp(app.phone, UNLOCK_LABEL);

  await pressControl(/Toyota Probox/);

  expect(screen.getByText('VALID')).toBeOnTheScreen();
});

test('asks for the plate again after a re-lock in Officer Mode', async () => {
  const app = await launchWithVehicle();
  await seedVehicle(app, { plate: '5678CD', model: 'Probox' });
  const { phone } = await renderUnlockedApp(app.phone, UNLOCK_LABEL);
  await pressControl(/Toyota Probox/);
  await leaveApp(phone, 10_000);

  await pressControl(UNLOCK_LABEL);

  expect(screen.getByText('Which vehicle?')).toBeOnTheScreen();
});

test('opens over the screen that a re-lock interrupted', async () => {
  const { phone } = await renderWithVehicle({ documents: ALL_PAPERS });
  await leaveApp(phone, 10_000);

  await pressControl(UNLOCK_LABEL);

  expect(screen.getByText('VALID')).toBeOnTheScreen();
});

test('acceptance check 4: one expired document gives EXPIRED, and is named', async () => {
  await openOfficerMode([{ type: 'registration' }, { expiryDate: '2027-01-07' }]);

  expect(screen.getByText('EXPIRED')).toBeOnTheScreen();
  expect(screen.getByText('Expired: insurance')).toBeOnTheScreen();
});

test('acceptance check 4: the screen is still awake and bright after 5 minutes', async () => {
  const { phone } = await launchWithVehicle({ documents: ALL_PAPERS });
  await renderUnlockedApp(phone, UNLOCK_LABEL);

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect([phone.screen.state.awakeTags.size, phone.screen.state.isBright]).toEqual([1, true]);
});

test('acceptance check 4: no page is drawn until screen capture is blocked', async () => {
  const { phone } = await launchWithVehicle({ documents: ALL_PAPERS });
  let finishBlocking;
  phone.screen.preventCapture = () => new Promise((resolve) => (finishBlocking = resolve));

  await renderUnlockedApp(phone, UNLOCK_LABEL);
  expect(screen.queryByLabelText('Registration, page 1')).toBeNull();
  await act(async () => finishBlocking());

  expect(await screen.findByLabelText('Registration, page 1')).toBeOnTheScreen();
});

test('names the papers that are missing', async () => {
  await openOfficerMode([{ type: 'fitness' }]);

  expect(screen.getByText('Not on this phone: registration, insurance')).toBeOnTheScreen();
});

test('decrypts one page before the first draw', async () => {
  const { phone } = await launchWithVehicle({ documents: ALL_PAPERS });
  const readSpy = jest.spyOn(phone.fileSystem, 'readFile');

  await renderUnlockedApp(phone, UNLOCK_LABEL);
  await screen.findByLabelText('Registration, page 1');

  expect(readSpy.mock.calls.filter(([uri]) => uri.includes('/blobs/'))).toHaveLength(1);
});

test('holds at most three pages', async () => {
  await openOfficerMode([{ pages: Array.from({ length: 8 }, () => buildPage()) }]);
  fireEvent(await screen.findByLabelText('Insurance, page 1'), 'load', { nativeEvent: {} });

  for (let step = 0; step < 4; step += 1) await pressControl('Next page');

  const labels = screen
    .getAllByLabelText(/^Insurance, page/)
    .map((image) => image.props.accessibilityLabel);
  expect(labels).toEqual(['Insurance, page 4', 'Insurance, page 5', 'Insurance, page 6']);
});

describe('closing', () => {
  test('returns to Vehicle detail', async () => {
    await openOfficerMode();

    await pressControl('Close Officer Mode');

    expect(screen.getByRole('button', { name: 'Add document' })).toBeOnTheScreen();
  });

  test('restores brightness, sleep and screen capture', async () => {
    const { phone } = await openOfficerMode();

    await pressControl('Close Officer Mode');

    expect(phone.screen.state).toMatchObject({
      isBright: false,
      awakeTags: new Set(),
      captureKeys: new Set(),
    });
  });

  test("is refused without the phone's unlock", async () => {
    const { phone } = await openOfficerMode();
    phone.authentication.state.result = 'cancelled';

    await pressControl('Close Officer Mode');

    expect(screen.getByText('VALID')).toBeOnTheScreen();
  });

  test("by Android's back button also asks for the unlock", async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const { phone } = await openOfficerMode();
    phone.authentication.state.result = 'failed';

    await act(async () => listenerSpy.mock.lastCall[1]());

    expect(screen.getByText(/didn't recognise you/)).toBeOnTheScreen();
  });

  test('needs no unlock when the setting is off', async () => {
    const { phone, dispatch } = await openOfficerMode();
    await act(() => dispatch(updateSettings({ officerExitLockOn: false })));
    phone.authentication.state.result = 'failed';

    await pressControl('Close Officer Mode');

    expect(screen.queryByText('VALID')).toBeNull();
  });
});

test('defers a notification tap until it closes', async () => {
  const { phone } = await openOfficerMode();

  await act(() => phone.notifications.tapNotification({ route: { name: 'AllDocuments' } }));
  expect(screen.getByText('VALID')).toBeOnTheScreen();
  await pressControl('Close Officer Mode');

  expect(screen.getByText('All documents')).toBeOnTheScreen();
});

test('suppresses notification banners', async () => {
  const { phone } = await openOfficerMode();

  expect(phone.notifications.state.canShowBanner()).toBe(false);
});

test('leaves the widget sync until it closes', async () => {
  const { phone } = await openOfficerMode();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(phone.widgets.timeline).toBeNull();

  await pressControl('Close Officer Mode');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(phone.widgets.timeline[0].content.rows).toHaveLength(1);
});
