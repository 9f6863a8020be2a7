import type { TextStyle } from 'react-native';

import type { Language } from '../services/generated';

type FontWeight = 'Medium' | 'Bold' | 'ExtraBold';

const PRESETS = {
  ticket: { size: 104, weight: 'ExtraBold', letterSpacing: -3 },
  display: { size: 52, weight: 'ExtraBold', letterSpacing: -1.5 },
  amount: { size: 36, weight: 'ExtraBold', letterSpacing: -1 },
  total: { size: 26, weight: 'ExtraBold', letterSpacing: -0.8 },
  metric: { size: 22, weight: 'ExtraBold', letterSpacing: -0.5 },
  title: { size: 20, weight: 'ExtraBold', letterSpacing: -0.4 },
  section: { size: 16, weight: 'ExtraBold', letterSpacing: -0.1 },
  button: { size: 16, weight: 'Bold', letterSpacing: -0.1 },
  rowTitle: { size: 15, weight: 'Bold', letterSpacing: -0.1 },
  body: { size: 15, weight: 'Medium', letterSpacing: 0 },
  control: { size: 14, weight: 'Bold', letterSpacing: -0.1 },
  caption: { size: 13, weight: 'Medium', letterSpacing: 0 },
  badge: { size: 12, weight: 'Bold', letterSpacing: 0 },
  label: { size: 12, weight: 'Bold', letterSpacing: 0.6 },
} satisfies Record<string, { size: number; weight: FontWeight; letterSpacing: number }>;

export type TextPreset = keyof typeof PRESETS;

const FONTS: Record<Language, { family: string; lineHeightRatio: number }> = {
  en: { family: 'Inter', lineHeightRatio: 1.28 },
  ur: { family: 'NotoSansArabic', lineHeightRatio: 1.55 },
  hi: { family: 'NotoSansDevanagari', lineHeightRatio: 1.45 },
};

/** Each weight is named by its PostScript name, since Android would fake `fontWeight`. */
export function buildTextStyle(preset: TextPreset, language: Language): TextStyle {
  const { size, weight, letterSpacing } = PRESETS[preset];
  const { family, lineHeightRatio } = FONTS[language];
  return {
    fontFamily: `${family}-${weight}`,
    fontSize: size,
    lineHeight: Math.round(size * lineHeightRatio),
    // Spacing would break the joins of Urdu and Devanagari letters.
    letterSpacing: language === 'en' ? letterSpacing : 0,
    textTransform: preset === 'label' ? 'uppercase' : 'none',
  };
}

/** For digits inside SVG, which cannot shape Urdu or Hindi text. */
export const CHART_FONT = { fontFamily: 'Inter-Medium', fontSize: 12 };
