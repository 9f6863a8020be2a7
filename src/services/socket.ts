import type { OpenSocket } from './devices/network';

export const openSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = event => onMessage(String(event.data));
  socket.onclose = onClose;
  return socket;
};
