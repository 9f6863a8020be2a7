import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { radius, spacing, type Tone, TONE_COLORS } from '../theme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'brand' }: BadgeProps): ReactNode {
  const { colors } = useAppTheme();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <AppText preset="badge" color={text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.badge },
});
