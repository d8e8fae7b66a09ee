/** Generates a native project from a temporary copy of the app, so that the checkout stays clean. */
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { ROOT_DIRECTORY, runExpo } from './expo-cli.ts';

const GENERATED_DIRECTORIES = ['ios', 'android', 'dist', '.expo', 'node_modules'];
const EMPTY_PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';

export async function prebuildProject(workspace: string, platform: 'ios' | 'android') {
  const copyDirectory = mkdtempSync(join(tmpdir(), 'call-link-prebuild-'));
  for (const path of new Set(['package.json', 'apps/phone', workspace])) {
    const source = join(ROOT_DIRECTORY, path);
    cpSync(source, join(copyDirectory, path), {
      recursive: true,
      filter: (entry) => !GENERATED_DIRECTORIES.includes(relative(source, entry)),
    });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(copyDirectory, 'node_modules'));

  const projectDirectory = join(copyDirectory, workspace);
  // Prebuild only copies Firebase's two files.
  writeFileSync(join(projectDirectory, 'GoogleService-Info.plist'), EMPTY_PLIST);
  writeFileSync(join(projectDirectory, 'google-services.json'), '{}');
  await runExpo(projectDirectory, ['prebuild', '--no-install', '--platform', platform]);

  const resolvePath = (path: string) => join(projectDirectory, platform, path);
  return {
    resolvePath,
    readFile: (path: string) => readFileSync(resolvePath(path), 'utf8'),
    delete: () => rmSync(copyDirectory, { recursive: true }),
  };
}
