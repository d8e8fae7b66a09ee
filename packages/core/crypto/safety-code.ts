/** The five emoji that both sides compare to rule out a man-in-the-middle. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

const SAFETY_CODE_LENGTH = 5;

/**
 * Single code points from Unicode 6.0 with default emoji presentation. The order is part of the
 * protocol.
 */
export const SAFETY_EMOJI: readonly string[] = Array.from(
  '🐶🐱🐴🐷🐸🐵🐼🐰' +
    '🐘🐢🐧🐙🐟🐝🐌🐍' +
    '🌵🌲🌻🍄🌙🌈🔥⭐' +
    '🍌🍓🍇🍍🍋🌽🍕🎂' +
    '🚗🚲🚀🚂🚁⛵⚓🏠' +
    '🎸🎺🎤🔔🎲⚽🏆🎈' +
    '🔑🔨💡📷📎⏰🎁🔒' +
    '👑👓🎩👕👂👣👻📚',
);

export function deriveSafetyCode(callerKeys: Uint8Array, ownerKeys: Uint8Array): string {
  const sortedKeys =
    bytesToHex(callerKeys) < bytesToHex(ownerKeys)
      ? concatBytes(callerKeys, ownerKeys)
      : concatBytes(ownerKeys, callerKeys);
  const digest = sha256(sortedKeys).subarray(0, SAFETY_CODE_LENGTH);
  return Array.from(digest, (byte) => SAFETY_EMOJI[byte % SAFETY_EMOJI.length]).join('');
}
