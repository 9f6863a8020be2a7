import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/AppThemeContext';
import { useEntrance } from '../hooks/useEntrance';
import { GUTTER, MAX_CONTENT_WIDTH, radius, spacing } from '../theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';

const EXIT_DURATION_MS = 140;
const SLIDE_DISTANCE = 280;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as a swatch. */
  leading?: ReactNode;
  /** After the title, in place of the close button. */
  trailing?: ReactNode;
  /** A search field above the content. The sheet is then full height, so that it does not jump. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asked before the user's dismissal; false keeps the sheet open. */
  canDismiss?: () => boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, leading, trailing, toolbar, footer, canDismiss, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntrance();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  function dismissSheet(): void {
    if (canDismiss?.() === false) return;
    progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    setTimeout(onClose, EXIT_DURATION_MS);
  }

  return (
    <AppModal label={title} onRequestClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={styles.backdrop} />
      </Animated.View>
      <View style={[styles.frame, { paddingTop: insets.top + spacing.md }]}>
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.panel,
            Boolean(toolbar) && styles.fullHeight,
            { paddingBottom: insets.bottom + spacing.md },
            panelStyle,
          ]}
        >
          <Row style={styles.inset}>
            {leading}
            <Stack gap="none" fills>
              <AppText role="heading" preset={leading ? 'section' : 'title'} numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText preset="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </Stack>
            {trailing || (
              <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
            )}
          </Row>
          {toolbar && <View style={styles.inset}>{toolbar}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <Stack style={styles.inset}>{props.children}</Stack>
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.inset}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  inset: { paddingHorizontal: GUTTER },
}));
