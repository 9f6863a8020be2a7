import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { type ColorName, CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; text: ColorName }> = {
  primary: { fill: 'brand', text: 'onBrand' },
  secondary: { fill: 'brandTint', text: 'brandText' },
  neutral: { fill: 'surfaceRaised', text: 'textPrimary' },
  danger: { fill: 'dangerTint', text: 'danger' },
  text: { text: 'brandText' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Smaller text, for a row of three. */
  isCompact?: boolean;
  /** Grows to share a `Row`. */
  fills?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  fills = false,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  // A button that shares a narrow row needs its whole width for the label.
  const hidesIcon = (useIsNarrowScreen() && fills) || isLoading;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isCompact && styles.compact,
        fills && styles.fills,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !hidesIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <AppText preset={isCompact ? 'control' : 'button'} color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, borderRadius: radius.field },
  fills: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
});
