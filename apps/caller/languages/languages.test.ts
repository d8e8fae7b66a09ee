import { SAFETY_EMOJI } from '@call-link/core/crypto/safety-code.ts';
import { SAFETY_EMOJI_NAMES } from '@call-link/core/crypto/safety-emoji-names.ts';
import { describe, expect, it } from 'vitest';
import cldr from './cldr/emoji-names.json' with { type: 'json' };
import { LANGUAGES, PHRASES_BY_LANGUAGE } from './languages.ts';

function listPhrases(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listPhrases);
}

it("gives the page and the owner's app the same English emoji names", () => {
  expect(SAFETY_EMOJI_NAMES).toEqual(cldr.names.en);
});

describe.each(LANGUAGES)('%s', (language) => {
  it('has a distinct name for each safety emoji', () => {
    expect(new Set(cldr.names[language]).size).toBe(SAFETY_EMOJI.length);
  });

  it('has a plural form for each count of minutes up to an hour', () => {
    const rules = new Intl.PluralRules(language);
    const categories = Array.from({ length: 60 }, (_, index) => rules.select(index + 1));
    const forms = PHRASES_BY_LANGUAGE[language].call.tooManyTries;
    expect(Object.keys(forms)).toEqual(expect.arrayContaining(categories));
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no empty or English phrase',
  (language) => {
    const untranslatedPhrases = ['', ...listPhrases(PHRASES_BY_LANGUAGE.en)];
    const { document, shell, call } = PHRASES_BY_LANGUAGE[language];
    const phrases = listPhrases([document, shell, call]);
    expect(phrases.filter((phrase) => untranslatedPhrases.includes(phrase))).toEqual([]);
  },
);
