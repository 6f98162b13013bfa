import { z } from 'zod';

import { createOptionalText, createRequiredText } from '@/core/forms/fieldSchemas';

import { parseAmount } from './parseAmount';

/** The limit of the contract's amounts. */
const MAX_AMOUNT = 999_999_999.99;

export function createAmountSchema(locale: string) {
  const example = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }).format(12500.5);
  const messagesByError = {
    malformed: `Enter an amount like ${example}`,
    too_many_decimals: `Use at most two decimals, like ${example}`,
  };
  return z
    .string()
    .transform((text, context) => {
      const parsed = parseAmount(text, locale);
      if ('amount' in parsed) return parsed.amount;
      context.addIssue(messagesByError[parsed.error]);
      return z.NEVER;
    })
    .pipe(z.number().max(MAX_AMOUNT, 'This amount is too large'));
}

export function createPaymentSchema(locale: string) {
  return z.object({
    amount: createAmountSchema(locale).pipe(z.number().positive('Enter an amount above 0')),
    academicYear: z.string(),
    mode: z.enum(['cash', 'card', 'bank', 'online']),
    date: createRequiredText('Choose a date'),
    reference: createOptionalText(),
    /** Only an edit has one. */
    version: z.number().optional(),
  });
}

export type PaymentSchema = ReturnType<typeof createPaymentSchema>;

export function createConcessionSchema(locale: string) {
  return z.object({ amount: createAmountSchema(locale), reason: createOptionalText(), version: z.number().optional() });
}

export function createSectionFeeSchema(locale: string) {
  return z.object({ amount: createAmountSchema(locale), version: z.number().optional() });
}

export const voidSchema = z.object({ reason: createRequiredText('Enter or choose a reason') });
