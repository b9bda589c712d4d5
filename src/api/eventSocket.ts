import type {ServerEvent} from '../types/api';

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

/** Opens a WebSocket and returns the function that closes it. */
export type OpenSocket = (url: string, protocols: string[], listener: SocketListener) => () => void;

export const openWebSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = listener.onOpen;
  socket.onmessage = event => listener.onMessage(String(event.data));
  socket.onclose = listener.onClose;
  return () => socket.close();
};

export function getEventsUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/events`;
}

export function parseServerEvent(text: string): ServerEvent | null {
  try {
    const event = JSON.parse(text) as ServerEvent;
    return event.type === 'projectChanged' ? event : null;
  } catch {
    return null;
  }
}
