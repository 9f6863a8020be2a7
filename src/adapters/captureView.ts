import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from '../services/devices/printer';

export const captureView: CaptureView = (view, { width, height }) => {
  // view-shot takes the size in points on iOS, and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
};
