/** Fixtures that bring a call to a given stage through the real screens. */
import { expectVoiceBothWays } from './audio.ts';
import type { CallerPage } from './caller-page.ts';
import { test as base } from './fixtures.ts';

interface CallFixtures {
  /** The URL of a Delivery link that `phone` has created. The phone is on the Share screen. */
  linkUrl: string;
  /** A caller who has opened `linkUrl`. */
  caller: CallerPage;
  /** A caller whose call rings on `phone`. */
  ringingCaller: CallerPage;
  /** A caller who talks with `phone`. */
  connectedCaller: CallerPage;
}

export const test = base.extend<CallFixtures>({
  linkUrl: async ({ phone }, use) => {
    await phone.completeOnboarding();
    await use(await phone.createLink('Delivery'));
  },

  caller: async ({ openCaller, linkUrl }, use) => {
    await use(await openCaller(linkUrl));
  },

  ringingCaller: async ({ caller }, use) => {
    await caller.call();
    await caller.expectStatus('Ringing…');
    await use(caller);
  },

  connectedCaller: async ({ phone, ringingCaller }, use) => {
    await phone.accept();
    await expectVoiceBothWays(phone, ringingCaller);
    await use(ringingCaller);
  },
});

export { expect } from './fixtures.ts';
