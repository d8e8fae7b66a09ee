/**
 * An ordered, authenticated channel between the two sides, over a server that may drop, repeat or
 * alter messages. Signal 0 carries the public keys. Every later one carries an HMAC over its number
 * and content, which also binds the DTLS fingerprints to the safety code.
 */
import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { DirectionalKeys } from '../../crypto/key-exchange.ts';
import type { Signal, SignalMessage } from '../../protocol/signalling.ts';

/** Bounds the signals that wait for the session keys. */
const MAX_UNVERIFIED_SIGNALS = 64;

export interface SignalChannelOptions {
  sendMessage: (message: SignalMessage) => void;
  onPeerKeys: (publicKeys: Uint8Array) => void;
  /** Receives each authenticated body once, in order. */
  onSignal: (body: string) => void;
  onVerificationFailure: () => void;
}

export interface SignalChannel {
  /** Must precede `send`. */
  sendKeys(publicKeys: Uint8Array): void;
  /** Must precede `send`. */
  setSignalKeys(keys: DirectionalKeys): void;
  send(body: string): void;
  /** Sends again every signal that the other side has not acknowledged. */
  resend(): void;
  receive(message: SignalMessage): void;
}

function computeMac(key: Uint8Array, sequence: number, body: string): string {
  return base64.encode(hmac(sha256, key, utf8ToBytes(`${sequence}\n${body}`)));
}

function hasValidMac(key: Uint8Array, { sequence, body, mac }: Signal): boolean {
  return equalBytes(utf8ToBytes(mac ?? ''), utf8ToBytes(computeMac(key, sequence, body)));
}

function tryDecodeBase64(text: string): Uint8Array | null {
  try {
    return base64.decode(text);
  } catch {
    return null;
  }
}

export function createSignalChannel(options: SignalChannelOptions): SignalChannel {
  let signalKeys: DirectionalKeys | null = null;
  let sentCount = 0;
  let receivedCount = 0;
  let unacknowledgedSignals: Signal[] = [];
  const unverifiedSignals: Signal[] = [];

  function transmitSignal(signal: Signal): void {
    options.sendMessage({ type: 'signal', signal, receivedCount });
  }

  function enqueueSignal(body: string, mac: string | null): void {
    const signal = { sequence: sentCount, body, mac };
    sentCount += 1;
    unacknowledgedSignals.push(signal);
    transmitSignal(signal);
  }

  function receiveKeys(body: string): void {
    const publicKeys = tryDecodeBase64(body);
    if (!publicKeys) {
      options.onVerificationFailure();
      return;
    }
    receivedCount = Math.max(receivedCount, 1);
    options.onPeerKeys(publicKeys);
  }

  function receiveAuthenticated(signal: Signal): void {
    if (!signalKeys) {
      if (unverifiedSignals.length < MAX_UNVERIFIED_SIGNALS) unverifiedSignals.push(signal);
      return;
    }
    if (!hasValidMac(signalKeys.receive, signal)) {
      options.onVerificationFailure();
      return;
    }
    // A lower number is a repeat. A higher one follows a lost connection, which prompts a resend.
    if (signal.sequence !== receivedCount) return;
    receivedCount += 1;
    options.onSignal(signal.body);
  }

  return {
    sendKeys: (publicKeys) => enqueueSignal(base64.encode(publicKeys), null),
    setSignalKeys: (keys) => {
      signalKeys = keys;
      unverifiedSignals.splice(0).forEach(receiveAuthenticated);
    },
    send: (body) => {
      if (!signalKeys) throw new Error('send was called before setSignalKeys');
      enqueueSignal(body, computeMac(signalKeys.send, sentCount, body));
    },
    resend: () => unacknowledgedSignals.forEach(transmitSignal),
    receive: (message) => {
      unacknowledgedSignals = unacknowledgedSignals.filter(
        ({ sequence }) => sequence >= message.receivedCount,
      );
      if (message.signal.sequence === 0) receiveKeys(message.signal.body);
      else receiveAuthenticated(message.signal);
    },
  };
}
