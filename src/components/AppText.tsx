import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { buildTextStyle, type ColorName, type TextPreset } from '../theme';

// React Native mirrors `left` and `right` in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
export const MAX_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Keeps the text on one line by shrinking it. For amounts, which must never be cut off. */
  shrinksToFit?: boolean;
}

export function AppText({
  preset = 'body',
  color = 'textPrimary',
  align = 'start',
  shrinksToFit = false,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors, language } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      adjustsFontSizeToFit={shrinksToFit}
      numberOfLines={shrinksToFit ? 1 : undefined}
      style={[
        buildTextStyle(preset, language),
        { color: colors[color], textAlign: TEXT_ALIGNMENTS[align], flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
