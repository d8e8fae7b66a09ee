/** Crashlytics' real JavaScript runs here, so `uploads` is what its native SDK would send. */
import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { renderElement } from './support/owner.ts';
import { createPhone, type Phone } from './support/phone.ts';
import { waitUntil } from './support/wait-until.ts';

const LINK_NAME = 'MARKER Front door';

let phone: Phone;
let app: ReturnType<Phone['launchApp']>;

beforeEach(async () => {
  phone = await createPhone();
});

afterEach(() => {
  phone.killApp();
  jest.restoreAllMocks();
});

/** The second line of its message is formatted like a stack frame. */
function createLeakingError() {
  return new Error(`"${LINK_NAME}" is not allowed\n    at ${LINK_NAME} (links.js:1:2)`);
}

async function expectOnlyCode(kind: 'crashes' | 'errors', expectedCode: string) {
  const { uploads } = phone.crashlytics;
  await waitUntil(() => expect(uploads[kind]).toMatchObject([{ message: expectedCode }]));
  expect(JSON.stringify(uploads)).not.toContain('MARKER');
  expect(app.defaultErrorHandler).not.toHaveBeenCalled();
}

it.each([
  ['an uncaught error', createLeakingError()],
  ['a thrown string', LINK_NAME],
])('reports %s as a crash, without the link name', async (_name, thrownValue) => {
  app = phone.launchApp();
  ErrorUtils.reportFatalError(thrownValue);
  await expectOnlyCode('crashes', 'uncaught-error');
});

it('reports a render error as a crash, without the link name', async () => {
  app = phone.launchApp();
  jest.spyOn(jest.requireActual('@call-link/phone/app.tsx'), 'App').mockImplementation(() => {
    throw createLeakingError();
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderElement(app.getRootComponent());
  await expectOnlyCode('crashes', 'uncaught-error');
});

it('reports an unhandled rejection as non-fatal, without the link name', async () => {
  app = phone.launchApp();
  const [tracker] = app.hermes.enablePromiseRejectionTracker.mock.lastCall;
  tracker.onUnhandled(1, createLeakingError());
  await expectOnlyCode('errors', 'unhandled-rejection');
});

it("reports a native module's failure as non-fatal, without the link name", async () => {
  phone.keychain.library.getItemAsync = () => Promise.reject(createLeakingError());
  app = phone.launchApp();
  await expectOnlyCode('errors', 'start-failed');
});

it('keeps the stack frames of a crash', async () => {
  phone.launchApp();
  ErrorUtils.reportFatalError(createLeakingError());
  await waitUntil(() => {
    expect(phone.crashlytics.uploads.crashes[0].frames[0].file).toContain('crash-reports.test.ts');
  });
});
