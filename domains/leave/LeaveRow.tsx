import { router } from 'expo-router';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { View } from 'react-native';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Touchable } from '@/components/base/Touchable';
import { Notice } from '@/components/feedback/Notice';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import type { LeaveRequest, LeaveStatus } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { spacing } from '@/tokens/layout';

import { statusLabels, statusTones, summarizeRequest, typeLabels, typeTones } from './wording';

const iconsByType = { casual: Sun, sick: Thermometer, unpaid: CalendarMinus };

export function LeaveStatusBadge({ status }: { status: LeaveStatus }) {
  return <Badge label={statusLabels[status]} tone={statusTones[status]} />;
}

export function ReviewerComment({ request: { reviewerName, comment } }: { request: LeaveRequest }) {
  return <Notice icon={MessageSquareText} message={`${reviewerName}: “${comment}”`} />;
}

/** One of a member's own requests, with the reviewer's comment. */
export function LeaveRow({ request }: { request: LeaveRequest }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { id, type, reason, comment, status } = request;
  return (
    <Touchable onPress={() => router.push(`/leave/${id}`)}>
      <ListRow
        title={summarizeRequest(request, today)}
        subtitle={joinDetails(typeLabels[type], reason)}
        leading={!isNarrow && <IconTile icon={iconsByType[type]} tone={typeTones[type]} />}
        trailing={<LeaveStatusBadge status={status} />}
      />
      {!!comment && (
        <View style={{ paddingHorizontal: 14, paddingBottom: spacing.gap }}>
          <ReviewerComment request={request} />
        </View>
      )}
    </Touchable>
  );
}
