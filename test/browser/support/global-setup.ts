/**
 * Builds the caller page, the dev phone and the server, once for a run. If BROWSER_BUILD_DIRECTORY
 * is set, the builds stay there, and a later run reuses those of the page and the phone.
 */
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildCallerPage } from '@call-link/caller/build/build-page.ts';
import { spawnExpo } from '@call-link/dev/server/expo-cli.ts';
import { buildServer } from '@call-link/server/build/build-server.ts';
import { getBuildDirectory } from './build-directories.ts';

async function exportDevPhone(outputDirectory: string) {
  const expo = spawnExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

async function buildIfMissing(
  outputDirectory: string,
  build: (directory: string) => Promise<unknown>,
) {
  if (existsSync(outputDirectory)) return;
  try {
    await build(outputDirectory);
  } catch (error) {
    await rm(outputDirectory, { recursive: true, force: true });
    throw error;
  }
}

export default async function buildPages() {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'call-link-builds-'));
  process.env.BROWSER_BUILD_DIRECTORY ||= temporaryDirectory;
  await Promise.all([
    buildIfMissing(getBuildDirectory('phone'), exportDevPhone),
    buildIfMissing(getBuildDirectory('caller'), buildCallerPage),
  ]);
  await buildServer({
    pageDirectory: getBuildDirectory('caller'),
    outputDirectory: getBuildDirectory('server'),
  });
  return () => rm(temporaryDirectory, { recursive: true });
}
