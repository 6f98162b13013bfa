import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { formatDate, formatRelativeDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

import { formatHours } from './worksheetRules';

export function WorksheetHistoryScreen() {
  const { staffId } = useLocalSearchParams<{ staffId?: string }>();
  const worksheets = usePagedResource('listWorksheets', { staffId });
  const member = useResource('getStaff', { id: staffId ?? '' }, { skip: !staffId });
  const today = useToday();
  return (
    <Screen header={<NavigationHeader title="Past worksheets" subtitle={member.data?.name} />}>
      <PagedList
        resource={worksheets}
        subject="the worksheets"
        getKey={(worksheet) => worksheet.id}
        renderItem={({ id, date, entries, totalHours }) => (
          <ListRow
            title={formatRelativeDate(date, today)}
            subtitle={entries.map((entry) => entry.activity).join(', ')}
            leading={<IconTile text={formatDate(date, 'EEE')} size={44} />}
            trailing={<Badge label={formatHours(totalHours)} />}
            onPress={() => router.push(`/worksheets/${id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={NotebookPen}
            title="No worksheets yet"
            message="Submitted worksheets are kept here."
            action={staffId ? undefined : { label: 'Fill in today’s', onPress: () => router.dismissTo('/worksheet') }}
          />
        }
      />
    </Screen>
  );
}
