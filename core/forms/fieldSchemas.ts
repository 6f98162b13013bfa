import { z } from 'zod';

// Limits follow the shared schemas of the OpenAPI contract.
const NAME_MAX_LENGTH = 120;
const NOTE_MAX_LENGTH = 2000;
const EMAIL_MAX_LENGTH = 254;
const phonePattern = /^[ +(]*([0-9][ ()./-]*){7,15}$/;
const emailPattern = /^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$/;

const PHONE_MESSAGE = 'Enter a phone number with 7 to 15 digits';
const EMAIL_MESSAGE = 'Enter an email like name@college.edu';

export function createOptionalText(maxLength = NAME_MAX_LENGTH) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Also serves a required date or picker, whose empty value is ''. */
export function createRequiredText(message: string, maxLength = NAME_MAX_LENGTH) {
  return createOptionalText(maxLength).min(1, message);
}

export const noteSchema = createOptionalText(NOTE_MAX_LENGTH);
export const phoneSchema = createOptionalText(32).regex(phonePattern, PHONE_MESSAGE);
export const optionalPhoneSchema = createOptionalText(32).refine(
  (text) => !text || phonePattern.test(text),
  PHONE_MESSAGE,
);
export const emailSchema = createOptionalText(EMAIL_MAX_LENGTH).regex(emailPattern, EMAIL_MESSAGE);
export const optionalEmailSchema = createOptionalText(EMAIL_MAX_LENGTH).refine(
  (text) => !text || emailPattern.test(text),
  EMAIL_MESSAGE,
);
