import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Stack';

/** The meaning of getDayTone's colours. */
export function DayLegend() {
  return (
    <Row gap="sm" wrap>
      <Badge tone="success" label="Attended" />
      <Badge tone="warning" label="Missed some" />
      <Badge tone="danger" label="Absent" />
    </Row>
  );
}
