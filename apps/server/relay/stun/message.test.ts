import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  malformedPacketArbitrary,
  stunMessageArbitrary,
} from '../../../../test/support/stun-arbitraries.ts';
import { AttributeType, decodeXorAddress, encodeXorAddress, parseIp } from './attributes.ts';
import { getChannelPayload, isChannelData } from './channel-data.ts';
import {
  deriveLongTermKey,
  encodeStunMessage,
  findAttribute,
  parseStunMessage,
  verifyIntegrity,
} from './message.ts';

const decodeHex = (...lines) => Buffer.from(lines.join(''), 'hex');

// The test vectors of RFC 5769, sections 2.1 to 2.4.
const SHORT_TERM_KEY = Buffer.from('VOkJxbRl1RmTxUk/WvJxBt');
const LONG_TERM_KEY = deriveLongTermKey('マトリックス', 'example.org', 'TheMatrIX');
const REQUEST = decodeHex(
  '000100582112a442b7e7a701bc34d686fa87dfae802200105354554e207465737420636c69656e74',
  '002400046e0001ff80290008932ff9b151263b36000600096576746a3a68367659202020',
  '000800149aeaa70cbfd8cb56781ef2b5b2d3f249c1b571a280280004e57a3bcf',
);
const IPV4_RESPONSE = decodeHex(
  '0101003c2112a442b7e7a701bc34d686fa87dfae8022000b7465737420766563746f7220',
  '002000080001a147e112a643',
  '000800142b91f599fd9e90c38c7489f92af9ba53f06be7d780280004c07d4c96',
);
const IPV6_RESPONSE = decodeHex(
  '010100482112a442b7e7a701bc34d686fa87dfae8022000b7465737420766563746f7220',
  '002000140002a1470113a9faa5d3f179bc25f4b5bed2b9d9',
  '00080014a382954e4be67bf11784c97c8292c275bfe3ed4180280004c8fb0b4c',
);
const LONG_TERM_REQUEST = decodeHex(
  '000100602112a44278ad3433c6ad72c029da412e00060012e3839ee38388e383aae38383e382afe382b90000',
  '0015001c662f2f3439396b39353464364f4c33346f4c39465354767936347341',
  '0014000b6578616d706c652e6f72670000080014f67024656dd64a3e02b8e0712e85c9a28ca89666',
);

describe('RFC 5769 vectors', () => {
  it.each([
    ['request', REQUEST, SHORT_TERM_KEY],
    ['IPv4 response', IPV4_RESPONSE, SHORT_TERM_KEY],
    ['IPv6 response', IPV6_RESPONSE, SHORT_TERM_KEY],
    ['long-term request', LONG_TERM_REQUEST, LONG_TERM_KEY],
  ])('verifies the integrity of the %s', (_name, packet, key) => {
    expect(verifyIntegrity(parseStunMessage(packet), key)).toBe(true);
  });

  it.each([
    ['192.0.2.1', IPV4_RESPONSE],
    ['2001:db8:1234:5678:11:2233:4455:6677', IPV6_RESPONSE],
  ])('decodes and encodes the mapped address %s', (ip, packet) => {
    const message = parseStunMessage(packet);
    const value = findAttribute(message, AttributeType.xorMappedAddress);
    const address = { ip: parseIp(ip), port: 32853 };

    expect(decodeXorAddress(value, message.transactionId)).toEqual(address);
    expect(encodeXorAddress(address, message.transactionId)).toEqual(value);
  });

  it('encodes the long-term request byte for byte', () => {
    const message = parseStunMessage(LONG_TERM_REQUEST);

    expect(encodeStunMessage(message, { key: LONG_TERM_KEY })).toEqual(LONG_TERM_REQUEST);
  });
});

describe('STUN messages', () => {
  it('fails verification under another key', () => {
    expect(verifyIntegrity(parseStunMessage(REQUEST), LONG_TERM_KEY)).toBe(false);
  });

  it('refuses a wrong fingerprint', () => {
    const packet = Buffer.from(REQUEST);
    packet[packet.length - 1] ^= 1;

    expect(parseStunMessage(packet)).toBeNull();
  });

  it('refuses an attribute that is longer than the message', () => {
    const packet = Buffer.from(LONG_TERM_REQUEST);
    packet.writeUInt16BE(200, 22);

    expect(parseStunMessage(packet)).toBeNull();
  });

  it('ignores an attribute that is appended after the integrity', () => {
    const packet = Buffer.concat([LONG_TERM_REQUEST, decodeHex('000d000400000000')]);
    packet.writeUInt16BE(packet.length - 20, 2);

    expect(findAttribute(parseStunMessage(packet), AttributeType.lifetime)).toBeUndefined();
  });

  it('parses whatever it encodes', () => {
    fc.assert(
      fc.property(stunMessageArbitrary, fc.boolean(), (message, hasFingerprint) => {
        const packet = encodeStunMessage(message, { key: LONG_TERM_KEY, hasFingerprint });
        const parsedMessage = parseStunMessage(packet);

        expect(parsedMessage).toMatchObject({ ...message, hasFingerprint });
        expect(verifyIntegrity(parsedMessage, LONG_TERM_KEY)).toBe(true);
      }),
    );
  });

  it('neither throws on malformed input nor verifies it', () => {
    fc.assert(
      fc.property(malformedPacketArbitrary, (packet) => {
        if (isChannelData(packet)) {
          return getChannelPayload(packet).length === packet.readUInt16BE(2);
        }
        const message = parseStunMessage(packet);
        if (!message) return true;
        for (const { value } of message.attributes) decodeXorAddress(value, message.transactionId);
        return !verifyIntegrity(message, LONG_TERM_KEY);
      }),
    );
  });
});

describe('parseIp', () => {
  it('reads an IPv4 client of a dual-stack socket as IPv4', () => {
    expect(parseIp('::ffff:127.0.0.1')).toEqual(Buffer.from([127, 0, 0, 1]));
  });

  it('ignores the zone of a link-local address', () => {
    expect(parseIp('fe80::1%br-lan.10')).toEqual(decodeHex('fe800000000000000000000000000001'));
  });
});
