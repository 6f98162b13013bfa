import type { Role } from '@/core/api/generated/endpoints';

export const roleLabels: Record<Role, string> = {
  admin: 'Admin',
  faculty: 'Faculty',
  hr: 'HR',
  management: 'Management',
};

/** "1 student" or "3 students". */
export function pluralize(count: number, singular: string, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "91.4%", or a dash when there are no entries to take a percentage of. */
export function formatPercentage(percentage: number | null | undefined) {
  return percentage === null || percentage === undefined ? '–' : `${percentage.toFixed(1)}%`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...(word ?? '')][0])
    .join('')
    .toUpperCase();
}

function normalizeText(text: string) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`´ʼ]/g, '')
    .toLowerCase();
}

/** Matches like the server's search: words in any order, ignoring case, accents and apostrophes. */
export function matchesQuery(text: string, query: string) {
  const normalized = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalized.includes(word));
}
