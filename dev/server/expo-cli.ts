/** Runs Expo's command line for the dev phone, with no access to outside hosts. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../ports.ts';
import { SetupError } from '../setup-error.ts';

const EXPO_EXECUTABLE = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = new URL('../phone/', import.meta.url);
const POLL_INTERVAL_MS = 50;

export interface ExpoDevServer {
  url: string;
  /** Resolves once the page and its bundle are served. */
  waitUntilBundled(): Promise<void>;
  /** Resolves when the process has exited, for any cause. */
  exited: Promise<unknown>;
  close(): Promise<void>;
}

export function spawnExpo(args: string[]): ChildProcess {
  // Expo binds to "localhost", which must resolve to the same address as LOOPBACK_HOST.
  return spawn(process.execPath, ['--dns-result-order=ipv4first', EXPO_EXECUTABLE, ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless mode would skip this check and print a warning.
      EXPO_NO_WEB_SETUP: '0',
    },
  });
}

export function startExpoDevServer(port: number): ExpoDevServer {
  const url = `http://${LOOPBACK_HOST}:${port}/`;
  const expo = spawnExpo(['start', '--localhost', '--port', String(port)]);
  const exited = once(expo, 'exit');

  async function pollForPage(): Promise<string> {
    while (expo.exitCode === null && expo.signalCode === null) {
      const response = await fetch(url).catch(() => null);
      if (response?.ok) return response.text();
      await sleep(POLL_INTERVAL_MS);
    }
    throw new SetupError("Expo's dev server exited before it served the dev phone.");
  }

  return {
    url,
    exited,
    waitUntilBundled: async () => {
      const bundlePath = /<script src="([^"]+)"/.exec(await pollForPage())?.[1];
      if (!bundlePath) throw new Error(`The page at ${url} has no script`);
      const response = await fetch(new URL(bundlePath, url));
      await response.arrayBuffer();
      if (!response.ok) throw new SetupError('The dev phone does not bundle: see the error above.');
    },
    close: async () => {
      expo.kill();
      await exited;
    },
  };
}
