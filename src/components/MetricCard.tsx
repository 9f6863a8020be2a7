import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { type IconName, IconTile } from './Icon';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

interface MetricCardProps {
  value: string;
  /** Above the value, in capitals. */
  label?: string;
  /** Below the value. */
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** One figure on a card. Put two in a `Row` with `align="stretch"`. */
export function MetricCard({
  value,
  label,
  caption,
  icon,
  tone,
  onPress,
}: MetricCardProps): ReactNode {
  const card = (
    <Card align="center" style={[styles.card, icon && styles.withIcon]}>
      {icon && <IconTile name={icon} tone={tone} size={40} />}
      <Stack gap="none" fills>
        {label ? (
          <AppText preset="label" color="textSecondary" shrinksToFit>
            {label}
          </AppText>
        ) : null}
        <AppText preset="metric" shrinksToFit>
          {value}
        </AppText>
        {caption ? (
          <AppText preset="caption" color="textSecondary" shrinksToFit={!icon}>
            {caption}
          </AppText>
        ) : null}
      </Stack>
    </Card>
  );
  if (!onPress) return <Stack fills>{card}</Stack>;
  return (
    <Touchable
      label={[label, value, caption].filter(Boolean).join(' ')}
      onPress={onPress}
      style={styles.touchable}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexGrow: 1, paddingVertical: spacing.md },
  withIcon: { paddingStart: spacing.md, paddingEnd: spacing.sm, gap: 10 },
  touchable: { flex: 1 },
});
