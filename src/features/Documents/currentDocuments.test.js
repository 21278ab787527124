import { buildDocument } from '../../../test/factories';
import { listEarlierDocuments, listPapers, listReplaceableDocuments } from './currentDocuments';
import { createOfficerView } from './officerView';

const NOW = new Date('2027-01-08T12:00:00-05:00');
const POLICY = buildDocument({ id: 'policy', issueDate: '2026-01-14', expiryDate: '2027-01-13' });
const LAST_YEAR = buildDocument({ id: 'last-year', expiryDate: '2026-01-13' });
const buildRenewal = (issueDate) =>
  buildDocument({ id: 'renewal', issueDate, expiryDate: '2028-01-13' });
const buildPermit = (overrides) =>
  buildDocument({ id: 'permit', type: 'other', title: 'Permit', ...overrides });
const getInsurance = (...documents) =>
  listPapers(documents, NOW).find(({ type }) => type === 'insurance');

describe('listPapers', () => {
  test('makes the started document with the latest expiry current', () => {
    expect(getInsurance(POLICY, LAST_YEAR).current.id).toBe('policy');
  });

  test('reports a type as missing when its only document is archived', () => {
    expect(getInsurance({ ...POLICY, archivedAt: '2027-01-01T00:00:00Z' }).status).toBe('missing');
  });

  test('lists a renewal that has not started as upcoming', () => {
    expect(getInsurance(POLICY, buildRenewal('2027-01-14'))).toMatchObject({
      current: { id: 'policy' },
      upcoming: [{ id: 'renewal' }],
    });
  });

  test('follows a renewal that leaves no gap', () => {
    expect(getInsurance(POLICY, buildRenewal('2027-01-14')).status).toBe('valid');
  });

  test('does not follow a renewal that leaves a day uncovered', () => {
    expect(getInsurance(POLICY, buildRenewal('2027-01-15')).status).toBe('urgent');
  });

  test('does not follow a next-day renewal of cover that ends at noon', () => {
    expect(
      getInsurance({ ...POLICY, expiryTime: '12:00' }, buildRenewal('2027-01-14')).status,
    ).toBe('urgent');
  });

  test('makes every unarchived other document current', () => {
    const papers = listPapers([buildPermit(), buildPermit({ id: 'second' })], NOW);

    expect(papers.filter(({ type }) => type === 'other')).toHaveLength(2);
  });
});

test('listEarlierDocuments returns only superseded documents', () => {
  expect(listEarlierDocuments([POLICY, LAST_YEAR, buildRenewal('2027-01-14')], NOW)).toEqual([
    LAST_YEAR,
  ]);
});

describe('listReplaceableDocuments', () => {
  test('offers the unexpired document of the same type', () => {
    expect(
      listReplaceableDocuments([POLICY, LAST_YEAR], buildRenewal('2027-01-08'), { now: NOW }),
    ).toEqual([POLICY]);
  });

  test('offers nothing for a renewal that has not started', () => {
    expect(
      listReplaceableDocuments([POLICY], buildRenewal('2027-01-09'), {
        now: NOW,
        renewedId: 'policy',
      }),
    ).toEqual([]);
  });

  test('offers an other document only through its Renew action', () => {
    const documents = [buildPermit(), buildPermit({ id: 'unrelated' })];

    expect(
      listReplaceableDocuments(documents, buildPermit(), { now: NOW, renewedId: 'permit' }),
    ).toEqual([documents[0]]);
  });
});

describe('createOfficerView', () => {
  test('is not valid without a document', () => {
    expect(createOfficerView([], NOW).verdict).toBe('empty');
  });

  test('ignores an expired earlier document', () => {
    expect(createOfficerView([POLICY, LAST_YEAR], NOW).verdict).toBe('valid');
  });

  test('is expired between a lapsed document and its upcoming renewal', () => {
    expect(createOfficerView([LAST_YEAR, buildRenewal('2027-01-14')], NOW).verdict).toBe('expired');
  });

  test('leaves out a document that is switched off', () => {
    expect(
      createOfficerView([POLICY, buildPermit({ isShownToOfficer: false })], NOW).documents,
    ).toEqual([POLICY]);
  });
});
