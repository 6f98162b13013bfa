export type Option<Value> = { value: Value; label: string; detail?: string };

/** Lists a record of labels as options, in the record's order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}
