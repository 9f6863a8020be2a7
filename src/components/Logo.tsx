import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../context/AppThemeContext';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={colors.brand} />
      <Path
        d="M53 45H26a13 13 0 1 1 13-13c0 5-4 8-9 7.5S21 36 21 32a5 5 0 0 1 10 0"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d="M46 37v15"
        stroke="#EABA3F"
        strokeWidth={2.5}
        strokeDasharray="2 4.3"
        strokeLinecap="round"
      />
    </Svg>
  );
}
