/** Downloads the call code behind the first response. */
import type { CallPage, CallPageOptions } from '../call/main.ts';
import type { ShellConfig } from './config.ts';
import type { Screen } from './screen.ts';

/** A browser waits minutes for a stalled request. Even on a 2G network the download takes less. */
const DOWNLOAD_TIMEOUT_MS = 15_000;

interface CallCode {
  createCallPage(options: CallPageOptions): CallPage;
}

function importCallCode(url: string): Promise<CallCode> {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`The download of ${url} timed out`)), DOWNLOAD_TIMEOUT_MS);
    import(/* @vite-ignore */ url).then(resolve, reject);
  });
}

/** Returns a function that starts the download, joins one in progress, or retries a failed one. */
export function createCallCodeLoader(config: ShellConfig, screen: Screen): () => Promise<CallPage> {
  let callPage: Promise<CallPage> | null = null;
  let failureCount = 0;

  async function downloadCallPage(): Promise<CallPage> {
    // Browsers remember a failed import, so a retry needs a different URL.
    const url = config.callCodeUrl + (failureCount > 0 ? `?retry=${failureCount}` : '');
    try {
      const callCode = await importCallCode(url);
      return callCode.createCallPage({ config, screen });
    } catch (error) {
      failureCount += 1;
      callPage = null;
      throw error;
    }
  }

  return () => (callPage ??= downloadCallPage());
}
