import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { LoadingRegion, Placeholder } from '@/components/feedback/Skeleton';
import { radii } from '@/tokens/layout';

const nameWidths = ['76%', '58%', '84%', '66%', '72%', '54%', '80%', '62%'] as const;
const DAY_COUNT = 4;

export function RegisterSkeleton() {
  return (
    <LoadingRegion>
      <Card>
        {nameWidths.map((nameWidth) => (
          <Row key={nameWidth} gap="xs">
            <Column gap="sm" grow>
              <Placeholder width={nameWidth} height={12} />
              <Placeholder width="32%" height={10} />
            </Column>
            {Array.from({ length: DAY_COUNT }, (_, index) => (
              <Placeholder key={index} width={34} height={36} radius={radii.small} />
            ))}
          </Row>
        ))}
      </Card>
    </LoadingRegion>
  );
}
