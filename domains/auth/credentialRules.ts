import { z } from 'zod';

import type { ApiError, ErrorMessages } from '@/core/api/errors';
import { pluralize } from '@/core/format/text';

const MIN_PASSWORD_LENGTH = 10;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`;

export const currentPasswordSchema = z.string().min(1, 'Enter your password');

// The server counts code points, and `length` counts an emoji twice.
export const newPasswordSchema = z
  .string()
  .refine((text) => [...text].length >= MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

function describeThrottle({ members }: ApiError) {
  const minuteCount = Math.ceil(Number(members.retryAfterSeconds) / 60);
  return `Too many attempts. Try again in ${pluralize(minuteCount, 'minute')}.`;
}

export const credentialMessages: ErrorMessages = {
  invalid_credentials: 'Email or password incorrect',
  account_disabled: 'Account disabled',
  too_many_attempts: describeThrottle,
  sign_up_closed: 'This server doesn’t take new colleges. Ask your institution for an invitation.',
  wrong_code: 'That isn’t the code we sent. Check the newest email.',
  code_expired: 'This code no longer works. Send a new one.',
  wrong_password: 'That isn’t your password',
  password_too_long: 'Use up to 72 plain letters, or fewer with accents or emoji',
  password_too_common: 'That password is easy to guess. Try a few unrelated words.',
};
