import { expect, test } from 'vitest';
import { generateNickname, validateNickname } from './nickname.ts';

test('generated nicknames are valid and vary', () => {
  const nicknames = Array.from({ length: 500 }, generateNickname);
  expect(nicknames.map((nickname) => validateNickname(nickname).value)).toEqual(nicknames);
  expect(new Set(nicknames).size).toBeGreaterThan(400);
});

test.each([
  ['  Ana’s\n phone ', 'Ana’s phone'],
  ['🦊'.repeat(20), '🦊'.repeat(20)],
])('%j is accepted as %j', (text, expected) => {
  expect(validateNickname(text).value).toBe(expected);
});

test.each([
  [' \u200B', 'Enter a nickname.'],
  ['a'.repeat(21), 'Use a nickname of 20 characters or fewer.'],
])('%j is refused', (text, expectedError) => {
  expect(validateNickname(text).error).toBe(expectedError);
});
