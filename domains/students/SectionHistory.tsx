import Layers from 'lucide-react-native/icons/layers';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { SectionMembership } from '@/core/api/generated/endpoints';
import { formatDate, shiftDays } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

function formatPeriod({ fromDate, untilDate }: SectionMembership) {
  if (untilDate === null) return `From ${formatDate(fromDate)}`;
  if (untilDate === fromDate) return `Joined and left on ${formatDate(fromDate)}`;
  return `${formatDate(fromDate)} – ${formatDate(shiftDays(untilDate, -1))}`;
}

export function SectionHistory({ memberships }: { memberships: SectionMembership[] }) {
  const today = useToday();
  return (
    <ListGroup>
      {memberships.map((membership) => {
        const { fromDate, untilDate } = membership;
        const isCurrent = fromDate <= today && (untilDate === null || today < untilDate);
        return (
          <ListRow
            key={fromDate}
            title={membership.sectionLabel}
            subtitle={formatPeriod(membership)}
            leading={<IconTile icon={Layers} tone={isCurrent ? 'primary' : 'neutral'} />}
            trailing={isCurrent && <Badge label="Current" tone="success" />}
          />
        );
      })}
    </ListGroup>
  );
}
