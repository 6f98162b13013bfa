import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { ProgressRing } from '@/components/meters/ProgressRing';
import { joinDetails, pluralize } from '@/core/format/text';

import type { WorksheetDay } from './worksheetDay';
import { formatHours, sumHours } from './worksheetRules';

/** The hours at which the ring is full. */
const FULL_DAY_HOURS = 8;

const phaseTexts: Record<WorksheetDay['phase'], string> = {
  draft: 'not submitted',
  closed: 'not submitted',
  pending: 'waiting to be sent',
  submitted: 'submitted',
  blocked: 'needs your attention',
};

type Props = {
  title: string;
  day: Pick<WorksheetDay, 'phase' | 'entries'>;
  /** True until the server has said whether the day is submitted. */
  isUnknown?: boolean;
  onPress?: () => void;
};

/** The ring's label does not scale, so `includesHours` repeats it for large text. */
function describeEntries({ phase, entries }: Props['day'], includesHours: boolean) {
  if (entries.length === 0) return 'No entries yet';
  return joinDetails(
    includesHours && formatHours(sumHours(entries)),
    pluralize(entries.length, 'entry', 'entries'),
    phaseTexts[phase],
  );
}

/** The hero card with a day's running total. */
export function WorksheetSummary({ title, day, isUnknown, onPress }: Props) {
  const hasLargeText = useHasLargeText();
  const totalHours = sumHours(day.entries);
  return (
    <Card variant="hero" onPress={onPress}>
      <Row>
        <ProgressRing
          size={68}
          color="onPrimary"
          percentage={Math.min((totalHours / FULL_DAY_HOURS) * 100, 100)}
          label={isUnknown ? '–' : formatHours(totalHours)}
        />
        <Column gap="xs" grow>
          <AppText variant="heading" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted">
            {isUnknown ? 'Record today’s work' : describeEntries(day, hasLargeText)}
          </AppText>
          {day.phase === 'pending' && <Badge tone="onPrimary" icon={CloudUpload} label="Pending sync" />}
        </Column>
        {onPress && <Icon icon={ChevronRight} color="onPrimary" />}
      </Row>
    </Card>
  );
}
