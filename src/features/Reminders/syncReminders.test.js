import { waitFor } from '@testing-library/react-native';

import { buildDocument, buildVehicle } from '../../../test/factories';
import { createProcess, launchApp, launchWithVehicle } from '../../../test/launchApp';
import { exportSalePackage, pickPackage, TASK_OPTIONS } from '../../../test/packages';
import { deleteVehicle } from '../../store/deleteVehicle';
import { runBackgroundTask } from '../../store/runUpkeep';
import {
  addDocument,
  deleteDocument,
  editDocument,
  setDocumentArchived,
} from '../Documents/documentThunks';
import { updateSettings } from '../Settings/settingsSlice';
import { importVehicle } from '../Transfer/importVehicle';
import { editVehicle } from '../Vehicles/saveVehicle';

const listPendingDates = (phone) =>
  phone.notifications.state.pending.map(({ date }) => date.toISOString().slice(0, 10));

async function launchWithReminder() {
  const app = await launchWithVehicle({ documents: [{ expiryDate: '2027-01-13' }] });
  await waitFor(() => expect(listPendingDates(app.phone)).toEqual(['2027-01-12']));
  return { ...app, documentId: app.getRecords().documents[0].id };
}

test('a reminder names the plate and the paper, and opens the document', async () => {
  const { phone, documentId } = await launchWithReminder();

  expect(phone.notifications.state.pending[0]).toMatchObject({
    title: '1234 AB insurance expires tomorrow',
    route: { name: 'Document', params: { documentId } },
  });
});

test.each([
  [
    'an edited expiry',
    ({ documentId }) => editDocument(documentId, { expiryDate: '2027-01-20' }),
    ['2027-01-13', '2027-01-19'],
  ],
  ['an archive', ({ documentId }) => setDocumentArchived(documentId, true), []],
  ['a deleted document', ({ documentId }) => deleteDocument(documentId), []],
  ['a deleted vehicle', ({ vehicleId }) => deleteVehicle(vehicleId), []],
  ['the toggle', () => updateSettings({ remindersOn: false }), []],
  [
    'a renewal without a gap',
    ({ vehicleId }) =>
      addDocument(buildDocument({ vehicleId, issueDate: '2027-01-14', expiryDate: '2027-03-31' })),
    ['2027-03-01', '2027-03-17', '2027-03-24', '2027-03-30'],
  ],
  [
    'a renewal with a gap',
    ({ vehicleId }) =>
      addDocument(buildDocument({ vehicleId, issueDate: '2027-01-20', expiryDate: '2027-03-31' })),
    ['2027-01-12', '2027-03-01', '2027-03-17', '2027-03-24', '2027-03-30'],
  ],
])('reminders follow %s', async (name, createChange, expectedDates) => {
  const app = await launchWithReminder();

  await app.dispatch(createChange(app));

  await waitFor(() => expect(listPendingDates(app.phone)).toEqual(expectedDates));
});

test('reminders follow a changed plate', async () => {
  const { phone, dispatch, vehicleId } = await launchWithReminder();

  await dispatch(editVehicle(vehicleId, buildVehicle({ plate: '5678CD' })));

  await waitFor(() => expect(phone.notifications.state.pending[0].title).toContain('5678 CD'));
});

test('reminders follow an import', async () => {
  const salePackage = await exportSalePackage(await launchWithReminder());
  const buyer = await launchApp();

  await buyer.dispatch(
    importVehicle(await pickPackage(buyer, salePackage), '1234AB', TASK_OPTIONS),
  );

  await waitFor(() => expect(listPendingDates(buyer.phone)).toEqual(['2027-01-12']));
});

test('the background task reschedules without the vault key', async () => {
  const { phone } = await launchWithReminder();
  await phone.notifications.clearNotifications();
  await phone.keyStore.deleteKey('criss.vault');

  await createProcess(phone).dispatch(runBackgroundTask());

  expect(listPendingDates(phone)).toEqual(['2027-01-12']);
});

test('a reminder that is presented late is worded for the day it appears', async () => {
  const { phone } = await launchWithReminder();
  phone.clock.setNow('2027-01-15T12:00:00-05:00');

  await createProcess(phone).dispatch(runBackgroundTask());

  expect(phone.notifications.state.delivered).toMatchObject([
    { title: '1234 AB insurance has expired' },
  ]);
});
