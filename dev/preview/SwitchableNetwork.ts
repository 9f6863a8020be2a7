import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { OpenSocket, Socket } from '../../src/services/devices/network';
import { openSocket } from '../../src/services/socket';
import type { Emitter } from '../fakes/Emitter';

/** The browser's network behind a switch, so that the app goes offline and the panel does not. */
export class SwitchableNetwork {
  private isOnline = true;
  private readonly sockets: Socket[] = [];

  constructor(private readonly connectionEvents: Emitter<boolean>) {
    addEventListener('online', () => connectionEvents.emit(this.isOnline));
    addEventListener('offline', () => connectionEvents.emit(false));
  }

  readonly httpAdapter: AxiosAdapter = config =>
    this.isOnline
      ? axios.getAdapter('xhr')(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

  readonly openSocket: OpenSocket = (url, handlers) => {
    const socket = openSocket(url, handlers);
    if (this.isOnline) this.sockets.push(socket);
    else socket.close();
    return socket;
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.sockets.splice(0).forEach(socket => socket.close());
    this.connectionEvents.emit(isOnline);
  }
}
