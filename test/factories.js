export const buildVehicle = (overrides) => ({
  plate: '1234AB',
  make: 'Toyota',
  model: 'Axio',
  year: 2015,
  colour: 'Silver',
  chassisNo: 'NZE161-0000001',
  mvId: null,
  ...overrides,
});

/** A page whose bytes are the JPEG signature followed by `content`. */
export const buildPage = (content = 'specimen page') => ({
  bytes: Buffer.from(`\xFF\xD8\xFF${content}`, 'latin1'),
  mime: 'image/jpeg',
  width: 1700,
  height: 2200,
});

export const buildOriginal = (overrides) => ({
  bytes: Buffer.from('%PDF-1.7 specimen'),
  mime: 'application/pdf',
  hasRemovedPages: false,
  password: null,
  ...overrides,
});

export const buildDocument = (overrides) => ({
  type: 'insurance',
  title: null,
  certificateNo: null,
  issueDate: null,
  expiryDate: '2027-09-14',
  expiryTime: null,
  isShownToOfficer: true,
  source: 'scan',
  pages: [buildPage()],
  original: null,
  ...overrides,
});

export const buildPass = (overrides) => ({
  id: '00000000-0000-4000-8000-0000000000aa',
  renterName: 'Sample Renter',
  documentIds: [],
  expiresAt: '2027-01-15T22:00:00.000Z',
  serverPassId: 'pass-1',
  ownerSecret: 'owner-secret',
  key: 'ab'.repeat(32),
  viewCount: 0,
  lastViewedAt: null,
  revokedAt: null,
  createdAt: '2027-01-08T17:00:00.000Z',
  ...overrides,
});

export const buildLicence = (overrides) => ({
  licenceNo: '123456789',
  dob: '1985-06-15',
  controlNo: null,
  originalIssueDate: null,
  ...overrides,
});

export const buildTicket = (overrides) => ({
  ticketNo: '0000104',
  offence: 'Exceeding speed limit',
  fineJmd: '10000.00',
  demeritPoints: 4,
  status: 'outstanding',
  statusText: 'Outstanding',
  issueDate: '2026-12-24',
  paymentDueDate: '2027-01-14',
  courtDate: '2027-02-09',
  courtLocation: null,
  ...overrides,
});

/** OCR output with each of `lines` in its own row. */
export const buildOcrItems = (lines) =>
  lines.map((text, index) => ({
    text,
    frame: { left: 0, top: index * 60, width: text.length * 15, height: 30 },
  }));
