import type { BrowserServer } from '../support/browser-server.ts';
import { test as base, type PageOptions } from '../support/fixtures.ts';
import { createOwnerApp, type OwnerApp } from './owner-app.ts';

interface OwnerFixtures {
  /** Opens a phone and passes its first launch. */
  openOwner: (options?: PageOptions) => Promise<OwnerApp>;
  /** A phone on the empty Links screen, with the age confirmed. */
  owner: OwnerApp;
}

export const test = base.extend<OwnerFixtures>({
  openOwner: async ({ openPhone }, use) => {
    await use(async (options) => {
      const owner = createOwnerApp(await openPhone('owner', options));
      await owner.completeOnboarding();
      return owner;
    });
  },

  owner: async ({ openOwner }, use) => {
    await use(await openOwner());
  },
});

export function listRows(server: BrowserServer, table: 'devices' | 'links' | 'blocks') {
  return server.database.selectFrom(table).selectAll().execute();
}

export { expect } from '../support/fixtures.ts';
