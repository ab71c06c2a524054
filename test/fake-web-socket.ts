type SocketEvent = 'open' | 'message' | 'close';

/** Every socket that the app has created, oldest first. */
export const fakeSockets: FakeWebSocket[] = [];

/** A WebSocket that connects nowhere. The test emits its events. */
class FakeWebSocket {
  readonly url: string;
  isClosed = false;
  private readonly listeners = new Map<SocketEvent, () => void>();

  constructor(url: string) {
    this.url = url;
    fakeSockets.push(this);
  }

  addEventListener(event: SocketEvent, listener: () => void): void {
    this.listeners.set(event, listener);
  }

  emitEvent(event: SocketEvent): void {
    this.listeners.get(event)?.();
  }

  close(): void {
    this.isClosed = true;
    this.emitEvent('close');
  }
}

export function getLatestSocket(): FakeWebSocket {
  const socket = fakeSockets.at(-1);
  if (!socket) throw new Error('No WebSocket has been created.');
  return socket;
}

export function resetFakeWebSocket(): void {
  fakeSockets.length = 0;
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}
