import { useState } from 'react';

import { PickerSheet } from '../overlays/PickerSheet';

import { Chip } from './Chip';
import type { Option } from './options';

type Props<Value> = {
  label: string;
  /** The option that clears the filter, such as "All departments". */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A chip that opens a picker and shows the chosen option. */
export function FilterChip<Value extends string | number>({ label, allLabel, options, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selected?.label ?? label}
        accessibilityLabel={`${label}: ${selected?.label ?? allLabel}`}
        isSelected={selected !== undefined}
        opensPicker
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
