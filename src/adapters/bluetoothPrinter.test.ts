import Bluetooth from 'react-native-bluetooth-classic';
import { request } from 'react-native-permissions';

import { listBluetoothPrinters, sendToBluetoothPrinter } from './bluetoothPrinter';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-bluetooth-classic', () => ({
  isBluetoothEnabled: jest.fn(async () => true),
  getBondedDevices: jest.fn(async () => [{ name: 'MTP-II', address: '00:11' }]),
  connectToDevice: jest.fn(async () => ({})),
  writeToDevice: jest.fn(async () => true),
  disconnectFromDevice: jest.fn(async () => true),
}));

const PRINTER = { kind: 'bluetooth', name: 'MTP-II', address: '00:11' };

const sendBytes = (signal = new AbortController().signal) =>
  sendToBluetoothPrinter(PRINTER, Uint8Array.of(0x1b, 0xff), signal, jest.fn());

async function abortDuringSlowConnection() {
  Bluetooth.connectToDevice.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 6000)));
  const controller = new AbortController();
  const job = sendBytes(controller.signal);
  await jest.advanceTimersByTimeAsync(4000);
  controller.abort();
  await expect(job).rejects.toThrow('aborted');
}

beforeEach(() => jest.clearAllMocks().useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('no device is listed without the permission', async () => {
  request.mockResolvedValueOnce('blocked');

  await expect(listBluetoothPrinters()).resolves.toEqual({ status: 'denied' });
  expect(Bluetooth.getBondedDevices).not.toHaveBeenCalled();
});

test("iOS's initial unknown state is not reported as off", async () => {
  Bluetooth.isBluetoothEnabled.mockResolvedValueOnce(false);

  const listing = listBluetoothPrinters();
  await jest.runAllTimersAsync();

  await expect(listing).resolves.toEqual({ status: 'ready', printers: [PRINTER] });
});

test('the connection stays open until the written bytes have drained', async () => {
  await sendBytes();
  expect(Bluetooth.disconnectFromDevice).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();

  expect([...Bluetooth.writeToDevice.mock.lastCall[1]]).toEqual([0x1b, 0xff]);
  expect(Bluetooth.disconnectFromDevice).toHaveBeenCalledTimes(1);
});

test('a connection that opens after an abort is released without a write', async () => {
  await abortDuringSlowConnection();

  await jest.runAllTimersAsync();

  expect(Bluetooth.writeToDevice).not.toHaveBeenCalled();
  expect(Bluetooth.disconnectFromDevice).toHaveBeenCalledTimes(1);
});

test('a retry joins the pending connection attempt and prints once', async () => {
  await abortDuringSlowConnection();

  await Promise.all([sendBytes(), jest.runAllTimersAsync()]);

  expect(Bluetooth.connectToDevice).toHaveBeenCalledTimes(1);
  expect(Bluetooth.writeToDevice).toHaveBeenCalledTimes(1);
});
