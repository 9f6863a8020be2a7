import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useAppSelector } from '../features/store';
import { i18n } from '../locales/i18n';
import type { BrandColor } from '../services/generated';
import { type AppTheme, buildColors } from '../theme';
import { createRequiredContext } from './createRequiredContext';

export const [AppThemeContext, useAppTheme] = createRequiredContext<AppTheme>('AppThemeContext');

interface AppThemeProviderProps {
  brandColor?: BrandColor;
  children: ReactNode;
}

export function AppThemeProvider({
  brandColor = 'indigo',
  children,
}: AppThemeProviderProps): ReactNode {
  const { language, colorScheme } = useAppSelector(state => state.preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = colorScheme === 'system' ? systemScheme : colorScheme;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  const theme = useMemo(
    (): AppTheme => ({
      scheme,
      language,
      colors: buildColors(scheme, brandColor),
      direction: i18n.dir(language),
    }),
    [scheme, language, brandColor],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
