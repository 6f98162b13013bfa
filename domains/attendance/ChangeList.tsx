import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import type { AttendanceChange } from '@/core/api/generated/endpoints';

import { getStatusStyle } from './statusStyles';

/** Each changed student with the mark before and after. */
export function ChangeList({ changes }: { changes: AttendanceChange[] }) {
  return (
    <Column gap="sm">
      {changes.map(({ studentId, studentName, before, after }) => {
        const [beforeStyle, afterStyle] = [getStatusStyle(before), getStatusStyle(after)];
        return (
          <Row
            key={studentId}
            accessible
            aria-label={`${studentName}, from ${beforeStyle.label} to ${afterStyle.label}`}
            spread
            wrap
            gap="xs"
          >
            <AppText variant="captionStrong">{studentName}</AppText>
            <Row gap="xs">
              <Badge label={beforeStyle.label} />
              <Icon icon={ArrowRight} color="muted" size={14} />
              <Badge label={afterStyle.label} tone={afterStyle.tone} />
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}
