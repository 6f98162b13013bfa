import Check from 'lucide-react-native/icons/check';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { joinDetails, pluralize } from '@/core/format/text';

import { openClassScreen } from './classSlot';
import { type ClassState, type DayClass, getClassSlot } from './dayClasses';

const badgesByState = {
  marked: { label: 'Marked', tone: 'success', icon: Check },
  pending: { label: 'Pending sync', tone: 'warning' },
  refused: { label: 'Not saved', tone: 'danger' },
} as const;

export function ClassStateBadge({ state }: { state: Exclude<ClassState, 'unmarked'> }) {
  return <Badge {...badgesByState[state]} />;
}

export function PeriodTile({ period, state }: { period: number | null; state: ClassState }) {
  return (
    <IconTile
      text={period === null ? '–' : `P${period}`}
      tone={state === 'unmarked' ? 'neutral' : badgesByState[state].tone}
    />
  );
}

function describeClass({ state, startTime, studentCount, presentCount, lateCount }: DayClass) {
  if (state !== 'unmarked') return `${presentCount + lateCount} of ${studentCount}`;
  return startTime ?? pluralize(studentCount, 'student');
}

/** `dateLabel` is for a list that mixes dates. */
export function ClassRow({ dayClass, dateLabel }: { dayClass: DayClass; dateLabel?: string }) {
  const { subject, sectionLabel, period, state } = dayClass;
  return (
    <ListRow
      title={subject || sectionLabel}
      subtitle={joinDetails(dateLabel, subject && sectionLabel, describeClass(dayClass))}
      leading={<PeriodTile period={period} state={state} />}
      trailing={state === 'unmarked' ? undefined : <ClassStateBadge state={state} />}
      onPress={() => openClassScreen(getClassSlot(dayClass))}
    />
  );
}

export function renderClassRows(classes: DayClass[]) {
  return classes.map((dayClass) => <ClassRow key={`${dayClass.sectionId}/${dayClass.period}`} dayClass={dayClass} />);
}
