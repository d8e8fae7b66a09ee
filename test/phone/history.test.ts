import { randomUUID } from 'node:crypto';
import { SYNC_PAGE_SIZE } from '@call-link/core/protocol/api.ts';
import { describe, expect, test, vi } from 'vitest';
import {
  connectCall,
  createLink,
  createPhoneWithLink,
  createPhoneWithMissedCall,
  listLinks,
  MINUTE_MS,
  missCallOffline,
  readHistory,
  readServerRows,
  rejectOperation,
  requestRing,
  ringPhone,
  server,
  setUpServer,
} from './suite.ts';

setUpServer();

function getMissedCount(phone, link) {
  return phone.services.history.store.getState().missedCountsByLinkId.get(link.id)?.totalCount;
}

function buildServerCall(link, values = {}) {
  const call = { callId: randomUUID(), linkId: link.id, revision: 0, startedAt: 1, endedAt: 2 };
  return { ...call, outcome: 'missed', callerFingerprint: 'fingerprint', note: null, ...values };
}

/** Runs a sync whose first response holds `calls`, however many or improbable they are. */
async function syncCalls(phone, calls) {
  await phone.services.syncNow();
  phone.interceptOnce('http device/sync', async (proceed) => {
    const response = await proceed();
    return { ...response, body: JSON.stringify({ ...JSON.parse(response.body), calls }) };
  });
  await phone.services.syncNow();
}

describe('sync', () => {
  test.each([
    ['the app starts', (phone) => phone.launchApp()],
    ['the app returns to the foreground', (phone) => phone.setForeground(true)],
    ['the phone is back online', (phone) => phone.network.setOnline(true)],
    ['a call ends', async (_, link) => (await ringPhone(link)).hangUp()],
  ])('runs when %s', async (_, trigger) => {
    const { phone, link } = await createPhoneWithLink();
    phone.setForeground(false);
    phone.operations = [];
    await trigger(phone, link);
    await expect.poll(() => phone.listOperations('http device/sync')).not.toEqual([]);
  });

  test('a backlog of more than one page arrives in one sync', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.setForeground(false);
    await connectCall(phone, link);
    const busyCallCount = SYNC_PAGE_SIZE + 1;
    for (let index = 0; index < busyCallCount; index += 1) await requestRing(link);

    await phone.services.syncNow();
    expect(getMissedCount(phone, link)).toBe(busyCallCount);
  });

  test('a call whose acknowledgement was lost is still stored once', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callId } = await missCallOffline(phone, link);
    phone.setInterceptor('http device/sync', (proceed, { parameters }) =>
      parameters[0].body.includes(callId) ? rejectOperation() : proceed(),
    );
    phone.network.setOnline(true);
    await phone.services.syncNow();
    phone.setInterceptor('http device/sync', null);
    await (await phone.launchApp()).syncNow();

    expect(await readHistory(phone, link)).toMatchObject([{ id: callId, outcome: 'missed' }]);
    expect(await readServerRows('calls', 'id', callId)).toMatchObject([
      { is_record_pending: false },
    ]);
  });

  test('a call that could not be stored is fetched again with no other trigger', async () => {
    const { phone, link } = await createPhoneWithLink();
    await missCallOffline(phone, link);
    phone.interceptOnce('http device/sync', async (proceed) => {
      const response = await proceed();
      phone.interceptOnce('sqlite.execute', rejectOperation);
      return response;
    });
    phone.network.setOnline(true);
    await expect.poll(() => getMissedCount(phone, link)).toBe(1);
    expect(phone.reportedErrors.map(({ message }) => message)).toEqual(['sync-failed']);
  });

  test('a note that arrives later updates the record', async () => {
    const { phone, caller, callId, token } = await createPhoneWithMissedCall();
    const listener = vi.fn();
    phone.services.history.watchRecord(callId, listener);
    await caller.request('follow-up/send-note', { token, note: 'at-door' });
    await server.runJobs();
    await expect
      .poll(() => listener.mock.lastCall)
      .toMatchObject([{ id: callId, note: 'at-door' }]);
  });

  test('an answered record never becomes missed', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall, ownerCall } = await connectCall(phone, link);
    ownerCall.hangUp();
    await syncCalls(phone, [buildServerCall(link, { callId: callerCall.callId })]);
    expect(await readHistory(phone, link)).toMatchObject([{ outcome: 'answered' }]);
  });

  test('a declined record never becomes missed', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = buildServerCall(link, { outcome: 'declined' });
    await syncCalls(phone, [call]);
    await syncCalls(phone, [{ ...call, outcome: 'missed' }]);
    expect(await readHistory(phone, link)).toMatchObject([{ outcome: 'declined' }]);
  });

  test('a link that the phone does not know is deleted on the server', async () => {
    const { phone, link } = await createPhoneWithLink();
    const knownLink = await createLink(phone);
    phone.storage.runSql('DELETE FROM links WHERE id = ?', [link.id]);
    await phone.launchApp();
    await expect.poll(() => readServerRows('links', 'id', link.id)).toEqual([]);
    expect(await readServerRows('links', 'id', knownLink.id)).toHaveLength(1);
  });

  test('a call on an unknown, expired link is deleted on the server and not stored', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callId } = await missCallOffline(phone, link);
    phone.storage.runSql('DELETE FROM links');
    server.clock.advance(31 * MINUTE_MS);
    await phone.launchApp();
    phone.network.setOnline(true);
    await expect.poll(() => readServerRows('calls', 'id', callId)).toEqual([]);
    expect(phone.storage.runSql('SELECT id FROM call_records')).toEqual([]);
  });

  test('an invalid response changes no link', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('http device/sync', async (proceed) => ({
      ...(await proceed()),
      body: '{"links":[]}',
    }));
    await phone.services.syncNow();
    expect(listLinks(phone)).toEqual([link]);
  });

  test('with no change, it writes nothing and notifies no screen', async () => {
    const { phone } = await createPhoneWithLink({ preset: 'qrSign' });
    const listener = vi.fn();
    for (const name of ['links', 'history', 'device', 'outbox', 'replies']) {
      phone.services[name].store.subscribe(listener);
    }
    phone.operations = [];
    await phone.services.syncNow();
    expect(listener).not.toHaveBeenCalled();
    expect(phone.listOperations('sqlite.execute')).toMatchObject([
      { parameters: [expect.stringMatching(/^SELECT/), undefined] },
    ]);
  });
});

describe('history', () => {
  async function createLongHistory() {
    const { phone, link } = await createPhoneWithLink();
    // Four calls share each start time, so that a page ends between two of them.
    const calls = Array.from({ length: 68 }, (_, index) =>
      buildServerCall(link, { startedAt: Math.floor(index / 4) }),
    );
    await syncCalls(phone, calls);
    return { phone, link, calls, pager: phone.services.history.createPager(link.id) };
  }

  test('the missed count includes quiet-hours calls and excludes declined ones', async () => {
    const { phone, link } = await createPhoneWithLink();
    const outcomes = ['missed', 'blockedDuringQuiet', 'declined'];
    await syncCalls(
      phone,
      outcomes.map((outcome) => buildServerCall(link, { outcome })),
    );
    expect(getMissedCount(phone, link)).toBe(2);
    await phone.launchApp();
    expect(getMissedCount(phone, link)).toBe(2);
  });

  test('the pages hold each record once, newest first', async () => {
    const { calls, pager } = await createLongHistory();
    const pageEnds = [];
    do {
      await pager.loadMore();
      pageEnds.push(pager.store.getState().records.length);
    } while (pager.store.getState().hasMore);

    const { records } = pager.store.getState();
    expect(pageEnds).toEqual([30, 60, 68]);
    expect(new Set(records.map(({ id }) => id))).toEqual(
      new Set(calls.map(({ callId }) => callId)),
    );
    expect(records.map(({ startedAt }) => startedAt)).toEqual(
      calls.map(({ startedAt }) => startedAt).reverse(),
    );
  });

  test('a new call appears first, and the other records keep their identity', async () => {
    const { phone, link, pager } = await createLongHistory();
    await pager.loadMore();
    const [previousFirstRecord] = pager.store.getState().records;
    pager.watchRecords();
    await syncCalls(phone, [buildServerCall(link, { startedAt: 1000 })]);
    expect(pager.store.getState().records[0].startedAt).toBe(1000);
    expect(pager.store.getState().records[1]).toBe(previousFirstRecord);
  });

  test('a failed read can be retried', async () => {
    const { phone, pager } = await createLongHistory();
    phone.interceptOnce('sqlite.execute', rejectOperation);
    await pager.loadMore();
    expect(pager.store.getState().status).toBe('failed');
    await pager.loadMore();
    expect(pager.store.getState().records).toHaveLength(30);
  });

  test('a watched record becomes null when its link is deleted', async () => {
    const { phone, link, callId } = await createPhoneWithMissedCall();
    const listener = vi.fn();
    phone.services.history.watchRecord(callId, listener);
    await phone.services.links.deleteLink(link.id);
    await expect.poll(() => listener.mock.lastCall).toEqual([null]);
  });
});

describe('missed calls that were marked as seen', () => {
  function getCounts(phone, link) {
    return phone.services.history.store.getState().missedCountsByLinkId.get(link.id);
  }

  async function createSeenCall() {
    const call = await createPhoneWithMissedCall();
    await call.phone.services.history.markCallsSeen(call.link.id);
    return call;
  }

  test('stay in the total, and stay seen after a restart', async () => {
    const { phone, link } = await createSeenCall();
    await phone.launchApp();
    expect(getCounts(phone, link)).toMatchObject({ totalCount: 1, unseenCount: 0 });
  });

  test('do not include an older call that is synced later', async () => {
    const { phone, link } = await createSeenCall();
    await syncCalls(phone, [buildServerCall(link)]);
    expect(getCounts(phone, link)).toMatchObject({ totalCount: 2, unseenCount: 1 });
  });

  test('become unseen again when a note arrives', async () => {
    const { phone, link, caller, token } = await createSeenCall();
    await caller.request('follow-up/send-note', { token, note: 'at-door' });
    await phone.services.syncNow();
    expect(getCounts(phone, link).unseenCount).toBe(1);
  });
});
