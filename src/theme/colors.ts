import type { BrandColor } from '../services/generated';

export type ColorScheme = 'light' | 'dark';

const BASE_COLORS = {
  light: {
    background: '#F8FAFC',
    surface: '#FFFFFF',
    surfaceRaised: '#F1F5F9',
    textPrimary: '#0F172A',
    textSecondary: '#556378',
    divider: '#E2E8F0',
    fieldBorder: '#8492A6',
    success: '#047857',
    successTint: '#D1FAE5',
    warning: '#92400E',
    warningTint: '#FEF3C7',
    danger: '#BE123C',
    dangerTint: '#FFE4E6',
    backdrop: 'rgba(15, 23, 42, 0.6)',
  },
  dark: {
    background: '#0F172A',
    surface: '#1E293B',
    surfaceRaised: '#334155',
    textPrimary: '#F1F5F9',
    textSecondary: '#A3B1C6',
    divider: '#2B3A52',
    fieldBorder: '#64748B',
    success: '#34D399',
    successTint: '#123D3B',
    warning: '#FBBF24',
    warningTint: '#43361C',
    danger: '#FDA4AF',
    dangerTint: '#4C2335',
    backdrop: 'rgba(2, 6, 23, 0.7)',
  },
};

const FIXED_COLORS = { onBrand: '#FFFFFF', cutHighlight: '#D4AF37' };

interface BrandShades {
  /** A fill under `onBrand` text. */
  brand: string;
  brandText: string;
  brandTint: string;
}

export const BRAND_PRESETS: Record<BrandColor, Record<ColorScheme, BrandShades>> = {
  indigo: {
    light: { brand: '#4F46E5', brandText: '#4338CA', brandTint: '#EEF2FF' },
    dark: { brand: '#5B54EE', brandText: '#A5B4FC', brandTint: '#272C5C' },
  },
  blue: {
    light: { brand: '#1D4ED8', brandText: '#1D4ED8', brandTint: '#E8F1FF' },
    dark: { brand: '#2563EB', brandText: '#93C5FD', brandTint: '#1B315C' },
  },
  teal: {
    light: { brand: '#0F766E', brandText: '#115E59', brandTint: '#E0F7F3' },
    dark: { brand: '#0E8076', brandText: '#5EEAD4', brandTint: '#143C45' },
  },
  green: {
    light: { brand: '#15803D', brandText: '#166534', brandTint: '#E6F7EB' },
    dark: { brand: '#16843F', brandText: '#86EFAC', brandTint: '#173D33' },
  },
  rust: {
    light: { brand: '#C2410C', brandText: '#9A3412', brandTint: '#FFF0E3' },
    dark: { brand: '#C8450F', brandText: '#FDBA74', brandTint: '#482E28' },
  },
  maroon: {
    light: { brand: '#9D174D', brandText: '#9D174D', brandTint: '#FCEBF3' },
    dark: { brand: '#BE185D', brandText: '#F9A8D4', brandTint: '#472343' },
  },
  plum: {
    light: { brand: '#7E22CE', brandText: '#6B21A8', brandTint: '#F5ECFF' },
    dark: { brand: '#9333EA', brandText: '#D8B4FE', brandTint: '#37275C' },
  },
};

export type Colors = (typeof BASE_COLORS)['light'] & typeof FIXED_COLORS & BrandShades;
export type ColorName = keyof Colors;

export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { text: ColorName; tint: ColorName }> = {
  brand: { text: 'brandText', tint: 'brandTint' },
  neutral: { text: 'textSecondary', tint: 'surfaceRaised' },
  success: { text: 'success', tint: 'successTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  danger: { text: 'danger', tint: 'dangerTint' },
};

export function buildColors(scheme: ColorScheme, brandColor: BrandColor): Colors {
  return { ...BASE_COLORS[scheme], ...FIXED_COLORS, ...BRAND_PRESETS[brandColor][scheme] };
}
