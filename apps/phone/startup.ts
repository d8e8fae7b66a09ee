/** Opens the phone's storage and creates the services. None of it needs a screen. */
import { createStore } from 'zustand/vanilla';
import { createSystemCallBuffer } from './calls/system-call-buffer.ts';
import { createServices } from './create-services.ts';
import { createErrorReporter } from './monitoring/report-error.ts';
import type { Platform } from './platform.ts';
import type { Services } from './services.ts';
import type { ReadonlyStore } from './state/readonly-store.ts';
import { loadStoredState } from './storage/load-stored-state.ts';

export type StartupState =
  | { status: 'loading' }
  /** The keychain or the database could not be read, as before the first unlock. Nothing is lost. */
  | { status: 'failed' }
  | { status: 'ready'; services: Services };

export interface Startup {
  store: ReadonlyStore<StartupState>;
  /** Does nothing unless the status is `failed`. */
  retryStart: () => void;
}

export function startServices(platform: Platform): Startup {
  const store = createStore<StartupState>(() => ({ status: 'loading' }));
  const reportError = createErrorReporter(platform.crashReporter);
  const systemCallBuffer = createSystemCallBuffer(platform.systemCalls, reportError);

  async function loadServices(): Promise<void> {
    try {
      const storedState = await loadStoredState(platform);
      await systemCallBuffer.waitForActiveCall();
      const services = createServices({ platform, storedState, systemCallBuffer, reportError });
      store.setState({ status: 'ready', services }, true);
    } catch (error) {
      reportError('start-failed', error);
      await systemCallBuffer.failBufferedCalls();
      store.setState({ status: 'failed' }, true);
    }
  }

  function retryStart(): void {
    if (store.getState().status !== 'failed') return;
    store.setState({ status: 'loading' }, true);
    void loadServices();
  }

  platform.lifecycle.addListener((isForeground) => {
    if (isForeground) retryStart();
  });
  platform.systemCalls.addListener((event) => {
    if (event.type === 'incoming') retryStart();
  });
  void loadServices();

  return { store, retryStart };
}
