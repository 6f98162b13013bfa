import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/controls/Chip';
import type { Option } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { FormSheet } from '@/components/forms/FormSheet';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { useResource } from '@/core/api/useResource';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';
import { statusLabels } from '@/domains/tasks/wording';

import { saveEntries } from './worksheetActions';
import type { WorksheetDay } from './worksheetDay';
import {
  createEntrySchema,
  type DraftEntry,
  formatHours,
  MAX_ENTRY_HOURS,
  MIN_ENTRY_HOURS,
  sumHours,
} from './worksheetRules';

const hourPresets = ['0.5', '1', '1.5', '2', '3'];

type Props = {
  day: WorksheetDay;
  /** The entry to edit; the entry count adds one. */
  index: number;
  onClose: () => void;
};

export function EntrySheet({ day: { date, entries }, index, onClose }: Props) {
  const dispatch = useAppDispatch();
  const [entry] = useState<DraftEntry | undefined>(entries[index]);
  const tasks = useResource('listTasks', { assigneeId: useMe().staff.id });
  const taskOptions: Option<string>[] = (tasks.data?.items ?? [])
    .filter((task) => task.status !== 'cancelled' && task.id !== entry?.taskId)
    .map((task) => ({ value: task.id, label: task.title, detail: statusLabels[task.status] }));
  if (entry?.taskId) taskOptions.unshift({ value: entry.taskId, label: entry.taskTitle ?? '' });

  const form = useAppForm({
    schema: createEntrySchema(sumHours(entries.filter((_, otherIndex) => otherIndex !== index))),
    defaultValues: {
      activity: entry?.activity ?? '',
      hours: entry ? String(entry.hours) : '',
      taskId: entry?.taskId ?? '',
    },
    draftKey: `worksheetEntry/${date}/${entry ? `${index}/${entry.activity}` : 'new'}`,
    async onSubmit({ activity, hours, taskId }) {
      const task = taskOptions.find((option) => option.value === taskId);
      const savedEntry = { ...entry, activity, hours, taskId: task?.value ?? null, taskTitle: task?.label ?? null };
      await dispatch(saveEntries(date, [...entries.slice(0, index), savedEntry, ...entries.slice(index + 1)]));
      onClose();
    },
  });
  const hoursText = useWatch({ control: form.control, name: 'hours' });

  return (
    <FormSheet form={form} title={entry ? 'Edit entry' : 'New entry'} submitLabel="Save entry" onClose={onClose}>
      <TextField
        form={form}
        name="activity"
        label="Activity"
        placeholder="What did you work on?"
        autoFocus={!entry}
        next="hours"
      />
      <TextField
        form={form}
        name="hours"
        label="Hours"
        kind="decimal"
        placeholder={`${MIN_ENTRY_HOURS} to ${MAX_ENTRY_HOURS}`}
      />
      <ChipRow>
        {hourPresets.map((hours) => (
          <Chip
            key={hours}
            label={formatHours(Number(hours))}
            isSelected={hours === hoursText}
            onPress={() => form.setValue('hours', hours, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <SelectField
        clearable
        form={form}
        name="taskId"
        label="Task (optional)"
        placeholder="Choose a task"
        options={taskOptions}
        emptyContent={
          <ResourceView resource={tasks} subject="your tasks" skeleton={<ListSkeleton rowCount={2} />}>
            {() => <EmptyState compact icon={ListChecks} title="No tasks" message="Nothing is assigned to you." />}
          </ResourceView>
        }
      />
    </FormSheet>
  );
}
