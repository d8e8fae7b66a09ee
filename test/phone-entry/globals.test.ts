/** Libraries written for Node and browsers, under the globals that Expo's runtime installs. */
import '@call-link/phone/native/install-globals.ts';
import { FRAME_SAMPLE_COUNT } from '@call-link/phone/nearby/voice/frame-format.ts';
import { createOpusCodec } from '@call-link/phone/nearby/voice/opus-codec.ts';
import { expect, it } from '@jest/globals';

it("runs Nearby Talk's codec with a TextDecoder that supports only UTF-8", () => {
  expect(() => new TextDecoder('utf-16le')).toThrow('Unknown encoding');

  const codec = createOpusCodec();
  const frame = codec.encode(new Int16Array(FRAME_SAMPLE_COUNT));
  expect(codec.decode(frame)).toHaveLength(FRAME_SAMPLE_COUNT);
  codec.close();
});
