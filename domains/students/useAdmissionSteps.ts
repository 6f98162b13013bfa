import { useEffect, useState } from 'react';

import type { AppForm } from '@/core/forms/useAppForm';

import type { Admission } from './schemas';

type Step = { id: 'personal' | 'guardian' | 'course'; title: string; actionLabel: string; fields: (keyof Admission)[] };

const steps = [
  {
    id: 'personal',
    title: 'Personal details',
    actionLabel: 'Next: guardian',
    fields: ['name', 'dob', 'gender', 'phone', 'email', 'address'],
  },
  { id: 'guardian', title: 'Guardian', actionLabel: 'Next: course', fields: ['guardianName', 'guardianPhone'] },
  { id: 'course', title: 'Course', actionLabel: 'Admit student', fields: ['course', 'sectionId', 'admissionDate'] },
] satisfies [Step, ...Step[]];

export const STEP_COUNT = steps.length;

/** Validates one step at a time, submits from the last, and returns to any step that the server refuses. */
export function useAdmissionSteps(form: AppForm<Admission, Admission>) {
  const [stepIndex, setStepIndex] = useState(0);
  const step: Step = steps[stepIndex] ?? steps[0];

  // react-hook-form revalidates on change only after a submit, which the early steps never reach.
  const { getFieldState, subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          const invalidFields = step.fields.filter((name) => getFieldState(name).invalid);
          if (invalidFields.length > 0) void trigger(invalidFields);
        },
      }),
    [getFieldState, step, subscribe, trigger],
  );

  async function completeStep() {
    if (stepIndex < STEP_COUNT - 1) {
      if (await trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
      return;
    }
    await form.submit();
    const invalidIndex = steps.findIndex(({ fields }) => fields.some((name) => getFieldState(name).invalid));
    if (invalidIndex >= 0) setStepIndex(invalidIndex);
  }

  return { step, stepIndex, setStepIndex, completeStep };
}
