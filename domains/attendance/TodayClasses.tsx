import CheckCheck from 'lucide-react-native/icons/check-check';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import type { AttendanceClass } from '@/core/api/generated/endpoints';
import { joinDetails, pluralize } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';
import { useClock } from '@/core/session/clock';

import { renderClassRows } from './ClassRow';
import { NoClasses } from './NoClasses';
import { RefusedSubmits } from './RefusedSubmits';
import { openClassScreen } from './classSlot';
import { findHighlight, getClassSlot, type Highlight } from './dayClasses';
import { useDayClasses } from './useDayClasses';

const labelsByTiming = { now: 'NOW', overdue: 'NOT MARKED', next: 'NEXT', anytime: 'TODAY' };

function HighlightCard({ dayClass, timing }: Highlight) {
  const { period, subject, sectionLabel, startTime, endTime, studentCount } = dayClass;
  return (
    <Card variant="hero">
      <Row spread wrap gap="sm">
        <Badge tone="onPrimary" label={joinDetails(labelsByTiming[timing], period !== null && `Period ${period}`)} />
        {startTime && (
          <AppText variant="mono" color="onPrimary">
            {startTime}–{endTime}
          </AppText>
        )}
      </Row>
      <Column gap="none">
        <AppText role="heading" variant="figure" color="onPrimary">
          {subject || sectionLabel}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {joinDetails(subject && sectionLabel, pluralize(studentCount, 'student'))}
        </AppText>
      </Column>
      <Button
        variant="onHero"
        icon={CheckCheck}
        label="Mark attendance"
        onPress={() => openClassScreen(getClassSlot(dayClass))}
      />
    </Card>
  );
}

/** The Dashboard's card for the class to mark now, and the member's other classes of today. */
export function TodayClasses({ classes: serverClasses }: { classes: AttendanceClass[] | undefined }) {
  const { date, time } = useClock();
  const isFaculty = useMe().staff.role === 'faculty';
  const { classes, holidayName } = useDayClasses(date, serverClasses);
  const highlight = classes && findHighlight(classes, time);
  const otherClasses = classes?.filter((dayClass) => dayClass !== highlight?.dayClass) ?? [];
  const unmarkedCount = classes?.filter(({ state }) => state === 'unmarked').length;
  return (
    <>
      {highlight && <HighlightCard {...highlight} />}
      {classes?.length === 0 && isFaculty && <NoClasses date={date} holidayName={holidayName} />}
      {otherClasses.length > 0 && (
        <>
          <SectionHeader
            title="Your classes"
            detail={unmarkedCount ? `${unmarkedCount} still to mark` : 'All marked'}
          />
          <ListGroup>{renderClassRows(otherClasses)}</ListGroup>
        </>
      )}
      <RefusedSubmits />
    </>
  );
}
