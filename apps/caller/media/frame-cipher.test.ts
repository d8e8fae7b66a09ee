import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import vectors from '@call-link/core/crypto/call-vectors.json';
import { deriveFrameAesKey } from '@call-link/core/crypto/frame-key.ts';
import { createFrameIv, decryptFrame, encryptFrame, importFrameKey } from './frame-cipher.ts';

const importVectorKey = (index: number) => importFrameKey(hexToBytes(vectors.frames[index].aesKey));

describe.each([...vectors.frames.entries()])('frame vector %i', (index, vector) => {
  it('derives the AES key', () => {
    expect(bytesToHex(deriveFrameAesKey(hexToBytes(vector.frameKey)))).toBe(vector.aesKey);
  });

  it('encrypts', async () => {
    const frame = await encryptFrame(
      await importVectorKey(index),
      hexToBytes(vector.iv),
      hexToBytes(vector.plain),
    );
    expect(bytesToHex(frame)).toBe(vector.sealed);
  });

  it('decrypts', async () => {
    const frame = await decryptFrame(await importVectorKey(index), hexToBytes(vector.sealed));
    expect(frame).toEqual(hexToBytes(vector.plain));
  });
});

describe('createFrameIv', () => {
  it('packs the SSRC, the timestamp and the timestamp minus the frame count', () => {
    expect(bytesToHex(createFrameIv(0x11223344, 960, 1))).toBe(vectors.frames[0].iv);
  });

  it('wraps below zero as an unsigned integer does', () => {
    expect(bytesToHex(createFrameIv(1, 0, 1))).toBe('0000000100000000ffffffff');
  });
});

describe('decryptFrame', () => {
  const sealed = hexToBytes(vectors.frames[0].sealed);

  it('drops a frame under the wrong key', async () => {
    expect(await decryptFrame(await importVectorKey(1), sealed)).toBeNull();
  });

  it('drops a frame in which any one byte is changed', async () => {
    const key = await importVectorKey(0);
    for (const offset of sealed.keys()) {
      expect(await decryptFrame(key, sealed.with(offset, sealed[offset] ^ 1))).toBeNull();
    }
  });

  it('drops malformed input of any length, even with a valid trailer', async () => {
    const key = await importVectorKey(0);
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 60, size: 'max' }), async (bytes) => {
        return (await decryptFrame(key, new Uint8Array([...bytes, 12, 0]))) === null;
      }),
    );
  });
});
