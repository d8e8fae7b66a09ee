/** Reads the caller page's build output into memory, so that no request touches the file system. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Encoding } from './negotiation.ts';

export type DocumentName =
  'link' | 'inactive' | 'service-down' | 'too-many-loads' | 'not-found' | 'home';
type Documents = Record<DocumentName, string>;
type Asset = Record<Encoding, Buffer>;

/** The CSP sources that allow the page's inline script and styles. */
export interface InlineHashes {
  scripts: string[];
  styles: string[];
}

export interface PageBuild {
  languages: string[];
  inlineHashes: InlineHashes;
  /** `language` must be one of `languages`. */
  getDocument(language: string, name: DocumentName): string;
  findAsset(fileName: string): Asset | undefined;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

async function readDocuments(directory: string): Promise<Map<string, Documents>> {
  const documentsByLanguage = new Map<string, Documents>();
  for (const fileName of await readdir(directory)) {
    const { name: language, ext } = path.parse(fileName);
    if (ext !== '.json') continue;
    documentsByLanguage.set(language, await readJson(path.join(directory, fileName)));
  }
  return documentsByLanguage;
}

async function readAssets(directory: string): Promise<Map<string, Asset>> {
  const assets = new Map<string, Asset>();
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.js')) continue;
    const filePath = path.join(directory, fileName);
    assets.set(fileName, {
      identity: await readFile(filePath),
      br: await readFile(`${filePath}.br`),
      gzip: await readFile(`${filePath}.gz`),
    });
  }
  return assets;
}

export async function readPageBuild(directory: string): Promise<PageBuild> {
  const [documentsByLanguage, assets, inlineHashes] = await Promise.all([
    readDocuments(path.join(directory, 'documents')),
    readAssets(path.join(directory, 'assets')),
    readJson<InlineHashes>(path.join(directory, 'inline-hashes.json')),
  ]).catch((cause: unknown) => {
    throw new Error(`${directory} holds no build of the caller page: run "npm run build"`, {
      cause,
    });
  });

  return {
    languages: [...documentsByLanguage.keys()],
    inlineHashes,
    getDocument: (language, name) => {
      const document = documentsByLanguage.get(language)?.[name];
      if (!document) throw new Error(`The build has no document "${name}" for "${language}"`);
      return document;
    },
    findAsset: (fileName) => assets.get(fileName),
  };
}
