/** The running time of a connected call. */
import { formatTimer } from '@call-link/core/call/format-timer.ts';
import { createElement } from './element.ts';

export interface CallTimer {
  element: HTMLElement;
  /** Null stops the timer. */
  setStartTime(startedAt: number | null): void;
}

export function createCallTimer(): CallTimer {
  const element = createElement('p', { role: 'timer' });
  let tickTimer: number | undefined;

  function showElapsedTime(startedAt: number): void {
    const elapsedMs = Date.now() - startedAt;
    element.textContent = formatTimer(elapsedMs);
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
