import { z } from 'zod';

import type { ErrorMessages } from '@/core/api/errors';
import { credentialMessages } from '@/domains/auth/credentialRules';

export type CodeKind = 'authenticator' | 'recovery';

const RECOVERY_CODE_LENGTH = 24;

/** An authenticator app shows "482 913", and a recovery code has hyphens. */
const compactText = z.string().transform((text) => text.replace(/[\s-]/g, ''));

export const codeSchemas = {
  authenticator: compactText.refine((code) => /^\d{6}$/.test(code), 'Enter the 6 digits from your authenticator app'),
  recovery: compactText.refine(
    (code) => code.length === RECOVERY_CODE_LENGTH,
    `Enter all ${RECOVERY_CODE_LENGTH} characters of one recovery code`,
  ),
} satisfies Record<CodeKind, z.ZodType>;

export const twoStepMessages: ErrorMessages = {
  ...credentialMessages,
  wrong_two_step_code: 'That code is wrong or was already used. Try the next one.',
  two_step_code_required: 'Two-step sign-in is now on for your account. Close this and try again.',
  authenticator_unreadable:
    'The server can’t check your authenticator app. Use a recovery code, or ask HR for a reset.',
  two_step_setup_expired: 'This key has expired. Go back and start again.',
  two_step_mandatory: 'Your college requires two-step sign-in.',
  two_step_off: 'Two-step sign-in is already off for this account.',
  management_required: 'Only Management can change a Management account.',
};

/** Returns lines of four groups of four characters, which are easier to type. */
export function formatKey(key: string) {
  const lines = key.match(/.{1,16}/g) ?? [];
  return lines.map((line) => line.replace(/.{4}(?=.)/g, '$& ')).join('\n');
}
