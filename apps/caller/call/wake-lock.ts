/** Keeps the screen on, because a phone that locks suspends the page and with it the call. */
export interface ScreenWakeLock {
  setRequired(isRequired: boolean): void;
}

export function createScreenWakeLock(): ScreenWakeLock {
  let request: Promise<WakeLockSentinel | null> | null = null;

  async function requestSentinel(): Promise<WakeLockSentinel | null> {
    try {
      return await navigator.wakeLock.request('screen');
    } catch {
      // Older browsers lack the API, and battery saving refuses it. The call works without it.
      return null;
    }
  }

  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', () => {
    if (request && document.visibilityState === 'visible') request = requestSentinel();
  });

  return {
    setRequired: (isRequired) => {
      if (isRequired) {
        request ??= requestSentinel();
      } else {
        void request?.then((sentinel) => sentinel?.release());
        request = null;
      }
    },
  };
}
