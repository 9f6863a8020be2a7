import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { CONTROL_HEIGHT, radius } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'textPrimary',
  primary: 'onBrand',
  plain: 'textSecondary',
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Marks something new. Say so in `label` too. */
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  hasDot = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      hitSlop={2}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  primary: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, backgroundColor: colors.brand },
  plain: {},
  dot: {
    position: 'absolute',
    top: 8,
    end: 9,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.danger,
  },
}));
