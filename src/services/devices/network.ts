export interface NetworkMonitor {
  /** Reports whether the phone has any network. Returns the function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;
