import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { useIsNarrow } from '../layout/useIsNarrow';
import { spacing } from '@/tokens/layout';

/** From this system text scale on, a card takes the whole row. */
const FULL_WIDTH_FONT_SCALE = 1.4;

type Props = {
  label: string;
  value: string;
  /** A Badge, or a line of muted text. */
  footer?: ReactNode;
  onPress?: () => void;
};

/** Half a row wide. Put these in a `<Row wrap align="stretch">`. */
export function StatCard({ label, value, footer, onPress }: Props) {
  const isNarrow = useIsNarrow();
  const flexBasis = useWindowDimensions().fontScale < FULL_WIDTH_FONT_SCALE ? '40%' : '100%';
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, flexBasis, gap: spacing.xs, paddingHorizontal: isNarrow ? 10 : 14 }}>
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
      <AppText variant={isNarrow ? 'title' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {typeof footer === 'string' ? (
        <AppText variant="caption" color="muted" style={{ paddingVertical: 3 }}>
          {footer}
        </AppText>
      ) : (
        footer
      )}
    </Card>
  );
}
