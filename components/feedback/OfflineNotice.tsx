import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use } from 'react';

import { useIsNarrow } from '../layout/useIsNarrow';
import { describeOutage } from '@/core/api/errors';
import type { Resource } from '@/core/api/resource';
import { convertToWallClock, formatShortDate } from '@/core/format/dates';
import { ClockContext, useToday } from '@/core/session/clock';

import { Notice } from './Notice';

/** Shows the age of a resource's data when its latest refetch failed. */
export function OfflineNotice({ resource: { data, error, fetchedAt } }: { resource: Resource<unknown> }) {
  const { skewMs, utcOffsetMinutes } = use(ClockContext);
  const today = useToday();
  const separator = useIsNarrow() ? '\n' : ' ';
  if (!error || data === undefined || fetchedAt === undefined) return null;
  const { date, time } = convertToWallClock(fetchedAt + skewMs, utcOffsetMinutes);
  const fetchedText = date === today ? time : `${formatShortDate(date, today)}, ${time}`;
  return <Notice icon={CloudOff} message={`${describeOutage(error)}.${separator}Showing data from ${fetchedText}.`} />;
}
