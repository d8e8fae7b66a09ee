/** One run of the app. Mocks keep the system's state across runs, and their listeners within one. */
export interface AppProcess {
  os: 'ios' | 'android';
  /** Aborted when the app is killed. */
  signal: AbortSignal;
}

/** A native event. With `flushQueuedEvent`, the latest one waits for the first listener. */
export function createNativeEvent<Event>(flushQueuedEvent?: (event: Event) => Event) {
  const listeners = new Set<(event: Event) => void>();
  let queuedEvent: Event | undefined;

  function emit(event: Event) {
    if (listeners.size === 0) queuedEvent = flushQueuedEvent?.(event);
    // Native events reach JavaScript asynchronously.
    for (const listener of listeners) queueMicrotask(() => listener(event));
  }

  function createAddListener({ signal }: AppProcess) {
    return (listener: (event: Event) => void) => {
      const remove = () => void listeners.delete(listener);
      listeners.add(listener);
      signal.addEventListener('abort', remove);
      if (queuedEvent) emit(queuedEvent);
      queuedEvent = undefined;
      return { remove };
    };
  }

  return { emit, createAddListener };
}
