import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { describeError, hasErrorCode } from '../services/apiErrors';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { type IconName, IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Swatch } from './Swatch';

export interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, the picture is a fan of swatches. */
  icon?: IconName;
  tone?: Tone;
  /** A `false` action is left out, so that an action can depend on a permission. */
  actions?: (ButtonProps | false)[];
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  actions = [],
}: EmptyStateProps): ReactNode {
  const isShort = useIsShortScreen();
  return (
    <Stack
      gap={isShort ? 'lg' : 'xl'}
      justify="center"
      style={[styles.state, isShort && styles.shortState]}
    >
      <Stack gap={isShort ? 'md' : 'lg'} align="center">
        {icon ? <IconTile name={icon} tone={tone} size={isShort ? 52 : 76} /> : <SwatchFan />}
        <Stack gap={isShort ? 'xs' : 'sm'}>
          <AppText role="heading" preset={isShort ? 'title' : 'metric'} align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          ) : null}
        </Stack>
      </Stack>
      {actions.some(Boolean) && (
        <Stack>{actions.map(action => action && <Button key={action.label} {...action} />)}</Stack>
      )}
    </Stack>
  );
}

export function NoMatchesState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('states.noMatches')}
      message={t('states.noMatchesHint')}
    />
  );
}

/** Explains why something could not be loaded: not allowed, offline, or failed. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (hasErrorCode(error, 'not_allowed')) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('errors.not_allowed')}
        message={t('states.notAllowedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={isOnline ? 'danger' : 'neutral'}
      title={t(isOnline ? 'states.loadFailed' : 'states.needsConnection')}
      message={isOnline ? describeError(error) : t('states.needsConnectionHint')}
      actions={[
        !hasErrorCode(error, 'not_found') && {
          label: t('common.retry'),
          icon: 'refresh',
          variant: 'secondary',
          onPress: onRetry,
        },
      ]}
    />
  );
}

function SwatchFan(): ReactNode {
  const { colors, direction } = useAppTheme();
  const tilt = direction === 'rtl' ? -12 : 12;
  return (
    <Row gap="none" style={styles.fan}>
      <View style={[styles.sideSwatch, { transform: [{ rotate: `${-tilt}deg` }] }]}>
        <Swatch item={{ color: 'gold' }} size={76} />
      </View>
      <View style={styles.frontSwatch}>
        <Swatch item={{ swatchColor: colors.brand }} size={92} />
      </View>
      <View style={[styles.sideSwatch, { transform: [{ rotate: `${tilt}deg` }] }]}>
        <Swatch item={{ color: 'teal' }} size={76} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  shortState: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  fan: { marginBottom: spacing.sm },
  sideSwatch: { marginHorizontal: -20, marginTop: spacing.lg },
  frontSwatch: { zIndex: 1 },
});
