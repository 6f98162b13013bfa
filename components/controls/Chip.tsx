import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, type ReactNode, use, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

/** Receives the layout of a ChipRow's selected chip. */
const SelectedLayoutContext = createContext<((event: LayoutChangeEvent) => void) | undefined>(undefined);

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  opensPicker?: boolean;
  accessibilityLabel?: string;
};

export function Chip({ label, isSelected, onPress, opensPicker, accessibilityLabel }: Props) {
  const styles = useStyles();
  const onSelectedLayout = use(SelectedLayoutContext);
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={opensPicker ? 'button' : 'radio'}
      aria-checked={opensPicker ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLayout={(event) => isSelected && !opensPicker && onSelectedLayout?.(event)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {opensPicker && <Icon icon={ChevronDown} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

type IconChipProps = Pick<Props, 'label' | 'isSelected' | 'onPress'> & { icon: LucideIcon; isExpanded: boolean };

/** A round chip that shows or hides further controls. */
export function IconChip({ icon, label, isSelected, isExpanded, onPress }: IconChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, styles.iconChip, isSelected && styles.selected]}>
        <Icon icon={icon} color={isSelected ? 'background' : 'text'} size={17} />
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. A chip that starts out selected is scrolled into view. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function scrollChipIntoView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overflowWidth = layout.x + layout.width + spacing.screen - windowWidth;
    if (overflowWidth > 0) scrollRef.current?.scrollTo({ x: overflowWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <SelectedLayoutContext value={scrollChipIntoView}>{children}</SelectedLayoutContext>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  iconChip: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
