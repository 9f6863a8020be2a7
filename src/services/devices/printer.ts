import type { View } from 'react-native';

export interface BluetoothPrinter {
  kind: 'bluetooth';
  name: string;
  address: string;
}

export interface NetworkPrinter {
  kind: 'network';
  host: string;
  port: number;
}

export type PrinterAddress = BluetoothPrinter | NetworkPrinter;

export type BluetoothListing =
  { status: 'ready'; printers: BluetoothPrinter[] } | { status: 'denied' | 'off' };

export interface PrinterTransport {
  /** Asks for permission, and lists the devices that are paired with the phone. */
  listBluetoothPrinters: () => Promise<BluetoothListing>;
  /**
   * Connects, calls `onConnected`, writes `bytes` and disconnects. Writes nothing once `signal`
   * is aborted.
   */
  send: (
    printer: PrinterAddress,
    bytes: Uint8Array,
    signal: AbortSignal,
    onConnected: () => void,
  ) => Promise<void>;
}

/** Resolves to a base64 PNG of `view`, scaled to `size` in pixels. */
export type CaptureView = (view: View, size: { width: number; height: number }) => Promise<string>;
