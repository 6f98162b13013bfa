import { z } from 'zod';

import { createRequiredText } from '@/core/forms/fieldSchemas';

export const studyYears = [1, 2, 3, 4, 5];

export const yearOptions = studyYears.map((year) => ({ value: year, label: `Year ${year}` }));

export const sectionSchema = z.object({
  departmentId: createRequiredText('Choose a department'),
  course: createRequiredText('Enter the course'),
  year: z.number(),
  name: createRequiredText('Enter a name, such as A', 40),
  facultyIds: z.array(z.string()).max(100, 'Choose 100 people or fewer'),
  version: z.number().optional(),
});

export type SectionValues = z.output<typeof sectionSchema>;
