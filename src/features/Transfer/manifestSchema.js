import { z } from 'zod';

import { MAX_DOCUMENT_PAGE_COUNT } from '../../constants/limits';
import { PAGE_MIME_TYPE, PDF_MIME_TYPE } from '../../constants/pages';
import { DOCUMENT_TYPES } from '../Documents/documentTypes';
import { plateSchema } from '../Vehicles/vehicleSchema';

// A package comes from another person's phone, so every value is checked before it is stored.

const date = z.iso.date();
const instant = z.iso.datetime({ offset: true });
const text = z.string();
// A file's id becomes a file name.
const id = z.uuid().lowercase();

const file = z.object({ id, sha256: z.hash('sha256'), byteCount: z.int().nonnegative() });

const vehicle = z.object({
  id,
  plate: plateSchema,
  make: text,
  model: text,
  year: z.int(),
  colour: text,
  chassisNo: text,
  mvId: text.nullable(),
  createdAt: instant,
  updatedAt: instant,
});

const document = z.object({
  id,
  vehicleId: id,
  type: z.enum(DOCUMENT_TYPES),
  title: text.nullable(),
  certificateNo: text.nullable(),
  issueDate: date.nullable(),
  expiryDate: date,
  expiryTime: z.iso.time({ precision: -1 }).nullable(),
  isShownToOfficer: z.boolean(),
  source: z.enum(['scan', 'photo', 'pdf', 'portal', 'import']),
  pages: z
    .array(
      file.extend({
        mime: z.literal(PAGE_MIME_TYPE),
        width: z.int().positive(),
        height: z.int().positive(),
      }),
    )
    .min(1)
    .max(MAX_DOCUMENT_PAGE_COUNT),
  original: file
    .extend({
      mime: z.literal(PDF_MIME_TYPE),
      hasRemovedPages: z.boolean(),
      password: text.nullable(),
    })
    .nullable(),
  archivedAt: instant.nullable(),
  createdAt: instant,
});

const pass = z.object({
  id,
  vehicleId: id,
  renterName: text,
  documentIds: z.array(id),
  expiresAt: instant,
  serverPassId: text,
  ownerSecret: text,
  key: text,
  viewCount: z.int(),
  lastViewedAt: instant.nullable(),
  revokedAt: instant.nullable(),
  createdAt: instant,
});

const licence = z.object({
  licenceNo: text,
  dob: date,
  controlNo: text.nullable(),
  originalIssueDate: date.nullable(),
  alertsOn: z.boolean(),
  alertsChangedAt: instant,
  lastServerCheckAt: instant.nullable(),
  lastCheckedAt: instant,
});

const ticket = z.object({
  ticketNo: text,
  offence: text,
  fineJmd: text,
  demeritPoints: z.int(),
  status: z.enum(['outstanding', 'paid', 'court', 'warrant', 'other']),
  statusText: text,
  issueDate: date.nullable(),
  paymentDueDate: date.nullable(),
  courtDate: date.nullable(),
  courtLocation: text.nullable(),
  firstSeenAt: instant,
});

const hasUniqueValues = (records, fieldName) =>
  new Set(records.map((record) => record[fieldName])).size === records.length;

function isConsistent({ vehicles, documents, passes = [] }) {
  const vehicleIds = new Set(vehicles.map((record) => record.id));
  return (
    hasUniqueValues(vehicles, 'plate') &&
    hasUniqueValues([...vehicles, ...documents, ...passes], 'id') &&
    [...documents, ...passes].every((record) => vehicleIds.has(record.vehicleId))
  );
}

export const MANIFEST_SCHEMAS = {
  transfer: z
    .object({
      createdAt: instant,
      vehicles: z.array(vehicle).length(1),
      documents: z.array(document),
    })
    .refine(isConsistent),
  backup: z
    .object({
      createdAt: instant,
      vehicles: z.array(vehicle),
      documents: z.array(document),
      passes: z.array(pass),
      licence: licence.nullable(),
      tickets: z.array(ticket),
      deviceToken: text.nullable(),
    })
    .refine(isConsistent),
};
