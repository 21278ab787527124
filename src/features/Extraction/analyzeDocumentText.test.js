import * as fc from 'fast-check';
import moment from 'moment';

import { loadLayouts } from '../../../bench/extraction/loadLayouts';
import { analyzeDocumentText } from './analyzeDocumentText';

const TODAY = '2027-01-08';
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

describe('alternativeDates', () => {
  test('offers the month-first reading of an ambiguous date', () => {
    const { fields, alternativeDates } = analyzeDocumentText('Expiry Date 03/04/2027', TODAY);

    expect([fields.expiryDate, alternativeDates.expiryDate]).toEqual(['2027-04-03', '2027-03-04']);
  });

  test('offers the day-first reading when the order is inferred from the country', () => {
    const { fields, alternativeDates } = analyzeDocumentText(
      'NAIC 00000\nExpires 03/04/2027',
      TODAY,
    );

    expect([fields.expiryDate, alternativeDates.expiryDate]).toEqual(['2027-03-04', '2027-04-03']);
  });

  test('offers the other reading of the issue date', () => {
    const { alternativeDates } = analyzeDocumentText('Issue Date 03/04/2026', TODAY);

    expect(alternativeDates).toEqual({ issueDate: '2026-03-04', expiryDate: null });
  });

  test.each([
    ['the day exceeds 12', 'Expiry Date 13/04/2027'],
    ['the day equals the month', 'Expiry Date 04/04/2027'],
    ['the month is named', 'Expiry Date 3 April 2027'],
    ['the year is first', 'Expiry Date 2027/04/03'],
    ['another date proves the order', 'Printed 28/03/2026\nExpiry Date 03/04/2027'],
    ['a legend gives the order', 'Expiry Date (DD/MM/YYYY) 03/04/2027'],
    ['the other order ends before it starts', 'Effective 10/01/2027  Expires 08/02/2027'],
  ])('offers nothing when %s', (_, text) => {
    expect(analyzeDocumentText(text, TODAY)).toMatchObject({
      fields: { expiryDate: expect.any(String) },
      alternativeDates: { issueDate: null, expiryDate: null },
    });
  });
});

describe('properties', () => {
  const fragments = loadLayouts().flatMap(({ text }) => text.split(/\n| {2,}/));
  const numericDate = fc
    .tuple(fc.nat(40), fc.nat(40), fc.integer({ min: 1990, max: 2060 }))
    .map((parts) => `Expires ${parts.join('/')}`);
  const fragment = fc.oneof(
    fc.constantFrom(...fragments),
    numericDate,
    fc.string({ maxLength: 4 }),
  );
  const documentText = fc
    .array(fc.tuple(fragment, fc.constantFrom('', ' ', '    ', '\n', '\n\n')), {
      maxLength: 15,
      size: 'max',
    })
    .map((parts) => parts.flat().join(''));
  const anyText = fc.oneof(documentText, fc.string({ unit: 'binary', size: 'medium' }));

  test('returns 12 defined fields for any text', () => {
    const property = fc.property(anyText, (text) => {
      const values = Object.values(analyzeDocumentText(text, TODAY).fields);

      expect(values.filter((value) => value !== undefined && value !== '')).toHaveLength(12);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns only dates that exist', () => {
    const property = fc.property(documentText, (text) => {
      const { fields, alternativeDates } = analyzeDocumentText(text, TODAY);
      const dates = [
        fields.issueDate,
        fields.expiryDate,
        ...Object.values(alternativeDates),
      ].filter(Boolean);

      expect(dates.map((date) => new Date(date).toISOString().slice(0, 10))).toEqual(dates);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never returns an expiry before the issue date', () => {
    const property = fc.property(documentText, (text) => {
      const { issueDate, expiryDate } = analyzeDocumentText(text, TODAY).fields;

      expect(issueDate !== null && expiryDate !== null && expiryDate < issueDate).toBe(false);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  const day = fc.nat(3650).map((offset) => moment.utc('2022-01-01').add(offset, 'days'));

  test('reads any day in any common spelling', () => {
    const format = fc.constantFrom(
      ...[
        'YYYY-MM-DD',
        'YYYY/M/D',
        'YYYYMMDD',
        'YYYY/MMM/DD',
        'DD/MM/YYYY',
        'D/M/YY',
        'DD.MM.YYYY',
      ],
      ...['D MMMM YYYY', 'DD-MMM-YY', 'DDMMMYYYY', 'Do [day of] MMMM, YYYY', 'ddd, MMM. Do, YYYY'],
    );
    const property = fc.property(day, format, (date, spelling) => {
      const { fields } = analyzeDocumentText(`Expiry Date: ${date.format(spelling)}`, TODAY);

      expect(fields.expiryDate).toBe(date.format('YYYY-MM-DD'));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads any month without a day as its last day', () => {
    const format = fc.constantFrom('YYYY/MMM', 'MMMM YYYY', 'MMM-YY', 'MM/YYYY', 'YYYY-MM');
    const property = fc.property(day, format, (date, spelling) => {
      const { fields } = analyzeDocumentText(`Expiry Date: ${date.format(spelling)}`, TODAY);

      expect(fields.expiryDate).toBe(`${date.format('YYYY-MM')}-${date.daysInMonth()}`);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
