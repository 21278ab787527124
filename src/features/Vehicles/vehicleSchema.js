import { z } from 'zod';

import {
  convertEmptyToNull,
  digitsSchema,
  serialNumberSchema,
  textSchema,
} from '../../utils/formSchemas';
import { getJamaicaDate } from '../../utils/jamaicaTime';
import { MAX_PLATE_LENGTH, normalizePlate } from './plates';

const MIN_YEAR = 1950;

export const plateSchema = z
  .string()
  .overwrite(normalizePlate)
  .min(1, 'validation.plateRequired')
  .max(MAX_PLATE_LENGTH, 'validation.plateFormat')
  .regex(/^[A-Z\d]*$/, 'validation.plateFormat');

export const chassisNoSchema = serialNumberSchema.regex(/^(.{6,17})?$/, 'validation.chassisLength');

export const createUniquePlateSchema = (takenPlates) =>
  plateSchema.refine((plate) => !takenPlates.includes(plate), 'errors.plate_taken');

export function createVehicleSchema({ takenPlates, now }) {
  const maxYear = Number(getJamaicaDate(now).slice(0, 4)) + 1;
  return z.object({
    plate: createUniquePlateSchema(takenPlates),
    make: textSchema,
    model: textSchema,
    year: digitsSchema
      .regex(/^\d{4}$/, 'validation.yearRange')
      .transform(Number)
      .refine((year) => year >= MIN_YEAR && year <= maxYear, 'validation.yearRange'),
    colour: textSchema,
    chassisNo: chassisNoSchema,
    mvId: serialNumberSchema.transform(convertEmptyToNull),
  });
}
