/** One timer drives every countdown, and runs only while one is mounted. */
import { useSyncExternalStore } from 'react';

// Shorter than a second, so that timer jitter never makes a countdown skip or repeat a value.
const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function notifyListeners(): void {
  for (const listener of listeners) listener();
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Calls `getValue` on every tick, and renders the component again only when the result changes. */
export function useTickingValue<Value extends string | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToTicks, getValue);
}
