import type { ReactNode } from 'react';

import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { spacing } from '@/tokens/layout';

type Props = {
  label: string;
  value: string;
  /** A Badge, or a line of muted text. */
  footer?: ReactNode;
  onPress?: () => void;
};

/** Half a row wide. Put these in a `<Row wrap align="stretch">`. */
export function StatCard({ label, value, footer, onPress }: Props) {
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, flexBasis: '40%', gap: spacing.xs, paddingHorizontal: 14 }}>
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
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
