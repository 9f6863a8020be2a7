import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../context/AppThemeContext';
import { useEntrance } from '../hooks/useEntrance';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { GUTTER, MAX_CONTENT_WIDTH, radius, spacing } from '../theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';

const MAX_LARGE_LENGTH = 40;
/** With less height above the keyboard, the title and subtitle take one line each. */
const MIN_WRAPPING_HEIGHT = 440;
const EXIT_DURATION_MS = 140;
const SLIDE_DISTANCE = 280;
const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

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

/** A bottom sheet that is open while it is mounted. Dragging its header down dismisses it. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, leading, trailing, toolbar, footer, canDismiss, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a short screen, an item's long name must leave room for a number pad.
  const titleLineCount = useIsShortScreen() && leading ? 2 : 4;
  const [isHeaderCompact, setIsHeaderCompact] = useState(false);
  const progress = useEntrance();
  const dragOffset = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE + dragOffset.get() }],
  }));

  // A late `onClose` would close the next sheet of the same screen.
  const closeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closeTimer.current), []);

  function dismissSheet(): void {
    if (canDismiss?.() === false) {
      dragOffset.set(withTiming(0));
      return;
    }
    progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    clearTimeout(closeTimer.current);
    closeTimer.current = setTimeout(onClose, EXIT_DURATION_MS);
  }

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const exceedsThreshold = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (exceedsThreshold && !canceled) scheduleOnRN(dismissSheet);
      else dragOffset.set(withTiming(0));
    },
  });

  return (
    <AppModal label={title} onRequestClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={styles.backdrop} />
      </Animated.View>
      <View
        onLayout={event =>
          setIsHeaderCompact(event.nativeEvent.layout.height < MIN_WRAPPING_HEIGHT)
        }
        style={[styles.frame, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.panel,
            Boolean(toolbar) && styles.fullHeight,
            { paddingBottom: insets.bottom + spacing.lg },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.inset}>
              <View style={styles.handle} />
              <Row>
                {leading}
                <Stack gap="none" fills>
                  <AppText
                    role="heading"
                    preset={leading || title.length > MAX_LARGE_LENGTH ? 'section' : 'title'}
                    numberOfLines={isHeaderCompact ? 1 : titleLineCount}
                  >
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText
                      preset="caption"
                      color="textSecondary"
                      numberOfLines={isHeaderCompact ? 1 : undefined}
                    >
                      {subtitle}
                    </AppText>
                  ) : null}
                </Stack>
                {trailing || (
                  <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
                )}
              </Row>
            </View>
          </GestureDetector>
          {toolbar && <View style={styles.inset}>{toolbar}</View>}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.fullHeight}
          >
            <Stack style={[styles.inset, styles.fullHeight]}>{props.children}</Stack>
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
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.fieldBorder,
    opacity: 0.5,
  },
  fullHeight: { flexGrow: 1 },
  inset: { paddingHorizontal: GUTTER },
}));
