import { type ReactNode, useState } from 'react';

import { Banner } from '../../components/Banner';
import { ScannerInput } from '../../components/ScannerInput';
import { ScannerModal } from '../../components/ScannerModal';
import { type Toast, useShowToast } from '../../context/ToastContext';
import { describeError } from '../../services/apiErrors';

interface BatchScannerProps {
  isCameraOpen: boolean;
  /** For a sheet that is open elsewhere on the screen. */
  isPaused?: boolean;
  /** Returns what to tell the user about the code, if anything. */
  onCode: (code: string) => Promise<Toast | undefined> | Toast | undefined;
  onCloseCamera: () => void;
  /** The screen's open sheet, or null. Scanning pauses until it closes. */
  sheet: ReactNode;
}

export function buildErrorToast(error: unknown): Toast {
  return { tone: 'danger', message: describeError(error) };
}

/** Reads one code after another, from a handheld scanner or the camera, and shows each result. */
export function BatchScanner({
  isCameraOpen,
  isPaused = false,
  onCode,
  onCloseCamera,
  sheet,
}: BatchScannerProps): ReactNode {
  const showToast = useShowToast();
  // A toast would be hidden behind the camera.
  const [cameraResult, setCameraResult] = useState<Toast>();

  async function readCode(code: string): Promise<void> {
    if (sheet) return;
    const result = await Promise.resolve(onCode(code)).catch(buildErrorToast);
    if (isCameraOpen) setCameraResult(result);
    else if (result) showToast(result);
  }

  function closeCamera(): void {
    setCameraResult(undefined);
    onCloseCamera();
  }

  return (
    <>
      <ScannerInput
        isActive={!isCameraOpen && !sheet && !isPaused}
        onCode={code => void readCode(code)}
      />
      {isCameraOpen ? (
        <ScannerModal
          isContinuous
          sheet={sheet}
          onCode={code => void readCode(code)}
          onClose={closeCamera}
        >
          {cameraResult && (
            <Banner
              title={cameraResult.message}
              tone={cameraResult.tone ?? 'success'}
              icon={cameraResult.tone === 'danger' ? 'alert-circle' : 'checkmark-circle'}
            />
          )}
        </ScannerModal>
      ) : (
        sheet
      )}
    </>
  );
}
