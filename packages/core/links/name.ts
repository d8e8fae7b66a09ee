/** Link names: what the owner types and what callers, signs and rings display. */

export const MAX_NAME_LENGTH = 40;

// Control characters, unpaired surrogates, zero-width spaces and directional overrides. Pasted text
// carries them invisibly. Joiners and directional marks stay: emoji, Persian and Hebrew need them.
const INVISIBLE_CHARACTERS =
  /(?!\s)[\p{Cc}\p{Cs}]|[\u200B\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** Returns `text` as one trimmed line in NFC, or '' when it has no visible character. */
export function normalizeName(text: string): string {
  const name = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
  return VISIBLE_CHARACTER.test(name) ? name : '';
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns `defaultName`, or "`defaultName` N" with the lowest N from 2 that is not in use. */
export function getUniqueName(defaultName: string, existingNames: Iterable<string>): string {
  const usedNames = new Set(existingNames);
  let name = defaultName;
  for (let suffix = 2; usedNames.has(name); suffix += 1) name = `${defaultName} ${suffix}`;
  return name;
}
