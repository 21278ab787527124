import { z } from 'zod';

import { referenceSchema, serialNumberSchema } from '../../utils/formSchemas';
import { chassisNoSchema } from '../Vehicles/vehicleSchema';

export const CERTIFICATE_TYPES = ['fitness', 'registration'];

export const certificateSchema = z
  .object({
    type: z.enum(CERTIFICATE_TYPES),
    certificateNo: referenceSchema.refine(Boolean, 'validation.certificateNoRequired'),
    chassisNo: chassisNoSchema,
    mvId: serialNumberSchema,
  })
  .refine(({ chassisNo, mvId }) => chassisNo || mvId, {
    path: ['chassisNo'],
    message: 'validation.chassisOrMvIdRequired',
  });
