import axios from 'axios';

import type { AppDependencies } from '../services/dependencies';
import { listBluetoothPrinters, sendToBluetoothPrinter } from './bluetoothPrinter';
import { camera } from './camera';
import { captureView } from './captureView';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { createKeyValueStorage } from './keyValueStorage';
import { createNetworkMonitor } from './networkMonitor';
import { sendToNetworkPrinter } from './networkPrinter';
import { createNotifier } from './notifier';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** Call it once, as the bundle loads: it registers the crash and notification handlers. */
export function createPhoneAdapters(): Omit<AppDependencies, 'apiUrl' | 'openSocket'> {
  return {
    crashReporter: createCrashReporter(),
    httpAdapter: axios.getAdapter('xhr'),
    network: createNetworkMonitor(),
    storage: createKeyValueStorage(),
    secureStorage,
    camera,
    haptics,
    DatePicker,
    sharing,
    filePicker,
    printerTransport: {
      listBluetoothPrinters,
      send: (printer, bytes, signal, onConnected) =>
        printer.kind === 'bluetooth'
          ? sendToBluetoothPrinter(printer, bytes, signal, onConnected)
          : sendToNetworkPrinter(printer, bytes, signal, onConnected),
    },
    captureView,
    notifier: createNotifier(),
  };
}
