import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { FieldProps } from '@/components/forms/FieldFrame';
import { SelectField } from '@/components/forms/SelectField';
import { SuggestionField } from '@/components/forms/SuggestionField';
import type { ExamLabel } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';

import { examLabelsSchema } from './markRules';

type Labels = z.input<typeof examLabelsSchema>;

type Props<Input extends Labels, Output> = {
  form: FieldProps<Input, Output>['form'];
  sectionId: string;
  isYearFixed?: boolean;
};

/** The year, term, exam and subject of any form that has those fields, with the labels in use as suggestions. */
export function ExamLabelFields<Input extends Labels, Output>({
  sectionId,
  isYearFixed,
  ...props
}: Props<Input, Output>) {
  // react-hook-form cannot derive field paths from a generic type, although Input has every field of Labels.
  const form = props.form as unknown as FieldProps<Labels, Output>['form'];
  const academicYear = useWatch({ control: form.control, name: 'academicYear' });
  const labels = useResource('listMarkLabels', { academicYear, sectionId: sectionId || undefined }).data;
  // The years come from a request of their own, so that their field stays while another year's labels load.
  const academicYears = useResource('listMarkLabels', {}).data?.academicYears ?? [];
  const listDistinct = (field: keyof ExamLabel) => [...new Set(labels?.exams.map((exam) => exam[field]))];
  return (
    <>
      {!isYearFixed && academicYears.length > 1 && (
        <SelectField
          form={form}
          name="academicYear"
          label="Academic year"
          options={academicYears.map((year) => ({ value: year, label: year }))}
        />
      )}
      <SuggestionField form={form} name="term" label="Term" suggestions={listDistinct('term')} />
      <SuggestionField form={form} name="exam" label="Exam" suggestions={listDistinct('exam')} />
      <SuggestionField form={form} name="subject" label="Subject" suggestions={(sectionId && labels?.subjects) || []} />
    </>
  );
}
