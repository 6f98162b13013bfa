import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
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
  /** Replaces the entry count and phase while they are unknown. */
  caption?: string;
  onPress?: () => void;
};

/** The hero card with a day's running total. */
export function WorksheetSummary({ title, day: { phase, entries }, caption, onPress }: Props) {
  const totalHours = sumHours(entries);
  return (
    <Card variant="hero" onPress={onPress}>
      <Row>
        <ProgressRing
          size={68}
          color="onPrimary"
          percentage={Math.min((totalHours / FULL_DAY_HOURS) * 100, 100)}
          label={formatHours(totalHours)}
        />
        <Column gap="xs" grow>
          <AppText variant="heading" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted">
            {caption ??
              joinDetails(
                entries.length > 0 ? pluralize(entries.length, 'entry', 'entries') : 'No entries yet',
                phaseTexts[phase],
              )}
          </AppText>
          {phase === 'pending' && <Badge tone="onPrimary" icon={CloudUpload} label="Pending sync" />}
        </Column>
        {onPress && <Icon icon={ChevronRight} color="onPrimary" />}
      </Row>
    </Card>
  );
}
