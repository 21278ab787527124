import { launchWithVehicle, listFileUris, seedLicence } from '../../test/launchApp';
import { syncReminders } from '../features/Reminders/syncReminders';
import { syncWidgets } from '../features/Widgets/widgetThunks';
import { eraseVault } from './eraseVault';

async function launchAndErase(authenticationResult = 'success') {
  const app = await launchWithVehicle({ documents: [{}] });
  await seedLicence(app, { alertsOn: true });
  await app.dispatch(syncReminders());
  await app.dispatch(syncWidgets());
  app.phone.files.set('file:///cache/Camera/photo.jpg', Buffer.of(1));
  app.phone.authentication.state.result = authenticationResult;
  await Promise.allSettled([app.dispatch(eraseVault())]);
  return app;
}

test('deletes every file outside the background store', async () => {
  const { phone } = await launchAndErase();

  expect([...phone.files.keys()]).toEqual(listFileUris(phone, 'documents/background'));
});

test('deletes the key', async () => {
  const { phone } = await launchAndErase();

  expect(await phone.keyStore.readKey('criss.vault')).toBeNull();
});

test('leaves no plate or device token in the background store', async () => {
  const { services } = await launchAndErase();

  expect(await services.backgroundStore.readRecords()).toMatchObject({
    reminders: null,
    deviceToken: null,
    widgetTimeline: [{ content: { rows: [] } }],
  });
});

test('cancels every notification', async () => {
  const { phone } = await launchAndErase();

  expect(phone.notifications.state.pending).toEqual([]);
});

test('clears the widgets', async () => {
  const { phone } = await launchAndErase();

  expect(phone.widgets.timeline).toMatchObject([{ content: { rows: [] } }]);
});

test("erases nothing when the phone's unlock fails", async () => {
  const { phone } = await launchAndErase('failed');

  expect(listFileUris(phone, 'documents/vault/blobs')).toHaveLength(1);
});
