import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { IconButton } from '../controls/IconButton';
import { radii, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { Coverable } from './Cover';
import { useDragToClose } from './useDragToClose';
import { useEntranceStyle } from './useEntranceStyle';

const DISMISSAL_MS = 80;

/** iOS ignores a modal, such as a share sheet, that is presented while another is being dismissed. */
export function runAfterDismissal(callback: () => void) {
  setTimeout(callback, DISMISSAL_MS);
}

type Props = {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` hold their own virtualized list. */
  scrolls?: boolean;
  /** Takes all the available height, so that it does not resize with its content. */
  isFullHeight?: boolean;
  scrollViewRef?: Ref<ScrollView>;
};

/** A bottom sheet. It is open while it is mounted. */
export function Sheet(props: Props) {
  const { title, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimStyle = useEntranceStyle(0);
  const entranceStyle = useEntranceStyle(48);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <Coverable>
          <Animated.View style={[styles.scrim, scrimStyle]} />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.frame, { paddingTop: insets.top + spacing.screen }]}
          >
            <Pressable aria-hidden accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
            <Animated.View style={[styles.body, props.isFullHeight && styles.grow, entranceStyle]}>
              <Panel {...props} />
            </Animated.View>
          </KeyboardAvoidingView>
        </Coverable>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Panel({ title, onClose, children, footer, scrolls = true, isFullHeight, scrollViewRef }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drag = useDragToClose(onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, isFullHeight && styles.grow, { paddingBottom: insets.bottom }, drag.style]}
    >
      <GestureDetector gesture={drag.gesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton plain icon={X} label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {scrolls ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          style={[styles.body, isFullHeight && styles.grow]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, isFullHeight && styles.grow, styles.content, styles.listContent]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  grow: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.screen,
  },
  // The list pads its own end, so that its rows scroll to the panel's edge.
  listContent: { paddingBottom: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
