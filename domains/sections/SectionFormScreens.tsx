import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/Header';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { useCreateSectionMutation, useUpdateSectionMutation } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useAppForm } from '@/core/forms/useAppForm';
import { StaffField } from '@/domains/staff/StaffField';
import { canTeach } from '@/domains/staff/staffRules';

import { DepartmentField } from './DepartmentField';
import { sectionSchema, type SectionValues, studyYears } from './sectionForm';
import { useCourses } from './useCourses';
import { sectionErrorMessages } from './wording';

export function NewSectionScreen() {
  const params = useLocalSearchParams<{ departmentId?: string }>();
  const departments = useResource('listDepartments', undefined);
  const [createSection] = useCreateSectionMutation();
  const showCreatedToast = useCreatedToast();

  async function saveSection(values: SectionValues, id: string) {
    const newSection = { ...values, id };
    showCreatedToast('Section added', newSection, await createSection({ newSection }).unwrap());
    router.replace(`/sections/${id}`);
  }

  if (!departments.data) return <PendingScreen title="New section" resource={departments} subject="the departments" />;
  const { items } = departments.data;
  const departmentId = params.departmentId || (items.length === 1 && items[0]?.id) || '';
  return (
    <SectionForm
      title="New section"
      draftKey="section.new"
      defaultValues={{ departmentId, course: '', year: 1, name: 'A', facultyIds: [] }}
      onSubmit={saveSection}
    />
  );
}

export function EditSectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const section = useResource('getSection', { id });
  const [updateSection] = useUpdateSectionMutation();

  async function saveSection(sectionEdit: SectionValues) {
    await updateSection({ id, sectionEdit }).unwrap();
    goBack();
  }

  if (!section.data) return <PendingScreen title="Edit section" resource={section} subject="this section" />;
  const { departmentId, course, year, name, facultyIds, version } = section.data;
  return (
    <SectionForm
      title="Edit section"
      draftKey={`section.${id}`}
      defaultValues={{ departmentId, course, year, name, facultyIds, version }}
      onSubmit={saveSection}
    />
  );
}

type Props = {
  title: string;
  draftKey: string;
  defaultValues: SectionValues;
  onSubmit: (values: SectionValues, id: string) => Promise<void>;
};

function SectionForm({ title, ...formOptions }: Props) {
  const form = useAppForm({
    ...formOptions,
    schema: sectionSchema,
    errorMessages: sectionErrorMessages,
    errorFields: { section_name_taken: 'name', faculty_in_timetable: 'facultyIds' },
  });
  const [departmentId, course, year, name] = useWatch({
    control: form.control,
    name: ['departmentId', 'course', 'year', 'name'],
  });
  const departmentCourses = useCourses().data?.filter((offered) => offered.departmentId === departmentId) ?? [];
  return (
    <FormScreen form={form} title={title} subtitle={course && `${course} ${year} ${name}`} submitLabel="Save section">
      <DepartmentField form={form} name="departmentId" label="Department" />
      <SuggestionField
        form={form}
        name="course"
        label="Course"
        suggestions={departmentCourses.map((offered) => offered.name)}
      />
      <ChoiceField
        form={form}
        name="year"
        label="Year"
        options={studyYears.map((value) => ({ value, label: String(value) }))}
      />
      <TextField form={form} name="name" label="Section name" kind="name" />
      <StaffField
        form={form}
        name="facultyIds"
        label="Faculty"
        hint="They can mark this section’s attendance."
        multiple
        filter={(member) => canTeach(member) || formOptions.defaultValues.facultyIds.includes(member.id)}
      />
    </FormScreen>
  );
}
