import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { useEntranceStyle } from './useEntranceStyle';

const BRIEF_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar with its create button, and a screen's footer. */
const BOTTOM_OFFSET = 116;

const iconsByTone = { success: CircleCheck, danger: CircleAlert, neutral: Info };

type Toast = { message: string; tone?: keyof typeof iconsByTone; action?: { label: string; onPress: () => void } };

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns the function that shows a toast in place of the current one. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : BRIEF_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({
  toast: { message, tone = 'success', action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(16);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, !action && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View role="status" style={[styles.toast, entranceStyle]}>
        <Icon icon={iconsByTone[tone]} color="background" size={18} />
        <AppText variant="captionStrong" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" color="primaryTint">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  position: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
