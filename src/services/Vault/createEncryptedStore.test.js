import { corruptFile } from '../../../dev/vaultFaults';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildDocument, buildVehicle } from '../../../test/factories';
import { launchWithVehicle, listFileUris, seedLicence, seedPass } from '../../../test/launchApp';
import { syncReminders } from '../../features/Reminders/syncReminders';
import { syncWidgets } from '../../features/Widgets/widgetThunks';
import { createCipher } from './createCipher';
import { createVault } from './createVault';

const addPlate = (plate) => (records) => ({
  ...records,
  vehicles: [...records.vehicles, { plate }],
});
const listIndexUris = (phone) =>
  listFileUris(phone, 'documents/vault').filter((uri) => uri.includes('/index-'));
const createStoredPhone = async () =>
  (await launchWithVehicle({ documents: [buildDocument()] })).phone;

test.each([
  '1234AB',
  '1234 AB',
  'NZE161',
  'specimen page',
  '123456789',
  'owner-secret',
  'Sample Renter',
])('neither a stored file nor AsyncStorage contains %j', async (secret) => {
  const app = await launchWithVehicle({ ...buildVehicle(), documents: [{}] });
  await seedLicence(app, { alertsOn: true });
  await seedPass(app);
  await app.dispatch(syncReminders());
  await app.dispatch(syncWidgets());

  const storedText =
    Buffer.concat([...app.phone.files.values()]).toString('latin1') +
    JSON.stringify(await app.phone.preferences.readSettings());

  expect(storedText).not.toContain(secret);
});

test('opens from the second index copy when the first is corrupt', async () => {
  const phone = await createStoredPhone();
  await corruptFile(phone.fileSystem, listIndexUris(phone)[0]);

  expect((await createVault(phone).openStore()).vehicles).toMatchObject([{ plate: '1234AB' }]);
});

test('reports a damaged vault and changes no file when every index copy is corrupt', async () => {
  const phone = await createStoredPhone();
  for (const uri of listIndexUris(phone)) await corruptFile(phone.fileSystem, uri);
  const filesBefore = new Map(phone.files);

  await expect(createVault(phone).openStore()).rejects.toMatchObject({ code: 'vault_damaged' });
  expect(phone.files).toEqual(filesBefore);
});

test('keeps the older generation that it fell back to when a later change fails', async () => {
  const phone = await createStoredPhone();
  phone.files.set('file:///documents/vault/index-99-a', Buffer.alloc(0));
  phone.files.set('file:///documents/vault/dirty', Buffer.alloc(1));
  const vault = createVault(phone);
  await vault.openStore();

  await expect(vault.updateRecords(() => Promise.reject(new Error('failed')))).rejects.toThrow(
    'failed',
  );

  expect((await createVault(phone).openStore()).vehicles).toMatchObject([{ plate: '1234AB' }]);
});

test('reports a damaged vault when blobs remain without an index', async () => {
  const phone = await createStoredPhone();
  listIndexUris(phone).forEach((uri) => phone.files.delete(uri));

  await expect(createVault(phone).openStore()).rejects.toMatchObject({ code: 'vault_damaged' });
});

test('creates no key over existing files', async () => {
  const phone = await createStoredPhone();
  await phone.keyStore.deleteKey('criss.vault');

  await expect(createVault(phone).openStore()).rejects.toMatchObject({ code: 'vault_key_lost' });
  expect(await phone.keyStore.readKey('criss.vault')).toBeNull();
});

test('writes nothing when the key store does not keep a new key', async () => {
  const phone = createTestAdapters();
  phone.keyStore.writeKey = async () => {};

  await expect(createVault(phone).openStore()).rejects.toThrow('did not persist');
  expect(phone.files.size).toBe(0);
});

test('refuses an index of a newer format', async () => {
  const phone = await createStoredPhone();
  const key = Buffer.from(await phone.keyStore.readKey('criss.vault'), 'hex');
  const index = await createCipher(phone).encryptBytes(
    key,
    Buffer.from('{"formatVersion":2}'),
    Buffer.from('index-99'),
  );
  phone.files.set('file:///documents/vault/index-99-a', index);

  await expect(createVault(phone).openStore()).rejects.toMatchObject({
    code: 'vault_newer_format',
  });
});

test('refuses a blob that was copied over another', async () => {
  const { phone, services } = await launchWithVehicle({ documents: [{}, { type: 'fitness' }] });
  const [firstUri, secondUri] = listFileUris(phone, 'documents/vault/blobs');
  phone.files.set(firstUri, phone.files.get(secondUri));

  await expect(services.vault.readFile(firstUri.split('/').at(-1))).rejects.toMatchObject({
    code: 'decryption_failed',
  });
});

test('applies concurrent changes in order', async () => {
  const vault = createVault(createTestAdapters());
  await vault.openStore();

  const results = await Promise.all(
    ['A', 'B', 'C'].map((plate) => vault.updateRecords(addPlate(plate))),
  );

  expect(results.at(-1).vehicles).toEqual([{ plate: 'A' }, { plate: 'B' }, { plate: 'C' }]);
});

test('holds a change while locked, and applies it after unlock', async () => {
  const vault = createVault(createTestAdapters());
  await vault.openStore();
  vault.lockStore();
  const change = jest.fn(addPlate('A'));

  const pendingUpdate = vault.updateRecords(change);
  await new Promise(setImmediate);
  expect(change).not.toHaveBeenCalled();
  await vault.openStore();

  expect((await pendingUpdate).vehicles).toEqual([{ plate: 'A' }]);
});

test('finishes an interrupted erase at the next open', async () => {
  const phone = await createStoredPhone();
  jest.spyOn(phone.keyStore, 'deleteKey').mockRejectedValueOnce(new Error('killed'));
  await expect(createVault(phone).eraseStore()).rejects.toThrow('killed');

  await createVault(phone).openStore();

  expect([...phone.files.keys()].filter((uri) => uri.includes('blobs'))).toEqual([]);
});
