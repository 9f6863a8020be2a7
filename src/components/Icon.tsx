import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { type ColorName, type Tone, TONE_COLORS } from '../theme';

export type IconName = IoniconsIconName;

const DIRECTIONAL_ICON = /^(chevron|arrow)-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactNode {
  const { colors, direction } = useAppTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square. */
export function IconTile({ name, tone = 'brand', size = 44 }: IconTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { text, tint } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[tint] }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
