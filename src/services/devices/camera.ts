import type { ComponentType } from 'react';

export interface CameraViewProps {
  isTorchOn: boolean;
  /** Can fire many times for one code while it stays in view. */
  onCode: (code: string) => void;
}

export interface Camera {
  /** Resolves to whether the camera may be used. Call it before mounting `View`. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Fills its parent, and reads EAN-13, Code128 and QR codes. */
  View: ComponentType<CameraViewProps>;
}

export interface Haptics {
  signalSuccess: () => void;
  signalFailure: () => void;
}
