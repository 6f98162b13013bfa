import type { CsvCell } from './encodeCsv';

/** Each column's heading and how to read its cell. */
export type Columns<Item> = Record<string, (item: Item) => CsvCell>;

/** The headings, then one row per item. */
export function buildRows<Item>(columns: Columns<Item>, items: Item[]): CsvCell[][] {
  const readers = Object.values(columns);
  return [Object.keys(columns), ...items.map((item) => readers.map((readCell) => readCell(item)))];
}
