import { z } from 'zod';

import type { ErrorMessages } from '@/core/api/errors';
import { createOptionalText, createRequiredText } from '@/core/forms/fieldSchemas';

const MAX_DEPARTMENT_COUNT = 100;
const TARGET_MESSAGE = 'Enter a whole number from 1 to 100';

const sharedFields = {
  name: createRequiredText('Enter the institution’s name'),
  academicYear: createRequiredText('Name the academic year, like 2026-27', 40),
  timeZone: z.string(),
  currency: z.string(),
  numberLocale: z.string(),
};

/** Appends `name` unless it is blank or already listed in any letter case. */
export function addDepartment(departments: string[], name: string) {
  const trimmed = name.trim();
  const isListed = departments.some((department) => department.toLowerCase() === trimmed.toLowerCase());
  return !trimmed || isListed ? departments : [...departments, trimmed];
}

/** A department that is typed but not yet added counts as added. */
export const setupSchema = z
  .object({
    ...sharedFields,
    startMonth: z.number(),
    departments: z.array(z.string()),
    typedDepartment: createOptionalText(),
  })
  .refine(({ departments, typedDepartment }) => departments.length > 0 || typedDepartment !== '', {
    path: ['typedDepartment'],
    message: 'Add at least one department',
  })
  .refine(({ departments }) => departments.length < MAX_DEPARTMENT_COUNT, {
    path: ['typedDepartment'],
    message: `Add fewer than ${MAX_DEPARTMENT_COUNT} now, and the rest later`,
  })
  .transform(({ typedDepartment, ...values }) => ({
    ...values,
    departments: addDepartment(values.departments, typedDepartment),
  }));

export const settingsSchema = z
  .object({
    ...sharedFields,
    version: z.number(),
    academicYearStart: z.string(),
    academicYearEnd: z.string(),
    attendanceTarget: z
      .string()
      .trim()
      .regex(/^([1-9]\d?|100)$/, TARGET_MESSAGE)
      .transform(Number),
  })
  .refine(({ academicYearStart, academicYearEnd }) => academicYearStart < academicYearEnd, {
    path: ['academicYearEnd'],
    message: 'Choose a date after the first day',
  });

export const institutionMessages: ErrorMessages = {
  unknown_time_zone: 'Choose a time zone from the list',
  unknown_locale: 'Choose another number format',
  academic_year_excludes_today: 'The academic year must include today. Check this phone’s date and the time zone.',
  academic_year_too_long: 'An academic year can last two years at most',
  academic_year_overlap: 'These dates overlap an earlier academic year',
  start_before_rollover: 'Students changed section or graduated after this date. Choose a later first day.',
  academic_years_pkey: 'An earlier academic year has this name',
};

/** The academic year that starts in `startMonth` (1 to 12) and contains `today`. */
export function deriveAcademicYear(startMonth: number, today: Date) {
  const year = today.getFullYear() - (today.getMonth() + 1 < startMonth ? 1 : 0);
  return {
    name: startMonth === 1 ? String(year) : `${year}-${String(year + 1).slice(2)}`,
    start: `${year}-${String(startMonth).padStart(2, '0')}-01`,
  };
}
