import { type DimensionValue, View } from 'react-native';

import { Card } from '../base/Card';
import { Column, Row } from '../base/Stack';
import { ListGroup } from '../lists/ListGroup';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

const titleWidths = ['58%', '44%', '68%', '50%'] as const;

function Placeholder({ width, height }: { width: DimensionValue; height: number }) {
  return <View style={{ width, height, borderRadius: height / 2, backgroundColor: useColors().fill }} />;
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={{ paddingHorizontal: 14, paddingVertical: spacing.gap }}>
            <Placeholder width={40} height={40} />
            <Column gap="sm" grow>
              <Placeholder width={titleWidths[index % titleWidths.length] ?? '50%'} height={12} />
              <Placeholder width="34%" height={10} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

/** A label, a figure and a line of text. `height` matches the loaded card, so that nothing below it moves. */
export function CardSkeleton({ height }: { height?: number }) {
  return (
    <Card style={{ height, paddingVertical: 24 }}>
      <Placeholder width="36%" height={12} />
      <Placeholder width="62%" height={24} />
      <Placeholder width="84%" height={12} />
    </Card>
  );
}

/** A summary card above a short list: the shape of most detail screens. */
export function PageSkeleton() {
  return (
    <Column>
      <CardSkeleton />
      <ListSkeleton rowCount={4} />
    </Column>
  );
}
