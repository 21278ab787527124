import { buildOriginal, buildPage } from '../../../test/factories';
import {
  launchApp,
  launchWithVehicle,
  seedLicence,
  seedPass,
  seedVehicle,
} from '../../../test/launchApp';
import { exportSalePackage, pickPackage, readAllFiles, TASK_OPTIONS } from '../../../test/packages';
import { importVehicle, proposeUniquePlate } from './importVehicle';

const launchSeller = () =>
  launchWithVehicle({
    documents: [
      { type: 'fitness', pages: [buildPage('1'), buildPage('2')], original: buildOriginal() },
      {},
    ],
  });

async function sellVehicle() {
  const seller = await launchSeller();
  const salePackage = await exportSalePackage(seller);
  const buyer = await launchApp();
  await buyer.dispatch(
    importVehicle(await pickPackage(buyer, salePackage), '1234AB', TASK_OPTIONS),
  );
  return { seller, buyer };
}

test("the buyer's files are identical to the seller's", async () => {
  const { seller, buyer } = await sellVehicle();

  expect(await readAllFiles(buyer)).toEqual(await readAllFiles(seller));
});

test('an import shares no id with the seller', async () => {
  const { seller, buyer } = await sellVehicle();
  const listIds = (app) => JSON.stringify(app.getRecords()).match(/[\da-f]{8}-[\da-f-]{27}/g);

  expect(listIds(buyer).filter((id) => listIds(seller).includes(id))).toEqual([]);
});

test('a package holds only its vehicle and the chosen documents', async () => {
  const seller = await launchSeller();
  await seedVehicle(seller, { plate: '5678CD', documents: [{}] });
  await seedLicence(seller);
  await seedPass(seller);
  const { vehicles, documents } = seller.getRecords();
  const encryptSpy = jest.spyOn(seller.services.cipher, 'encryptBytes');

  await exportSalePackage(seller, [documents[0].id]);

  const [, manifestBytes] = encryptSpy.mock.calls[0];
  expect(JSON.parse(manifestBytes)).toEqual({
    createdAt: '2027-01-08T17:00:00.000Z',
    vehicles: [vehicles[0]],
    documents: [documents[0]],
  });
});

test.each([
  ['a password', { password: 'seller-secret' }],
  ['a page that was removed', { hasRemovedPages: true }],
])('an original PDF with %s stays with the seller', async (name, overrides) => {
  const seller = await launchWithVehicle({ documents: [{ original: buildOriginal(overrides) }] });

  const { manifest } = await pickPackage(seller, await exportSalePackage(seller));

  expect(manifest.documents[0].original).toBeNull();
});

test.each([
  ['1234AB', [], '1234AB'],
  ['1234AB', ['1234AB', '1234AB2'], '1234AB3'],
  ['12345678', ['12345678'], '12345672'],
])('for %s beside %j, proposes %s', (plate, takenPlates, expectedPlate) => {
  expect(proposeUniquePlate(plate, takenPlates)).toBe(expectedPlate);
});

describe('after five wrong PINs and a restart', () => {
  async function retryAfter(durationMs) {
    const app = await launchSeller();
    const salePackage = await exportSalePackage(app);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expect(pickPackage(app, { ...salePackage, secret: '000000' })).rejects.toMatchObject({
        code: 'transfer_wrong_secret',
      });
    }
    app.phone.clock.advanceTime(durationMs);
    return pickPackage(await launchApp(app.phone), salePackage);
  }

  test('the right PIN is refused within five minutes', async () => {
    await expect(retryAfter(299_000)).rejects.toMatchObject({ code: 'pin_locked_out' });
  });

  test('the right PIN is accepted after five minutes', async () => {
    expect((await retryAfter(300_000)).kind).toBe('transfer');
  });
});
