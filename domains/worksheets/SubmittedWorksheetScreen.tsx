import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

import { EntryList } from './EntryList';
import { WorksheetSummary } from './WorksheetSummary';

export function SubmittedWorksheetScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const worksheet = useResource('getWorksheet', { id });
  const { formatInstant } = useFormat();
  return (
    <ScrollScreen
      header={<NavigationHeader title="Worksheet" subtitle={worksheet.data?.staffName} />}
      refreshes={worksheet}
    >
      <ResourceView resource={worksheet} subject="the worksheet">
        {({ date, entries, submittedAt }) => (
          <>
            <WorksheetSummary title={formatDate(date, 'EEEE, d MMM yyyy')} day={{ phase: 'submitted', entries }} />
            <EntryList entries={entries} />
            <Notice icon={Lock} message={joinDetails('Submitted and locked', formatInstant(submittedAt))} />
          </>
        )}
      </ResourceView>
    </ScrollScreen>
  );
}
