import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { App } from '../App';
import { createProcess, launchWithVehicle } from './launchApp';

const VIEW_ADAPTERS = {
  Pager: View,
  PdfView: (props) => <View testID="pdf-view" {...props} />,
  datePicker: {
    InlinePicker: ({ onChange }) => <TextInput aria-label="Picker" onChangeText={onChange} />,
  },
};

// Navigators and lists update state from timers, which must fire only inside `act`.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

export function renderApp(phone) {
  const app = createProcess({ ...phone, ...VIEW_ADAPTERS });
  render(<App adapters={app.adapters} />);
  return app;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDate(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  await typeText('Picker', value);
  await pressControl('Done');
}

export async function renderUnlockedApp(phone, unlockLabel = 'Unlock') {
  const app = renderApp(phone);
  await pressControl(unlockLabel);
  return app;
}

/** Renders the unlocked app on a new phone that holds one vehicle. */
export async function renderWithVehicle(vehicle, unlockLabel) {
  return renderUnlockedApp((await launchWithVehicle(vehicle)).phone, unlockLabel);
}

export const openVehicleDetail = () => pressControl(/Toyota Axio/);

/** Leaves the app for `durationMs`, then returns to it. */
export const leaveApp = (phone, durationMs) =>
  act(async () => {
    await phone.appState.emitEvent('background');
    phone.clock.advanceTime(durationMs);
    await phone.appState.emitEvent('active');
  });
