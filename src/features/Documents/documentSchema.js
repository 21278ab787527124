import { z } from 'zod';

import {
  convertEmptyToNull,
  createTextValues,
  referenceSchema,
  textSchema,
} from '../../utils/formSchemas';
import { DOCUMENT_TYPES } from './documentTypes';

export const documentFieldsSchema = z
  .object({
    type: z.string().refine((type) => DOCUMENT_TYPES.includes(type), 'validation.typeRequired'),
    title: textSchema,
    certificateNo: referenceSchema,
    issueDate: z.string(),
    expiryDate: z.string().min(1, 'validation.expiryRequired'),
    expiryTime: z.string(),
    isShownToOfficer: z.boolean(),
  })
  .refine(({ type, title }) => type !== 'other' || title !== '', {
    path: ['title'],
    message: 'validation.titleRequired',
  })
  .refine(({ issueDate, expiryDate }) => issueDate <= expiryDate, {
    path: ['expiryDate'],
    message: 'validation.expiryBeforeIssue',
  })
  .transform((values) => ({
    ...values,
    title: values.type === 'other' ? values.title : null,
    isShownToOfficer: values.type !== 'other' || values.isShownToOfficer,
    certificateNo: convertEmptyToNull(values.certificateNo),
    issueDate: convertEmptyToNull(values.issueDate),
    expiryTime: convertEmptyToNull(values.expiryTime),
  }));

export const documentFormSchema = z.object({
  vehicleId: z.string().min(1, 'validation.vehicleRequired'),
  fields: documentFieldsSchema,
});

export const createDocumentFormValues = (fields) => ({
  ...createTextValues(fields, [
    'type',
    'title',
    'certificateNo',
    'issueDate',
    'expiryDate',
    'expiryTime',
  ]),
  isShownToOfficer: fields.isShownToOfficer ?? true,
});
