import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../context/AppThemeContext';
import type { CatalogueRoll } from '../../services/generated';
import { radius } from '../../theme';

const SIZE = 44;
/** The spiral's half circles, from the centre outwards. */
const ARC_RADII = [2.5, 5, 7.5, 10, 12.5, 15];
const ARCS = ARC_RADII.map((r, index) => `a${r} ${r} 0 0 1 ${index % 2 === 0 ? 2 * r : -2 * r} 0`);
const SPIRAL = {
  d: `M22 21${ARCS.join('')}`,
  fill: 'none',
  strokeWidth: 2.5,
  strokeLinecap: 'round',
} as const;
const SPIRAL_LENGTH = Math.PI * ARC_RADII.reduce((sum, r) => sum + r);

/** A roll seen from its end, coloured as far as its fabric remains. */
export function RollTile({ roll }: { roll: CatalogueRoll }): ReactNode {
  const { colors } = useAppTheme();
  const fraction = Number(roll.remainingMeters) / Number(roll.initialMeters);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={radius.field} fill={colors.brandTint} />
        <Path {...SPIRAL} stroke={colors.brandText} strokeOpacity={0.18} />
        <Path
          {...SPIRAL}
          stroke={colors.brandText}
          strokeDasharray={[fraction * SPIRAL_LENGTH, SPIRAL_LENGTH]}
        />
      </Svg>
    </View>
  );
}
