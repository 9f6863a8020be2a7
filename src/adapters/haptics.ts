import { Platform, Vibration } from 'react-native';

import type { Haptics } from '../services/devices/camera';

const SUCCESS_DURATION_MS = 40;
// Two pulses. Android alternates pauses and pulses; iOS lists only the pauses before its pulses.
const FAILURE_PATTERN_MS = Platform.OS === 'android' ? [0, 120, 80, 120] : [0, 500];

export const haptics: Haptics = {
  signalSuccess: () => Vibration.vibrate(SUCCESS_DURATION_MS),
  signalFailure: () => Vibration.vibrate(FAILURE_PATTERN_MS),
};
