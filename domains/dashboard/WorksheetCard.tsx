import { router } from 'expo-router';

import { Badge } from '@/components/base/Badge';
import { StatCard } from '@/components/meters/StatCard';
import type { DashboardOwnFigures } from '@/core/api/generated/endpoints';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';
import { resolveWorksheetDay, selectQueuedWorksheets } from '@/domains/worksheets/worksheetDay';
import { formatHours, sumHours } from '@/domains/worksheets/worksheetRules';

import { dashboardRoutes } from './routes';

const badgesByPhase = {
  draft: <Badge tone="warning" label="Not submitted" />,
  closed: <Badge tone="warning" label="Not submitted" />,
  pending: <Badge tone="warning" label="Pending sync" />,
  blocked: <Badge tone="danger" label="Not saved" />,
  submitted: <Badge tone="success" label="Submitted" />,
};

/** Today's hours: from the server once they are submitted, and from the phone's draft or queue until then. */
export function WorksheetCard({ own: { worksheetHours } }: { own: DashboardOwnFigures }) {
  const today = useToday();
  const drafts = useAppSelector((state) => state.drafts);
  const queued = useAppSelector(selectQueuedWorksheets);
  const unsent = resolveWorksheetDay(today, { today, drafts, queued, submitted: [] });
  return (
    <StatCard
      label="Worksheet"
      value={formatHours(worksheetHours ?? sumHours(unsent.entries))}
      footer={badgesByPhase[worksheetHours === null ? unsent.phase : 'submitted']}
      onPress={() => router.push(dashboardRoutes.worksheet)}
    />
  );
}
