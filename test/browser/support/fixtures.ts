/**
 * The fixtures of all browser tests. Each test gets its own server, database and relay, and fails
 * on an uncaught page error, a CSP violation or a request to an outside host. To use another
 * deployment, override `server` with any object that has `url`, `pushServiceUrl` and `nearbyHubUrl`.
 */
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { CALLER_TONE_HZ, installMediaProbe, PHONE_TONES_HZ } from './audio.ts';
import {
  startBrowserServer,
  type BrowserServer,
  type BrowserServerOptions,
} from './browser-server.ts';
import { createCallerPage, type CallerPage } from './caller-page.ts';
import { createDevPhone, type DevPhone } from './dev-phone.ts';
import { recordPageProblems } from './page-problems.ts';
import { startPhoneHost } from './phone-host.ts';

export interface PageOptions {
  contextOptions?: BrowserContextOptions;
  /** Runs in the page after the media probe, and before the page's own code. */
  initScript?: string | (() => void);
  /** Runs before the first navigation, for routes, listeners or `page.clock`. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Makes the browser itself refuse `getUserMedia`. */
  isMicrophoneDenied?: boolean;
}

interface TestFixtures {
  serverOptions: BrowserServerOptions;
  server: BrowserServer;
  /**
   * Whether a granted `getUserMedia` opens Chromium's fake device. Off by default: the tone replaces
   * its sound anyway, and each page that has opened it costs a quarter of a core for seconds.
   */
  opensCaptureDevice: boolean;
  /** Must be empty when the test ends. A test that expects a problem removes it. */
  pageProblems: string[];
  /** Opens `url` in a browser context of its own, with a microphone that carries `toneHz`. */
  openPage: (url: string, toneHz: number, options?: PageOptions) => Promise<Page>;
  openPhone: (name: string, options?: PageOptions) => Promise<DevPhone>;
  openCaller: (url: string, options?: PageOptions) => Promise<CallerPage>;
  /** A phone with a fresh install, at the age gate. */
  phone: DevPhone;
}

/** Runs in the page. Without the permission, the browser's own refusal still applies. */
function bypassCaptureDevice() {
  const { mediaDevices, permissions } = navigator;
  if (!mediaDevices) return;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const { state } = await permissions.query({ name: 'microphone' });
    return state === 'granted' ? new MediaStream() : getUserMedia(constraints);
  };
}

export const test = base.extend<TestFixtures, { phoneHostUrl: string }>({
  phoneHostUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const host = await startPhoneHost();
      await use(host.url);
      await host.close();
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],
  opensCaptureDevice: [false, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startBrowserServer(serverOptions);
    await use(server);
    await server.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  pageProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'page problems').toEqual([]);
  },

  openPage: async ({ browser, pageProblems, opensCaptureDevice }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (url, toneHz, options = {}) => {
      const permissions = ['clipboard-read', 'clipboard-write'];
      if (!options.isMicrophoneDenied) permissions.push('microphone');
      const context = await browser.newContext({ permissions, ...options.contextOptions });
      contexts.push(context);
      await recordPageProblems(context, pageProblems);

      const page = await context.newPage();
      if (!opensCaptureDevice) await page.addInitScript(bypassCaptureDevice);
      await installMediaProbe({ page, toneHz });
      if (options.initScript) await page.addInitScript(options.initScript);
      await options.preparePage?.(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openPhone: async ({ server, phoneHostUrl, openPage }, use) => {
    let phoneCount = 0;
    await use(async (name, options) => {
      const toneHz = PHONE_TONES_HZ[phoneCount % PHONE_TONES_HZ.length];
      phoneCount += 1;
      const query = new URLSearchParams({
        phone: name,
        server: server.url,
        push: server.pushServiceUrl,
        nearby: server.nearbyHubUrl,
      });
      const page = await openPage(`${phoneHostUrl}/?${query}`, toneHz, options);
      const phone = createDevPhone(page, toneHz);
      await phone.waitForPushService();
      return phone;
    });
  },

  openCaller: async ({ openPage }, use) => {
    await use(async (url, options) =>
      createCallerPage(await openPage(url, CALLER_TONE_HZ, options)),
    );
  },

  phone: async ({ openPhone }, use) => {
    await use(await openPhone('owner'));
  },
});

export { expect };
