import { z } from 'zod';

import {
  createOptionalText,
  createRequiredText,
  optionalEmailSchema,
  optionalPhoneSchema,
  phoneSchema,
} from '@/core/forms/fieldSchemas';

const ADDRESS_MAX_LENGTH = 500;

/** An imported record can lack details, so an edit requires only what every record has. */
const detailsSchema = z.object({
  name: createRequiredText('Enter the student’s full name'),
  dob: z.string(),
  gender: z.string(),
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
  address: createOptionalText(ADDRESS_MAX_LENGTH),
  guardianName: createOptionalText(),
  guardianPhone: optionalPhoneSchema,
  admissionDate: createRequiredText('Choose the admission date'),
});

export type StudentDetails = z.infer<typeof detailsSchema>;

export const editSchema = detailsSchema.extend({ version: z.number() });

export const admissionSchema = detailsSchema.extend({
  dob: createRequiredText('Choose the date of birth'),
  gender: createRequiredText('Choose a gender'),
  phone: phoneSchema,
  address: createRequiredText('Enter the address', ADDRESS_MAX_LENGTH),
  guardianName: createRequiredText('Enter the guardian’s name'),
  guardianPhone: phoneSchema,
  course: createRequiredText('Choose a course'),
  sectionId: createRequiredText('Choose a year and section'),
});

export type Admission = z.infer<typeof admissionSchema>;
