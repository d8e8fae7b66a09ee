/**
 * X25519 from noble's Montgomery ladder and the parameters of RFC 7748. noble's ready-made `x25519`
 * also bundles the Edwards curve for a fixed-base table. That costs the caller page 6.7 kB, and
 * building the table takes longer than the few keys of a call take without it.
 */
import { pow } from '@noble/curves/abstract/modular.js';
import { montgomery, type MontgomeryECDH } from '@noble/curves/abstract/montgomery.js';

const FIELD_PRIME = (1n << 255n) - 19n;

function clampScalar(scalar: Uint8Array): Uint8Array<ArrayBuffer> {
  const clamped = Uint8Array.from(scalar);
  const view = new DataView(clamped.buffer);
  view.setUint8(0, view.getUint8(0) & 0b1111_1000);
  view.setUint8(31, (view.getUint8(31) & 0b0111_1111) | 0b0100_0000);
  return clamped;
}

export const x25519: MontgomeryECDH = montgomery({
  type: 'x25519',
  P: FIELD_PRIME,
  powPminus2: (value) => pow(value, FIELD_PRIME - 2n, FIELD_PRIME),
  adjustScalarBytes: clampScalar,
});
