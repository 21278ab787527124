import { FAKE_DEVICE_TOKEN } from '../../../dev/fakePush';
import { deleteVaultKey, toggleBlobCorruption } from '../../../dev/vaultFaults';
import { buildOriginal, buildPage, buildVehicle } from '../../../test/factories';
import {
  launchApp,
  launchWithVehicle,
  listFileUris,
  seedLicence,
  seedPass,
  seedVehicle,
} from '../../../test/launchApp';
import { exportBackup, pickPackage, readAllFiles, TASK_OPTIONS } from '../../../test/packages';
import { deleteDocument } from '../Documents/documentThunks';
import { revokePass } from '../Passes/passThunks';
import { sendPendingRequests } from '../Requests/pendingRequests';
import { editVehicle } from '../Vehicles/saveVehicle';
import {
  confirmBackupSaved,
  createBackup,
  dismissBackupSuggestion,
  selectIsBackupSuggested,
} from './backupThunks';
import { restoreBackup } from './restoreBackup';
import { recoveryCodeSchema } from './secrets';

async function launchOwner(passOverrides) {
  const app = await launchWithVehicle({
    documents: [
      { pages: [buildPage('1'), buildPage('2')], original: buildOriginal({ password: 'pdf' }) },
    ],
  });
  await seedLicence(app, { alertsOn: true });
  return { ...app, pass: await seedPass(app, passOverrides) };
}

async function restoreInto(app, backup) {
  await app.dispatch(restoreBackup(await pickPackage(app, backup), TASK_OPTIONS));
  return app;
}

async function restoreOnNewPhone(owner) {
  const backup = await exportBackup(owner);
  return restoreInto(await launchApp(), backup);
}

function getUserRecords(app) {
  const { papersRevision, backup, ...records } = app.getRecords();
  return records;
}

describe('after the key is lost', () => {
  async function loseKey() {
    const owner = await launchOwner();
    const expected = { records: getUserRecords(owner), files: await readAllFiles(owner) };
    const backup = await exportBackup(owner);
    await deleteVaultKey(owner.phone);
    return { app: await launchApp(owner.phone), backup, expected };
  }

  test('a restore brings back every record and page', async () => {
    const { app, backup, expected } = await loseKey();

    await restoreInto(app, backup);

    const reopenedApp = await launchApp(app.phone);
    expect({
      records: getUserRecords(reopenedApp),
      files: await readAllFiles(reopenedApp),
    }).toEqual(expected);
  });

  test('a damaged backup creates no new key', async () => {
    const { app, backup } = await loseKey();
    backup.bytes[backup.bytes.length - 40] ^= 1;

    await expect(restoreInto(app, backup)).rejects.toMatchObject({ code: 'package_damaged' });

    expect(await app.phone.keyStore.readKey('criss.vault')).toBeNull();
  });
});

describe('restoring into a garage', () => {
  test('keeps local edits and additions', async () => {
    const owner = await launchOwner();
    const backup = await exportBackup(owner);
    await owner.dispatch(editVehicle(owner.vehicleId, buildVehicle({ colour: 'Red' })));
    await seedVehicle(owner, { plate: '5678CD' });
    const expectedRecords = getUserRecords(owner);

    expect(getUserRecords(await restoreInto(owner, backup))).toEqual(expectedRecords);
  });

  test('brings back a deleted document', async () => {
    const owner = await launchOwner();
    const { documents } = owner.getRecords();
    const backup = await exportBackup(owner);
    await owner.dispatch(deleteDocument(documents[0].id));

    expect((await restoreInto(owner, backup)).getRecords().documents).toEqual(documents);
  });

  test('joins documents and passes to the vehicle that has their plate', async () => {
    const backup = await exportBackup(await launchOwner());

    const { getRecords, vehicleId } = await restoreInto(await launchWithVehicle(), backup);

    expect(getRecords()).toMatchObject({
      vehicles: [{ id: vehicleId }],
      documents: [{ vehicleId }],
      passes: [{ vehicleId }],
    });
  });
});

describe('on a new phone', () => {
  test('a restored pass can be revoked', async () => {
    const owner = await launchOwner();
    const { phone, dispatch } = await restoreOnNewPhone(owner);

    await dispatch(revokePass(owner.pass.id));
    await dispatch(sendPendingRequests());

    expect(phone.server.listRequests('DELETE /passes/pass-1')[0].headers.authorization).toBe(
      'Bearer owner-secret',
    );
  });

  test('a revocation that the old phone may not have sent is queued again', async () => {
    const { getState } = await restoreOnNewPhone(
      await launchOwner({ revokedAt: '2027-01-08T17:00:00.000Z' }),
    );

    expect(getState().pendingRequestIds).toContain('revoke-pass-1');
  });

  test("the old phone's alerts are turned off", async () => {
    const backup = await exportBackup(await launchOwner());
    const app = await launchApp();
    jest.spyOn(app.services.pushService, 'register').mockResolvedValue('new-token');

    await restoreInto(app, backup);
    await app.dispatch(sendPendingRequests());

    const states = app.phone.server
      .listRequests('PUT /alerts')
      .map(({ headers, body }) => [headers.authorization, body.alertsOn]);
    expect(Object.fromEntries(states)).toEqual({
      'Bearer new-token': true,
      [`Bearer ${FAKE_DEVICE_TOKEN}`]: false,
    });
  });
});

describe('creating a backup', () => {
  test('reuses the recovery code', async () => {
    const owner = await launchOwner();

    expect((await exportBackup(owner)).secret).toBe((await exportBackup(owner)).secret);
  });

  test('checks free space first', async () => {
    const owner = await launchOwner();
    owner.phone.fileSystem.getFreeByteCount = async () => 100;

    await expect(exportBackup(owner)).rejects.toMatchObject({ code: 'storage_full' });
  });

  test('deletes a file that does not read back', async () => {
    const owner = await launchOwner();
    const { appendFile } = owner.phone.fileSystem;
    owner.phone.fileSystem.appendFile = (uri, bytes) =>
      appendFile(uri, bytes.length === 45 ? Buffer.alloc(45) : bytes);

    await expect(exportBackup(owner)).rejects.toMatchObject({ code: 'package_damaged' });

    expect(listFileUris(owner.phone, 'cache')).toEqual([]);
  });

  test('names a document that cannot be read', async () => {
    const owner = await launchOwner();
    await toggleBlobCorruption(owner.phone);

    await expect(exportBackup(owner)).rejects.toMatchObject({
      code: 'document_unreadable',
      details: { name: 'insurance', plate: '1234 AB' },
    });
  });
});

describe('the backup suggestion', () => {
  test('stays until the user confirms that the backup is saved', async () => {
    const { dispatch, getState } = await launchOwner();

    const backup = await dispatch(createBackup(TASK_OPTIONS));
    expect(selectIsBackupSuggested(getState())).toBe(true);
    await dispatch(confirmBackupSaved(backup));

    expect(selectIsBackupSuggested(getState())).toBe(false);
  });

  test('returns after a dismissal once papers change', async () => {
    const owner = await launchOwner();

    await owner.dispatch(dismissBackupSuggestion());
    expect(selectIsBackupSuggested(owner.getState())).toBe(false);
    await seedVehicle(owner, { plate: '5678CD' });

    expect(selectIsBackupSuggested(owner.getState())).toBe(true);
  });
});

test.each([
  '0123 4567 89AB CDEF GHJK MNPQ',
  ' 0123-4567-89ab-cdef\nghjk-mnpq ',
  'Ol23456789ABCDEFGHJKMNPQ',
])('accepts the recovery code %j', (typedCode) => {
  expect(recoveryCodeSchema.parse(typedCode)).toBe('0123456789ABCDEFGHJKMNPQ');
});
