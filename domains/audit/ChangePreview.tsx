import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Row } from '@/components/base/Stack';
import type { AuditChange } from '@/core/api/generated/endpoints';
import { radii, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

/** A replaced value, shortened for a row of the log. */
export function ChangePreview({ field, before, after }: AuditChange) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="caption" color="muted">
        {field}
      </AppText>
      <Row
        accessible
        aria-label={`from ${before} to ${after || 'nothing'}`}
        wrap
        gap="none"
        style={{ columnGap: spacing.xs }}
      >
        <AppText variant="caption" numberOfLines={1}>
          {before} →
        </AppText>
        <AppText variant="captionStrong" numberOfLines={1}>
          {after || 'Removed'}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    marginVertical: spacing.xs / 2,
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
}));
