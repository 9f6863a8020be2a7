import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { describeError } from '../services/apiErrors';
import { radius, spacing, type Tone, TONE_COLORS } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps): ReactNode {
  const { colors } = useAppTheme();
  const { text, tint } = TONE_COLORS[tone];
  const isCompact = useIsShortScreen();
  const isActionBelow = useIsNarrowScreen() || Boolean(message);
  const actionLink = action && (
    <Touchable
      label={action.label}
      hitSlop={spacing.lg}
      onPress={action.onPress}
      style={isActionBelow && styles.actionBelow}
    >
      <AppText preset="control" color={text} style={styles.action}>
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap={isCompact ? 'sm' : 'md'}
      style={[styles.banner, isCompact && styles.compact, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={isCompact ? 20 : 24} color={text} />
      <Stack gap="none" fills>
        <AppText preset="control" color={text}>
          {title}
        </AppText>
        {message ? (
          <AppText preset="caption" color={text}>
            {message}
          </AppText>
        ) : null}
        {isActionBelow && actionLink}
      </Stack>
      {!isActionBelow && actionLink}
    </Row>
  );
}

/** Says why a request failed, and draws nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger" title={describeError(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  compact: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  actionBelow: { alignSelf: 'flex-start', marginTop: spacing.xs },
  action: { textDecorationLine: 'underline' },
});
