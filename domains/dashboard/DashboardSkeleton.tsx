import { Column, Row } from '@/components/base/Stack';
import { CardSkeleton, ListSkeleton, Placeholder } from '@/components/feedback/Skeleton';
import { useMe } from '@/core/session/MeContext';
import { spacing } from '@/tokens/layout';

import { Shortcuts } from './Shortcuts';

const ATTENDANCE_HERO_HEIGHT = 144;
const LEAVE_HERO_HEIGHT = 174;
const CLASS_HERO_HEIGHT = 184;
const STAT_CARD_HEIGHT = 112;

function StatRowSkeleton() {
  return (
    <Row>
      <Column grow>
        <CardSkeleton height={STAT_CARD_HEIGHT} />
      </Column>
      <Column grow>
        <CardSkeleton height={STAT_CARD_HEIGHT} />
      </Column>
    </Row>
  );
}

function TitledListSkeleton() {
  return (
    <Column gap="card" style={{ marginTop: spacing.gap }}>
      <Placeholder width="32%" height={16} />
      <ListSkeleton rowCount={3} />
    </Column>
  );
}

/** Follows the role's Dashboard, so that the shortcuts, which work while it loads, stay where they are. */
export function DashboardSkeleton() {
  const { role } = useMe().staff;
  if (role === 'faculty')
    return (
      <>
        <CardSkeleton height={CLASS_HERO_HEIGHT} />
        <TitledListSkeleton />
        <StatRowSkeleton />
        <Shortcuts />
      </>
    );
  if (role === 'hr')
    return (
      <>
        <CardSkeleton height={LEAVE_HERO_HEIGHT} />
        <StatRowSkeleton />
        <StatRowSkeleton />
        <Shortcuts />
      </>
    );
  return (
    <>
      <CardSkeleton height={ATTENDANCE_HERO_HEIGHT} />
      <Shortcuts />
      <StatRowSkeleton />
      <TitledListSkeleton />
    </>
  );
}
