import { useEffect } from 'react';

import type { Camera, CameraViewProps } from '../../src/services/devices/camera';
import { Emitter } from './Emitter';

export class FakeCamera implements Camera {
  isPermitted = true;
  /** Emit a code to hold it in front of the open camera. */
  readonly codes = new Emitter<string>();

  readonly requestPermission = (): Promise<boolean> => Promise.resolve(this.isPermitted);

  readonly openSettings = (): Promise<void> => {
    this.isPermitted = true;
    return Promise.resolve();
  };

  readonly View = createCameraView(this.codes);
}

function createCameraView(codes: Emitter<string>): Camera['View'] {
  return function FakeCameraView({ onCode }: CameraViewProps) {
    useEffect(() => codes.subscribe(onCode), [onCode]);
    return null;
  };
}
