import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { RowAvatar } from '@/components/lists/RowAvatar';
import type { LeaveReview } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { getWeekdayName } from '@/domains/timetable/week';

import { LeaveStatusBadge } from './LeaveRow';
import { BalanceNotice } from './ReviewCard';
import { formatLeaveDates } from './wording';

export function ReviewDetails({ review }: { review: LeaveReview }) {
  const today = useToday();
  const { colleaguesAway, affectedSlots, request } = review;
  return (
    <>
      {request.status === 'pending' && <BalanceNotice review={review} />}
      <SectionHeader title={`Also away in ${request.departmentName ?? 'the office'}`} />
      <ListGroup>
        {colleaguesAway.length === 0 && (
          <ListRow title="Nobody else is away" leading={<IconTile icon={Check} tone="success" />} />
        )}
        {colleaguesAway.map((colleague) => (
          <ListRow
            key={colleague.id}
            title={colleague.staffName}
            subtitle={joinDetails(formatLeaveDates(colleague, today), colleague.halfDay && 'half day')}
            leading={<RowAvatar name={colleague.staffName} />}
            trailing={<LeaveStatusBadge status={colleague.status} />}
            onPress={() => router.push(`/leave/${colleague.id}`)}
          />
        ))}
      </ListGroup>
      <SectionHeader title="Classes affected" />
      <ListGroup>
        {affectedSlots.length === 0 && (
          <ListRow title="No classes on these days" leading={<IconTile icon={Check} tone="success" />} />
        )}
        {affectedSlots.map(({ weekday, period, subject, sectionLabel, classCount }) => (
          <ListRow
            key={`${weekday}/${period}`}
            title={subject}
            subtitle={joinDetails(sectionLabel, `period ${period}`)}
            leading={<IconTile text={getWeekdayName(weekday).slice(0, 3)} size={44} />}
            trailing={classCount > 1 && <Badge label={`${classCount} classes`} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
