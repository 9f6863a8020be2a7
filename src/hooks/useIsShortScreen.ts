import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

/** Whether a screen with a number pad must tighten to fit. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
