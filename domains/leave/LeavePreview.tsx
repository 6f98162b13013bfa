import CalendarRange from 'lucide-react-native/icons/calendar-range';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { Notice } from '@/components/feedback/Notice';
import type { LeaveType } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { pluralize } from '@/core/format/text';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

import { countLeaveDays, findDatesError, findShortfall, type LeaveDates, listCharges } from './leaveRules';
import { describeCharges, describeShortfall } from './wording';

type Props = { dates: LeaveDates; type: LeaveType; onMakeUnpaid: () => void };

/** The day count and the balance after the request, as the form changes. */
export function LeavePreview({ dates, type, onMakeUnpaid }: Props) {
  const today = useToday();
  const balances = useResource('listLeaveBalances', { id: useMe().staff.id }).data;
  const datesError = findDatesError(dates);
  if (datesError) return <Notice tone="warning" message={datesError} />;

  const charges = balances && (type === 'unpaid' ? [] : listCharges(dates, balances));
  const shortfall = charges && findShortfall(charges);
  return (
    <Card>
      <Row accessible aria-live="polite">
        <IconTile icon={CalendarRange} size={52} />
        <Column gap="none" grow>
          <AppText variant="figure">{dates.halfDay ? 'Half a day' : pluralize(countLeaveDays(dates), 'day')}</AppText>
          <AppText variant="captionStrong" color="muted">
            {charges && !shortfall ? describeCharges(charges, today) : 'Weekends aren’t counted'}
          </AppText>
        </Column>
      </Row>
      {shortfall && (
        <Notice
          tone="warning"
          message={describeShortfall(shortfall)}
          action={{ label: 'Make it unpaid', onPress: onMakeUnpaid }}
        />
      )}
    </Card>
  );
}
