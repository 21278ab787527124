import { LAYOUTS_TODAY, loadLayouts } from '../../../bench/extraction/loadLayouts';
import samples from '../../../dev/samples/extraction-cases.json';
import { extractDocumentFields } from './extractDocumentFields';

const layouts = loadLayouts();

test('reads the expiry of a card printed "Expires 2025-11-30"', () => {
  expect(extractDocumentFields('Expires 2025-11-30', '2027-01-08').expiryDate).toBe('2025-11-30');
});

test('returns null for every field of an empty text', () => {
  expect(extractDocumentFields('', '2027-01-08')).toStrictEqual({
    type: null,
    certificateNo: null,
    issueDate: null,
    expiryDate: null,
    expiryTime: null,
    plate: null,
    chassisNo: null,
    mvId: null,
    make: null,
    model: null,
    year: null,
    colour: null,
  });
});

test.each(samples.cases)('reads the sample: $name', ({ text, expected }) => {
  expect(extractDocumentFields(text, samples.today)).toMatchObject(expected);
});

test.each(layouts)('reads the layout: $group, $name', ({ text, expected }) => {
  expect(extractDocumentFields(text, LAYOUTS_TODAY)).toMatchObject(expected);
});

test.each([
  ['Windows line endings', (text) => text.replace(/\n/g, '\r\n')],
  ['empty lines', (text) => text.replace(/\n/g, '\n\n')],
  ['non-breaking spaces', (text) => text.replace(/ /g, '\u00a0')],
  ['en dashes', (text) => text.replace(/-/g, '\u2013')],
  ['capital letters', (text) => text.toUpperCase()],
])('reads the same expiry dates with %s', (_, transform) => {
  const expiryDates = layouts.map(({ name, text }) => [
    name,
    extractDocumentFields(transform(text), LAYOUTS_TODAY).expiryDate,
  ]);

  expect(expiryDates).toEqual(layouts.map(({ name, expected }) => [name, expected.expiryDate]));
});
