import TcpSocket from 'react-native-tcp-socket';

import type { NetworkPrinter } from '../services/devices/printer';
import { runAbortable } from './abortable';

/** Whole seconds, since iOS truncates it. The library has no timeout by default. */
const CONNECT_TIMEOUT_MS = 4000;

function connectSocket(socket: TcpSocket.Socket, { host, port }: NetworkPrinter): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.once('error', reject);
    socket.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, resolve);
  });
}

function writeBytes(socket: TcpSocket.Socket, bytes: Uint8Array): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.once('error', reject);
    socket.once('close', () => reject(new Error('The printer closed the socket during a write')));
    socket.write(bytes, undefined, error => (error ? reject(error) : resolve()));
  });
}

export async function sendToNetworkPrinter(
  printer: NetworkPrinter,
  bytes: Uint8Array,
  signal: AbortSignal,
  onConnected: () => void,
): Promise<void> {
  const socket = new TcpSocket.Socket();
  try {
    await runAbortable(() => connectSocket(socket, printer), signal);
    onConnected();
    await runAbortable(() => writeBytes(socket, bytes), signal);
    socket.end();
  } catch (error) {
    socket.destroy();
    throw error;
  }
}
