/** The running time of a connected call. */
import { createElement } from './element.ts';

export interface CallTimer {
  element: HTMLElement;
  /** Null stops the timer. */
  setStartTime(startedAt: number | null): void;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
export function formatCallDuration(durationMs: number): string {
  const totalSec = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function createCallTimer(): CallTimer {
  const element = createElement('p', { role: 'timer' });
  let tickTimer: number | undefined;

  function showElapsedTime(startedAt: number): void {
    const elapsedMs = Date.now() - startedAt;
    element.textContent = formatCallDuration(elapsedMs);
    tickTimer = window.setTimeout(() => showElapsedTime(startedAt), 1000 - (elapsedMs % 1000));
  }

  return {
    element,
    setStartTime: (startedAt) => {
      clearTimeout(tickTimer);
      if (startedAt !== null) showElapsedTime(startedAt);
    },
  };
}
