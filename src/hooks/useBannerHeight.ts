import { useIsOnline } from './useIsOnline';

const BANNER_HEIGHT = 70;

/** Estimates the height of the offline banner, plus one banner for each truthy condition. */
export function useBannerHeight(...conditions: unknown[]): number {
  return [!useIsOnline(), ...conditions].filter(Boolean).length * BANNER_HEIGHT;
}
