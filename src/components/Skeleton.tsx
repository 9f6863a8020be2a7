import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAppTheme } from '../context/AppThemeContext';
import { radius, spacing } from '../theme';
import { RowGroup } from './Card';
import { Row, Stack } from './Layout';

interface SkeletonProps {
  /** The heights of the cards above the rows. */
  cardHeights?: number[];
  rowCount?: number;
}

export function Skeleton({ cardHeights = [], rowCount = 6 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={pulseStyle}
    >
      <Stack>
        {cardHeights.map((height, index) => (
          <SkeletonBlock key={index} width="100%" height={height} />
        ))}
        {rowCount > 0 && (
          <RowGroup>
            {Array.from({ length: rowCount }, (_, index) => (
              <Row key={index} style={styles.row}>
                <SkeletonBlock width={44} height={44} />
                <Stack gap="sm" fills>
                  <SkeletonBlock width="65%" height={14} />
                  <SkeletonBlock width="40%" height={12} />
                </Stack>
              </Row>
            ))}
          </RowGroup>
        )}
      </Stack>
    </Animated.View>
  );
}

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const backgroundColor = useAppTheme().colors.divider;
  const borderRadius = Math.min(height / 3, radius.card);
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
