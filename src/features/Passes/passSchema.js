import { z } from 'zod';

import { MAX_PASS_DAY_COUNT, MIN_PASS_HOUR_COUNT } from '../../constants/limits';
import { textSchema } from '../../utils/formSchemas';
import { getJamaicaInstant, MS_PER_DAY, MS_PER_HOUR } from '../../utils/jamaicaTime';

export function createPassSchema(getNow) {
  function isEndInRange({ endDate, endTime }) {
    const durationMs = getJamaicaInstant(endDate, endTime) - getNow();
    return (
      durationMs >= MIN_PASS_HOUR_COUNT * MS_PER_HOUR &&
      durationMs <= MAX_PASS_DAY_COUNT * MS_PER_DAY
    );
  }

  return z
    .object({
      vehicleId: z.string().min(1, 'validation.vehicleRequired'),
      renterName: textSchema.min(1, 'validation.renterNameRequired'),
      documentIds: z.array(z.string()).min(1, 'validation.documentRequired'),
      endDate: z.string(),
      endTime: z.string(),
    })
    .refine(isEndInRange, { path: ['endDate'], message: 'errors.pass_end_out_of_range' })
    .transform(({ endDate, endTime, ...values }) => ({
      ...values,
      expiresAt: getJamaicaInstant(endDate, endTime).toISOString(),
    }));
}
