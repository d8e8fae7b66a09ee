import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { SignalMessage } from '../../protocol/signalling.ts';
import { createSignalChannel } from './signal-channel.ts';

const KEY_A = new Uint8Array(32).fill(1);
const KEY_B = new Uint8Array(32).fill(2);

function createEndpoint() {
  const outbox: SignalMessage[] = [];
  const receivedBodies: string[] = [];
  const onVerificationFailure = vi.fn();
  const channel = createSignalChannel({
    sendMessage: (message) => outbox.push(message),
    onPeerKeys: vi.fn(),
    onSignal: (body) => receivedBodies.push(body),
    onVerificationFailure,
  });
  channel.sendKeys(new Uint8Array(64));
  return { ...channel, outbox, receivedBodies, onVerificationFailure };
}

function createPair({ hasReceiverKeys = true } = {}) {
  const sender = createEndpoint();
  const receiver = createEndpoint();
  sender.outbox.splice(0).forEach(receiver.receive);
  receiver.outbox.splice(0).forEach(sender.receive);
  sender.setSignalKeys({ send: KEY_A, receive: KEY_B });
  if (hasReceiverKeys) receiver.setSignalKeys({ send: KEY_B, receive: KEY_A });
  return { sender, receiver };
}

describe('the signal channel', () => {
  it('delivers each signal once and in order, after any loss, repetition and reordering', () => {
    const bodies = ['a', 'b', 'c', 'd'];
    fc.assert(
      fc.property(fc.array(fc.nat(bodies.length - 1)), (deliveredIndexes) => {
        const { sender, receiver } = createPair();
        bodies.forEach(sender.send);
        const messages = sender.outbox.splice(0);
        for (const index of deliveredIndexes) receiver.receive(messages[index]);

        sender.resend();
        sender.outbox.forEach(receiver.receive);
        expect(receiver.receivedBodies).toEqual(bodies);
      }),
    );
  });

  it('does not resend acknowledged signals', () => {
    const { sender, receiver } = createPair();
    sender.send('offer');
    sender.outbox.splice(0).forEach(receiver.receive);
    receiver.send('answer');
    receiver.outbox.forEach(sender.receive);

    sender.resend();
    expect(sender.outbox).toEqual([]);
  });

  it('holds signals until it has the keys to verify them', () => {
    const { sender, receiver } = createPair({ hasReceiverKeys: false });
    sender.send('offer');
    sender.outbox.forEach(receiver.receive);
    expect(receiver.receivedBodies).toEqual([]);

    receiver.setSignalKeys({ send: KEY_B, receive: KEY_A });
    expect(receiver.receivedBodies).toEqual(['offer']);
  });

  it.each([
    { body: 'forged' },
    { sequence: 2 },
    { mac: null },
    { sequence: 0, body: 'not base64' },
  ])('fails verification of a signal changed by %j', (change) => {
    const { sender, receiver } = createPair();
    sender.send('offer');
    const [message] = sender.outbox;
    receiver.receive({ ...message, signal: { ...message.signal, ...change } });

    expect(receiver.onVerificationFailure).toHaveBeenCalledOnce();
    expect(receiver.receivedBodies).toEqual([]);
  });

  it('fails verification of its own signal reflected back', () => {
    const { sender } = createPair();
    sender.send('offer');
    sender.receive(sender.outbox[0]);
    expect(sender.onVerificationFailure).toHaveBeenCalledOnce();
  });
});
