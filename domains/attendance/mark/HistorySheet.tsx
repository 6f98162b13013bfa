import type { ReactNode } from 'react';

import { ChangeList } from '../ChangeList';
import { AppText } from '@/components/base/AppText';
import { Column } from '@/components/base/Stack';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { ListGroup } from '@/components/lists/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import type { AttendanceSession } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { spacing } from '@/tokens/layout';

import { describeLocation, formatCoordinates } from './location';

function HistoryEvent({ title, detail, children }: { title: string; detail: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={{ padding: spacing.card }}>
      <Column gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

export function HistorySheet({ saved, onClose }: { saved: AttendanceSession; onClose: () => void }) {
  const edits = useResource('listAttendanceEdits', { id: saved.id });
  const { formatInstant } = useFormat();
  const coordinates = formatCoordinates(saved);
  return (
    <Sheet title="History" onClose={onClose}>
      <ResourceView resource={edits} subject="the history" skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <ListGroup>
            {items.map(({ version, editedByName, requestedByName, createdAt, changes }) => (
              <HistoryEvent
                key={version}
                title={`Edited by ${editedByName}`}
                detail={joinDetails(formatInstant(createdAt), requestedByName && `Requested by ${requestedByName}`)}
              >
                <ChangeList changes={changes} />
              </HistoryEvent>
            ))}
            <HistoryEvent
              title={`Marked by ${saved.markedByName}`}
              detail={joinDetails(formatInstant(saved.submittedAt), describeLocation(saved))}
            >
              {coordinates && (
                <AppText selectable variant="mono" color="muted">
                  {coordinates}
                </AppText>
              )}
            </HistoryEvent>
          </ListGroup>
        )}
      </ResourceView>
    </Sheet>
  );
}
