import { z } from 'zod';

import { createRequiredText, noteSchema, optionalEmailSchema, phoneSchema } from '@/core/forms/fieldSchemas';

const optionalDateSchema = z.string().transform((date) => date || undefined);

/** Serves both forms: only a new enquiry sends `nextFollowUp`, and only an edit sends `version`. */
export const enquirySchema = z.object({
  name: createRequiredText('Enter their name'),
  phone: phoneSchema,
  email: optionalEmailSchema,
  course: createRequiredText('Enter or choose a course'),
  source: z.enum(['walk_in', 'phone', 'web', 'referral', 'other']),
  notes: noteSchema,
  nextFollowUp: optionalDateSchema.optional(),
  version: z.number().optional(),
});

export const followUpSchema = z
  .object({
    outcome: noteSchema.min(1, 'Write what was said or agreed'),
    date: createRequiredText('Choose a date'),
    nextDate: optionalDateSchema,
  })
  .refine(({ date, nextDate }) => !nextDate || nextDate >= date, {
    path: ['nextDate'],
    message: 'Choose the date of this follow-up or a later one',
  });

export const lostSchema = z.object({ lostReason: createRequiredText('Enter or choose a reason') });
