import { useController } from 'react-hook-form';
import { z } from 'zod';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormSheet } from '@/components/forms/FormSheet';
import { useToast } from '@/components/overlays/Toast';
import type { TimetableSlot } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';
import { useAppForm } from '@/core/forms/useAppForm';

import { timetableErrorMessages, useSaveTimetable } from './useSaveTimetable';
import { copyDay, describeClassCount, getWeekdayName, weekdays } from './week';

const schema = z.object({ targetWeekdays: z.array(z.number()).min(1, 'Choose at least one day') });

type Props = { sectionId: string; slots: TimetableSlot[]; sourceWeekday: number; onClose: () => void };

export function CopyDaySheet({ sectionId, slots, sourceWeekday, onClose }: Props) {
  const showToast = useToast();
  const saveTimetable = useSaveTimetable(sectionId);
  const form = useAppForm({
    schema,
    defaultValues: { targetWeekdays: [] },
    errorMessages: timetableErrorMessages,
    async onSubmit({ targetWeekdays }) {
      await saveTimetable((week) => copyDay(week, sourceWeekday, targetWeekdays));
      showToast({ message: `Copied to ${pluralize(targetWeekdays.length, 'day')}` });
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'targetWeekdays' });
  return (
    <FormSheet form={form} title={`Copy ${getWeekdayName(sourceWeekday)}`} submitLabel="Copy" onClose={onClose}>
      <FieldFrame label="To these days" error={fieldState.error?.message}>
        {weekdays
          .filter((weekday) => weekday !== sourceWeekday)
          .map((weekday) => {
            const classCount = slots.filter((slot) => slot.weekday === weekday).length;
            return (
              <SwitchRow
                key={weekday}
                label={getWeekdayName(weekday)}
                detail={classCount > 0 ? `Replaces ${describeClassCount(classCount)}` : undefined}
                value={field.value.includes(weekday)}
                onChange={(isChosen) =>
                  field.onChange(
                    isChosen ? [...field.value, weekday] : field.value.filter((other) => other !== weekday),
                  )
                }
              />
            );
          })}
      </FieldFrame>
    </FormSheet>
  );
}
