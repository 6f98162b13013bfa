import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { IconButton } from '../controls/IconButton';
import { spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { Coverable } from './Cover';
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
};

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, scrolls = true }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimStyle = useEntranceStyle(0);
  const panelStyle = useEntranceStyle(48);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Coverable>
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable aria-hidden accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top + spacing.screen }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
          >
            <Row style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton plain icon={X} label="Close" onPress={onClose} />
            </Row>
            {scrolls ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.body}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.content]}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Coverable>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.sm, paddingTop: 10 },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.screen,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.screen },
}));
