import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs on a mock of its native module, which it reads as it loads.
const nativeSockets = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
};
NativeModules.TcpSockets = nativeSockets;
const { sendToNetworkPrinter } = jest.requireActual('./networkPrinter');

const PRINTER = { kind: 'network', host: 'printer.invalid', port: 9100 };
const onConnected = jest.fn();

const sendBytes = (signal = new AbortController().signal) =>
  sendToNetworkPrinter(PRINTER, Uint8Array.of(0x1b, 0x40, 0xff), signal, onConnected);

function emitSocketEvent(name, payload) {
  DeviceEventEmitter.emit(name, { id: nativeSockets.connect.mock.lastCall[0], ...payload });
}

async function acceptConnection() {
  emitSocketEvent('connect', { connection: {} });
  await new Promise(resolve => setTimeout(resolve));
}

beforeEach(() => jest.clearAllMocks());

test('the socket is closed only after the bytes are written', async () => {
  const job = sendBytes();
  await acceptConnection();
  expect(onConnected).toHaveBeenCalled();
  expect(nativeSockets.end).not.toHaveBeenCalled();

  emitSocketEvent('written', { msgId: 0 });
  await job;

  expect(nativeSockets.write.mock.lastCall[1]).toBe('G0D/');
  expect(nativeSockets.end).toHaveBeenCalled();
});

test('a refused connection rejects', async () => {
  const job = sendBytes();

  emitSocketEvent('error', { error: 'ECONNREFUSED' });

  await expect(job).rejects.toThrow('ECONNREFUSED');
});

test('a socket that closes during the write rejects', async () => {
  const job = sendBytes();
  await acceptConnection();

  emitSocketEvent('close');

  await expect(job).rejects.toThrow('closed the socket');
});

test('an abort while connecting destroys the socket and writes nothing', async () => {
  const controller = new AbortController();
  const job = sendBytes(controller.signal);

  controller.abort();
  await expect(job).rejects.toThrow('aborted');
  await acceptConnection();

  expect(nativeSockets.destroy).toHaveBeenCalled();
  expect(nativeSockets.write).not.toHaveBeenCalled();
});
