import { createContext, type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { useHasLargeText } from './useHasLargeText';
import { type Refreshable, useRefreshControl } from './useRefreshControl';

const BOTTOM_PADDING = 40;

/** True where a footer or the tab bar already clears the home indicator. */
export const BottomBarContext = createContext(false);

type Props = {
  /** A LargeHeader or NavigationHeader. */
  header?: ReactNode;
  /** Search and filters that stay under the header. */
  toolbar?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** With large text, a header and toolbar can be taller than the screen, so they scroll within a share of it. */
function TopArea({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (!useHasLargeText()) return <View style={styles.top}>{children}</View>;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.topScroll}
      contentContainerStyle={styles.top}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of every screen. Its child fills the middle and scrolls by itself. */
export function Screen({ header, toolbar, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomBarContext);
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.gap }]}>
      <TopArea>
        {header}
        {toolbar}
      </TopArea>
      <BottomBarContext value={hasTabBar || !!footer}>
        <View style={styles.body}>{children}</View>
      </BottomBarContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.gap }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The padding for the content of a list or scroll view inside a Screen. */
export function useContentInsets() {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.screen,
    paddingBottom: BOTTOM_PADDING + (use(BottomBarContext) ? 0 : insets.bottom),
  };
}

type ScrollProps = { children: ReactNode; refreshes?: Refreshable };

function ScrollContent({ children, refreshes }: ScrollProps) {
  return (
    <ScrollView
      refreshControl={useRefreshControl(refreshes)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useContentInsets(), { gap: spacing.gap }]}
    >
      {children}
    </ScrollView>
  );
}

/** A Screen whose children scroll, spaced by the standard gap. Pulling down refreshes `refreshes`. */
export function ScrollScreen({ children, refreshes, ...screenProps }: Props & ScrollProps) {
  return (
    <Screen {...screenProps}>
      <ScrollContent refreshes={refreshes}>{children}</ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  topScroll: { flexGrow: 0, maxHeight: '45%' },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
