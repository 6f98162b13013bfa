import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use } from 'react';

import { describeOutage } from '@/core/api/errors';
import type { Resource } from '@/core/api/resource';
import { convertToWallClock, formatShortDate } from '@/core/format/dates';
import { ClockContext, useToday } from '@/core/session/clock';

import { Notice } from './Notice';

/** Shows the age of a resource's data when its latest refetch failed. */
export function OfflineNotice({ resource: { data, error, fetchedAt } }: { resource: Resource<unknown> }) {
  const { skewMs, utcOffsetMinutes } = use(ClockContext);
  const today = useToday();
  if (!error || data === undefined || fetchedAt === undefined) return null;
  const { date, time } = convertToWallClock(fetchedAt + skewMs, utcOffsetMinutes);
  const cause = describeOutage(error);
  return (
    <Notice
      icon={CloudOff}
      message={`${cause}. Showing data from ${date === today ? time : `${formatShortDate(date, today)}, ${time}`}.`}
    />
  );
}
