/** One real server for a test file, and the steps that the phone's tests share. */
import { afterAll, afterEach, beforeAll, expect, onTestFinished } from 'vitest';
import { placeCall } from '../support/phone/place-call.ts';
import { createTestPhone, type TestPhone } from '../support/phone/test-phone.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export let server: TestServer;

export function setUpServer() {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.clock.set(Date.now()));
  afterAll(() => server.close());
}

/** Returns a phone on which the app is installed but has never run. */
export function createPhone(options?) {
  const phone = createTestPhone(server, options);
  onTestFinished(phone.killApp);
  return phone;
}

/** Returns a phone whose app is running, past onboarding and registered. */
export async function createOwnerPhone(options?) {
  const phone = createPhone(options);
  const { device, syncNow } = await phone.launchApp();
  await device.confirmAge();
  await device.completeOnboarding();
  await syncNow();
  return phone;
}

export function createLink(phone: TestPhone, values = {}) {
  const { preset, name, quietHours } = phone.services.links.getFormDefaults('delivery');
  return phone.services.links.createLink({
    preset,
    name,
    quietHours,
    lifetimeSec: 1800,
    ...values,
  });
}

export async function createPhoneWithLink(values = {}) {
  const phone = await createOwnerPhone();
  return { phone, link: await createLink(phone, values) };
}

export function listLinks(phone: TestPhone) {
  const { linkIds, linksById } = phone.services.links.store.getState();
  return linkIds.map((linkId) => linksById.get(linkId));
}

export function getStatus(phone: TestPhone, link) {
  return phone.services.links.getLinkActor(link.id).getSnapshot().value;
}

/** Returns the first page of the link's history. */
export async function readHistory(phone: TestPhone, link) {
  const pager = phone.services.history.createPager(link.id);
  await pager.loadMore();
  return pager.store.getState().records;
}

export function listRequestRoutes(phone: TestPhone) {
  return phone.listOperations('http ').map(({ name }) => name.replace('http ', ''));
}

export function getDeviceId(phone: TestPhone) {
  return phone.services.device.store.getState().id;
}

export function readServerRows(table, column, value) {
  return server.database.selectFrom(table).selectAll().where(column, '=', value).execute();
}

/** Sends the caller's ring request, and opens no socket. */
export function requestRing(link) {
  return createTestCaller(server).ring(link.slug);
}

export function waitForCallStatus(call, status) {
  return expect.poll(() => call.getState().status, { interval: 5 }).toBe(status);
}

/** Returns the caller's side, once it has the phone's keys. */
export async function ringPhone(link, caller?) {
  const call = await placeCall(server, link.slug, caller);
  await waitForCallStatus(call, 'ringing');
  return call;
}

export async function connectCall(phone: TestPhone, link, caller?) {
  const callerCall = await ringPhone(link, caller);
  const ownerCall = phone.services.calls.store.getState().currentCall.call;
  phone.callUi.pressAccept();
  await waitForCallStatus(callerCall, 'connected');
  await waitForCallStatus(ownerCall, 'connected');
  return { callerCall, ownerCall };
}

/** Takes the phone offline, and leaves a missed call on the server. */
export async function missCallOffline(phone: TestPhone, link, caller = createTestCaller(server)) {
  phone.network.setOnline(false);
  const call = await caller.missCall(link.slug);
  await server.runJobs();
  return call;
}

/** Moves the server's clock, and lets the phone learn of it. */
export async function advanceTime(phone: TestPhone, durationMs) {
  server.clock.advance(durationMs);
  await phone.services.syncNow();
}

/** Matches a time within 5 seconds of `expectedMs`. */
export function matchTime(expectedMs) {
  return expect.closeTo(expectedMs, -4);
}

/** An interceptor: the operation fails without running. */
export function rejectOperation() {
  return Promise.reject(new Error('Injected failure'));
}

/** An interceptor of `sqlite.execute`: only the insertion of a call record fails. */
export function rejectRecordInsert(proceed, { parameters: [sql] }) {
  return sql.startsWith('INSERT INTO call_records') ? rejectOperation() : proceed();
}

/** An interceptor: the operation runs, and its result is lost. */
export async function dropResponse(proceed) {
  await proceed();
  return rejectOperation();
}

/** Withholds the next result of operation `name` until `release` is called. */
export function delayResponse(phone: TestPhone, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const processed = new Promise((resolve) => {
    phone.interceptOnce(name, async (proceed) => {
      const result = await proceed();
      resolve();
      await released;
      return result;
    });
  });
  return { processed, release };
}

/** Kills the app in place of its operation number `index`. Resolves when that happens. */
export function killAtOperation(phone: TestPhone, index) {
  let operationCount = 0;
  return new Promise((resolve) => {
    phone.setInterceptor('*', (proceed) => {
      operationCount += 1;
      if (operationCount <= index) return proceed();
      phone.setInterceptor('*', null);
      phone.killApp();
      resolve('killed');
    });
  });
}

export async function createPhoneWithMissedCall(values = {}) {
  const { phone, link } = await createPhoneWithLink(values);
  const caller = createTestCaller(server);
  const { callId, followUpToken: token } = await missCallOffline(phone, link, caller);
  phone.network.setOnline(true);
  await phone.services.syncNow();
  return { phone, link, caller, callId, token };
}

export function waitUntilDeletedOnServer(table, id) {
  return expect.poll(() => readServerRows(table, 'id', id), { interval: 10 }).toEqual([]);
}
