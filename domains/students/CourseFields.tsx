import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { SelectField } from '@/components/forms/SelectField';
import type { Section } from '@/core/api/generated/endpoints';
import { joinDetails, pluralize } from '@/core/format/text';
import type { AppForm } from '@/core/forms/useAppForm';

import type { Admission } from './schemas';

type Props = { form: AppForm<Admission, Admission>; sections: Section[] };

/** A course, then one of its sections. The department follows from the section. */
export function CourseFields({ form, sections }: Props) {
  const [course, sectionId] = useWatch({ control: form.control, name: ['course', 'sectionId'] });
  const courseOptions = new Map(
    sections.map((section) => [
      section.course,
      { value: section.course, label: section.course, detail: section.departmentName },
    ]),
  );
  const courseSections = sections.filter((section) => section.course === course);
  const selected = courseSections.find((section) => section.id === sectionId);
  const validSectionId = selected?.id ?? (courseSections.length === 1 ? courseSections[0]?.id : undefined) ?? '';

  const { setValue } = form;
  useEffect(() => {
    if (validSectionId !== sectionId) setValue('sectionId', validSectionId);
  }, [sectionId, setValue, validSectionId]);

  return (
    <>
      <SelectField
        form={form}
        name="course"
        label="Course"
        placeholder="Choose a course"
        options={[...courseOptions.values()]}
      />
      {courseSections.length > 0 && (
        <ChoiceField
          form={form}
          name="sectionId"
          label="Year and section"
          hint={
            selected &&
            joinDetails(`${selected.departmentName} department`, `${pluralize(selected.studentCount, 'student')} now`)
          }
          options={courseSections.map(({ id, year, name }) => ({
            value: id,
            label: joinDetails(`Year ${year}`, name),
          }))}
        />
      )}
    </>
  );
}
