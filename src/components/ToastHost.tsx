import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../context/AppThemeContext';
import { type Toast, ToastContext } from '../context/ToastContext';
import { useEntrance } from '../hooks/useEntrance';
import {
  FLOATING_SHADOWS,
  GUTTER,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  TONE_COLORS,
} from '../theme';
import { MAX_FONT_SCALE } from './AppText';
import { Banner } from './Banner';

const VISIBLE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 5000;
/** At the default font scale. */
const HEADER_HEIGHT = 56;

/** Draws the toasts of `useShowToast` above `children`. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? ACTION_DURATION_MS : VISIBLE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { message, tone = 'success', action } = toast;
  const { colors, direction, scheme } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const progress = useEntrance();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 24 }],
  }));
  const surfaceStyle = {
    minHeight: HEADER_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE),
    backgroundColor: colors[TONE_COLORS[tone].tint],
    boxShadow: FLOATING_SHADOWS[scheme],
  };

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.frame,
        !action && styles.untouchable,
        { top: insets.top + spacing.sm, direction },
      ]}
    >
      <Animated.View style={[styles.toast, surfaceStyle, entranceStyle]}>
        <Banner
          title={message}
          tone={tone}
          icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          action={action && { label: action.label, onPress: runAction }}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  // It covers the screen's title, so that the back button and the changed content stay in view.
  toast: {
    justifyContent: 'center',
    marginStart: GUTTER + MIN_TOUCH_SIZE + spacing.xs,
    marginEnd: spacing.md,
    borderRadius: radius.button,
  },
});
