import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { LoadingRegion, Placeholder } from '@/components/feedback/Skeleton';
import { radii } from '@/tokens/layout';

import { weekdays } from './week';

const PERIOD_COUNT = 5;

/** The shape of a WeekOverview above a DayTimeline. */
export function WeekSkeleton() {
  return (
    <LoadingRegion>
      <Card>
        <Row>
          {weekdays.map((weekday) => (
            <Column key={weekday} gap="sm" grow>
              <Placeholder width="100%" height={12} />
              <Placeholder width="100%" height={84} radius={radii.small} />
            </Column>
          ))}
        </Row>
      </Card>
      <Placeholder width="36%" height={16} />
      {Array.from({ length: PERIOD_COUNT }, (_, index) => (
        <Row key={index}>
          <Placeholder width={36} height={12} />
          <Column grow>
            <Placeholder width="100%" height={58} radius={radii.button} />
          </Column>
        </Row>
      ))}
    </LoadingRegion>
  );
}
