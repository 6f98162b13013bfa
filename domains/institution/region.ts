import { getCalendars, getLocales } from 'expo-localization';

import type { Option } from '@/components/controls/options';

// Hermes cannot list time zones or name currencies. The files hold the IANA zone.tab and ISO 4217 lists.
import currencyNames from './currencies.json';
import timeZones from './timeZones.json';

export type Region = { timeZone: string; currency: string; numberLocale: string };

const SAMPLE_NUMBER = 1234567.89;
const presetLocales = ['en-US', 'en-IN', 'de-DE', 'fr-FR', 'de-CH'];
const timeZoneAliases: Record<string, string> = timeZones.aliases;

/** The phone's settings. A retired zone name such as Asia/Calcutta becomes its current one. */
export function readPhoneRegion(): Region {
  const { languageCode, regionCode, currencyCode } = getLocales()[0];
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return {
    timeZone: timeZoneAliases[timeZone] ?? timeZone,
    currency: currencyCode ?? 'USD',
    numberLocale: [languageCode ?? 'en', regionCode].filter(Boolean).join('-'),
  };
}

export function listTimeZoneOptions(selected: string): Option<string>[] {
  return Object.entries({ [selected]: '', ...timeZones.countries }).map(([name, country]) => {
    const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
    return { value: name, label: country ? `${city}, ${country}` : name };
  });
}

export function listCurrencyOptions(selected: string): Option<string>[] {
  return Object.entries({ [selected]: '', ...currencyNames }).map(([code, name]) => ({
    value: code,
    label: name ? `${name} (${code})` : code,
  }));
}

/** One option per way of writing a number. `selected` replaces the preset that writes it alike. */
export function listNumberFormatOptions(selected: string): Option<string>[] {
  const localesBySample = new Map(
    [...presetLocales, selected].map((locale) => [new Intl.NumberFormat(locale).format(SAMPLE_NUMBER), locale]),
  );
  return [...localesBySample].map(([sample, locale]) => ({ value: locale, label: sample }));
}
