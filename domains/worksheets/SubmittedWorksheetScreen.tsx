import { useLocalSearchParams } from 'expo-router';

import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';

import { EntryList } from './EntryList';
import { SubmittedNotice } from './SubmittedNotice';
import { WorksheetSummary } from './WorksheetSummary';

export function SubmittedWorksheetScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const worksheet = useResource('getWorksheet', { id });
  return (
    <ScrollScreen
      header={<NavigationHeader title="Worksheet" subtitle={worksheet.data?.staffName} />}
      refreshes={worksheet}
    >
      <ResourceView resource={worksheet} subject="the worksheet">
        {({ date, entries, submittedAt }) => (
          <>
            <WorksheetSummary
              title={formatDate(date, 'EEEE, d\u00a0MMM\u00a0yyyy')}
              day={{ phase: 'submitted', entries }}
            />
            <SubmittedNotice submittedAt={submittedAt} />
            <EntryList entries={entries} />
          </>
        )}
      </ResourceView>
    </ScrollScreen>
  );
}
