import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { goBack, NavigationHeader } from '@/components/layout/Header';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { ScrollScreen } from '@/components/layout/Screen';
import type { RolloverResult } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

import { RolloverCounts } from './RolloverSummary';
import { ROLLOVER_TITLE, RolloverWizard } from './RolloverWizard';

export function RolloverScreen() {
  const today = useToday();
  const planResource = useResource('getRolloverPlan', undefined);
  const [result, setResult] = useState<RolloverResult>();
  const plan = planResource.data;
  if (result)
    return (
      <YearReadyScreen
        title={`${result.academicYear} is set up`}
        message="Students join their new class lists from its first day. You can now admit its first-year students."
      >
        <RolloverCounts result={result} />
      </YearReadyScreen>
    );
  if (!plan) return <PendingScreen title={ROLLOVER_TITLE} resource={planResource} subject="next year’s plan" />;
  if (today < plan.fromStartDate)
    return (
      <YearReadyScreen
        title={`${plan.fromAcademicYear} is set up`}
        message={`It begins on ${formatDate(plan.fromStartDate)}. Come back when it nears its end.`}
      />
    );
  return <RolloverWizard key={plan.fromAcademicYear} plan={plan} resource={planResource} onFinished={setResult} />;
}

function YearReadyScreen({ title, message, children }: { title: string; message: string; children?: ReactNode }) {
  return (
    <ScrollScreen
      header={<NavigationHeader closes title={ROLLOVER_TITLE} />}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <EmptyState icon={CalendarCheck} tone="success" title={title} message={message} />
      {children}
    </ScrollScreen>
  );
}
