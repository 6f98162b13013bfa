import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { spacing } from '@/tokens/layout';

/** At the default text size. With less room than this for the text, `trailing` moves under it. */
const MIN_TEXT_WIDTH = 100;
/** At the default text size. Larger text gets more lines, so that it shows as many words. */
const MAX_TITLE_LINES = 2;
const MAX_SUBTITLE_LINES = 4;

type Props = {
  title: ReactNode;
  /** Muted text. It can nest AppText for a monospaced or coloured part. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A badge or value. A row that can be pressed has a chevron unless this is set, to null if need be. */
  trailing?: ReactNode;
  /** A button of its own, outside the row's touch target. */
  action?: ReactNode;
  onPress?: () => void;
};

export function ListRow({ title, subtitle, leading, trailing, action, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container {...(onPress && { onPress })} style={styles.content}>
        {leading}
        <View style={styles.body}>
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText variant="bodyStrong" numberOfLines={Math.round(MAX_TITLE_LINES * fontScale)}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText
                variant="caption"
                color="muted"
                style={styles.subtitle}
                numberOfLines={Math.round(MAX_SUBTITLE_LINES * fontScale)}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
        {trailing === undefined && onPress && !action && <Icon icon={ChevronRight} color="muted" size={18} />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // Two lines then match a 40-point `leading`. FlashList ignores a 1-point change in height, which hides dividers.
  subtitle: { marginTop: 1 },
  action: { flexDirection: 'row', gap: spacing.xs, marginLeft: -spacing.xs, paddingRight: 10 },
});
