import type {
  BluetoothListing,
  PrinterAddress,
  PrinterTransport,
} from '../../src/services/devices/printer';
import { Emitter } from './Emitter';

export class FakePrinterTransport implements PrinterTransport {
  isSwitchedOn = true;
  bluetoothListing: BluetoothListing = {
    status: 'ready',
    printers: [{ kind: 'bluetooth', name: 'Counter printer', address: '00:11:22:33:44:55' }],
  };
  readonly jobs: { printer: PrinterAddress; bytes: Uint8Array }[] = [];
  readonly jobEvents = new Emitter<Uint8Array>();

  readonly listBluetoothPrinters = (): Promise<BluetoothListing> =>
    Promise.resolve(this.bluetoothListing);

  readonly send = (printer: PrinterAddress, bytes: Uint8Array): Promise<void> => {
    if (!this.isSwitchedOn) return Promise.reject(new Error('The printer is switched off'));
    this.jobs.push({ printer, bytes });
    this.jobEvents.emit(bytes);
    return Promise.resolve();
  };
}
