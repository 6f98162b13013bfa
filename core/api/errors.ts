import { isAxiosError } from 'axios';

export type ApiError = {
  /** Null when no response arrived. The server may still have saved the request. */
  status: number | null;
  code: string;
  fields: Record<string, string>;
  /** The problem's extension members, such as `existingSessionId`. */
  members: Record<string, unknown>;
};

/** Users' wording for problem codes. A function receives the error, to quote its members. */
export type ErrorMessages = Record<string, string | ((error: ApiError) => string)>;

export const ROLE_FORBIDDEN_MESSAGE = 'Your role doesn’t have access to this.';

const sharedMessages: ErrorMessages = {
  no_response: 'You are offline, or the server didn’t answer. Check your connection and try again.',
  role_forbidden: ROLE_FORBIDDEN_MESSAGE,
  unknown_record: 'This record no longer exists.',
  version_outdated: 'Someone else changed this record after you opened it. Close this form to see their changes.',
  record_in_use: 'Other records still use this, so it can’t be deleted.',
  invalid_text: 'The text has a character that can’t be saved. Retype it instead of pasting.',
  range_reversed: 'The end date must be on or after the start date.',
  range_too_long: 'Choose a range of five years or less.',
  two_step_setup_required: 'Your college now requires two-step sign-in. Set it up to continue.',
  recipient_invitation_limit: ({ members }) =>
    `${members.email} has had too many invitations today. Try again tomorrow.`,
  institution_invitation_limit: 'This is more invitations than your college can send in a day. Try again tomorrow.',
  body_too_large: 'This is too large to send.',
};

const messagesByStatus: Record<number, string> = {
  400: 'Something here isn’t valid. Check it and try again.',
  401: 'Your session has ended. Sign in again.',
  403: 'You aren’t allowed to do this.',
  404: 'This record no longer exists.',
  409: 'This conflicts with what is already saved.',
  429: 'Too many attempts. Wait a few minutes and try again.',
};

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  if (!error.response) return { status: null, code: 'no_response', fields: {}, members: {} };
  // A proxy can answer with HTML or nothing instead of problem details.
  const {
    code = 'unknown',
    fields = {},
    ...members
  } = typeof error.response.data === 'object' ? { ...error.response.data } : {};
  return { status: error.response.status, code, fields, members };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'members' in error;
}

/** Whether the same request can succeed later without any change. */
export function isTransientError({ status, code }: ApiError) {
  if (code === 'two_step_setup_required') return true;
  return status === null || status === 408 || status === 429 || status >= 500;
}

/** Whether the member may not make this request, so that a retry would be refused too. */
export function isAccessDenied(error: unknown) {
  return isApiError(error) && error.status === 403 && !isTransientError(error);
}

/** The users' wording for why a read shows stored data. It has no closing full stop. */
export function describeOutage({ status }: ApiError) {
  return status === null ? 'You are offline' : 'The server isn’t answering';
}

/** Returns the users' wording for any thrown value. `messages` take precedence over the shared ones. */
export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (!isApiError(error)) return 'Something went wrong on this phone. Try again.';
  const message = messages[error.code] ?? sharedMessages[error.code] ?? messagesByStatus[error.status ?? 0];
  if (typeof message === 'function') return message(error);
  return message ?? 'The server had a problem. Try again in a moment.';
}
