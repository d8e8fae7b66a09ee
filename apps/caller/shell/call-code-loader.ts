/** Downloads the call code and its language pack behind the first response. */
import type { CallPage, CallPageOptions } from '../call/main.ts';
import type { LanguagePack } from '../languages/phrases.ts';
import type { ShellConfig } from './config.ts';
import type { Screen } from './screen.ts';

interface CallCode {
  createCallPage(options: CallPageOptions): CallPage;
}

/** Returns a function that starts the download, joins one in progress, or retries a failed one. */
export function createCallCodeLoader(config: ShellConfig, screen: Screen): () => Promise<CallPage> {
  let callPage: Promise<CallPage> | null = null;
  let failureCount = 0;

  function importModule<Module>(url: string): Promise<Module> {
    // Browsers remember a failed import, so a retry needs a different URL.
    const attemptUrl = failureCount > 0 ? `${url}?retry=${failureCount}` : url;
    return import(/* @vite-ignore */ attemptUrl) as Promise<Module>;
  }

  async function downloadCallPage(): Promise<CallPage> {
    try {
      const [callCode, languagePack] = await Promise.all([
        importModule<CallCode>(config.callCodeUrl),
        importModule<{ default: LanguagePack }>(config.languagePackUrl),
      ]);
      return callCode.createCallPage({ config, screen, languagePack: languagePack.default });
    } catch (error) {
      failureCount += 1;
      callPage = null;
      throw error;
    }
  }

  return () => (callPage ??= downloadCallPage());
}
