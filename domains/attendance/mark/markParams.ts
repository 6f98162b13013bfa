import { z } from 'zod';

import { PERIODS } from '../classSlot';

/** A link can carry anything, so an invalid parameter counts as missing. */
export const markParamsSchema = z.object({
  sectionId: z
    .string()
    .regex(/^[\w-]+$/)
    .optional()
    .catch(undefined),
  date: z.iso.date().optional().catch(undefined),
  period: z.coerce
    .number()
    .refine((period) => PERIODS.includes(period))
    .optional()
    .catch(undefined),
});
