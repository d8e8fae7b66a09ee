import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getUniqueName, normalizeName } from './name.ts';

describe('normalizeName', () => {
  it.each([
    ['surrounding spaces', '  Front door '],
    ['a trailing line break', 'Front door\r\n'],
    ['a tab', 'Front\tdoor'],
    ['a no-break space', 'Front\u00A0door'],
    ['a byte order mark', '\uFEFFFront door'],
    ['a zero-width space', 'Front \u200Bdoor'],
    ['directional embedding', '\u202AFront door\u202C'],
    ['a NUL', 'Front\0 door'],
    ['an unpaired surrogate', 'Front door\uD83D'],
  ])('gives the clean name for input with %s', (_, text) => {
    expect(normalizeName(text)).toBe('Front door');
  });

  it.each(['<b>Tür</b> & "co"', '👨‍👩‍👧 ❤️', 'خانه\u200Cام', '玄関'])('keeps %s as typed', (text) => {
    expect(normalizeName(text)).toBe(text);
  });

  it('composes a decomposed accent', () => {
    expect(normalizeName('Cafe\u0301')).toBe('Café');
  });

  it.each([' ', '\u200D', '\u3164', '\uFE0F'])('treats invisible %j as empty', (text) => {
    expect(normalizeName(text)).toBe('');
  });

  it('is idempotent, so the server stores the name that the phone shows', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(' ', '\n', '\u200B', '\u0301', 'e', '\uD83D', '\uDE00', '\0'),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(normalizeName(normalizeName(text))).toBe(normalizeName(text));
      }),
    );
  });
});

describe('getUniqueName', () => {
  it.each([
    [[], 'Delivery'],
    [['Delivery'], 'Delivery 2'],
    [['Delivery', 'Delivery 2'], 'Delivery 3'],
    [['Delivery', 'Delivery 3'], 'Delivery 2'],
  ])('beside %j returns %s', (existingNames, expected) => {
    expect(getUniqueName('Delivery', existingNames)).toBe(expected);
  });
});
