import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import type { WorksheetEntry } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { formatDate, formatRelativeDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

import { formatHours } from './worksheetRules';

function summarizeActivities([first, ...others]: WorksheetEntry[]) {
  return others.length > 0 ? `${first?.activity} +${others.length}` : first?.activity;
}

export function WorksheetHistoryScreen() {
  const { staffId } = useLocalSearchParams<{ staffId?: string }>();
  const worksheets = usePagedResource('listWorksheets', { staffId });
  const member = useResource('getStaff', { id: staffId ?? '' }, { skip: !staffId });
  const today = useToday();
  const isNarrow = useIsNarrow();
  return (
    <Screen header={<NavigationHeader title="Past worksheets" subtitle={member.data?.name} />}>
      <PagedList
        resource={worksheets}
        subject="the worksheets"
        getKey={(worksheet) => worksheet.id}
        renderItem={({ id, date, entries, totalHours }) => (
          <ListRow
            title={formatRelativeDate(date, today)}
            subtitle={summarizeActivities(entries)}
            leading={!isNarrow && <IconTile text={formatDate(date, 'EEE')} size={44} />}
            trailing={<Badge label={formatHours(totalHours)} />}
            onPress={() => router.push(`/worksheets/${id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={NotebookPen}
            title="No worksheets yet"
            message="Each submitted day is kept here, with its activities and hours."
            action={
              staffId ? undefined : { label: 'Open today’s worksheet', onPress: () => router.dismissTo('/worksheet') }
            }
          />
        }
      />
    </Screen>
  );
}
