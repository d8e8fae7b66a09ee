/**
 * Copies the safety emoji's short names, and their licence, from Unicode CLDR into languages/cldr/.
 * The package is 57 MB, so it is no dependency:
 *
 *   npm install --no-save cldr-annotations-full@49 && npm run emoji-names -w apps/caller
 */
import { copyFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { SAFETY_EMOJI } from '@call-link/core/crypto/safety-code.ts';
import { LANGUAGES, type Language } from '../languages/languages.ts';

const CLDR_PACKAGE = 'cldr-annotations-full';
const OUTPUT_DIRECTORY = new URL('../languages/cldr/', import.meta.url);

interface AnnotationsFile {
  annotations: { annotations: Record<string, { tts?: string[] }> };
}

const require = createRequire(import.meta.url);

function readEmojiNames(language: Language): string[] {
  const file = require(
    `${CLDR_PACKAGE}/annotations/${language}/annotations.json`,
  ) as AnnotationsFile;
  return SAFETY_EMOJI.map((emoji) => {
    const name = file.annotations.annotations[emoji]?.tts?.[0];
    if (!name) throw new Error(`CLDR has no short name for ${emoji} in "${language}"`);
    return name;
  });
}

const { version } = require(`${CLDR_PACKAGE}/package.json`) as { version: string };
const output = {
  credit: `Unicode CLDR ${version}, © Unicode, Inc., under the Unicode License v3: see LICENSE`,
  names: Object.fromEntries(LANGUAGES.map((language) => [language, readEmojiNames(language)])),
};
await writeFile(
  new URL('emoji-names.json', OUTPUT_DIRECTORY),
  `${JSON.stringify(output, null, 2)}\n`,
);
await copyFile(require.resolve(`${CLDR_PACKAGE}/LICENSE`), new URL('LICENSE', OUTPUT_DIRECTORY));
