/**
 * The entry of the inline script. The document says "This browser cannot call" until this script
 * says otherwise, so a browser that cannot even parse it still shows the right page.
 */
import { detectBrowserSupport } from './browser-support.ts';
import { enableCallButton } from './call-button.ts';
import { createCallCodeLoader } from './call-code-loader.ts';
import type { ShellConfig } from './config.ts';
import { enableCopyLink } from './copy-link.ts';
import { getElement } from './elements.ts';
import { createScreen } from './screen.ts';

// This runs in <head>, before the first paint.
const support = detectBrowserSupport();
document.documentElement.dataset.support = support;

document.addEventListener('DOMContentLoaded', () => {
  const config = JSON.parse(getElement('config').textContent) as ShellConfig;
  enableCopyLink(config.phrases.linkCopied);
  if (support !== 'supported') return;

  const screen = createScreen();
  const loadCallPage = createCallCodeLoader(config, screen);
  enableCallButton({ screen, phrases: config.phrases, loadCallPage });
  // A failure here needs no message: the tap on Call retries the download.
  loadCallPage().catch(() => undefined);
});
