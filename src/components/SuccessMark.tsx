import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../context/AppThemeContext';
import { useEntrance } from '../hooks/useEntrance';
import { Icon } from './Icon';

/** The tick that grows in when something is paid or done. */
export function SuccessMark(): ReactNode {
  const styles = useStyles();
  const progress = useEntrance();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.circle, entranceStyle]}>
      <Icon name="checkmark" size={40} color="success" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.successTint,
  },
}));
