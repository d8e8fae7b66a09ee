import type { ComponentType } from 'react';
import { App } from './app.tsx';
import type { Platform } from './platform.ts';
import { startServices } from './startup.ts';

/**
 * Starts the services and returns the root component, for the entry to register. The services do
 * not wait for it to be rendered: a ring on a killed app has no screen.
 */
export function startApp(platform: Platform): ComponentType {
  const startup = startServices(platform);
  return function Root() {
    return <App startup={startup} />;
  };
}
