import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, listFileUris } from '../../../test/launchApp';
import { preparePhotos } from '../../../test/pickPhotos';
import {
  openVehicleDetail,
  pressControl,
  renderUnlockedApp,
  renderWithVehicle,
  typeText,
} from '../../../test/renderApp';

const renderEmptyGarage = async () => renderUnlockedApp((await launchApp()).phone);

async function fillVehicleForm(plate) {
  await pressControl('Add vehicle');
  await typeText('Plate', plate);
  await typeText('Year', '2015');
}

test('acceptance check 2: a saved vehicle has a card, and its plate is stored in upper case', async () => {
  const { getRecords } = await renderEmptyGarage();

  await fillVehicleForm('1234 ab');
  await pressControl('Save vehicle');
  await pressControl('Back');

  expect(screen.getByTestId('vehicle-card')).toHaveTextContent(/1234 AB/);
  expect(getRecords().vehicles).toMatchObject([{ plate: '1234AB', year: 2015 }]);
});

test('acceptance check 2: the same plate again is refused', async () => {
  await renderWithVehicle();

  await fillVehicleForm('1234-AB');
  await pressControl('Save vehicle');

  expect(screen.getByText('Plate already in garage')).toBeOnTheScreen();
});

test('a field error is announced', async () => {
  await renderEmptyGarage();

  await fillVehicleForm('');
  await pressControl('Save vehicle');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the plate');
});

test('a double tap saves once', async () => {
  const { services } = await renderEmptyGarage();
  await fillVehicleForm('1234AB');
  const updateSpy = jest.spyOn(services.vault, 'updateRecords');
  const button = screen.getByRole('button', { name: 'Save vehicle' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(updateSpy).toHaveBeenCalledTimes(1);
});

test('a failed save says so and keeps the form', async () => {
  const { phone } = await renderEmptyGarage();
  await fillVehicleForm('1234AB');
  jest.spyOn(phone.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Save vehicle');

  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('1234AB');
});

test.each([
  ['Keep editing', 'Save vehicle'],
  ['Discard', 'Add your first vehicle'],
])('going back from an edited form asks, and "%s" shows "%s"', async (answer, expectedText) => {
  await renderEmptyGarage();
  await fillVehicleForm('1234AB');

  await pressControl('Back');
  await pressControl(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Scan registration', () => {
  async function scanRegistration(phone) {
    const lines = [
      'MOTOR VEHICLE REGISTRATION CERTIFICATE',
      'Reg. Plate No. 1234AB',
      'Year 2015',
      'Chassis Number NZE161-0000001',
      'Expiry Date 2027/AUG',
    ];
    preparePhotos(phone, { lines });
    await pressControl(/Scan registration/);
    await pressControl(/Choose photos/);
  }

  test('saves the vehicle and the document that it read', async () => {
    const { phone, getRecords } = await renderEmptyGarage();
    await pressControl('Add vehicle');

    await scanRegistration(phone);
    await pressControl('Save vehicle');

    expect(getRecords()).toMatchObject({
      vehicles: [{ plate: '1234AB', year: 2015, chassisNo: 'NZE161-0000001' }],
      documents: [{ type: 'registration', expiryDate: '2027-08-31' }],
    });
  });

  test('does not overwrite what the user typed', async () => {
    const { phone } = await renderEmptyGarage();
    await fillVehicleForm('5678CD');

    await scanRegistration(phone);

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('5678CD');
  });
});

test('an edit shows on Vehicle detail', async () => {
  await renderWithVehicle();
  await openVehicleDetail();

  await pressControl('Edit vehicle');
  await typeText('Colour', 'Red');
  await pressControl('Save changes');

  expect(screen.getByText('2015 · Red · NZE161-0000001')).toBeOnTheScreen();
});

test('deleting a vehicle deletes its pages and returns to the Garage', async () => {
  const { phone } = await renderWithVehicle({ documents: [{}] });
  await openVehicleDetail();

  await pressControl('Edit vehicle');
  await pressControl('Delete vehicle');
  await pressControl('Delete');

  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
  expect(listFileUris(phone, 'documents/vault/blobs')).toEqual([]);
});
