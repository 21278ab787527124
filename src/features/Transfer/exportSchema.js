import { z } from 'zod';

import { pinSchema } from './secrets';

export const exportSchema = z
  .object({ documentIds: z.array(z.string()), pin: pinSchema, pinConfirmation: z.string() })
  .refine(({ pin, pinConfirmation }) => pin === pinConfirmation, {
    path: ['pinConfirmation'],
    message: 'validation.pinMismatch',
  });

/** The current documents, except insurance, which does not pass to a buyer. */
export const listDefaultSaleDocumentIds = (papers) =>
  papers
    .filter(({ type, current }) => current && type !== 'insurance')
    .map(({ current }) => current.id);
