/** What a phone in range, running other software, can send over the simulated medium. */
import { createCallerKeyExchange } from '@call-link/core/crypto/key-exchange.ts';
import { createNearbyMedium, type NearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import type { RadioEvent } from '@call-link/phone/nearby/platform.ts';
import {
  MAX_INVITATIONS_PER_WINDOW,
  INVITATION_WINDOW_MS,
} from '@call-link/phone/nearby/invitation-log.ts';
import { createLocalPeer, encodeBeacon } from '@call-link/phone/nearby/protocol/beacon.ts';
import { splitMessage } from '@call-link/phone/nearby/protocol/fragments.ts';
import { createMessageCipher } from '@call-link/phone/nearby/protocol/message-cipher.ts';
import {
  encodeMessage,
  parseMessage,
  type InviteMessage,
  type Message,
} from '@call-link/phone/nearby/protocol/messages.ts';
import { encodePayload } from '@call-link/phone/nearby/protocol/payload.ts';
import {
  IDLE_CONNECTION_TIMEOUT_MS,
  MAX_IDLE_CONNECTIONS,
} from '@call-link/phone/nearby/transport/connection-pool.ts';
import { MAX_PEERS_PER_RADIO } from '@call-link/phone/nearby/transport/radio-network.ts';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  installVirtualTime,
  openPhonePair,
  startTalking,
  waitForVoice,
  type TestPhone,
} from './support/scenario.ts';

const MAX_PACKET_BYTES = 1_000;
const keyExchange = createCallerKeyExchange(null);

installVirtualTime();

/** Returns two phones, and every packet that has crossed their medium. */
async function openRecordedPhones() {
  const recordedPackets: Uint8Array[] = [];
  const medium = createNearbyMedium({
    maxPacketBytes: MAX_PACKET_BYTES,
    transmit: (packet, deliver) => {
      recordedPackets.push(packet);
      queueMicrotask(deliver);
    },
  });
  return { ...(await openPhonePair(medium)), recordedPackets };
}

function parsePacket(packet: Uint8Array) {
  return parseMessage(packet.subarray(1))!;
}

async function connectRawRadio(medium: NearbyMedium, target: TestPhone) {
  const events: RadioEvent[] = [];
  const session = medium.createRadio().start('', (event) => events.push(event));
  await advanceTime(0);
  const { address } = events
    .filter((event) => event.type === 'found')
    .find((event) => event.beacon.endsWith(target.nickname))!;
  session.connect(address);

  async function sendPackets(packets: Uint8Array[]) {
    for (const packet of packets) session.send(address, packet);
    await advanceTime(0);
  }
  return {
    sendPackets,
    send: (message: Message) => sendPackets(splitMessage(encodeMessage(message), MAX_PACKET_BYTES)),
    listMessages: () =>
      events.filter((event) => event.type === 'packet').map(({ packet }) => parsePacket(packet)),
    isConnected: () => !events.some((event) => event.type === 'disconnected'),
  };
}

function createInvitation(recipient: TestPhone): InviteMessage {
  return {
    type: 'invite',
    sessionId: randomBytes(8).toString('hex'),
    recipientId: recipient.getState().localPeer!.id,
    keyCommitment: keyExchange.keyCommitment,
    sender: createLocalPeer('Mallory'),
  };
}

describe('during a talk', () => {
  async function startObservedTalk() {
    const phones = await openRecordedPhones();
    await startTalking(phones.alice, phones.bob);
    const { sessionId } = parsePacket(phones.recordedPackets[0]) as InviteMessage;
    return { ...phones, sessionId, rawRadio: await connectRawRadio(phones.medium, phones.alice) };
  }

  test('garbage and oversized packets change nothing', async () => {
    const { alice, bob, rawRadio } = await startObservedTalk();
    const bytes = fc.uint8Array({ maxLength: 300, size: 'max' });
    const typedPacket = fc
      .tuple(fc.nat(5), bytes)
      .map(([typeCode, body]) => Uint8Array.of(0, typeCode, ...body));

    await rawRadio.sendPackets(fc.sample(fc.oneof(bytes, typedPacket), 2_000));
    await advanceTime(500);
    await waitForVoice(alice, bob, 100);
    expect(rawRadio.listMessages()).toEqual([]);
  });

  test('an unauthenticated leave or key change is ignored', async () => {
    const { alice, rawRadio, sessionId } = await startObservedTalk();

    await rawRadio.send({ type: 'leave', sessionId, reason: 'hang-up' });
    await rawRadio.send({ type: 'keys', sessionId, publicKeys: keyExchange.publicKeys });
    expect(alice.getStatus()).toBe('connected');
  });

  test('replayed and reflected packets do not resume the talk', async () => {
    const { alice, bobRadio, rawRadio, recordedPackets } = await startObservedTalk();
    const deliveredPackets = [...recordedPackets];
    bobRadio.setInRange(false);
    await advanceTime(2_000);

    await rawRadio.sendPackets(deliveredPackets);
    await advanceTime(400);
    expect(alice.getStatus()).toBe('reconnecting');
    expect(rawRadio.listMessages()).toEqual([]);
  });

  test('a flood of connections is bounded and spares the talk', async () => {
    const { alice, bob, medium } = await startObservedTalk();
    const rawRadios = [];
    for (let count = 0; count < 30; count += 1) rawRadios.push(await connectRawRadio(medium, bob));

    await advanceTime(300);
    expect(rawRadios.filter((radio) => radio.isConnected())).toHaveLength(MAX_IDLE_CONNECTIONS);
    await waitForVoice(alice, bob, 0);
  });
});

describe('a modified caller', () => {
  async function sendInvitation() {
    const { bob, medium } = await openRecordedPhones();
    const rawRadio = await connectRawRadio(medium, bob);
    const invitation = createInvitation(bob);
    await rawRadio.send(invitation);
    expect(bob.getStatus()).toBe('ringing');
    return { bob, medium, rawRadio, invitation, sessionId: invitation.sessionId };
  }

  test('cannot accept its own invitation', async () => {
    const { bob, rawRadio, sessionId } = await sendInvitation();
    const ownerKeys = rawRadio.listMessages().find((message) => message.type === 'keys')!;
    const cipher = createMessageCipher(keyExchange.deriveSessionKeys(ownerKeys.publicKeys).frames);
    const control = { isAccepted: true, leaveReason: null };

    await rawRadio.send({ type: 'keys', sessionId, publicKeys: keyExchange.publicKeys });
    await rawRadio.send(
      cipher.encrypt(encodePayload({ echoedTimestampMs: 1, control, frames: [] }), 1),
    );
    expect(bob.getCall().actor.getSnapshot().context).toMatchObject({
      isStreamUp: true,
      isAcceptConfirmed: false,
    });
    expect(bob.audio.isOpen).toBe(false);
  });

  test('cannot reveal keys other than those that it committed to', async () => {
    const { bob, rawRadio, sessionId } = await sendInvitation();

    const { publicKeys } = createCallerKeyExchange(null);
    await rawRadio.send({ type: 'keys', sessionId, publicKeys });
    expect(bob.getState().notice?.title).toBe('Could not connect securely');
  });

  test('cannot replay a declined invitation', async () => {
    const { bob, rawRadio, invitation } = await sendInvitation();
    bob.getCall().hangUp();

    await rawRadio.send(invitation);
    expect(bob.getStatus()).toBe('idle');
  });

  test('cannot replay an invitation after the screen was reopened', async () => {
    const { bob, medium, invitation } = await sendInvitation();
    bob.service.close();
    bob.service.open();
    await advanceTime(100);

    await (await connectRawRadio(medium, bob)).send(invitation);
    expect(bob.getStatus()).toBe('idle');
  });
});

describe('a flood of invitations', () => {
  async function floodWithInvitations() {
    const phones = await openRecordedPhones();
    const rawRadio = await connectRawRadio(phones.medium, phones.bob);
    let shownCount = 0;
    for (let count = 0; count < 50; count += 1) {
      const invitation = createInvitation(phones.bob);
      await rawRadio.send(invitation);
      if (phones.bob.getStatus() === 'ringing') shownCount += 1;
      await rawRadio.send({ type: 'leave', sessionId: invitation.sessionId, reason: 'hang-up' });
    }
    return { ...phones, shownCount };
  }

  test('is rate limited', async () => {
    const { shownCount } = await floodWithInvitations();
    expect(shownCount).toBe(MAX_INVITATIONS_PER_WINDOW);
  });

  test('blocks nobody once it is over', async () => {
    const { alice, bob } = await floodWithInvitations();
    await advanceTime(INVITATION_WINDOW_MS);

    await startTalking(alice, bob);
    expect(bob.getStatus()).toBe('connected');
  });
});

test('a connection that no talk uses is closed', async () => {
  const { bob, medium } = await openPhonePair();
  const rawRadio = await connectRawRadio(medium, bob);

  await advanceTime(IDLE_CONNECTION_TIMEOUT_MS);
  expect(rawRadio.isConnected()).toBe(false);
});

test('a flood of phones is bounded and displaces nobody', async () => {
  const { alice, medium } = await openPhonePair();
  for (let index = 0; index < 50; index += 1) {
    medium.createRadio().start(encodeBeacon(createLocalPeer(`Phone ${index}`)), () => {});
  }

  await advanceTime(0);
  expect(alice.listNicknames()).toHaveLength(MAX_PEERS_PER_RADIO);
  expect(alice.listNicknames()).toContain('Bob');
});

test('an invisible nickname and a copy of the local beacon are not listed', async () => {
  const { alice, medium } = await openPhonePair();
  for (const peer of [createLocalPeer('\u200B\u202E'), alice.getState().localPeer!]) {
    medium.createRadio().start(encodeBeacon(peer), () => {});
  }

  await advanceTime(0);
  expect(alice.listNicknames()).toEqual(['Bob']);
});
