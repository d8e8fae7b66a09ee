import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { placeCall } from '../support/phone/place-call.ts';
import {
  connectCall,
  createPhoneWithLink,
  delayResponse,
  matchTime,
  MINUTE_MS,
  missCallOffline,
  readHistory,
  readServerRows,
  rejectOperation,
  rejectRecordInsert,
  ringPhone,
  server,
  setUpServer,
  waitForCallStatus,
} from './suite.ts';

setUpServer();

function getCallsState(phone) {
  return phone.services.calls.store.getState();
}

function waitForHistory(phone, link, expectedRecords) {
  return expect
    .poll(() => readHistory(phone, link), { interval: 10 })
    .toMatchObject(expectedRecords);
}

function waitForEndReason(call, expectedReason) {
  return expect.poll(() => call.getState().endReason, { interval: 10 }).toBe(expectedReason);
}

function findRingPush(callId) {
  return server.push.pushes.find((push) => push.ring?.sessionId === callId).ring;
}

/** Returns the caller's side, once the system rings with no app running. */
async function ringKilledApp(phone, link) {
  phone.killApp();
  phone.setForeground(false);
  const call = await placeCall(server, link.slug);
  await expect.poll(phone.callUi.getLastCall).toBeDefined();
  return call;
}

describe('a ring', () => {
  test('opens no microphone', async () => {
    const { phone, link } = await createPhoneWithLink();
    await ringPhone(link);
    await expect.poll(() => getCallsState(phone).currentCall.safetyCode).not.toBeNull();
    await phone.services.syncNow();
    expect(getCallsState(phone).currentCall.isAccepted).toBe(false);
    expect(phone.microphone.openCount).toBe(0);
  });

  test('is not in the history while it lasts', async () => {
    const { phone, link } = await createPhoneWithLink();
    await ringPhone(link);
    expect(await readHistory(phone, link)).toEqual([]);
  });

  test('that the owner declines is "no answer" to the caller, and declined in the history', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringPhone(link);
    phone.callUi.pressEnd();
    await waitForEndReason(call, 'no-answer');
    await waitForHistory(phone, link, [{ outcome: 'declined', safetyCode: null }]);
  });

  test('that the caller cancels stops, and leaves one missed record', async () => {
    const { phone, link } = await createPhoneWithLink();
    (await ringPhone(link)).hangUp();
    await expect.poll(() => phone.callUi.getLastCall().endReason).toBe('unanswered');
    await phone.services.syncNow();
    await waitForHistory(phone, link, [{ outcome: 'missed', missedCause: null }]);
  });

  test('that is ignored for 45 seconds becomes a missed call', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringPhone(link);
    server.clock.advance(45_000);
    await server.runJobs();
    await waitForEndReason(call, 'no-answer');
    await waitForHistory(phone, link, [{ outcome: 'missed' }]);
  });

  test('survives a failed first request', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('http calls/join', rejectOperation);
    await ringPhone(link);
    expect(phone.listOperations('http calls/join')).toHaveLength(2);
  });

  test('gets "busy" and no keys while the line is in use', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.callUi.showRing({ type: 'test', sessionId: randomUUID(), deadline: Date.now() + 45_000 });
    const call = await placeCall(server, link.slug);
    await waitForEndReason(call, 'busy');
    expect(call.getState().safetyCode).toBeNull();
    await waitForHistory(phone, link, [{ outcome: 'missed', missedCause: 'line-busy' }]);
  });

  test('that is pushed twice is joined once', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringPhone(link);
    phone.callUi.showRing(findRingPush(call.callId));
    expect(phone.callUi.calls.map(({ endReason }) => endReason)).toEqual([null, 'unanswered']);
    expect(phone.listOperations('http calls/join')).toHaveLength(1);
  });

  test('with a malformed payload is ended', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.callUi.showRing({ type: 'call', sessionId: 7, linkId: link.id, linkName: 'Marker' });
    expect(phone.callUi.getLastCall().endReason).toBe('failed');
    expect(phone.reportedErrors.map(({ message }) => message)).toEqual(['ring-push-invalid']);
  });

  test('on an unknown link gets no keys and no record, and deletes that link', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringKilledApp(phone, link);
    phone.storage.runSql('DELETE FROM links');
    phone.setInterceptor('http device/sync', rejectOperation);
    await phone.launchApp();

    await waitForEndReason(call, 'inactive');
    expect(phone.callUi.getLastCall().endReason).toBe('unanswered');
    expect(phone.listOperations('http calls/join')).toEqual([]);
    expect(phone.storage.runSql('SELECT id FROM call_records')).toEqual([]);
    expect(await readServerRows('links', 'id', link.id)).toEqual([]);
  });
});

describe('a ring on a killed app', () => {
  test('sends its keys after one request', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringKilledApp(phone, link);
    phone.operations = [];
    await phone.launchApp();
    await waitForCallStatus(call, 'ringing');
    expect(phone.listOperations('http ')).toMatchObject([{ name: 'http calls/join' }]);
  });

  test('that is accepted before JavaScript listens joins exactly once', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringKilledApp(phone, link);
    phone.callUi.pressAccept();
    const launch = phone.launchApp();
    // The call library also replays its queued events to the first listener.
    phone.callUi.emitEvent({ type: 'incoming', call: phone.callUi.getLastCall() });
    phone.callUi.emitEvent({ type: 'answered', id: phone.callUi.getLastCall().id });
    await launch;

    await waitForCallStatus(call, 'connected');
    await expect
      .poll(phone.callUi.getLastCall)
      .toMatchObject({ isConnected: true, endReason: null });
    expect(phone.microphone.openCount).toBe(1);
    expect(phone.listOperations('http calls/join')).toHaveLength(1);
  });

  test('that is accepted before JavaScript listens connects without replayed events', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringKilledApp(phone, link);
    phone.callUi.pressAccept();
    await phone.launchApp();
    await waitForCallStatus(call, 'connected');
  });

  test('that is declined while storage opens is declined on the server too', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringKilledApp(phone, link);
    const opening = delayResponse(phone, 'sqliteFile.open');
    const launch = phone.launchApp();
    await opening.processed;
    phone.callUi.pressEnd();
    opening.release();
    await launch;

    await waitForEndReason(call, 'no-answer');
    expect(call.getState().safetyCode).toBeNull();
    await waitForHistory(phone, link, [{ outcome: 'declined' }]);
  });

  test('that the caller cancelled before Accept leaves one missed record', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringKilledApp(phone, link);
    call.hangUp();
    await expect
      .poll(() => readServerRows('calls', 'id', call.callId))
      .toMatchObject([{ end_reason: 'cancelled' }]);
    phone.callUi.pressAccept();
    await phone.launchApp();

    await expect.poll(() => phone.callUi.getLastCall().endReason).toBe('remote-hang-up');
    await phone.services.syncNow();
    await waitForHistory(phone, link, [{ outcome: 'missed' }]);
    expect(phone.microphone.openCount).toBe(0);
  });
});

describe('a redial after a cancel', () => {
  /** Returns the redial. The system shows both rings, and the app is not running. */
  async function redialKilledApp(phone, link) {
    const cancelledCall = await ringKilledApp(phone, link);
    cancelledCall.hangUp();
    await expect
      .poll(() => readServerRows('calls', 'id', cancelledCall.callId))
      .toMatchObject([{ end_reason: 'cancelled' }]);
    server.clock.advance(1_000);
    const redial = await placeCall(server, link.slug);
    await expect.poll(() => phone.callUi.calls).toHaveLength(2);
    return redial;
  }

  test('replaces the cancelled ring while the app starts', async () => {
    const { phone, link } = await createPhoneWithLink();
    const redial = await redialKilledApp(phone, link);
    const launch = phone.launchApp();
    phone.callUi.emitEvent({ type: 'incoming', call: phone.callUi.getLastCall() });
    await launch;

    await waitForCallStatus(redial, 'ringing');
    expect(phone.callUi.calls.map(({ endReason }) => endReason)).toEqual(['unanswered', null]);
  });

  test("keeps ringing when the cancelled call's push arrives after its own", async () => {
    const { phone, link } = await createPhoneWithLink();
    const cancelledCall = await missCallOffline(phone, link);
    phone.network.setOnline(true);
    server.clock.advance(1_000);
    const redial = await ringPhone(link);

    phone.callUi.showRing(findRingPush(cancelledCall.callId));

    expect(getCallsState(phone).currentCall.callId).toBe(redial.callId);
  });
});

describe('a push that is 5 minutes late', () => {
  async function createLatePush() {
    const { phone, link } = await createPhoneWithLink();
    const { callId } = await missCallOffline(phone, link);
    const startedAt = server.clock.now();
    phone.killApp();
    server.clock.advance(5 * MINUTE_MS);
    phone.storage.runSql('UPDATE device SET clock_offset_ms = ?', [5 * MINUTE_MS]);
    return { phone, link, startedAt, ring: findRingPush(callId) };
  }

  test.each([
    ['online', true],
    ['with no server', false],
  ])('is ended, and leaves one missed record at the time of the call: %s', async (_, isOnline) => {
    const { phone, link, startedAt, ring } = await createLatePush();
    phone.network.setOnline(isOnline);
    phone.callUi.showRing(ring);
    await phone.launchApp();

    await expect.poll(() => phone.callUi.getLastCall().endReason).toBe('unanswered');
    await phone.services.syncNow();
    await waitForHistory(phone, link, [{ outcome: 'missed', startedAt: matchTime(startedAt) }]);
  });

  test('does not change the record of a call that was answered', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    callerCall.hangUp();
    await waitForHistory(phone, link, [{ outcome: 'answered' }]);
    const records = await readHistory(phone, link);

    await phone.launchApp();
    phone.callUi.showRing(findRingPush(callerCall.callId));
    await expect.poll(() => phone.callUi.getLastCall().endReason).toBe('unanswered');
    await phone.services.syncNow();
    expect(await readHistory(phone, link)).toEqual(records);
  });
});

describe('an accepted call', () => {
  test("puts the caller's safety code first in the system's label", async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    expect(phone.callUi.getLastCall()).toMatchObject({
      label: `${callerCall.getState().safetyCode} Delivery`,
      isConnected: true,
    });
  });

  test('is recorded with its duration and safety code', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall, ownerCall } = await connectCall(phone, link);
    vi.setSystemTime(ownerCall.getState().connectedAt + 12_000);
    onTestFinished(() => vi.useRealTimers());
    ownerCall.hangUp();
    vi.useRealTimers();

    const { safetyCode } = callerCall.getState();
    await waitForHistory(phone, link, [{ outcome: 'answered', durationSec: 12, safetyCode }]);
  });

  test('is recorded although its ring could not be stored', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.setInterceptor('sqlite.execute', rejectRecordInsert);
    const { ownerCall } = await connectCall(phone, link);
    phone.setInterceptor('sqlite.execute', null);
    ownerCall.hangUp();
    await waitForHistory(phone, link, [{ outcome: 'answered' }]);
  });

  test("ends on both sides with the system's button", async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    phone.callUi.pressEnd();
    expect(getCallsState(phone)).toMatchObject({ currentCall: null, failure: null });
    await waitForEndReason(callerCall, 'hung-up');
  });

  test('closes the microphone when the system removes it', async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    phone.callUi.emitEvent({ type: 'removed', id: phone.callUi.getLastCall().id });
    expect(phone.microphone.isOpen).toBe(false);
  });

  test('frees the line when the caller hangs up', async () => {
    const { phone, link } = await createPhoneWithLink();
    (await connectCall(phone, link)).callerCall.hangUp();
    await expect.poll(() => phone.callUi.getLastCall().endReason).toBe('remote-hang-up');
    await connectCall(phone, link);
    expect(phone.reportedErrors).toEqual([]);
  });

  test('mirrors a mute in the app to the system, once', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { ownerCall } = await connectCall(phone, link);
    ownerCall.setMuted(true);
    expect(phone.callUi.getLastCall().isMuted).toBe(true);
    expect(phone.listOperations('systemCalls.setMuted')).toHaveLength(1);
  });

  test("mutes the microphone with the system's button", async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    phone.callUi.pressMute();
    expect(phone.microphone.isMuted).toBe(true);
    expect(phone.listOperations('systemCalls.setMuted')).toEqual([]);
  });

  test('switches the speaker from the app and from the system', async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    await phone.services.calls.setSpeakerOn(true);
    expect(phone.callUi.isSpeakerOn()).toBe(true);
    phone.callUi.pressSpeaker();
    expect(getCallsState(phone).isSpeakerOn).toBe(false);
  });
});

describe('Accept without a microphone', () => {
  test('fails, records a missed call and says that the permission is denied', async () => {
    const { phone, link } = await createPhoneWithLink();
    const call = await ringPhone(link);
    phone.permissions.microphone = 'denied';
    phone.callUi.pressAccept();

    await waitForEndReason(call, 'failed');
    expect(call.getState().connectedAt).toBeNull();
    expect(phone.callUi.getLastCall()).toMatchObject({ endReason: 'failed', isConnected: false });
    expect(getCallsState(phone).failure).toBe('microphone-denied');
    await waitForHistory(phone, link, [{ outcome: 'missed', missedCause: 'microphone-denied' }]);
  });

  test('prompts if the permission was never requested', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.permissions.microphone = 'undetermined';
    phone.interceptOnce('permissions.request', () => 'granted');
    await connectCall(phone, link);
    expect(phone.listOperations('permissions.request')).toHaveLength(1);
  });

  test('records a missed call if the microphone cannot be opened', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('webRtc.openMicrophone', rejectOperation);
    await ringPhone(link);
    phone.callUi.pressAccept();
    await waitForHistory(phone, link, [{ outcome: 'missed', missedCause: 'microphone-failed' }]);
  });
});

describe('a crash', () => {
  async function restartOffline(phone) {
    await phone.services.syncNow();
    phone.killApp();
    phone.callUi.expireRing();
    phone.network.setOnline(false);
    await phone.launchApp();
  }

  test('during the ring leaves a missed record', async () => {
    const { phone, link } = await createPhoneWithLink();
    await ringPhone(link);
    await restartOffline(phone);
    expect(await readHistory(phone, link)).toMatchObject([{ outcome: 'missed' }]);
  });

  test('during the call keeps the duration of the last periodic save', async () => {
    const { phone, link } = await createPhoneWithLink();
    const setIntervalSpy = vi.spyOn(globalThis, 'setInterval');
    onTestFinished(() => setIntervalSpy.mockRestore());
    const { ownerCall } = await connectCall(phone, link);
    // Fake timers would also stop the server, which runs in this process.
    const [saveRecord] = setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === 10_000);

    vi.setSystemTime(ownerCall.getState().connectedAt + 20_000);
    saveRecord();
    vi.useRealTimers();
    await restartOffline(phone);
    expect(await readHistory(phone, link)).toMatchObject([{ durationSec: 20 }]);
  });

  test('during the call leaves an answered record that can be reported', async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    await restartOffline(phone);
    expect(await readHistory(phone, link)).toMatchObject([
      { outcome: 'answered', callerFingerprint: expect.any(String) },
    ]);
  });
});
