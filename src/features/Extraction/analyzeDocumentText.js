import moment from 'moment';

import { normalizePlate } from '../Vehicles/plates';

const DATE_FORMATS = ['YYYY-MM-DD', 'YYYY/MM/DD', 'DD/MM/YYYY'];

function findValue(rows, label) {
  for (const [rowIndex, cells] of rows.entries()) {
    const cellIndex = cells.findIndex((cell) => label.test(cell));
    if (cellIndex === -1) continue;
    const remainder = cells[cellIndex].replace(label, '').replace(/^[.:\s]+/, '');
    return remainder || rows[rowIndex + 1]?.[cellIndex] || null;
  }
  return null;
}

function parseDate(value) {
  const [token] = (value ?? '').split(' ');
  const date = [
    moment.utc(token, DATE_FORMATS, true),
    moment.utc(token, 'YYYY/MMM', true).endOf('month'),
  ].find((candidate) => candidate.isValid());
  return date?.format('YYYY-MM-DD') ?? null;
}

export function analyzeDocumentText(text) {
  const rows = text.split('\n').map((row) => row.trim().split(/ {2,}/));
  const plate = findValue(rows, /^(reg\. plate no|index mark and registration number)/i);
  return {
    fields: {
      type: /insurance|fitness|registration/i.exec(text)?.[0].toLowerCase() ?? null,
      certificateNo: findValue(rows, /^certificate no/i),
      issueDate: parseDate(
        findValue(rows, /^(effective date of commencement|issue date|date issued)/i),
      ),
      expiryDate: parseDate(findValue(rows, /^(expiry date|expires|date of expiry of insurance)/i)),
      expiryTime: null,
      plate: plate && normalizePlate(plate),
      chassisNo: findValue(rows, /^chassis (number|no)/i),
      mvId: findValue(rows, /^mvid/i),
      make: findValue(rows, /^make/i),
      model: findValue(rows, /^model \/ mfg\. type/i),
      year: Number(findValue(rows, /^year/i)) || null,
      colour: findValue(rows, /^colour/i),
    },
    alternativeDates: { issueDate: null, expiryDate: null },
  };
}
