import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { BluetoothListing, BluetoothPrinter } from '../services/devices/printer';
import { runAbortable } from './abortable';

const ANDROID_12_API_LEVEL = 31;
const IOS_STATE_DELAY_MS = 500;
const IDLE_TIMEOUT_MS = 2000;
/** The throughput of a slow printer's serial link, at 115,200 baud. */
const BYTES_PER_MS = 10;

/** By address. The library cannot cancel an attempt, and refuses a second one while it lasts. */
const connectionAttempts = new Map<string, Promise<void>>();
const disconnectTimers = new Map<string, ReturnType<typeof setTimeout>>();

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL) return true;
  const permission =
    Platform.OS === 'android' ? PERMISSIONS.ANDROID.BLUETOOTH_CONNECT : PERMISSIONS.IOS.BLUETOOTH;
  return (await request(permission)) === RESULTS.GRANTED;
}

async function isBluetoothOn(): Promise<boolean> {
  const isEnabled = await Bluetooth.isBluetoothEnabled();
  if (isEnabled || Platform.OS !== 'ios') return isEnabled;
  // The library's first call creates a CBCentralManager, whose state starts as unknown.
  await new Promise<void>(resolve => setTimeout(resolve, IOS_STATE_DELAY_MS));
  return Bluetooth.isBluetoothEnabled();
}

async function prepareBluetooth(): Promise<BluetoothListing['status']> {
  if (!(await requestPermission())) return 'denied';
  return (await isBluetoothOn()) ? 'ready' : 'off';
}

function cancelDisconnect(address: string): void {
  const timer = disconnectTimers.get(address);
  if (timer !== undefined) clearTimeout(timer);
}

function scheduleDisconnect(address: string, delayMs: number): void {
  cancelDisconnect(address);
  // A rejection means that the connection is closed already.
  const disconnect = (): void => void Bluetooth.disconnectFromDevice(address).catch(() => false);
  disconnectTimers.set(address, setTimeout(disconnect, delayMs));
}

function connectPrinter(address: string): Promise<void> {
  cancelDisconnect(address);
  const attempt =
    connectionAttempts.get(address) ??
    Bluetooth.connectToDevice(address)
      // A printer takes one connection, so one that opens after its timeout must be released.
      .then(() => scheduleDisconnect(address, IDLE_TIMEOUT_MS))
      .finally(() => connectionAttempts.delete(address));
  connectionAttempts.set(address, attempt);
  return attempt;
}

/** Lists every paired device, since cheap printers report no reliable device class. */
export async function listBluetoothPrinters(): Promise<BluetoothListing> {
  const status = await prepareBluetooth();
  if (status !== 'ready') return { status };
  const devices = await Bluetooth.getBondedDevices();
  return {
    status,
    printers: devices.map(({ name, address }) => ({ kind: 'bluetooth', name, address })),
  };
}

export async function sendToBluetoothPrinter(
  { address }: BluetoothPrinter,
  bytes: Uint8Array,
  signal: AbortSignal,
  onConnected: () => void,
): Promise<void> {
  const status = await prepareBluetooth();
  if (status !== 'ready') throw new Error(`Bluetooth is unavailable: status=${status}`);
  await runAbortable(() => connectPrinter(address), signal);
  cancelDisconnect(address);
  onConnected();
  try {
    const isWritten = await Bluetooth.writeToDevice(address, Buffer.from(bytes));
    if (!isWritten) throw new Error('The Bluetooth session closed before the write');
  } finally {
    // A write resolves once the bytes are buffered, and disconnecting discards the buffer.
    scheduleDisconnect(address, IDLE_TIMEOUT_MS + bytes.length / BYTES_PER_MS);
  }
}
