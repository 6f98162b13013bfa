import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { DateField } from '../forms/DateField';
import { FormSheet } from '../forms/FormSheet';
import { countDaysBetween, type DateRange, formatDateRange } from '@/core/format/dates';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

import { Chip, ChipRow } from './Chip';
import { listRangePresets, MAX_RANGE_DAYS } from './rangePresets';

type Props = { value: DateRange; onChange: (range: DateRange) => void };

const rangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Choose a date on or after the first day' })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['from'],
    message: 'Choose a period of five years or less',
  });

function CustomRangeSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  const today = useToday();
  const form = useAppForm({
    schema: rangeSchema,
    defaultValues: { from: value.from, to: value.to },
    async onSubmit(range) {
      onChange(range);
      onClose();
    },
  });
  return (
    // A filter is not worth a question on closing.
    <FormSheet
      form={{ ...form, hasChanges: false }}
      title="Custom period"
      submitLabel="Show this period"
      onClose={onClose}
    >
      <DateField form={form} name="from" label="First day" maximum={today} />
      <DateField form={form} name="to" label="Last day" maximum={today} />
    </FormSheet>
  );
}

/** A row of range presets, and a chip for a custom range. `leading` starts the row. */
export function DateRangeChips({ value, onChange, leading }: Props & { leading?: ReactNode }) {
  const today = useToday();
  const presets = listRangePresets(today, useMe().institution.academicYearStart);
  const [pressedLabel, setPressedLabel] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Presets can coincide, as Today and This month do on the 1st.
  const matches = presets.filter(({ range }) => range.from === value.from && range.to === value.to);
  const selected = matches.find(({ label }) => label === pressedLabel) ?? matches.at(-1);

  return (
    <>
      {/* The key scrolls the row back to its start, where a custom range is shown. */}
      <ChipRow key={selected ? 'preset' : 'custom'}>
        {leading}
        {!selected && (
          <Chip label={formatDateRange(value, today)} isSelected opensPicker onPress={() => setIsSheetOpen(true)} />
        )}
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selected}
            onPress={() => {
              setPressedLabel(preset.label);
              onChange(preset.range);
            }}
          />
        ))}
        <Chip label="Custom" isSelected={false} opensPicker onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      {isSheetOpen && <CustomRangeSheet value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
