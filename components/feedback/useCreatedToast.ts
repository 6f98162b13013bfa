import { useToast } from '../overlays/Toast';

const EARLIER_ATTEMPT_MESSAGE = 'An earlier attempt was already saved, without your later changes. Please check it.';

type Fields = Record<string, unknown>;

/** The server normalizes the letter case and white space of some fields, and the order of lists. */
function normalizeValue(value: unknown): string {
  if (Array.isArray(value)) return value.map(normalizeValue).sort().join();
  return String(value ?? '')
    .replace(/\s/g, '')
    .toLowerCase();
}

function isEarlierAttempt(sent: Fields, stored: Fields) {
  const comparableNames = Object.keys(sent).filter((name) => name in stored && sent[name] !== undefined);
  return (
    sent.id === stored.id && comparableNames.some((name) => normalizeValue(sent[name]) !== normalizeValue(stored[name]))
  );
}

/**
 * Returns the function that confirms a create. A retry after a lost response returns the record of the
 * first attempt, so it warns instead when `stored` differs from `sent`.
 */
export function useCreatedToast() {
  const showToast = useToast();
  return (message: string, sent: Fields, stored: Fields) =>
    showToast(isEarlierAttempt(sent, stored) ? { message: EARLIER_ATTEMPT_MESSAGE, tone: 'danger' } : { message });
}
