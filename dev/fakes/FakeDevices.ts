import type { CrashReporter } from '../../src/services/dependencies';
import type { Haptics } from '../../src/services/devices/camera';
import type { CaptureView } from '../../src/services/devices/printer';
import { Emitter } from './Emitter';
import { FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFilePicker, FakeSharing } from './FakeFiles';
import { FakeNotifier } from './FakeNotifier';
import { FakePrinterTransport } from './FakePrinterTransport';
import { createFakeStorage } from './storage';

/** A phone's devices, in memory. Spread it into `App`'s props. */
export class FakeDevices {
  readonly storage = createFakeStorage();
  readonly secureStorage = createFakeStorage();
  /** Emit whether the phone has a network. */
  readonly network = new Emitter<boolean>();
  readonly camera = new FakeCamera();
  readonly DatePicker = FakeDatePicker;
  readonly sharing = new FakeSharing();
  readonly filePicker = new FakeFilePicker();
  readonly printerTransport = new FakePrinterTransport();
  readonly notifier = new FakeNotifier();

  readonly hapticSignals: ('success' | 'failure')[] = [];
  readonly haptics: Haptics = {
    signalSuccess: () => this.hapticSignals.push('success'),
    signalFailure: () => this.hapticSignals.push('failure'),
  };

  readonly crashes: Error[] = [];
  readonly crashReporter: CrashReporter = { recordError: error => this.crashes.push(error) };

  readonly captureView: CaptureView = () =>
    Promise.reject(new Error('An in-memory view has no pixels to capture'));
}
