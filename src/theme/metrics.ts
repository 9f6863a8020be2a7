export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof spacing;

export const radius = { badge: 8, chip: 12, field: 14, button: 16, card: 20, sheet: 28 };

export const GUTTER = spacing.lg;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_SHADOWS = {
  light: '0 6px 24px rgba(15, 23, 42, 0.14)',
  dark: '0 0 24px rgba(2, 6, 23, 0.7)',
};
