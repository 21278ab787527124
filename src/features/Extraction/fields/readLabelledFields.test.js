import { parseDocument } from '../text/parseDocument';
import { readLabelledFields } from './readLabelledFields';

const readFields = (text) => readLabelledFields(parseDocument(text), '2027-01-08');

test.each([
  ['beside their labels', 'Make: HONDA   Model: FIT   Colour: BLUE'],
  ['one space from their labels', 'Make HONDA Model FIT Colour BLUE'],
  ['in a second column', 'Make      HONDA\nModel     FIT\nColour    BLUE'],
  ['under a header row', 'Make     Model    Colour\nHONDA    FIT      BLUE'],
  [
    'under a header with an unknown column',
    'Make     Model    Trim Level    Colour\nHONDA    FIT      RS            BLUE',
  ],
  ['beside an unknown header', 'Model    Trim\nFIT      RS\nMake     Colour\nHONDA    BLUE'],
  ['under their labels in one column', 'Make\nHONDA\nModel\nFIT\nColour\nBLUE'],
  ['in a block after the labels', 'Make\nModel\nColour\nHONDA\nFIT\nBLUE'],
  ['under a combined label', 'Make / Model    Colour\nHONDA / FIT     BLUE'],
])('reads values %s', (_, text) => {
  expect(readFields(text)).toMatchObject({ make: 'HONDA', model: 'FIT', colour: 'BLUE' });
});

test('keeps values in their columns when a cell is empty', () => {
  const fields = readFields('Make     Model    Colour\nHONDA             BLUE');

  expect(fields).toMatchObject({ make: 'HONDA', model: null, colour: 'BLUE' });
});

test('splits a description into year, make and model', () => {
  const fields = readFields('Vehicle: 2019 Land Rover Discovery Sport');

  expect(fields).toMatchObject({ year: 2019, make: 'Land Rover', model: 'Discovery Sport' });
});

test.each([
  ['plate', 'Reg. Plate No. 1234-ab', '1234AB'],
  ['plate', 'Licence Plate: PA 123B', 'PA123B'],
  ['plate', 'Plate # 1234 TO', '1234TO'],
  ['plate', 'Plate No. 1234 DT', '1234DT'],
  ['plate', 'Plate No. 1130 AM', '1130AM'],
  ['plate', 'Plate No. 1234 HR', '1234HR'],
  ['plate', 'Plate No. l2O4AB', '1204AB'],
  ['plate', 'Registration No. 1234AB TOYOTA', '1234AB'],
  ['plate', 'Company Registration No. 000001', null],
  ['plate', 'Registration No. TBA', null],
  ['chassisNo', 'Chassis No. NZE161 - 0000001', 'NZE161-0000001'],
  ['chassisNo', 'VIN: 1HGCV1F3OLAOOOOO1', '1HGCV1F30LA000001'],
  ['chassisNo', 'Chassis No.:   Engine No.: 1NZ-0000001', null],
  ['chassisNo', 'Engine No. / Chassis No.: 1NZ0000001 / NZE161-0000001', null],
  ['mvId', 'Motor Vehicle ID: OOOO0001O1', '0000000101'],
  ['mvId', 'M.V.I.D. 0000000101', '0000000101'],
  ['certificateNo', 'Certificate Number: MC-000123/26.', 'MC-000123/26'],
  ['certificateNo', 'Cert. # CF 000123', 'CF 000123'],
  ['certificateNo', 'CERTIFICATE OF FITNESS      No. F0000001', 'F0000001'],
  ['certificateNo', 'Policy No. P-0009', null],
  ['make', 'Make T0Y0TA', 'TOYOTA'],
  ['make', 'Make: ZHONGTONG', 'ZHONGTONG'],
  ['make', 'How to make a claim', null],
  ['model', 'Model: CR-V', 'CR-V'],
  ['model', 'Model: C CLASS', 'C CLASS'],
  ['model', 'Model: MODEL 3', 'MODEL 3'],
  ['model', 'Model: N/A', null],
  ['year', 'Year of Manufacture 2O15', 2015],
  ['year', 'Year 2031', null],
  ['colour', 'Color: Dark Grey', 'Dark Grey'],
])('reads the %s of "%s" as %s', (field, text, expected) => {
  expect(readFields(text)[field]).toBe(expected);
});
