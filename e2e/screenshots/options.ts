import path from 'node:path';

import { PHONE_VIEWPORT, ROOT_DIRECTORY } from '../support/environment';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export const VIEWPORTS = {
  phone: PHONE_VIEWPORT,
  small: { width: 320, height: 568 },
  // Shows what a phone reaches by scrolling.
  tall: { width: PHONE_VIEWPORT.width, height: 1700 },
  'large-text': PHONE_VIEWPORT,
};

/** Reads a comma-separated environment variable whose values are from `allowed`, or the word "all". */
function readList<Value extends string>(name: string, allowed: readonly Value[], defaultValue: string): Value[] {
  const setting = process.env[name] ?? defaultValue;
  if (setting === 'all') return [...allowed];
  const selected = setting.split(',');
  const unknown = selected.find((text) => !allowed.some((value) => value === text));
  if (unknown !== undefined)
    throw new Error(`${name} has "${unknown}"; expected all or a list of ${allowed.join(', ')}`);
  return allowed.filter((value) => selected.includes(value));
}

export const STATES = readList('STATES', ['filled', 'long-names', 'empty', 'loading', 'failed', 'offline'], 'filled');
export const SCHEMES = readList('SCHEMES', ['light', 'dark'], 'all');
export const SIZES = readList('SIZES', ['phone', 'small', 'tall', 'large-text'], 'phone');

export type State = (typeof STATES)[number];
export type Size = (typeof SIZES)[number];
