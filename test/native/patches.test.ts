/** No Swift or Kotlin compiler runs here, so a parser is the only check on native source. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PHONE_DIRECTORY, ROOT_DIRECTORY } from './support/expo-cli.ts';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };
const PATCH_DIRECTORY = join(PHONE_DIRECTORY, 'patches');
const MODULE_DIRECTORY = join(PHONE_DIRECTORY, 'native/modules');

const isNativeSource = (path) => extname(path) in LANGUAGES;
const readPatch = (name) => readFileSync(join(PATCH_DIRECTORY, name), 'utf8');
const listPatchedPaths = (name) =>
  [...readPatch(name).matchAll(/^\+\+\+ b\/(.+)$/gm)].map((match) => match[1]);

const patchNames = readdirSync(PATCH_DIRECTORY).sort();
const patchedPaths = [...new Set(patchNames.flatMap(listPatchedPaths))];
const patchedPackageNames = [
  ...new Set(patchedPaths.map((path) => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)[1])),
];
/** Receives the installed files with every patch reversed. */
const upstreamDirectory = mkdtempSync(join(tmpdir(), 'call-link-upstream-'));

/** The parser recovers by skipping text (an `ERROR` node) or by inserting a token (an empty leaf). */
function countErrorNodes(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return node.children().reduce((count, child) => count + countErrorNodes(child), Number(isError));
}

function countSyntaxErrors(path) {
  // The Swift grammar cannot parse `if let value = await …`.
  const source = readFileSync(path, 'utf8').replaceAll('= await ', '= ');
  return countErrorNodes(parse(LANGUAGES[extname(path)], source).root());
}

beforeAll(() => {
  for (const path of patchedPaths)
    cpSync(join(ROOT_DIRECTORY, path), join(upstreamDirectory, path));
  for (const name of patchNames.toReversed()) {
    // This fails unless the install has applied the whole patch.
    execFileSync(
      'git',
      ['apply', '--reverse', '--whitespace=nowarn', join(PATCH_DIRECTORY, name)],
      {
        cwd: upstreamDirectory,
      },
    );
  }
});
afterAll(() => rmSync(upstreamDirectory, { recursive: true }));

it.each(patchNames)('%s starts with its reason', (name) => {
  expect(readPatch(name).split('diff --git')[0].trim()).not.toBe('');
});

// Gradle and CocoaPods would take Expo's prebuilt copy of a module instead of its patched source.
it.each(patchedPackageNames)('%s has no prebuilt native copy', (packageName) => {
  const prebuiltPaths = [
    join(packageName, 'local-maven-repo'),
    join(packageName, 'prebuilds'),
    join('expo-modules-autolinking/external-configs/ios', packageName),
  ].map((path) => join(ROOT_DIRECTORY, 'node_modules', path));
  expect(prebuiltPaths.filter((path) => existsSync(path))).toEqual([]);
});

// The grammars reject a few valid constructs, so each file is compared with its upstream version.
it.each(patchedPaths.filter(isNativeSource))('the patches add no syntax error to %s', (path) => {
  const upstreamPath = join(upstreamDirectory, path);
  const upstreamErrorCount = existsSync(upstreamPath) ? countSyntaxErrors(upstreamPath) : 0;
  expect(countSyntaxErrors(join(ROOT_DIRECTORY, path))).toBeLessThanOrEqual(upstreamErrorCount);
});

it.each(readdirSync(MODULE_DIRECTORY, { recursive: true }).filter(isNativeSource))(
  '%s parses',
  (path) => {
    expect(countSyntaxErrors(join(MODULE_DIRECTORY, path))).toBe(0);
  },
);
