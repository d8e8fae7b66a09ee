/** Connects the dev phone to production server processes. */
import { SERVER_TIME_HEADER } from '@call-link/core/protocol/api.ts';
import { startNearbyHub } from '@call-link/dev/server/nearby-hub.ts';
import { startPushService } from '@call-link/dev/server/push-service.ts';
import type { Page } from '@playwright/test';
import { createTestDeployment, type TestDeploymentOptions } from '../../support/test-deployment.ts';
import { getBuildDirectory } from './build-directories.ts';
import { test as base } from './call-fixtures.ts';

export type BrowserDeployment = Awaited<ReturnType<typeof createBrowserDeployment>>;

/** A deployment whose push mocks pass each accepted push on to the dev phone. */
export async function createBrowserDeployment(options: TestDeploymentOptions) {
  const [deployment, pushService, nearbyHub] = await Promise.all([
    createTestDeployment(options),
    startPushService({ port: 0, clock: Date }),
    startNearbyHub({ host: '127.0.0.1', port: 0 }),
  ]);
  deployment.pushMocks.addListener((push) =>
    push.kind === 'ring'
      ? pushService.sender.sendRing(push.target, push.ring)
      : pushService.sender.sendNotice(push.target, push.notice),
  );
  return {
    ...deployment,
    pushServiceUrl: pushService.url,
    nearbyHubUrl: nearbyHub.url,
    close: () => Promise.all([deployment.close(), pushService.close(), nearbyHub.close()]),
  };
}

/** The production server sends no CORS headers, which a phone in a browser needs. */
export async function addCorsHeaders(page: Page) {
  const corsHeaders = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': SERVER_TIME_HEADER,
  };
  await page.route('**/v1/**', async (route) => {
    try {
      const response = await route.fetch();
      await route.fulfill({ response, headers: { ...response.headers(), ...corsHeaders } });
    } catch {
      // The server is down, or the page has closed.
      await route.abort().catch(() => {});
    }
  });
}

/** The call fixtures, with one production process as `server`. */
export const test = base.extend<{ deployment: BrowserDeployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  deployment: async ({}, use) => {
    const deployment = await createBrowserDeployment({
      build: { directory: getBuildDirectory('server') },
    });
    await use(deployment);
    await deployment.close();
  },

  server: async ({ deployment }, use) => {
    const { pushServiceUrl, nearbyHubUrl } = deployment;
    await use({ ...(await deployment.startServer()), pushServiceUrl, nearbyHubUrl });
  },

  openPhone: async ({ openPhone }, use) => {
    await use((name, options) =>
      openPhone(name, {
        ...options,
        preparePage: (page) => Promise.all([addCorsHeaders(page), options?.preparePage?.(page)]),
      }),
    );
  },
});

export { expect } from './fixtures.ts';
