import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Stack';
import { HorizontalBars } from '@/components/charts/HorizontalBars';

type Props = ComponentProps<typeof HorizontalBars> & {
  title: string;
  detail?: string;
  /** A control between the title and the bars. */
  children?: ReactNode;
};

export function BreakdownCard({ title, detail, children, ...barProps }: Props) {
  return (
    <Card>
      <Row spread wrap style={{ rowGap: 0 }}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {!!detail && barProps.bars.length > 0 && (
          <AppText variant="captionStrong" color="primary">
            {detail}
          </AppText>
        )}
      </Row>
      {children}
      <HorizontalBars {...barProps} />
    </Card>
  );
}
