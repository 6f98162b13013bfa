import { z } from 'zod';

import type { ErrorMessages } from '@/core/api/errors';
import type { NewRollover, RolloverPlan, RolloverPlanSection, RolloverSection } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import type { AppForm } from '@/core/forms/useAppForm';
import { createAmountSchema } from '@/domains/fees/feeSchemas';

/** A destination is one of these, or the id of the next section. */
export const GRADUATE = 'graduate';
export const STAY = 'stay';

/** The records are keyed by section id. A draft lacks the sections that were added after it. */
export type RolloverValues = {
  academicYear: string;
  startDate: string;
  endDate: string;
  destinations: Record<string, string | undefined>;
  heldBackIds: Record<string, string[] | undefined>;
  fees: Record<string, string | undefined>;
};

export type RolloverForm = AppForm<RolloverValues, NewRollover>;

export const rolloverErrorMessages: ErrorMessages = {
  academic_year_changed: 'Someone else has already started a new academic year.',
  academic_year_name_taken: 'An earlier academic year has this name. Change it in step 1.',
  academic_year_not_started: 'The current academic year hasn’t begun yet.',
  section_missing: 'A section was just added. Check where its students go in step 2.',
  academic_year_too_long: 'An academic year can last two years at most. Change its last day in step 1.',
  start_too_early: ({ members }) =>
    `A class was just marked, so the new year can start on ${formatDate(String(members.earliestStartDate))} at the earliest. Change it in step 1.`,
};

export function getDestination(destinations: RolloverValues['destinations'], section: RolloverPlanSection) {
  return destinations[section.id] ?? section.nextSectionId ?? GRADUATE;
}

export function createRolloverValues(
  { academicYear, startDate, endDate, sections }: RolloverPlan,
  formatNumber: (value: number) => string,
): RolloverValues {
  const fees = Object.fromEntries(sections.map(({ id, fee }) => [id, fee === null ? '' : formatNumber(fee)]));
  return { academicYear, startDate, endDate, destinations: {}, heldBackIds: {}, fees };
}

function convertToDecision(sectionId: string, destination: string): RolloverSection {
  return destination === GRADUATE || destination === STAY
    ? { sectionId, outcome: destination }
    : { sectionId, outcome: 'promote', nextSectionId: destination };
}

/** Validates the form against `plan` and outputs the request. Fees are read in `locale`'s number format. */
export function createRolloverSchema(plan: RolloverPlan, locale: string): z.ZodType<NewRollover, RolloverValues> {
  const feeSchema = z
    .string()
    .optional()
    .transform((text) => text?.trim() || undefined)
    .pipe(createAmountSchema(locale).optional());
  return z
    .object({
      academicYear: createRequiredText('Enter the year’s name', 40).refine(
        (name) => name !== plan.fromAcademicYear,
        'This is the current year’s name',
      ),
      startDate: z.string().refine((date) => date >= plan.startDate, `Choose ${formatDate(plan.startDate)} or later`),
      endDate: z.string(),
      destinations: z.record(z.string(), z.string().optional()),
      heldBackIds: z.record(z.string(), z.array(z.string()).optional()),
      fees: z.record(z.string(), feeSchema),
    })
    .refine(({ startDate, endDate }) => endDate > startDate, {
      path: ['endDate'],
      message: 'Must be after the first day',
    })
    .transform(({ destinations, heldBackIds, fees, ...year }) => ({
      ...year,
      fromAcademicYear: plan.fromAcademicYear,
      sections: plan.sections.map((section) => ({
        ...convertToDecision(section.id, getDestination(destinations, section)),
        fee: fees[section.id],
      })),
      heldBackStudentIds: [...new Set(Object.values(heldBackIds).flatMap((ids) => ids ?? []))],
    }));
}
