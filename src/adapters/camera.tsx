import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera as CameraKitView, CameraType, type CodeFormat } from 'react-native-camera-kit';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Camera, CameraViewProps } from '../services/devices/camera';

const CAMERA_PERMISSION =
  Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;

// Android reports an EAN-13 that starts with 0 as UPC-A.
const CODE_FORMATS: CodeFormat[] =
  Platform.OS === 'android' ? ['ean-13', 'upc-a', 'code-128', 'qr'] : ['ean-13', 'code-128', 'qr'];

// Well below the scanner's repeat gap, or a code that stays in view would count twice.
const SCAN_INTERVAL_MS = 250;

function CameraView({ isTorchOn, onCode }: CameraViewProps): ReactNode {
  return (
    <CameraKitView
      scanBarcode
      allowedBarcodeTypes={CODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      cameraType={CameraType.Back}
      torchMode={isTorchOn ? 'on' : 'off'}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onReadCode={event => onCode(event.nativeEvent.codeStringValue)}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await request(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
  View: CameraView,
};
