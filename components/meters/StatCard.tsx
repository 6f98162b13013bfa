import type { ReactNode } from 'react';

import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { useHasLargeText } from '../layout/useHasLargeText';
import { useIsNarrow } from '../layout/useIsNarrow';
import { spacing } from '@/tokens/layout';

type Props = {
  label: string;
  value: string;
  /** A Badge, or a line of muted text. */
  footer?: ReactNode;
  onPress?: () => void;
};

/** Half a row wide, or a whole row with large text. Put these in a `<Row wrap align="stretch">`. */
export function StatCard({ label, value, footer, onPress }: Props) {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const flexBasis = hasLargeText ? '100%' : '40%';
  return (
    <Card
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis, gap: spacing.xs, paddingHorizontal: isNarrow && !hasLargeText ? 10 : 14 }}
    >
      {/* The label takes the spare height, so figures line up when a neighbour's label wraps. */}
      <AppText variant="captionStrong" color="muted" style={{ flexGrow: 1 }}>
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
