import type { OpenSocket } from './platform.ts';

/** The part of the standard `WebSocket` that browsers, React Native and `ws` have in common. */
interface StandardWebSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

export function createSocketOpener(WebSocket: new (url: string) => StandardWebSocket): OpenSocket {
  return (url, handlers) => {
    const socket = new WebSocket(url);
    socket.addEventListener('open', () => handlers.onOpen());
    socket.addEventListener('message', (event) => handlers.onMessage(String(event.data)));
    socket.addEventListener('error', () => handlers.onClose());
    socket.addEventListener('close', () => handlers.onClose());
    return socket;
  };
}
