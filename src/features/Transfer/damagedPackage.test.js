import * as fc from 'fast-check';

import { buildPage } from '../../../test/factories';
import { launchApp, launchWithVehicle, listFileUris } from '../../../test/launchApp';
import { exportSalePackage, pickPackage, TASK_OPTIONS } from '../../../test/packages';
import { writePackage } from '../../services/Package/writePackage';
import { importVehicle } from './importVehicle';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 400 };
const HEADER_LENGTH = 34;

let seller;
let intactBytes;
let intactKey;
let buyer;
let deriveKeySpy;

beforeAll(async () => {
  const pages = ['a', 'b', 'c'].map((content) => buildPage(content.repeat(400)));
  seller = await launchWithVehicle({ documents: [{ pages }] });
  intactBytes = Buffer.from((await exportSalePackage(seller)).bytes);
  intactKey = await seller.phone.crypto.derivePbkdf2Key(
    '482913',
    intactBytes.subarray(10, 26),
    310_000,
  );
});

beforeEach(async () => {
  buyer = await launchApp();
  // Deriving the same key for each of hundreds of cases would take minutes.
  deriveKeySpy = jest.spyOn(buyer.phone.crypto, 'derivePbkdf2Key').mockResolvedValue(intactKey);
});

const readVaultFiles = () =>
  listFileUris(buyer.phone, 'documents/vault').map((uri) => [uri, buyer.phone.files.get(uri)]);

async function importBytes(bytes) {
  const contents = await pickPackage(buyer, { bytes, secret: '482913' });
  await buyer.dispatch(importVehicle(contents, '1234AB', TASK_OPTIONS));
}

async function expectRefusal(bytes) {
  const filesBefore = readVaultFiles();
  await expect(importBytes(bytes)).rejects.toMatchObject({
    code: expect.stringMatching(/^package_/),
  });
  expect(readVaultFiles()).toEqual(filesBefore);
}

function changeBytes(change) {
  const bytes = Buffer.from(intactBytes);
  change(bytes);
  return bytes;
}

function splitRecords() {
  const records = [];
  for (let offset = HEADER_LENGTH; records.length < 4; offset += records.at(-1).length) {
    records.push(intactBytes.subarray(offset, offset + 4 + intactBytes.readUInt32BE(offset)));
  }
  return records;
}

test('the intact package imports', async () => {
  await importBytes(intactBytes);

  expect(buyer.getRecords().documents[0].pages).toHaveLength(3);
});

test('any truncation is refused with the vault unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(intactBytes.length - 1), (length) =>
      expectRefusal(intactBytes.subarray(0, length)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('any changed byte is refused with the vault unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(intactBytes.length - 1),
      fc.integer({ min: 1, max: 255 }),
      (index, mask) =>
        expectRefusal(changeBytes((bytes) => bytes.writeUInt8(bytes[index] ^ mask, index))),
    ),
    PROPERTY_OPTIONS,
  );
});

test('any reordering of records is refused with the vault unchanged', async () => {
  const records = splitRecords();
  const orders = fc
    .shuffledSubarray([0, 1, 2, 3], { minLength: 4 })
    .filter((order) => order.join() !== '0,1,2,3');

  await fc.assert(
    fc.asyncProperty(orders, (order) =>
      expectRefusal(
        Buffer.concat([
          intactBytes.subarray(0, HEADER_LENGTH),
          ...order.map((index) => records[index]),
          intactBytes.subarray(-32),
        ]),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['a trailing byte', 'package_damaged', () => Buffer.concat([intactBytes, Buffer.of(0)])],
  [
    'an oversized iteration count',
    'package_damaged',
    () => changeBytes((bytes) => bytes.writeUInt32BE(2_000_001, 26)),
  ],
  [
    'an undersized iteration count',
    'package_damaged',
    () => changeBytes((bytes) => bytes.writeUInt32BE(309_999, 26)),
  ],
  [
    'an oversized record count',
    'package_damaged',
    () => changeBytes((bytes) => bytes.writeUInt32BE(0xffffffff, 30)),
  ],
  [
    'an oversized record length',
    'package_damaged',
    () => changeBytes((bytes) => bytes.writeUInt32BE(0xffffffff, 34)),
  ],
  [
    'a later format version',
    'package_newer_format',
    () => changeBytes((bytes) => bytes.writeUInt8(2, 8)),
  ],
  ['another file type', 'package_not_criss', () => Buffer.from('%PDF-1.7')],
  ['an empty file', 'package_not_criss', () => Buffer.alloc(0)],
])('%s is refused as %s before any key derivation', async (name, code, createBytes) => {
  await expect(importBytes(createBytes())).rejects.toMatchObject({ code });

  expect(deriveKeySpy).not.toHaveBeenCalled();
});

test.each([
  [
    'a file id that is a path',
    (document) => ({ ...document, pages: [{ ...document.pages[0], id: '../index-1-a' }] }),
  ],
  ['an impossible date', (document) => ({ ...document, expiryDate: '2027-02-31' })],
  ["another vehicle's document", (document) => ({ ...document, vehicleId: document.id })],
])('a manifest with %s is refused', async (name, changeDocument) => {
  const { vehicles, documents } = seller.getRecords();
  const document = changeDocument(documents[0]);
  const manifest = { createdAt: document.createdAt, vehicles, documents: [document] };
  const uri = 'file:///cache/invalid.criss';
  await writePackage(buyer.services, {
    uri,
    kind: 'transfer',
    secret: '482913',
    manifest,
    files: document.pages,
    readFile: () => Buffer.of(1),
  });

  await expectRefusal(buyer.phone.files.get(uri));
});
