import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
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
      <AppText variant="caption" numberOfLines={2} accessibilityLabel={`from ${before} to ${after || 'nothing'}`}>
        {before} → <AppText variant="captionStrong">{after || 'Removed'}</AppText>
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    marginVertical: spacing.xs / 2,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
}));
