import * as fc from 'fast-check';

import specimens from '../../../bench/extraction/specimenItems.json';
import { extractDocumentFields } from './extractDocumentFields';
import { rebuildRows } from './rebuildRows';

const createItem = (text, left, top, width = text.length * 10, height = 20) => ({
  text,
  frame: { left, top, width, height },
});

/** Returns `item` as ML Kit reports it after `transform` moves each point of the page. */
function transformItem({ text, frame: { left, top, width, height } }, transform) {
  const [right, bottom] = [left + width, top + height];
  const cornerPoints = [
    transform(left, top),
    transform(right, top),
    transform(right, bottom),
    transform(left, bottom),
  ];
  const [xs, ys] = [cornerPoints.map(({ x }) => x), cornerPoints.map(({ y }) => y)];
  const [minX, minY] = [Math.min(...xs), Math.min(...ys)];
  return {
    ...createItem(text, minX, minY, Math.max(...xs) - minX, Math.max(...ys) - minY),
    cornerPoints,
  };
}

const createRotation = (degrees) => (x, y) => {
  const angle = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
};

const splitCells = (text) => text.split('\n').map((row) => row.trim().split(/ {2,}/));

const FORM_CELLS = [
  ['Chassis No.', 'Engine No.'],
  ['NZE161 0000001', '1NZ 0000001'],
  ['Issue Date', 'Expiry Date'],
  ['15 Sep 2026', '14 Sep 2027'],
];
const formLines = FORM_CELLS.flatMap((cells, rowIndex) =>
  cells.map((text, columnIndex) => createItem(text, columnIndex * 600, rowIndex * 32)),
);
const formWords = formLines.flatMap(({ text, frame }) =>
  [...text.matchAll(/\S+/g)].map((match) =>
    createItem(match[0], frame.left + match.index * 10, frame.top),
  ),
);

test('returns an empty string for a page without text', () => {
  expect(rebuildRows([createItem(' ', 0, 0), { text: 'no frame' }])).toBe('');
});

test('orders rows and columns whatever the order of the items', () => {
  const shuffledWords = fc.shuffledSubarray(formWords, { minLength: formWords.length });
  const property = fc.property(shuffledWords, (items) => {
    expect(splitCells(rebuildRows(items))).toEqual(FORM_CELLS);
  });

  fc.assert(property, { seed: 1 });
});

test('keeps a value under its label when the cell before it is empty', () => {
  const items = [
    createItem('Issued', 0, 0),
    createItem('Expires', 120, 0),
    createItem('2027/AUG', 120, 30),
  ];

  expect(rebuildRows(items)).toBe('Issued      Expires\n            2027/AUG');
});

test('joins the fragments of a PDF word', () => {
  const items = [createItem('Exp', 0, 0), createItem('iry', 30, 0), createItem('Date', 66, 0)];

  expect(rebuildRows(items)).toBe('Expiry Date');
});

test('separates OCR words whose boxes touch', () => {
  expect(rebuildRows([createItem('Expiry', 0, 0, 60, 24), createItem('Date', 60, 0)])).toBe(
    'Expiry Date',
  );
});

test('drops text that a PDF draws twice to simulate bold', () => {
  expect(rebuildRows([createItem('2027', 0, 0), createItem('2027', 0.4, 0)])).toBe('2027');
});

test('removes the spaces in tracked PDF text', () => {
  expect(rebuildRows([createItem('2 0 2 7', 0, 0)])).toBe('2027');
});

test.each([-8, -3, 3, 8])('levels words without corner points at %d degrees', (degrees) => {
  const items = formWords
    .map((word) => transformItem(word, createRotation(degrees)))
    .map(({ text, frame }) => ({ text, frame }));

  expect(splitCells(rebuildRows(items))).toEqual(FORM_CELLS);
});

test.each([-20, 3, 90, 180])('levels lines with corner points at %d degrees', (degrees) => {
  const items = formLines.map((line) => transformItem(line, createRotation(degrees)));

  expect(splitCells(rebuildRows(items))).toEqual(FORM_CELLS);
});

test('follows rows that converge in a photo taken from one side', () => {
  const lines = [-500, 0, 500].flatMap((offset) =>
    formLines.map(({ text, frame }) => createItem(text, frame.left, frame.top + offset)),
  );
  const items = lines.map((line) => transformItem(line, (x, y) => ({ x, y: y * (1 - x / 8000) })));

  expect(splitCells(rebuildRows(items))).toEqual([...FORM_CELLS, ...FORM_CELLS, ...FORM_CELLS]);
});

describe('specimen files', () => {
  const registration = {
    type: 'registration',
    certificateNo: 'R0000001',
    issueDate: '2026-09-04',
    expiryDate: '2027-08-31',
    plate: '1234AB',
    chassisNo: 'NZE161-0000001',
    mvId: '0000000101',
    make: 'TOYOTA',
    model: 'AXIO',
    year: 2015,
    colour: 'SILVER',
  };
  const fitness = {
    type: 'fitness',
    certificateNo: 'F0000001',
    issueDate: '2026-09-15',
    expiryDate: '2027-09-14',
  };
  const insurance = {
    type: 'insurance',
    certificateNo: 'MC-000123/26',
    issueDate: '2026-01-14',
    expiryDate: '2027-01-13',
    expiryTime: '23:59',
  };

  test.each([
    ['registration.pdf', registration],
    ['registration-sideways.pdf', registration],
    ['fitness.pdf', fitness],
    ['fitness-exif-rotated.jpg', fitness],
    ['insurance.pdf', insurance],
  ])('rebuilds rows that give the fields of %s', (fileName, expected) => {
    const items = specimens.files[fileName].map((values) => createItem(...values));

    expect(extractDocumentFields(rebuildRows(items), '2027-01-08')).toMatchObject(expected);
  });
});
