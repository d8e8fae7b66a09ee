import type { Unsubscribe } from '@call-link/core/call/transport.ts';

/** The Network Information API. Only Chromium has it, and only on phones does it have `type`. */
interface NetworkInformation extends EventTarget {
  type?: string;
}

/** Calls `listener` when the browser comes back online, or moves between Wi-Fi and mobile data. */
export function addNetworkChangeListener(listener: () => void): Unsubscribe {
  const { connection } = navigator as Navigator & { connection?: NetworkInformation };
  let networkType = connection?.type;

  // `change` also fires for each new bandwidth estimate, which is no reason to reconnect.
  function handleConnectionChange(): void {
    if (connection?.type === networkType) return;
    networkType = connection?.type;
    listener();
  }

  window.addEventListener('online', listener);
  connection?.addEventListener('change', handleConnectionChange);
  return () => {
    window.removeEventListener('online', listener);
    connection?.removeEventListener('change', handleConnectionChange);
  };
}
