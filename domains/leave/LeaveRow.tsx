import { router } from 'expo-router';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { LeaveRequest, LeaveStatus } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';

import { statusLabels, statusTones, summarizeRequest, typeLabels, typeTones } from './leaveText';

const iconsByType = { casual: Sun, sick: Thermometer, unpaid: CalendarMinus };

export function LeaveStatusBadge({ status }: { status: LeaveStatus }) {
  return <Badge label={statusLabels[status]} tone={statusTones[status]} />;
}

/** One of a member's own requests, with the reviewer's comment. */
export function LeaveRow({ request }: { request: LeaveRequest }) {
  const today = useToday();
  const { id, type, reason, comment, reviewerName, status } = request;
  return (
    <ListRow
      title={summarizeRequest(request, today)}
      subtitle={joinDetails(typeLabels[type], reason) + (comment && `\n${reviewerName}: “${comment}”`)}
      leading={<IconTile icon={iconsByType[type]} tone={typeTones[type]} />}
      trailing={<LeaveStatusBadge status={status} />}
      onPress={() => router.push(`/leave/${id}`)}
    />
  );
}
