import type { FieldValues } from 'react-hook-form';

export type FormDraft<Input> = {
  recordId: string;
  values: Input;
  /** The form's default values when `values` were entered. */
  baseValues: Input;
};

function isSameValue(first: unknown, second: unknown) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Applies the fields that `draft` changed to a newer version of its record. When both changed one field,
 * it returns `draft` as it is, so the server refuses its outdated `version` and nothing is overwritten.
 */
export function rebaseFormDraft<Input extends FieldValues>(draft: FormDraft<Input>, latest: Input): FormDraft<Input> {
  const { values, baseValues } = draft;
  const isOutdated = values.version < latest.version;
  if (!isOutdated) return draft;
  const changes = Object.entries(values).filter(([name, value]) => !isSameValue(value, baseValues[name]));
  const hasConflict = changes.some(
    ([name, value]) => !isSameValue(latest[name], baseValues[name]) && !isSameValue(latest[name], value),
  );
  return hasConflict ? draft : { ...draft, values: { ...latest, ...Object.fromEntries(changes) }, baseValues: latest };
}
