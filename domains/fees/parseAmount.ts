const MAX_DECIMAL_COUNT = 2;

/** Plain digits, groups of three, or the Indian groups of two. An underscore stands for the group separator. */
const amountPattern = /^(\d*|[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})(?:\.(\d*))?$/;

export type ParsedAmount = { amount: number } | { error: 'malformed' | 'too_many_decimals' };

/** Maps each character that `locale` allows in a number to an ASCII digit, `_` or `.`. */
function buildCharacterMap(locale: string) {
  const format = new Intl.NumberFormat(locale);
  const characters = new Map<string, string>();
  for (let digit = 0; digit <= 9; digit++) {
    characters.set(String(digit), String(digit)).set(format.format(digit), String(digit));
  }
  const separators = [...format.format(1234567.5)].filter((character) => !characters.has(character));
  const decimalSeparator = separators.pop() ?? '.';
  // A keyboard cannot type the no-break spaces and curly apostrophe that some locales group with.
  for (const groupSeparator of [' ', "'", ...separators]) characters.set(groupSeparator, '_');
  return characters.set(decimalSeparator, '.');
}

/**
 * Reads an amount that was typed in `locale`'s number format. A group separator is accepted only
 * between whole groups, so "12,50" is refused in English instead of being read as 1250 or 12.5.
 */
export function parseAmount(text: string, locale: string): ParsedAmount {
  const characters = buildCharacterMap(locale);
  const normalized = [...text.trim()].map((character) => characters.get(character) ?? '?').join('');
  const [, whole = '', fraction = ''] = amountPattern.exec(normalized) ?? [];
  if (!whole && !fraction) return { error: 'malformed' };
  if (fraction.length > MAX_DECIMAL_COUNT) return { error: 'too_many_decimals' };
  return { amount: Number(`${whole.replaceAll('_', '')}.${fraction}`) };
}
