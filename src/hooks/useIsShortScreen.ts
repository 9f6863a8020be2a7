import { useWindowDimensions } from 'react-native';

const NUMBER_PAD_SCREEN_HEIGHT = 740;
/** The part of such a screen's height that is text, and so grows with the font scale. */
const TEXT_HEIGHT = 300;

/** Whether a layout that needs `requiredHeight` at the default font scale must tighten to fit. */
export function useIsShortScreen(requiredHeight = NUMBER_PAD_SCREEN_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < requiredHeight + (fontScale - 1) * TEXT_HEIGHT;
}
