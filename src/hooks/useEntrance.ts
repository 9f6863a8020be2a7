import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRANCE = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 on mount. With the phone's reduced motion setting, it jumps to 1. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTRANCE)), [progress]);
  return progress;
}
