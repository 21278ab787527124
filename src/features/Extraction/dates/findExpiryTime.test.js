import { extractDocumentFields } from '../extractDocumentFields';

const extractExpiryTime = (text) => extractDocumentFields(text, '2027-01-08').expiryTime;

test.each([
  ['noon', '12:00'],
  ['12 noon', '12:00'],
  ['12:00 PM', '12:00'],
  ['midnight', '23:59'],
  ['12:00 midnight', '23:59'],
  ['24:00', '23:59'],
  ['2359 hrs', '23:59'],
  ['23.59', '23:59'],
  ['11:59:59 p.m.', '23:59'],
  ['ll:59 PM', '23:59'],
  ['12:01 AM standard time', '00:01'],
  ['one minute past midnight', '00:01'],
  ['4pm', '16:00'],
  ["4 o'clock in the afternoon", '16:00'],
  ['16:00 PM', '16:00'],
  ['16h00', '16:00'],
  ['25:61', null],
])('reads "%s" as %s', (printedTime, expected) => {
  expect(extractExpiryTime(`Expires 13 Jan 2028 at ${printedTime}`)).toBe(expected);
});

test.each([
  ['before the date', 'From 10:15 on 14/01/2027 to 17:00 on 13/01/2028'],
  ['in the next column', 'Expiry Date    13/01/2028    17:00'],
  ['under the date', 'Start Date    End Date\n14/01/2027    13/01/2028\n10:15         17:00'],
  ['with its own label', 'Expiry Date: 13/01/2028\nExpiry Time: 5:00 PM'],
  ['in a sentence about both ends', 'Expiry Date 13/01/2028\nThe policy begins and ends at 5 p.m.'],
])('reads a time %s', (_, text) => {
  expect(extractExpiryTime(text)).toBe('17:00');
});

test.each([
  ['the start of a range', 'From 14/01/2027 10:15 AM to 13/01/2028'],
  ['the start of a dashed range', 'Period 14/01/2027 10:15 - 13/01/2028'],
  ['the start column', 'Start Date    Time     End Date\n14/01/2027    10:15    13/01/2028'],
  ['the print date', 'Expiry Date 13/01/2028\nPrinted 14/01/2027 10:15'],
])('ignores the time of %s', (_, text) => {
  expect(extractExpiryTime(text)).toBeNull();
});
