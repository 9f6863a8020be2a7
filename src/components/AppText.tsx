import { type ComponentType, createContext, type ReactNode, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { markRightToLeft } from '../locales/bidi';
import { i18n } from '../locales/i18n';
import type { Language } from '../services/generated';
import { buildTextStyle, type ColorName, type TextPreset } from '../theme';

// React Native mirrors `left` and `right` in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
export const MAX_FONT_SCALE = 1.4;

/** The component that draws text. An entry point can provide another one. */
export const TextComponentContext = createContext<ComponentType<TextProps>>(Text);

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Keeps the text on one line by shrinking it. For amounts, which must never be cut off. */
  shrinksToFit?: boolean;
  /** For text that is not in the app's language, such as a receipt's. */
  language?: Language;
}

export function AppText({
  preset = 'body',
  color = 'textPrimary',
  align = 'start',
  shrinksToFit = false,
  language,
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const theme = useAppTheme();
  const TextComponent = useContext(TextComponentContext);
  const direction = language ? i18n.dir(language) : theme.direction;
  return (
    <TextComponent
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      adjustsFontSizeToFit={shrinksToFit}
      numberOfLines={shrinksToFit ? 1 : undefined}
      style={[
        buildTextStyle(preset, language ?? theme.language),
        { color: theme.colors[color], textAlign: TEXT_ALIGNMENTS[align], flexShrink: 1 },
        style,
      ]}
      {...props}
    >
      {direction === 'rtl' && typeof children === 'string' ? markRightToLeft(children) : children}
    </TextComponent>
  );
}
