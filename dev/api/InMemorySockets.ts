import type { OpenSocket, SocketHandlers } from '../../src/services/devices/network';

/** The server's side of the live updates socket. */
export class InMemorySockets {
  private readonly clients = new Set<SocketHandlers>();

  readonly open: OpenSocket = (_url, handlers) => {
    this.clients.add(handlers);
    void Promise.resolve().then(handlers.onOpen);
    return {
      send: () => handlers.onMessage(JSON.stringify({ type: 'ready' })),
      close: () => this.clients.delete(handlers),
    };
  };

  publishChange(topic: string): void {
    this.clients.forEach(client => client.onMessage(JSON.stringify({ type: 'change', topic })));
  }
}
