import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { useAction } from '@/components/feedback/useAction';
import { FormSheet } from '@/components/forms/FormSheet';
import { SelectField } from '@/components/forms/SelectField';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { SwitchField } from '@/components/forms/SwitchField';
import { useToast } from '@/components/overlays/Toast';
import type { StaffList, TimetableSlot } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { pluralize } from '@/core/format/text';
import { createRequiredText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { canTeach } from '@/domains/staff/staffRules';

import { timetableErrorMessages, useSaveTimetable } from './useSaveTimetable';
import { convertToEdit, findSlot, getWeekdayName, reassignSubject, removeSlot, setSlot } from './week';

const schema = z.object({
  subject: createRequiredText('Enter the subject'),
  facultyId: createRequiredText('Choose a teacher'),
  reassignsSubject: z.boolean(),
});

type Props = {
  sectionId: string;
  slots: TimetableSlot[];
  faculty: Resource<StaffList>;
  weekday: number;
  period: number;
  onClose: () => void;
};

/** Fills, changes or clears one period of a section's week. */
export function SlotSheet({ sectionId, slots, faculty, weekday, period, onClose }: Props) {
  const showToast = useToast();
  const saveTimetable = useSaveTimetable(sectionId);
  const storedSlot = findSlot(slots, weekday, period);
  const teachers = faculty.data?.items.filter(canTeach) ?? [];
  const onlyTeacherId = teachers.length === 1 ? teachers[0]?.id : undefined;
  const form = useAppForm({
    schema,
    defaultValues: {
      subject: storedSlot?.subject ?? '',
      facultyId: storedSlot?.facultyCanTeach ? storedSlot.facultyId : (onlyTeacherId ?? ''),
      reassignsSubject: false,
    },
    draftKey: `slot.${sectionId}.${weekday}.${period}`,
    errorMessages: timetableErrorMessages,
    errorFields: { faculty_clash: 'facultyId' },
    async onSubmit({ subject, facultyId, reassignsSubject }) {
      await saveTimetable((week) =>
        setSlot(reassignsSubject ? reassignSubject(week, subject, facultyId) : week, {
          weekday,
          period,
          subject,
          facultyId,
        }),
      );
      onClose();
    },
  });
  const [subject, facultyId] = useWatch({ control: form.control, name: ['subject', 'facultyId'] });
  const reassignableCount = slots.filter(
    (slot) => slot !== storedSlot && slot.subject === subject.trim() && slot.facultyId !== facultyId,
  ).length;

  const restoration = useAction(
    (cleared: TimetableSlot) => saveTimetable((week) => setSlot(week, convertToEdit(cleared))),
    timetableErrorMessages,
  );
  // The sheet closes first, because it would cover the toast of a failure.
  const clearing = useAction(async (cleared: TimetableSlot) => {
    form.discardChanges();
    onClose();
    await saveTimetable((week) => removeSlot(week, weekday, period));
    showToast({
      message: `Period ${period} cleared`,
      action: { label: 'Undo', onPress: () => restoration.run(cleared) },
    });
  }, timetableErrorMessages);

  function openFacultyChoice() {
    onClose();
    router.push(`/sections/${sectionId}/edit`);
  }

  // Choosing a subject that the section already has also chooses its teacher.
  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const usualSlot = slots.find((slot) => slot.subject === values.subject && slot.facultyCanTeach);
          if (name === 'subject' && usualSlot) setValue('facultyId', usualSlot.facultyId, { shouldValidate: true });
        },
      }),
    [setValue, slots, subscribe],
  );

  return (
    <FormSheet
      form={form}
      title={`${getWeekdayName(weekday)}, period ${period}`}
      submitLabel="Save period"
      onClose={onClose}
    >
      <SuggestionField
        form={form}
        name="subject"
        label="Subject"
        suggestions={[...new Set(slots.map((slot) => slot.subject))].sort()}
      />
      <SelectField
        form={form}
        name="facultyId"
        label="Teacher"
        placeholder="Choose a teacher"
        options={teachers.map((member) => ({ value: member.id, label: member.name }))}
        emptyContent={
          <ResourceView resource={faculty} subject="the faculty" skeleton={<ListSkeleton rowCount={3} />}>
            {() => (
              <EmptyState
                compact
                icon={Users}
                title="Nobody can teach this yet"
                message="A period’s teacher is an active member of this section’s faculty."
                action={{ label: 'Choose faculty', onPress: openFacultyChoice }}
              />
            )}
          </ResourceView>
        }
      />
      {facultyId !== '' && reassignableCount > 0 && (
        <SwitchField
          form={form}
          name="reassignsSubject"
          label={`Give them all of ${subject.trim()}`}
          hint={`${pluralize(reassignableCount, 'more period')} in this section`}
        />
      )}
      {storedSlot && (
        <Button
          compact
          variant="danger"
          icon={Trash}
          label="Clear this period"
          onPress={() => clearing.run(storedSlot)}
        />
      )}
    </FormSheet>
  );
}
