import { z } from 'zod';

import type { ErrorMessages } from '@/core/api/errors';
import type { Role } from '@/core/api/generated/endpoints';
import { createRequiredText, emailSchema, optionalPhoneSchema } from '@/core/forms/fieldSchemas';
import type { AppForm } from '@/core/forms/useAppForm';

export const staffSchema = z.object({
  name: createRequiredText('Enter their name'),
  email: emailSchema,
  phone: optionalPhoneSchema,
  role: z.custom<Role>(),
  departmentId: z.string().transform((id) => id || null),
  version: z.number().optional(),
});

export type StaffForm = AppForm<z.input<typeof staffSchema>, z.output<typeof staffSchema>>;

export const staffErrorMessages: ErrorMessages = {
  staff_email_taken: 'Someone in your staff list already has this email. They may be deactivated.',
  management_required: 'Only Management can grant the Management role or change a Management account.',
  own_role_locked: 'You can’t change your own role.',
  email_locked: 'They have accepted their invitation, so their email can’t be changed.',
  last_management: 'This is the last Management account. Give someone else that role first.',
  invitation_not_pending: 'They have already accepted their invitation.',
  staff_inactive: 'Reactivate them first.',
  record_in_use: 'They already have timetable periods or other records. Deactivate them instead.',
};

export const staffErrorFields = { staff_email_taken: 'email', email_locked: 'email' } as const;
