import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/Header';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { useToast } from '@/components/overlays/Toast';
import { type PeriodTimeList, useReplacePeriodTimesMutation } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useAppForm } from '@/core/forms/useAppForm';

import { defaultPeriodTimes, MAX_PERIOD, periodTimesSchema, suggestNextPeriod } from './periodTimes';

const TITLE = 'Period times';

export function EditPeriodTimesScreen() {
  const periodTimes = useResource('listPeriodTimes', undefined);
  if (!periodTimes.data) return <PendingScreen title={TITLE} resource={periodTimes} subject="the period times" />;
  return <PeriodTimesForm stored={periodTimes.data} />;
}

function PeriodTimesForm({ stored }: { stored: PeriodTimeList }) {
  const showToast = useToast();
  const [replacePeriodTimes] = useReplacePeriodTimesMutation();
  const form = useAppForm({
    schema: periodTimesSchema,
    defaultValues: { items: stored.items.length > 0 ? stored.items : defaultPeriodTimes, version: stored.version },
    draftKey: 'periodTimes',
    errorMessages: {
      period_in_use: ({ members }) => `Period ${members.period} is in a section’s timetable. Clear it there first.`,
    },
    async onSubmit(periodTimeList) {
      await replacePeriodTimes({ periodTimeList }).unwrap();
      showToast({ message: 'Period times saved' });
      goBack();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const periods = useWatch({ control: form.control, name: 'items' });
  const lastPeriod = periods.at(-1);
  return (
    <FormScreen form={form} title={TITLE} subtitle="The same for every section and day" submitLabel="Save period times">
      {fields.map(({ id, period }, index) => (
        <Row key={id} align="flex-start">
          <Column grow>
            <DateField form={form} name={`items.${index}.startTime`} label={`Period ${period} starts`} mode="time" />
          </Column>
          <Column grow>
            <DateField form={form} name={`items.${index}.endTime`} label={`Period ${period} ends`} mode="time" />
          </Column>
        </Row>
      ))}
      <Row wrap align="stretch">
        {periods.length > 1 && (
          <Button
            grow
            compact
            variant="neutral"
            icon={Minus}
            label="Remove last"
            onPress={() => remove(periods.length - 1)}
          />
        )}
        {lastPeriod && lastPeriod.period < MAX_PERIOD && (
          <Button
            grow
            compact
            variant="tinted"
            icon={Plus}
            label="Add period"
            onPress={() => append(suggestNextPeriod(lastPeriod, periods.at(-2)), { shouldFocus: false })}
          />
        )}
      </Row>
    </FormScreen>
  );
}
