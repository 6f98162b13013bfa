import { View } from 'react-native';

import { Card } from '../base/Card';
import { Column, Row } from '../base/Stack';
import { Placeholder } from '../feedback/Skeleton';
import { spacing } from '@/tokens/layout';

/** The height of a loaded chart card, which keeps what is below it still while another range loads. */
const CHART_CARD_HEIGHT = 280;

const columnHeights = [52, 76, 64, 104, 88, 120, 72, 96, 132, 108];
const labelWidths = ['42%', '30%', '50%', '36%', '46%'] as const;

/** Two StatCards. */
export function StatRowPlaceholder() {
  return (
    <Row>
      {['first', 'second'].map((key) => (
        <Card key={key} style={{ flex: 1, paddingVertical: spacing.screen }}>
          <Placeholder width="70%" height={10} />
          <Placeholder width="48%" height={22} />
          <Placeholder width="58%" height={16} />
        </Card>
      ))}
    </Row>
  );
}

/** A headline above a BarChart or PercentageChart. */
export function ChartPlaceholder() {
  return (
    <Card style={{ height: CHART_CARD_HEIGHT, paddingVertical: spacing.screen }}>
      <Placeholder width="26%" height={10} />
      <Placeholder width="42%" height={26} />
      <Row grow gap="sm" style={{ alignItems: 'flex-end' }}>
        {columnHeights.map((height) => (
          <View key={height} style={{ flex: 1 }}>
            <Placeholder width="100%" height={height} radius={4} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

/** A card of HorizontalBars. */
export function BarsPlaceholder() {
  return (
    <Card style={{ gap: spacing.screen, paddingVertical: spacing.screen }}>
      {labelWidths.map((labelWidth) => (
        <Column key={labelWidth}>
          <Row spread>
            <Placeholder width={labelWidth} height={12} />
            <Placeholder width={40} height={12} />
          </Row>
          <Placeholder width="100%" height={6} />
        </Column>
      ))}
    </Card>
  );
}

/** A card with a RingSummary. */
export function RingPlaceholder() {
  return (
    <Card>
      <Row gap="card">
        <Placeholder width={96} height={96} />
        <Column grow>
          <Placeholder width="52%" height={16} />
          <Placeholder width="86%" height={12} />
          <Placeholder width="68%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}
