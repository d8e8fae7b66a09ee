/** Starts and kills the app. Only a page load stops all of its timers, sockets and state. */
import { startApp } from '@call-link/phone/start-app.tsx';
import { memo, type ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';
import { createDevPlatform } from '../platform.ts';
import { addSwitchListener, switches } from './switches.ts';

export type AppProcess =
  | { status: 'stopped' }
  | { status: 'running'; App: ComponentType }
  /** The page is about to reload. */
  | { status: 'stopping' };

export const appProcess = createStore<AppProcess>(() => ({ status: 'stopped' }));

function launchApp(): void {
  if (appProcess.getState().status !== 'stopped') return;
  // As on a phone, a change to the system's screens must not render the app again.
  const App = memo(startApp(createDevPlatform()));
  appProcess.setState({ status: 'running', App }, true);
}

function stopApp(): void {
  appProcess.setState({ status: 'stopping' }, true);
  location.reload();
}

export function superviseApp(): void {
  addSwitchListener('isAppKilled', (isAppKilled) => (isAppKilled ? stopApp() : launchApp()));
  addSwitchListener('isAndroid', stopApp);
  if (!switches.getState().isAppKilled) launchApp();
}
