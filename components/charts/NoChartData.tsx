import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';

import { AppText } from '../base/AppText';
import { IconTile } from '../base/IconTile';
import { Column } from '../base/Stack';
import { spacing } from '@/tokens/layout';

export function NoChartData() {
  return (
    <Column gap="sm" style={{ alignItems: 'center', paddingVertical: spacing.card }}>
      <IconTile icon={ChartNoAxesColumn} tone="neutral" />
      <AppText variant="caption" color="muted" align="center">
        No data for this period
      </AppText>
    </Column>
  );
}
