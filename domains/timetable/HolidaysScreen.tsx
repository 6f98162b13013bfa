import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import type { Holiday } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { countDaysBetween, formatDate, formatDateRange } from '@/core/format/dates';
import { joinDetails, pluralize } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

import { HolidaySheet } from './HolidaySheet';

const viewLabels = { upcoming: 'Upcoming', past: 'Past' };

export function HolidaysScreen() {
  const today = useToday();
  const canEdit = useCan('createHoliday');
  const holidays = usePagedResource('listHolidays', undefined);
  const [view, setView] = useState<keyof typeof viewLabels>('upcoming');
  const [sheet, setSheet] = useState<{ holiday?: Holiday }>();
  const getView = (holiday: Holiday) => (holiday.toDate < today ? 'past' : 'upcoming');
  const items = holidays.items.filter((holiday) => getView(holiday) === view);
  if (view === 'past') items.reverse();
  return (
    <Screen
      header={<NavigationHeader title="Holidays" subtitle="Days without classes" />}
      toolbar={<SegmentedControl options={listOptions(viewLabels)} value={view} onChange={setView} />}
      footer={canEdit && <Button icon={Plus} label="Add holiday" onPress={() => setSheet({})} />}
    >
      <PagedList
        resource={{ ...holidays, items }}
        subject="holidays"
        getKey={(holiday) => holiday.id}
        renderItem={(holiday) => (
          <HolidayRow holiday={holiday} today={today} onPress={canEdit ? () => setSheet({ holiday }) : undefined} />
        )}
        empty={
          <EmptyState
            icon={PartyPopper}
            title={`No ${view} holidays`}
            message="On a holiday, no class is listed as still to mark or counted as missed."
          />
        }
      />
      {sheet && (
        <HolidaySheet
          holiday={sheet.holiday}
          onSaved={(holiday) => setView(getView(holiday))}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

function HolidayRow({
  holiday: { name, fromDate, toDate },
  today,
  onPress,
}: {
  holiday: Holiday;
  today: string;
  onPress?: () => void;
}) {
  const isNarrow = useIsNarrow();
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  const daysUntilStart = countDaysBetween(today, fromDate);
  const isPast = toDate < today;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatDateRange({ from: fromDate, to: toDate }, today),
        dayCount === 1 ? formatDate(fromDate, 'EEEE') : pluralize(dayCount, 'day'),
      )}
      leading={!isNarrow && <IconTile icon={PartyPopper} tone={isPast ? 'neutral' : 'warning'} />}
      trailing={
        isPast ? undefined : daysUntilStart > 0 ? (
          <Badge label={`In ${pluralize(daysUntilStart, 'day')}`} />
        ) : (
          <Badge tone="success" label="Today" />
        )
      }
      onPress={onPress}
    />
  );
}
