import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  malformedPacketArbitrary,
  wellFramedPacketArbitrary,
} from '../../../../test/support/stun-arbitraries.ts';
import { encodeChannelData } from './channel-data.ts';
import { createStreamFramer, frameMessage, MAX_MESSAGE_BYTES } from './stream-framer.ts';

const chunkLengthArbitrary = fc.integer({ min: 1, max: 100 });

function readStream(stream, chunkLength = stream.length) {
  const messages = [];
  const framer = createStreamFramer((message) => messages.push(message.toString('hex')));
  let isValid = true;
  for (let offset = 0; isValid && offset < stream.length; offset += chunkLength) {
    isValid = framer.pushChunk(stream.subarray(offset, offset + chunkLength));
  }
  return { isValid, messages };
}

describe('stream framing', () => {
  it('pads ChannelData with zeros to a multiple of four bytes', () => {
    const message = encodeChannelData(0x4000, Buffer.from([0xff]));

    expect(frameMessage(message).toString('hex')).toBe('40000001ff000000');
  });

  it('recovers the messages however the stream is split', () => {
    fc.assert(
      fc.property(
        fc.array(wellFramedPacketArbitrary),
        chunkLengthArbitrary,
        (packets, chunkLength) => {
          expect(readStream(Buffer.concat(packets.map(frameMessage)), chunkLength)).toEqual({
            isValid: true,
            messages: packets.map((packet) => packet.toString('hex')),
          });
        },
      ),
    );
  });

  it('accepts a message of the maximum size', () => {
    const message = encodeChannelData(0x4000, Buffer.alloc(MAX_MESSAGE_BYTES - 4));

    expect(readStream(message).messages).toHaveLength(1);
  });

  it('refuses an oversized message from its header alone', () => {
    const message = encodeChannelData(0x4000, Buffer.alloc(MAX_MESSAGE_BYTES - 3));

    expect(readStream(message.subarray(0, 4)).isValid).toBe(false);
  });

  it('refuses another protocol', () => {
    expect(readStream(Buffer.from('GET / HTTP/1.1\r\n')).isValid).toBe(false);
  });

  it('treats malformed input alike however it is split', () => {
    const streamArbitrary = fc
      .array(malformedPacketArbitrary, { minLength: 1, maxLength: 3 })
      .map((packets) => Buffer.concat(packets));

    fc.assert(
      fc.property(streamArbitrary, chunkLengthArbitrary, (stream, chunkLength) => {
        expect(readStream(stream, chunkLength)).toEqual(readStream(stream));
      }),
    );
  });
});
