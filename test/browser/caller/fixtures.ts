/** Adds an owner with no app, for tests of the caller page that need no voice. */
import { registerTestDevice, type TestDevice, type TestLink } from '../../support/test-device.ts';
import { test as base } from '../support/call-fixtures.ts';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

export const test = base.extend<{ device: TestDevice; link: TestLink }>({
  device: async ({ server }, use) => {
    await use(await registerTestDevice(server));
  },
  link: async ({ device }, use) => {
    await use(await device.createLink({ name: 'Front door' }));
  },
});

export { expect } from '../support/fixtures.ts';
