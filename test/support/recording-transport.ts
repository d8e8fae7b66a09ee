/** A `CallTransport` that records its commands, and emits whatever event a test gives it. */
import { vi } from 'vitest';
import type { CallTransport, TransportEvent } from '@call-link/core/call/transport.ts';

export function createRecordingTransport() {
  const listeners = new Set<(event: TransportEvent) => void>();
  const transport = {
    join: vi.fn(),
    sendKeys: vi.fn(),
    setSessionKeys: vi.fn(),
    accept: vi.fn(),
    publish: vi.fn(),
    subscribe: vi.fn(),
    setMuted: vi.fn(),
    leave: vi.fn(),
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  } satisfies CallTransport;

  return {
    ...transport,
    emit: (event: TransportEvent) => listeners.forEach((listener) => listener(event)),
    countListeners: () => listeners.size,
  };
}
