import { matchesQuery } from '@/core/format/text';

export type Option<Value> = { value: Value; label: string; detail?: string };

/** Lists a record of labels as options, in the record's order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}

/** Returns the options whose label and detail match `query`. */
export function filterOptions<Value>(options: Option<Value>[], query: string) {
  return options.filter(({ label, detail = '' }) => matchesQuery(`${label} ${detail}`, query));
}
