import { useState } from 'react';

import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { useAction } from '@/components/feedback/useAction';
import { FormScreen } from '@/components/forms/FormScreen';
import { StepButtons } from '@/components/forms/StepButtons';
import { ProgressBar } from '@/components/meters/ProgressBar';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { type RolloverPlan, type RolloverResult, usePreviewRolloverMutation } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { joinDetails, pluralize } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';

import { DestinationsStep } from './DestinationsStep';
import { FeesStep } from './FeesStep';
import { HoldBackStep } from './HoldBackStep';
import { ReviewStep, type RolloverPreview } from './RolloverSummary';
import { YearStep } from './YearStep';
import { rolloverApi } from './rolloverApi';
import { createRolloverSchema, createRolloverValues, rolloverErrorMessages, type RolloverValues } from './rolloverForm';

export const ROLLOVER_TITLE = 'New academic year';

const inputSteps: { title: string; fields: (keyof RolloverValues)[]; Content: typeof YearStep }[] = [
  { title: 'Year', fields: ['academicYear', 'startDate', 'endDate'], Content: YearStep },
  { title: 'Sections', fields: ['destinations'], Content: DestinationsStep },
  { title: 'Hold back', fields: ['heldBackIds'], Content: HoldBackStep },
  { title: 'Fees', fields: ['fees'], Content: FeesStep },
];
const STEP_COUNT = inputSteps.length + 1;

type Props = { plan: RolloverPlan; resource: Resource<RolloverPlan>; onFinished: (result: RolloverResult) => void };

export function RolloverWizard({ plan, resource, onFinished }: Props) {
  const confirm = useConfirm();
  const { formatNumber } = useFormat();
  const schema = createRolloverSchema(plan, useMe().institution.numberLocale);
  const [previewRollover] = usePreviewRolloverMutation();
  const [rollOverYear] = rolloverApi.useRollOverYearMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const [preview, setPreview] = useState<RolloverPreview>();
  const form = useAppForm({
    schema,
    defaultValues: createRolloverValues(plan, formatNumber),
    draftKey: `rollover.${plan.fromAcademicYear}`,
    errorMessages: rolloverErrorMessages,
    // What was reviewed is what is sent, also when the plan has changed since.
    onSubmit: async (request) => onFinished(await rollOverYear({ newRollover: preview?.request ?? request }).unwrap()),
  });
  const step = inputSteps[stepIndex];
  const nextTitle = inputSteps[stepIndex + 1]?.title;

  const advanceStep = useAction(async () => {
    // Earlier steps are checked again, because the earliest start date moves when a class is marked.
    const fields = inputSteps.slice(0, stepIndex + 1).flatMap((earlierStep) => earlierStep.fields);
    if (!(await form.trigger(fields, { shouldFocus: true }))) {
      setStepIndex(
        inputSteps.findIndex((candidate) => candidate.fields.some((field) => form.getFieldState(field).invalid)),
      );
      return;
    }
    if (!nextTitle) {
      const request = schema.parse(form.getValues());
      setPreview({ request, result: await previewRollover({ newRollover: request }).unwrap() });
    }
    setStepIndex(stepIndex + 1);
  }, rolloverErrorMessages);

  async function confirmAndSubmit({ result }: RolloverPreview) {
    const message = `This promotes ${pluralize(result.promotedCount, 'student')} and graduates ${result.graduatedCount}. It can’t be undone.`;
    if (await confirm({ title: `Start ${result.academicYear}?`, message, confirmLabel: 'Start the year' }))
      await form.submit();
  }

  function resetWizard() {
    form.discardChanges();
    setStepIndex(0);
  }

  const review = step ? undefined : preview;
  const actionLabel = review
    ? `Start ${review.request.academicYear}`
    : `Next: ${(nextTitle ?? 'Review').toLowerCase()}`;
  return (
    <FormScreen
      // Each step starts scrolled to its top.
      key={stepIndex}
      form={{ ...form, discardChanges: resetWizard, isDraftRestored: form.isDraftRestored && stepIndex === 0 }}
      title={ROLLOVER_TITLE}
      subtitle={joinDetails(`Step ${stepIndex + 1} of ${STEP_COUNT}`, step?.title ?? 'Review')}
      submitLabel={actionLabel}
      toolbar={<ProgressBar percentage={(100 * (stepIndex + 1)) / STEP_COUNT} />}
      footer={
        <StepButtons
          nextLabel={actionLabel}
          isBusy={advanceStep.isBusy || form.isSubmitting}
          onNext={review ? () => confirmAndSubmit(review) : advanceStep.run}
          onPrevious={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
        />
      }
    >
      <OfflineNotice resource={resource} />
      {step && <step.Content form={form} plan={plan} />}
      {review && <ReviewStep preview={review} />}
    </FormScreen>
  );
}
