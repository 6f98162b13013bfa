import { StyleSheet, View } from 'react-native';

import { AppText } from '../base/AppText';
import { useHasLargeText } from '../layout/useHasLargeText';
import { useIsNarrow } from '../layout/useIsNarrow';
import { spacing } from '@/tokens/layout';

const MAX_INLINE_LENGTH = 40;
const MAX_NARROW_INLINE_LENGTH = 22;

type Props = { label: string; value: string | null | undefined; emptyText?: string };

/** A label and its value, for a ListGroup. Where the two do not fit side by side, the value is under the label. */
export function DetailRow({ label, value, emptyText = 'Not recorded' }: Props) {
  const hasLargeText = useHasLargeText();
  const isTooLong = (value?.length ?? 0) > (useIsNarrow() ? MAX_NARROW_INLINE_LENGTH : MAX_INLINE_LENGTH);
  const isInline = !hasLargeText && !isTooLong;
  return (
    <View accessible style={[styles.row, isInline && styles.inlineRow]}>
      <AppText color="muted" style={isInline && styles.inlineLabel}>
        {label}
      </AppText>
      <AppText
        selectable
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'muted'}
        style={isInline && styles.inlineValue}
      >
        {value || emptyText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  inlineRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.card },
  inlineLabel: { maxWidth: '50%' },
  inlineValue: { flex: 1, textAlign: 'right' },
});
