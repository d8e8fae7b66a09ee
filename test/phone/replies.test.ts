import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import {
  advanceTime,
  createPhoneWithLink,
  createPhoneWithMissedCall,
  MINUTE_MS,
  readHistory,
  ringPhone,
  server,
  setUpServer,
  waitForCallStatus,
} from './suite.ts';

setUpServer();

describe('replies', () => {
  function listRecentCallIds(phone) {
    return phone.services.replies.store.getState().recentCalls.map(({ id }) => id);
  }

  function getWindow(phone, callId) {
    return phone.services.replies.store.getState().windowsByCallId.get(callId);
  }

  test('a missed call can be replied to for five minutes', async () => {
    const { phone, callId } = await createPhoneWithMissedCall();
    await advanceTime(phone, 4 * MINUTE_MS);
    expect(listRecentCallIds(phone)).toEqual([callId]);
    await advanceTime(phone, MINUTE_MS);
    await expect.poll(() => listRecentCallIds(phone)).toEqual([]);
  });

  test("a reply to a declined call reaches the caller's page", async () => {
    const { phone, link } = await createPhoneWithLink();
    const caller = createTestCaller(server);
    const call = await ringPhone(link, caller);
    phone.callUi.pressEnd();
    await waitForCallStatus(call, 'ended');
    const pollReply = () => caller.request('follow-up/poll', { token: call.followUpToken });
    await pollReply();

    onTestFinished(phone.services.replies.watchWindow(call.callId));
    await phone.services.replies.sendReply(call.callId, 'call-me-now');
    expect(await pollReply()).toEqual({ reply: 'call-me-now' });
    expect(getWindow(phone, call.callId).reply).toBe('call-me-now');
  });

  test('a watched window shows that the page has closed', async () => {
    const { phone, caller, callId, token } = await createPhoneWithMissedCall();
    await caller.request('follow-up/poll', { token });
    onTestFinished(phone.services.replies.watchWindow(callId));
    await expect.poll(() => getWindow(phone, callId)?.isPageOpen).toBe(true);
    await caller.request('follow-up/leave', { token });
    await expect.poll(() => getWindow(phone, callId)?.isPageOpen).toBe(false);
  });

  test('a page whose first poll is still on its way is never shown as closed', async () => {
    const { phone, link } = await createPhoneWithLink();
    const caller = createTestCaller(server);
    const call = await ringPhone(link, caller);
    phone.callUi.pressEnd();
    await expect.poll(() => listRecentCallIds(phone)).toEqual([call.callId]);
    const shownStates = [];
    const { replies } = phone.services;
    replies.store.subscribe(() => shownStates.push(getWindow(phone, call.callId)?.isPageOpen));
    phone.interceptOnce('http replies/get', async (proceed) => {
      const response = await proceed();
      await caller.request('follow-up/poll', { token: call.followUpToken });
      return response;
    });

    onTestFinished(replies.watchWindow(call.callId));
    await expect.poll(() => shownStates).toContain(true);
    expect(shownStates).not.toContain(false);
  });

  test('a page that never polls is shown as closed', async () => {
    const { phone, callId } = await createPhoneWithMissedCall();
    await advanceTime(phone, MINUTE_MS);
    onTestFinished(phone.services.replies.watchWindow(callId));
    await expect.poll(() => getWindow(phone, callId)?.isPageOpen).toBe(false);
  });

  test('a note on a watched call arrives although notifications are denied', async () => {
    const { phone, link, caller, callId, token } = await createPhoneWithMissedCall();
    phone.permissions.notifications = 'denied';
    await phone.services.permissions.readStatus('notifications');
    await caller.request('follow-up/poll', { token });
    await caller.request('follow-up/send-note', { token, note: 'at-door' });
    onTestFinished(phone.services.replies.watchWindow(callId));
    await expect.poll(() => readHistory(phone, link)).toMatchObject([{ note: 'at-door' }]);
  });

  test('two watchers share one poll, which outlasts the first of them', async () => {
    const { phone, caller, callId, token } = await createPhoneWithMissedCall();
    await caller.request('follow-up/poll', { token });
    const stopFirstWatcher = phone.services.replies.watchWindow(callId);
    onTestFinished(phone.services.replies.watchWindow(callId));
    stopFirstWatcher();
    await expect.poll(() => getWindow(phone, callId)).toBeDefined();
    expect(phone.listOperations('http replies/get')).toHaveLength(1);
  });

  test('watching an old call sends no request', async () => {
    const { phone, callId } = await createPhoneWithMissedCall();
    await advanceTime(phone, 6 * MINUTE_MS);
    onTestFinished(phone.services.replies.watchWindow(callId));
    await phone.services.syncNow();
    expect(phone.listOperations('http replies/get')).toEqual([]);
  });
});
