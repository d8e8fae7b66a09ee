import { createStore } from 'zustand/vanilla';
import type { ReportError } from '../monitoring/report-error.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { NetworkMonitor } from './network.ts';

/** Whether the phone has a network, for the offline banner and the actions that it disables. */
export interface Connectivity {
  store: ReadonlyStore<{ isOnline: boolean }>;
}

export function createConnectivity(
  network: NetworkMonitor,
  reportError: ReportError,
): Connectivity {
  // Online until known otherwise, so that the banner does not flash at each start.
  const store = createStore(() => ({ isOnline: true }));
  let hasReceivedEvent = false;

  network.addListener((isOnline) => {
    hasReceivedEvent = true;
    store.setState({ isOnline });
  });
  network.isOnline().then(
    (isOnline) => {
      if (!hasReceivedEvent) store.setState({ isOnline });
    },
    (error) => reportError('network-state-read-failed', error),
  );
  return { store };
}
