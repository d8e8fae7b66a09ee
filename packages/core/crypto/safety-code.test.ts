import { describe, expect, it } from 'vitest';
import { SAFETY_EMOJI } from './safety-code.ts';
import { nameSafetyCode } from './safety-emoji-names.ts';

describe('the emoji table', () => {
  it('has 64 different entries', () => {
    expect(SAFETY_EMOJI).toHaveLength(64);
    expect(new Set(SAFETY_EMOJI).size).toBe(64);
  });

  it('holds only single code points that render as emoji by default', () => {
    expect(SAFETY_EMOJI.filter((emoji) => !/^\p{Emoji_Presentation}$/u.test(emoji))).toEqual([]);
  });

  it('names each emoji of a code', () => {
    expect(nameSafetyCode('🐶⚓👻')).toEqual([
      { emoji: '🐶', name: 'dog face' },
      { emoji: '⚓', name: 'anchor' },
      { emoji: '👻', name: 'ghost' },
    ]);
  });
});
