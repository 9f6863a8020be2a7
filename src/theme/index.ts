import type { Language } from '../services/generated';
import type { Colors, ColorScheme } from './colors';

export * from './colors';
export * from './metrics';
export * from './typography';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Colors;
  language: Language;
  direction: 'ltr' | 'rtl';
}
