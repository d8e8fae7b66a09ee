/**
 * Draws any `PageState` into a loaded link document with the page's own views. Reaching each state
 * through a real call, in each language, would take many minutes.
 */
import type { PageState } from '@call-link/caller/call/page-state.ts';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { fileURLToPath } from 'node:url';
import { waitForCallCode } from './call-code.ts';

let rendererScript: string | undefined;

function bundleRenderer() {
  const entryPath = fileURLToPath(new URL('state-renderer-entry.ts', import.meta.url));
  return buildSync({ entryPoints: [entryPath], bundle: true, write: false }).outputFiles[0].text;
}

export async function installStateRenderer(page: Page) {
  await waitForCallCode(page);
  rendererScript ??= bundleRenderer();
  await page.evaluate(rendererScript);
  return (state: PageState) =>
    page.evaluate((pageState) => window.renderPageState(pageState), state);
}
