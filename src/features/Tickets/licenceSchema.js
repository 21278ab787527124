import { z } from 'zod';

import { convertEmptyToNull, digitsSchema } from '../../utils/formSchemas';
import { getJamaicaDate } from '../../utils/jamaicaTime';

export function createLicenceSchema(now) {
  const pastDateSchema = z
    .string()
    .refine((date) => date <= getJamaicaDate(now), 'validation.dateInFuture');
  return z.object({
    licenceNo: digitsSchema.regex(/^\d{9}$/, 'validation.licenceNoFormat'),
    dob: pastDateSchema.refine(Boolean, 'validation.dobRequired'),
    controlNo: digitsSchema
      .regex(/^(\d{10})?$/, 'validation.controlNoFormat')
      .transform(convertEmptyToNull),
    originalIssueDate: pastDateSchema.transform(convertEmptyToNull),
  });
}

/** @returns {import('../../services/Api/generatedTypes').LicenceRequest} */
export const getLicenceDetails = ({ licenceNo, dob, controlNo, originalIssueDate }) => ({
  licenceNo,
  dob,
  controlNo,
  originalIssueDate,
});
