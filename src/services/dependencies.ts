import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Camera, Haptics } from './devices/camera';
import type { DatePickerProps } from './devices/datePicker';
import type { FilePicker, Sharing } from './devices/files';
import type { NetworkMonitor, OpenSocket } from './devices/network';
import type { Notifier } from './devices/notifications';
import type { CaptureView, PrinterTransport } from './devices/printer';
import type { KeyValueStorage, SecureStorage } from './devices/storage';

export interface CrashReporter {
  recordError: (error: Error) => void;
}

/** All that the app needs from the phone. Each entry point passes its own implementations. */
export interface AppDependencies {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: OpenSocket;
  network: NetworkMonitor;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  camera: Camera;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  sharing: Sharing;
  filePicker: FilePicker;
  printerTransport: PrinterTransport;
  captureView: CaptureView;
  notifier: Notifier;
  crashReporter: CrashReporter;
}
