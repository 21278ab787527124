import { screen } from '@testing-library/react-native';

import { toggleBlobCorruption } from '../../../dev/vaultFaults';
import { buildOriginal } from '../../../test/factories';
import { launchWithVehicle, listFileUris } from '../../../test/launchApp';
import {
  leaveApp,
  openVehicleDetail,
  pickDate,
  pressControl,
  renderUnlockedApp,
} from '../../../test/renderApp';
import { editDocument } from '../../features/Documents/documentThunks';
import { updateSettings } from '../../features/Settings/settingsSlice';

async function openDocument(prepareApp = () => {}) {
  const storedApp = await launchWithVehicle({
    documents: [{ expiryDate: '2027-01-20', original: buildOriginal() }],
  });
  await prepareApp(storedApp);
  const app = await renderUnlockedApp(storedApp.phone);
  await openVehicleDetail();
  await pressControl(/^Insurance/);
  return app;
}

function changeStoredHash({ dispatch, getRecords }) {
  const [{ id, pages }] = getRecords().documents;
  return dispatch(editDocument(id, { pages: [{ ...pages[0], sha256: '0'.repeat(64) }] }));
}

test('acceptance check 7: a document opens offline', async () => {
  await openDocument(({ phone }) => phone.network.setOnline(false));

  expect(await screen.findByLabelText('Insurance, page 1')).toBeOnTheScreen();
});

test('reports an intact document', async () => {
  await openDocument();

  expect(await screen.findByText('Unchanged since you saved it')).toBeOnTheScreen();
});

test.each([
  ['acceptance check 12: modified blob bytes', ({ phone }) => toggleBlobCorruption(phone)],
  ['a SHA-256 mismatch', changeStoredHash],
])('%s give "Possibly altered" on the page and for the document', async (name, tamper) => {
  await openDocument(tamper);

  expect(await screen.findAllByText('Possibly altered')).toHaveLength(2);
});

test('hides a page that fails its tag, even with integrity checks off', async () => {
  await openDocument(async ({ phone, dispatch }) => {
    await dispatch(updateSettings({ integrityOn: false }));
    await toggleBlobCorruption(phone);
  });

  expect(await screen.findByText(/so it can't be shown/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Insurance, page 1')).toBeNull();
});

test('lists the coming reminders', async () => {
  await openDocument();

  expect(screen.getAllByText(/9:00 AM/).map((element) => element.props.children)).toEqual([
    '13 Jan 2027, 9:00 AM',
    '19 Jan 2027, 9:00 AM',
  ]);
});

test('an edited expiry shows at once', async () => {
  await openDocument();

  await pressControl('Edit document');
  await pickDate('Expiry date', '2028-02-29');
  await pressControl('Save changes');

  expect(screen.getByText('29 Feb 2028')).toBeOnTheScreen();
});

test('an archived document can be restored from the earlier documents', async () => {
  await openDocument();
  await pressControl(/^Archive/);
  await pressControl('Back');

  await pressControl('Earlier documents (1)');
  await pressControl(/^Insurance/);
  await pressControl(/^Restore/);

  expect(screen.getByText('12 days left')).toBeOnTheScreen();
});

test('deleting removes its files', async () => {
  const { phone } = await openDocument();

  await pressControl('Delete document');
  await pressControl('Delete');

  expect(listFileUris(phone, 'documents/vault/blobs')).toEqual([]);
});

test.each([
  ['closing it', () => pressControl('Back')],
  ['a re-lock', (phone) => leaveApp(phone, 10_000)],
])("the original's temporary file is deleted on %s", async (name, closeOriginal) => {
  const { phone } = await openDocument();
  await pressControl(/View original/);
  expect(listFileUris(phone, 'cache')).toEqual([(await screen.findByTestId('pdf-view')).props.uri]);

  await closeOriginal(phone);

  expect(listFileUris(phone, 'cache')).toEqual([]);
});
