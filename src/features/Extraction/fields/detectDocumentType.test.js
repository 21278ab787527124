import { parseDocument } from '../text/parseDocument';
import { detectDocumentType } from './detectDocumentType';

test.each([
  ['a title', 'MOTOR VEHICLE REGISTRATION CERTIFICATE', 'registration'],
  ['a misread title', 'CERTIFCATE 0F F1TNESS', 'fitness'],
  ['a title over two rows', 'CERTIFICATE OF\nFITNESS', 'fitness'],
  [
    'a title after a sentence about another paper',
    'You must always keep a certificate of fitness.\nCOVER NOTE',
    'insurance',
  ],
  [
    'a title after a caption that names another paper',
    'Motor Vehicle Registration No. 1234AB\nCERTIFICATE OF INSURANCE',
    'insurance',
  ],
  ['cues without a title', 'Policy No. P-0009\nInsured: Sample Policyholder', 'insurance'],
  ['no cues', 'Official Receipt\nAmount J$12,600.00', null],
])('detects the type from %s', (_, text, expected) => {
  expect(detectDocumentType(parseDocument(text))).toBe(expected);
});
