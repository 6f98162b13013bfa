import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { listOptions } from '@/components/controls/options';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { TextField } from '@/components/forms/TextField';
import { useResource } from '@/core/api/useResource';
import { phoneSchema } from '@/core/forms/fieldSchemas';
import type { AppForm } from '@/core/forms/useAppForm';
import { useCourses } from '@/domains/sections/useCourses';

import type { enquirySchema } from './enquirySchemas';
import { enquirySourceLabels } from './wording';

type Props = {
  form: AppForm<z.input<typeof enquirySchema>, z.output<typeof enquirySchema>>;
  /** The enquiry that is being edited, which is no duplicate of itself. */
  enquiryId?: string;
};

export function EnquiryFields({ form, enquiryId }: Props) {
  const courses = [...new Set(useCourses().data?.map((course) => course.name))];
  return (
    <>
      <TextField form={form} name="name" label="Full name" kind="name" next="phone" />
      <TextField form={form} name="phone" label="Phone" kind="phone" next="email" />
      <DuplicatePhoneNotices form={form} enquiryId={enquiryId} />
      <TextField form={form} name="email" label="Email (optional)" kind="email" next="course" />
      <SuggestionField form={form} name="course" label="Course of interest" suggestions={courses} />
      <ChoiceField form={form} name="source" label="Source" options={listOptions(enquirySourceLabels)} />
      <TextField form={form} name="notes" label="Notes (optional)" kind="multiline" />
    </>
  );
}

function DuplicatePhoneNotices({ form, enquiryId }: Props) {
  const phone = phoneSchema.safeParse(useWatch({ control: form.control, name: 'phone' })).data ?? '';
  const matches = useResource('listEnquiryDuplicates', { phone }, { skip: !phone }).data?.items ?? [];
  return matches
    .filter((match) => match.id !== enquiryId)
    .map((match) => (
      <Notice
        key={match.id}
        tone="warning"
        message={`${match.name} has an open enquiry with this number. You can still save.`}
        action={{ label: 'View', onPress: () => router.push(`/enquiries/${match.id}`) }}
      />
    ));
}
