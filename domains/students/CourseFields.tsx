import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { SelectField } from '@/components/forms/SelectField';
import { MAX_PAGE_LIMIT } from '@/core/api/fetchAllItems';
import type { Course } from '@/core/api/generated/endpoints';
import { joinDetails, pluralize } from '@/core/format/text';
import type { AppForm } from '@/core/forms/useAppForm';
import { useSectionList } from '@/domains/sections/useSectionList';

import type { Admission } from './schemas';

type Props = { form: AppForm<Admission, Admission>; courses: Course[] };

/** A course, then one of its sections. The department follows from the section. */
export function CourseFields({ form, courses }: Props) {
  const [course, sectionId] = useWatch({ control: form.control, name: ['course', 'sectionId'] });
  const courseOptions = new Map(
    courses.map(({ name, departmentName }) => [name, { value: name, label: name, detail: departmentName }]),
  );
  const sections = useSectionList({ course, limit: MAX_PAGE_LIMIT }, { skip: !course });
  const courseSections = sections.items;
  const isLoaded = sections.data !== undefined;
  const selected = courseSections.find((section) => section.id === sectionId);
  const validSectionId = selected?.id ?? (courseSections.length === 1 ? courseSections[0]?.id : undefined) ?? '';

  const { setValue } = form;
  const previousCourse = useRef(course);
  useEffect(() => {
    // A draft keeps its sectionId while the sections load, but a change of course clears it at once.
    const canValidate = isLoaded || course !== previousCourse.current;
    previousCourse.current = course;
    if (canValidate && validSectionId !== sectionId) setValue('sectionId', validSectionId);
  }, [course, isLoaded, sectionId, setValue, validSectionId]);

  return (
    <>
      <SelectField
        form={form}
        name="course"
        label="Course"
        placeholder="Choose a course"
        options={[...courseOptions.values()]}
      />
      {!!course && !isLoaded && (
        <ResourcePlaceholder resource={sections} subject="its sections" skeleton={<ListSkeleton rowCount={1} />} />
      )}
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
