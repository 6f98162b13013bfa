import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Badge } from '@/components/base/Badge';
import { Icon } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import { joinDetails, pluralize } from '@/core/format/text';
import { useAppSelector } from '@/core/store/hooks';

import { formatSlotKey, openClassScreen } from './classSlot';
import { type ClassState, type DayClass, getClassSlot } from './dayClasses';
import { selectDraft } from './drafts';

const badgesByState = {
  marked: { label: 'Marked', tone: 'success', icon: Check },
  pending: { label: 'Pending sync', tone: 'warning' },
  refused: { label: 'Not saved', tone: 'danger' },
} as const;

/** In a narrow row, a marked class shows only the tick and leaves the width to its subject. */
export function ClassStateBadge({ state }: { state: Exclude<ClassState, 'unmarked'> }) {
  const isNarrow = useIsNarrow();
  if (state !== 'marked' || !isNarrow) return <Badge {...badgesByState[state]} />;
  return (
    <View role="img" aria-label={badgesByState.marked.label}>
      <Icon icon={Check} color="success" size={18} />
    </View>
  );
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
  if (state !== 'unmarked') return `${presentCount + lateCount}\u00A0of\u00A0${studentCount}`;
  return startTime ?? pluralize(studentCount, 'student');
}

/** `dateLabel` is for a list that mixes dates. */
export function ClassRow({ dayClass, dateLabel }: { dayClass: DayClass; dateLabel?: string }) {
  const { subject, sectionLabel, period, state } = dayClass;
  const slot = getClassSlot(dayClass);
  const hasDraft = useAppSelector((rootState) => selectDraft(rootState, formatSlotKey(slot)) !== undefined);
  // With large text, the subject needs the tile's width, so the period is named in the subtitle.
  const hasLargeText = useHasLargeText();
  const periodLabel = hasLargeText && period !== null && `Period ${period}`;
  const stateBadge = state === 'unmarked' ? undefined : <ClassStateBadge state={state} />;
  return (
    <ListRow
      title={subject || sectionLabel}
      subtitle={joinDetails(dateLabel, periodLabel, subject && sectionLabel, describeClass(dayClass))}
      leading={!hasLargeText && <PeriodTile period={period} state={state} />}
      trailing={hasDraft && state !== 'refused' ? <Badge tone="primary" label="Draft" /> : stateBadge}
      onPress={() => openClassScreen(slot)}
    />
  );
}

export function renderClassRows(classes: DayClass[]) {
  return classes.map((dayClass) => <ClassRow key={`${dayClass.sectionId}/${dayClass.period}`} dayClass={dayClass} />);
}
