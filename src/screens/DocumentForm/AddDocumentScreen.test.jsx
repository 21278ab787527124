import { screen } from '@testing-library/react-native';

import { launchWithVehicle, listFileUris, seedVehicle } from '../../../test/launchApp';
import { readAllFiles } from '../../../test/packages';
import { preparePhotos } from '../../../test/pickPhotos';
import {
  openVehicleDetail,
  pickDate,
  pressControl,
  renderApp,
  renderUnlockedApp,
} from '../../../test/renderApp';

async function createPhone(documents) {
  const app = await launchWithVehicle({ documents });
  await seedVehicle(app, { plate: '5678CD', model: 'Probox', chassisNo: 'NCP160-0000002' });
  return app.phone;
}

async function addPhotos({ documents, ...photos }) {
  const app = await renderUnlockedApp(await createPhone(documents));
  preparePhotos(app.phone, photos);
  await openVehicleDetail();
  await pressControl('Add document');
  await pressControl(/Choose photos/);
  return app;
}

const NEW_POLICY_LINES = ['Certificate of Insurance', 'Expires 14 Jan 2028 at 12:01 AM'];

test('acceptance check 6: "Expires 2025-11-30" pre-fills the expiry, marked as read', async () => {
  await addPhotos({ lines: ['Expires 2025-11-30'] });

  expect(screen.getByLabelText('Expiry date, 30 Nov 2025')).toBeOnTheScreen();
  expect(screen.getByText('Read from scan')).toBeOnTheScreen();
});

test('saves a printed end time', async () => {
  const { getRecords } = await addPhotos({ lines: NEW_POLICY_LINES });

  await pressControl('Save to vault');

  expect(getRecords().documents).toMatchObject([
    { type: 'insurance', expiryDate: '2028-01-14', expiryTime: '00:01', source: 'photo' },
  ]);
});

test('offers the other reading of an ambiguous date', async () => {
  await addPhotos({ lines: ['Expiry Date 03/04/2028'] });

  await pressControl('Use 4 Mar 2028');

  expect(screen.getByLabelText('Expiry date, 4 Mar 2028')).toBeOnTheScreen();
});

test('opens an empty form with the page kept when nothing is read', async () => {
  await addPhotos({ lines: [] });

  expect(screen.getByLabelText('Expiry date, Choose')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Page 1 of 1')).toBeOnTheScreen();
});

test('requires an expiry date', async () => {
  await addPhotos({ lines: [] });

  await pressControl('Save to vault');

  expect(screen.getByText('Choose the expiry date')).toBeOnTheScreen();
});

test('rejects an expiry before the start', async () => {
  await addPhotos({ lines: NEW_POLICY_LINES });

  await pickDate('Cover starts', '2028-01-15');
  await pressControl('Save to vault');

  expect(screen.getByText("The expiry date can't be before the paper starts")).toBeOnTheScreen();
});

test("offers to save another vehicle's paper to that vehicle", async () => {
  const { getRecords } = await addPhotos({
    lines: [...NEW_POLICY_LINES, 'Chassis No. NCP160-0000002'],
  });

  await pressControl('Save it to 5678 CD');
  await pressControl('Save to vault');

  expect(getRecords().documents[0].vehicleId).toBe(getRecords().vehicles[1].id);
});

test('warns about a plate that is not in the garage', async () => {
  await addPhotos({ lines: ['Reg. Plate No. 9999ZZ'] });

  expect(
    screen.getByText("It shows plate 9999ZZ, but this vehicle's is 1234AB."),
  ).toBeOnTheScreen();
});

test('saves pages as they were reordered and removed', async () => {
  const app = await addPhotos({ contents: ['A', 'B', 'C'], lines: NEW_POLICY_LINES });

  await pressControl('Remove');
  await pressControl('Later');
  await pressControl('Save to vault');

  expect(await readAllFiles(app)).toEqual(['ffd8ff43', 'ffd8ff42']);
});

test.each([
  ['Replace', expect.any(String)],
  ['Keep both', null],
])(
  'beside an unexpired document, "%s" decides whether it is archived',
  async (answer, archivedAt) => {
    const { getRecords } = await addPhotos({ documents: [{}], lines: NEW_POLICY_LINES });

    await pressControl('Save to vault');
    await pressControl(answer);

    expect(getRecords().documents).toMatchObject([{ archivedAt }, { archivedAt: null }]);
  },
);

describe('a photo that is shared while locked', () => {
  async function shareAndUnlock() {
    const phone = await createPhone();
    preparePhotos(phone, { lines: [...NEW_POLICY_LINES, 'Reg. Plate No. 5678CD'] });
    phone.sharing.shareToApp(await phone.pickers.pickPhotos());
    renderApp(phone);
    await pressControl('Unlock');
    await screen.findByText('Check the details');
    return phone;
  }

  test('opens after the unlock with its vehicle selected', async () => {
    await shareAndUnlock();

    expect(screen.getByText('Plate matches 5678 CD')).toBeOnTheScreen();
  });

  test('leaves no temporary file', async () => {
    expect(listFileUris(await shareAndUnlock(), 'cache')).toEqual([]);
  });
});
