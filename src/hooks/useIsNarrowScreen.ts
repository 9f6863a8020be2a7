import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 320;

/** Whether, at the phone's text size, a line is too short for two columns of text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
