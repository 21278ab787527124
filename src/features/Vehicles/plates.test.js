import { formatPlate, getPlateClass, normalizePlate } from './plates';

test.each([
  '1234AB',
  '1234 ab',
  '1234-AB',
  ' 1234\u00A0AB ',
  '1234–ab',
  '\u200E1234AB',
  '１２３４ＡＢ',
])('normalizes %j to 1234AB', (text) => {
  expect(normalizePlate(text)).toBe('1234AB');
});

test.each([
  ['1234AB', 'private'],
  ['1234A', 'private'],
  ['PA123B', 'passenger'],
  ['CA1234', 'commercial'],
  ['RR1234', 'rental'],
  ['123456', 'government'],
  ['IRIE', 'private'],
])('classifies %s as %s', (plate, expectedClass) => {
  expect(getPlateClass(plate)).toBe(expectedClass);
});

test.each([
  ['1234AB', '1234 AB'],
  ['PA123B', 'PA 123B'],
  ['123456', '12 3456'],
  ['IRIE', 'IRIE'],
])('formats %s as %s', (plate, expectedText) => {
  expect(formatPlate(plate)).toBe(expectedText);
});
