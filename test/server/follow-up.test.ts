import { FOLLOW_UP_WINDOW_MS, REPLIES } from '@call-link/core/protocol/follow-up.ts';
import { describe, expect, test } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import {
  advanceAndRunJobs,
  advanceToUtcHour,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();

function addFollowUp(call: Awaited<ReturnType<typeof setUpRingingCall>>) {
  const { device, caller, callId, followUpToken: token } = call;
  return {
    ...call,
    sendNote: (note) => caller.request('follow-up/send-note', { token, note }),
    pollReply: () => caller.request('follow-up/poll', { token }),
    closePage: () => caller.request('follow-up/leave', { token }),
    getReplyWindow: () => device.request('replies/get', { callId }),
    sendReply: (reply) => device.request('replies/send', { callId, reply }),
  };
}

/** The caller has cancelled, or the owner has declined, and the page is polling. */
async function setUpUnansweredCall(endingSide: 'callerSocket' | 'ownerSocket' = 'callerSocket') {
  const call = addFollowUp(await setUpRingingCall(server));
  call[endingSide].send({ type: 'leave', reason: 'hang-up' });
  await call.callerSocket.closed;
  await call.pollReply();
  return call;
}

describe('the record of an unanswered call', () => {
  test('is delivered until it is acknowledged, and never after', async () => {
    const { device, callId } = await setUpUnansweredCall();
    expect((await device.sync()).calls).toMatchObject([{ callId }]);
    expect(await device.takeRecords()).toMatchObject([{ callId }]);
    expect(await device.takeRecords()).toEqual([]);
  });

  test('is delivered again with a note that arrives after its acknowledgement', async () => {
    const { device, callId, sendNote } = await setUpUnansweredCall();
    await device.takeRecords();
    await sendNote('at-door');
    expect(await device.takeRecords()).toMatchObject([{ callId, revision: 1, note: 'at-door' }]);
  });

  test('is delivered again with a note that arrives between its fetch and its acknowledgement', async () => {
    const { device, callId, sendNote } = await setUpUnansweredCall();
    await sendNote('at-door');
    const { calls } = await device.request('device/sync', {
      acknowledged: [{ callId, revision: 0 }],
    });
    expect(calls).toMatchObject([{ note: 'at-door' }]);
  });
});

describe('a note', () => {
  test('can follow a busy attempt', async () => {
    const { device, link } = await setUpConnectedCall(server);
    const caller = createTestCaller(server);
    const { followUpToken } = await caller.ring(link.slug);
    await caller.request('follow-up/send-note', { token: followUpToken!, note: 'left-parcel' });
    expect(await device.takeRecords()).toMatchObject([{ note: 'left-parcel' }]);
  });

  test("that arrives ahead of the caller's cancel is kept", async () => {
    const { device, callerSocket, sendNote } = addFollowUp(await setUpRingingCall(server));
    await sendNote('at-door');
    expect(await device.takeRecords()).toEqual([]);
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    await callerSocket.closed;
    expect(await device.takeRecords()).toMatchObject([{ note: 'at-door' }]);
  });

  test('is refused when it is the second', async () => {
    const { device, sendNote } = await setUpUnansweredCall();
    await sendNote('at-door');
    await expect(sendNote('left-parcel')).rejects.toThrow('note-already-sent');
    expect(await device.takeRecords()).toMatchObject([{ note: 'at-door' }]);
  });

  test.each(['car-in-way', 'Call me on 555 0100'])(
    '"%s" is refused on a Delivery link',
    async (note) => {
      await expect((await setUpUnansweredCall()).sendNote(note)).rejects.toThrow('invalid-request');
    },
  );

  test('is refused under the room token', async () => {
    const { caller, ticket } = await setUpUnansweredCall();
    await expect(
      caller.request('follow-up/send-note', { token: ticket.token, note: 'at-door' }),
    ).rejects.toThrow('invalid-token');
  });

  test('is refused after an answered call', async () => {
    const { callerSocket, sendNote } = addFollowUp(await setUpConnectedCall(server));
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    await callerSocket.closed;
    await expect(sendNote('at-door')).rejects.toThrow('follow-up-closed');
  });

  test('is refused once the link is deleted', async () => {
    const { device, link, sendNote } = await setUpUnansweredCall();
    await device.deleteLink(link);
    await expect(sendNote('at-door')).rejects.toThrow('follow-up-closed');
  });
});

describe('a reply', () => {
  test('reaches the page, and a later one replaces it', async () => {
    const { sendReply, pollReply } = await setUpUnansweredCall();
    await sendReply('try-later');
    expect(await pollReply()).toEqual({ reply: 'try-later' });
    await sendReply('call-me-now');
    expect(await pollReply()).toEqual({ reply: 'call-me-now' });
  });

  test('is refused once the page has closed', async () => {
    const { closePage, sendReply } = await setUpUnansweredCall();
    await closePage();
    await expect(sendReply('on-my-way')).rejects.toThrow('reply-not-allowed');
  });

  test('is offered only while the page keeps polling', async () => {
    const { pollReply, getReplyWindow } = await setUpUnansweredCall();
    server.clock.advance(10_000);
    expect(await getReplyWindow()).toMatchObject({ isPageOpen: false, allowedReplies: [] });
    await pollReply();
    expect(await getReplyWindow()).toMatchObject({ isPageOpen: true, allowedReplies: REPLIES });
  });
});

describe('"Call me now" is not offered', () => {
  const OTHER_REPLIES = ['on-my-way', 'try-later'];

  test.each([
    [
      'on a paused link',
      ({ device, link }) => device.request('links/update', { linkId: link.id, paused: true }),
    ],
    ['while the line is busy', ({ link }) => createTestCaller(server).ring(link.slug)],
    ['on a device with no ring token', ({ device }) => device.register({ voipToken: null })],
    [
      'to a caller who has used all five attempts',
      async ({ caller, link }) => {
        for (let attemptCount = 1; attemptCount < 5; attemptCount += 1)
          await caller.missCall(link.slug);
      },
    ],
  ])('%s', async (_description, preventRing) => {
    const call = await setUpUnansweredCall();
    await preventRing(call);
    expect((await call.getReplyWindow()).allowedReplies).toEqual(OTHER_REPLIES);
    await expect(call.sendReply('call-me-now')).rejects.toThrow('reply-not-allowed');
  });

  test('in quiet hours', async () => {
    advanceToUtcHour(server, 23);
    const { device, link, caller } = await setUpLink(server, { preset: 'qrSign' });
    const { followUpToken } = await caller.ring(link.slug);
    await caller.request('follow-up/poll', { token: followUpToken! });
    const [{ callId }] = await device.takeRecords();
    expect((await device.request('replies/get', { callId })).allowedReplies).toEqual(OTHER_REPLIES);
  });

  test('on a link that has expired since the call', async () => {
    const { device, link, caller } = await setUpLink(server);
    server.clock.set(link.expiresAt - 30_000);
    const { callId, followUpToken } = await caller.missCall(link.slug);
    server.clock.set(link.expiresAt);
    await caller.request('follow-up/poll', { token: followUpToken });
    expect((await device.request('replies/get', { callId })).allowedReplies).toEqual(OTHER_REPLIES);
  });
});

describe('the follow-up', () => {
  test('stays open for an acknowledged call until five minutes have passed', async () => {
    const { device, pollReply } = await setUpUnansweredCall();
    await device.takeRecords();
    await advanceAndRunJobs(server, FOLLOW_UP_WINDOW_MS - 10_000);
    expect(await pollReply()).toEqual({ reply: null });
  });

  test('closes for both sides after five minutes', async () => {
    const { sendNote, pollReply, sendReply } = await setUpUnansweredCall();
    server.clock.advance(FOLLOW_UP_WINDOW_MS);
    await expect(sendNote('at-door')).rejects.toThrow('follow-up-closed');
    await expect(pollReply()).rejects.toThrow('follow-up-closed');
    await expect(sendReply('on-my-way')).rejects.toThrow('follow-up-closed');
  });

  test.each([
    ['missed', 'callerSocket'],
    ['declined', 'ownerSocket'],
  ] as const)(
    'of a %s call gives the page answers that name no outcome',
    async (_outcome, endingSide) => {
      const { pollReply, sendNote, sendReply } = await setUpUnansweredCall(endingSide);
      await sendReply('on-my-way');
      expect([await pollReply(), await sendNote('at-door')]).toEqual([{ reply: 'on-my-way' }, {}]);
    },
  );
});
