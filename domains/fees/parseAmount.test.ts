import fc from 'fast-check';

import { parseAmount } from './parseAmount';

test.each([
  ['en-IN', '1,25,000.50', 125000.5],
  ['en-IN', '125,000', 125000],
  ['en-US', ' 1500 ', 1500],
  ['en-US', '1 500', 1500],
  ['en-US', '.5', 0.5],
  ['en-US', '12.', 12],
  ['de-DE', '1.500', 1500],
  ['de-DE', '1.500,25', 1500.25],
  ['fr-FR', '12 500,5', 12500.5],
  ['de-CH', "12'500.50", 12500.5],
  ['ar-EG', '١٢٬٥٠٠٫٥', 12500.5],
])('in %s, "%s" is %d', (locale, text, amount) => {
  expect(parseAmount(text, locale)).toEqual({ amount });
});

test.each([
  ['en-US', '12,50'],
  ['en-US', '0,500'],
  ['en-US', '1,5000'],
  ['en-US', '1.500,25'],
  ['en-US', '1_500'],
  ['en-US', '-5'],
  ['en-US', '1e3'],
  ['en-US', '.'],
  ['en-US', ''],
  ['de-DE', '12.50'],
  ['fr-FR', '1.500'],
])('in %s, "%s" is malformed', (locale, text) => {
  expect(parseAmount(text, locale)).toEqual({ error: 'malformed' });
});

test.each([
  ['en-US', '1.500'],
  ['de-DE', '1,500'],
])('in %s, "%s" has too many decimals', (locale, text) => {
  expect(parseAmount(text, locale)).toEqual({ error: 'too_many_decimals' });
});

test('any amount that a locale formats is read back unchanged', () => {
  const locales = fc.constantFrom('en-IN', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES', 'ar-EG', 'bn-BD');
  fc.assert(
    fc.property(locales, fc.integer({ min: 0, max: 99_999_999_999 }), (locale, hundredths) => {
      const amount = hundredths / 100;
      expect(parseAmount(new Intl.NumberFormat(locale).format(amount), locale)).toEqual({ amount });
    }),
  );
});
