import { buildDocument, buildPage } from '../../../test/factories';
import { launchWithVehicle, seedPass } from '../../../test/launchApp';
import { TASK_OPTIONS } from '../../../test/packages';
import { addDocument } from '../Documents/documentThunks';
import { getPassDefaults, listDocumentsExpiringBefore } from './passDefaults';
import { createPassSchema } from './passSchema';
import { createPass } from './passThunks';

const NOW = new Date('2027-01-08T12:00:00-05:00');
const parsePass = (overrides) =>
  createPassSchema(() => NOW).safeParse({
    vehicleId: 'v',
    renterName: 'Sample Renter',
    documentIds: ['d'],
    endDate: '2027-01-09',
    endTime: '17:00',
    ...overrides,
  });

test.each([
  ['2027-01-08', '12:59', false],
  ['2027-01-08', '13:00', true],
  ['2027-04-08', '12:00', true],
  ['2027-04-08', '12:01', false],
])('an end of %s %s is accepted: %s', (endDate, endTime, isAccepted) => {
  expect(parsePass({ endDate, endTime }).success).toBe(isAccepted);
});

test('the end is in Jamaica time', () => {
  expect(parsePass().data.expiresAt).toBe('2027-01-09T22:00:00.000Z');
});

test('a pass needs a document', () => {
  expect(parsePass({ documentIds: [] }).error.issues[0].message).toBe(
    'validation.documentRequired',
  );
});

test('more than 40 pages are refused before any work', async () => {
  const pages = Array.from({ length: 21 }, () => buildPage());
  const { dispatch, getRecords, vehicleId } = await launchWithVehicle({
    documents: [{ pages }, { type: 'fitness', pages }],
  });
  const documentIds = getRecords().documents.map(({ id }) => id);

  await expect(
    dispatch(createPass({ vehicleId, documentIds }, TASK_OPTIONS)),
  ).rejects.toMatchObject({ code: 'pass_too_many_pages' });
});

test('a reissue selects the current version of each paper that was shared', async () => {
  const app = await launchWithVehicle({ documents: [{}, { type: 'fitness' }] });
  const { vehicleId } = app;
  const oldPolicyId = app.getRecords().documents[0].id;
  const pass = await seedPass(app, { documentIds: [oldPolicyId] });
  await app.dispatch(addDocument(buildDocument({ vehicleId }), [oldPolicyId]));

  expect(getPassDefaults(app.getState(), { vehicleId, reissuedPassId: pass.id })).toEqual({
    vehicleId,
    renterName: 'Sample Renter',
    documentIds: [app.getRecords().documents[2].id],
    endDate: '2027-01-16',
    endTime: '17:00',
  });
});

describe('listDocumentsExpiringBefore', () => {
  const policy = buildDocument({ expiryDate: '2027-01-13' });
  const endsAt = new Date('2027-01-20T17:00:00-05:00');

  test('returns a document that expires before the pass ends', () => {
    expect(listDocumentsExpiringBefore([policy], endsAt, NOW)).toEqual([policy]);
  });

  test('returns nothing when its renewal is shared too', () => {
    expect(
      listDocumentsExpiringBefore(
        [policy, buildDocument({ issueDate: '2027-01-14' })],
        endsAt,
        NOW,
      ),
    ).toEqual([]);
  });
});
