import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import type { RolloverPlan } from '@/core/api/generated/endpoints';
import { countDaysBetween, formatDate } from '@/core/format/dates';
import { pluralize } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { spacing } from '@/tokens/layout';

import type { RolloverForm } from './rolloverForm';

export function YearStep({ form, plan }: { form: RolloverForm; plan: RolloverPlan }) {
  const daysLeft = countDaysBetween(useToday(), plan.fromEndDate);
  return (
    <>
      <Card variant="hero" style={{ gap: spacing.xs }}>
        <AppText variant="captionStrong" color="onPrimaryMuted">
          Current year
        </AppText>
        <AppText variant="figure" color="onPrimary">
          {plan.fromAcademicYear}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {`${formatDate(plan.fromStartDate)} – ${formatDate(plan.fromEndDate)}. Its attendance, marks, receipts and unpaid balances stay with it.`}
        </AppText>
      </Card>
      {daysLeft > 0 && (
        <Notice
          tone="warning"
          message={`${plan.fromAcademicYear} has ${pluralize(daysLeft, 'day')} left. Student lists, fees and marks switch to the new year as soon as you finish.`}
        />
      )}
      <TextField form={form} name="academicYear" label="New year’s name" />
      <DateField
        form={form}
        name="startDate"
        label="First day"
        hint="Students join their new class lists on this day."
        minimum={plan.startDate}
      />
      <DateField form={form} name="endDate" label="Last day" minimum={plan.startDate} />
    </>
  );
}
