import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePeerSignal } from './peer-signal.ts';
import { sanitizeCandidate, sanitizeDescription } from './sdp.ts';

const RELAY_CANDIDATE =
  'candidate:1 1 udp 41885439 198.51.100.1 50000 typ relay raddr 203.0.113.9 rport 61000 generation 0 ufrag Ab1/ network-cost 900';
const HOST_CANDIDATE = 'candidate:2 1 udp 2122260223 203.0.113.9 61000 typ host';
const OFFER = [
  'v=0',
  'o=- 1 2 IN IP4 127.0.0.1',
  's=-',
  't=0 0',
  'a=group:BUNDLE 0',
  'm=audio 61000 UDP/TLS/RTP/SAVPF 63 111 0',
  'c=IN IP4 203.0.113.9',
  'a=rtcp:61001 IN IP4 203.0.113.9',
  'a=ice-ufrag:Ab1/',
  'a=fingerprint:sha-256 AA:BB',
  'a=mid:0',
  'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
  'a=sendrecv',
  'a=rtpmap:63 red/48000/2',
  'a=fmtp:63 111/111',
  'a=rtpmap:111 opus/48000/2',
  'a=rtcp-fb:111 transport-cc',
  'a=rtpmap:0 PCMU/8000',
  '',
].join('\r\n');

describe('sanitizeCandidate', () => {
  it("removes the device's address and network type from a relay candidate", () => {
    expect(sanitizeCandidate(RELAY_CANDIDATE)).toBe(
      'candidate:1 1 udp 41885439 198.51.100.1 50000 typ relay raddr 0.0.0.0 rport 0 ufrag Ab1/',
    );
  });

  it.each([
    '',
    HOST_CANDIDATE,
    `${HOST_CANDIDATE} typ relay`,
    RELAY_CANDIDATE.replace('relay', 'srflx'),
  ])('refuses candidate %#', (candidate) => {
    expect(sanitizeCandidate(candidate)).toBeNull();
  });
});

describe('sanitizeDescription', () => {
  it('leaves Opus as the only codec', () => {
    expect(sanitizeDescription(OFFER).match(/^(m=|a=rtpmap).*/gm)).toEqual([
      'm=audio 9 UDP/TLS/RTP/SAVPF 111',
      'a=rtpmap:111 opus/48000/2',
    ]);
  });

  it.each(['203.0.113.9', 'transport-cc', 'ssrc-audio-level'])('removes %s', (text) => {
    expect(sanitizeDescription(OFFER)).not.toContain(text);
  });

  it('is idempotent, since the sender and the receiver both apply it', () => {
    expect(sanitizeDescription(sanitizeDescription(OFFER))).toBe(sanitizeDescription(OFFER));
  });

  it.each([
    ['a video section', `${OFFER}m=video 9 UDP/TLS/RTP/SAVPF 96\r\n`, 'media sections'],
    ['a section behind a bare line feed', `${OFFER}a=mid:1\nm=application 9\n`, 'media sections'],
    ['no audio section', OFFER.replace('m=audio', 'm=video'), 'media sections'],
    ['no Opus', OFFER.replace('opus', 'G722'), 'Opus'],
    ['a host candidate', `${OFFER}a=${HOST_CANDIDATE}\r\n`, 'not relay'],
  ])('refuses %s', (_, sdp, expectedMessage) => {
    expect(() => sanitizeDescription(sdp)).toThrow(expectedMessage);
  });
});

describe('parsePeerSignal', () => {
  it.each([
    '',
    'null',
    '{"type":"offer"}',
    JSON.stringify({ type: 'candidate', candidate: HOST_CANDIDATE }),
  ])('refuses body %#', (body) => {
    expect(() => parsePeerSignal(body)).toThrow();
  });

  it('turns malformed input into an error or one audio section without a host candidate', () => {
    const insertion = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', '\rm=video 9\r', `\na=${HOST_CANDIDATE}\n`, `\na=${RELAY_CANDIDATE}\n`),
    );
    fc.assert(
      fc.property(fc.nat(OFFER.length), fc.nat(40), insertion, (offset, removedLength, text) => {
        const sdp = OFFER.slice(0, offset) + text + OFFER.slice(offset + removedLength);
        let signal;
        try {
          signal = parsePeerSignal(JSON.stringify({ type: 'offer', sdp }));
        } catch (error) {
          return (error as Error).message.startsWith('sdp has');
        }
        return (
          signal.type === 'offer' &&
          signal.sdp.match(/(^|\n)m=/g)?.length === 1 &&
          !/\na=candidate:.* typ host/.test(signal.sdp)
        );
      }),
    );
  });
});
