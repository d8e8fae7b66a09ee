import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseClientMessage, parseServerMessage } from './signalling-schemas.ts';

const SIGNAL = {
  type: 'signal',
  signal: { sequence: 0, body: 'a2V5', mac: null },
  receivedCount: 0,
};
const CLIENT_MESSAGES = [
  { type: 'join', roomId: '00000000-0000-4000-8000-000000000001', token: 'token' },
  { type: 'accept' },
  { type: 'leave', reason: 'hang-up' },
  { type: 'refresh-relay' },
  { type: 'ping' },
  SIGNAL,
];
const SERVER_MESSAGES = [
  { type: 'status', status: { state: 'ringing' } },
  { type: 'status', status: { state: 'ended', reason: 'no-answer' } },
  { type: 'relay', relay: { urls: ['turn:call.example:3478'], username: 'u', credential: 'c' } },
  { type: 'resend' },
  { type: 'pong' },
  SIGNAL,
];

/** Arbitrary JSON, and valid messages with one field replaced or with text spliced in. */
function generateMalformedText(messages: object[]) {
  const message = fc.constantFrom(...messages);
  const withReplacedField = fc
    .tuple(message, fc.nat(), fc.jsonValue({ maxDepth: 2 }))
    .map(([valid, index, value]) => {
      const keys = Object.keys(valid);
      return JSON.stringify({ ...valid, [keys[index % keys.length]]: value });
    });
  const withSplicedText = fc
    .tuple(message, fc.nat(120), fc.string({ unit: 'binary' }))
    .map(([valid, offset, text]) => {
      const json = JSON.stringify(valid);
      return json.slice(0, offset) + text + json.slice(offset + 1);
    });
  return fc.oneof(fc.json({ maxDepth: 2 }), withReplacedField, withSplicedText);
}

describe.each([
  ['parseClientMessage', parseClientMessage, CLIENT_MESSAGES],
  ['parseServerMessage', parseServerMessage, SERVER_MESSAGES],
])('%s', (_, parseMessage, messages) => {
  it.each(messages)('reads back a $type message', (message) => {
    expect(parseMessage(JSON.stringify(message))).toEqual(message);
  });

  it.each(['', 'null', '[]', '{"type":"constructor"}', '{"type":"signal"}'])(
    'refuses %j',
    (text) => {
      expect(parseMessage(text)).toBeNull();
    },
  );

  it('turns malformed input into null or a message of a known type', () => {
    const knownTypes = messages.map(({ type }) => type);
    fc.assert(
      fc.property(generateMalformedText(messages), (text) => {
        const message = parseMessage(text);
        return message === null || knownTypes.includes(message.type);
      }),
    );
  });
});

it('refuses an unknown key from a client', () => {
  expect(parseClientMessage('{"type":"ping","extra":1}')).toBeNull();
});

it('drops an unknown key from a newer server', () => {
  expect(parseServerMessage('{"type":"pong","extra":1}')).toEqual({ type: 'pong' });
});
