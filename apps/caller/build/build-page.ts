/**
 * Builds the caller page into the directory that the link server reads:
 *
 *   documents/LANGUAGE.json   each HTML document of that language, by name
 *   assets/call-HASH.js       the call code, also as .br and .gz
 *   inline-hashes.json        the CSP sources that allow the inline script and styles
 */
import { createHash } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES, type Language } from '../languages/languages.ts';
import { createAsset, writeAsset } from './assets.ts';
import { compileBundles } from './bundles.ts';
import { renderDocuments } from './documents.ts';
import { assertWithinBudget, measurePageSize, type PageSize } from './size-budget.ts';

function computeCspSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

async function recreateDirectory(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
}

/** Resolves the page's size in each language. Rejects if one exceeds its budget. */
export async function buildCallerPage(outputDirectory: string): Promise<PageSize[]> {
  const { shellScript, shellStyles, callScript, callStyles } = await compileBundles();
  const writeJson = (fileName: string, value: unknown): Promise<void> =>
    writeFile(path.join(outputDirectory, fileName), JSON.stringify(value));

  await recreateDirectory(path.join(outputDirectory, 'assets'));
  await recreateDirectory(path.join(outputDirectory, 'documents'));
  await writeJson('inline-hashes.json', {
    scripts: [computeCspSource(shellScript)],
    styles: [computeCspSource(shellStyles), computeCspSource(callStyles)],
  });
  const callCode = createAsset('call', callScript);
  await writeAsset(outputDirectory, callCode);

  async function buildLanguage(language: Language): Promise<PageSize> {
    const documents = renderDocuments({
      language,
      shellScript,
      shellStyles,
      callCodeUrl: callCode.url,
    });
    const size = measurePageSize(language, documents.link, callCode);
    assertWithinBudget(size);
    await writeJson(`documents/${language}.json`, documents);
    return size;
  }

  return Promise.all(LANGUAGES.map(buildLanguage));
}
