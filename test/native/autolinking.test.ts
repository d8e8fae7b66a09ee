import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  DEVELOPMENT_BUILD_DIRECTORY,
  PHONE_DIRECTORY,
  runAutolinking,
} from './support/expo-cli.ts';

async function listLinkedPackages(projectDirectory, platform) {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking(projectDirectory, 'resolve', platform),
    runAutolinking(projectDirectory, 'react-native-config', platform),
  ]);
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
}

describe.each(['ios', 'android'])('native modules on %s', (platform) => {
  it("the release links the app's own module", async () => {
    expect(await listLinkedPackages(PHONE_DIRECTORY, platform)).toContain('system-features');
  });

  it('the release links no development client', async () => {
    expect(await listLinkedPackages(PHONE_DIRECTORY, platform)).not.toContain('expo-dev-launcher');
  });

  it('the development build links all that the release does', async () => {
    const releasePackages = await listLinkedPackages(PHONE_DIRECTORY, platform);
    expect(await listLinkedPackages(DEVELOPMENT_BUILD_DIRECTORY, platform)).toEqual(
      expect.arrayContaining([...releasePackages, 'expo-dev-launcher']),
    );
  });

  it('no module is installed in two versions', async () => {
    const { duplicates } = await runAutolinking(PHONE_DIRECTORY, 'verify', platform);
    expect(duplicates).toEqual([]);
  });
});

it.each([
  ['release', PHONE_DIRECTORY],
  ['development build', DEVELOPMENT_BUILD_DIRECTORY],
])('the %s compiles op-sqlite with SQLCipher', (_name, projectDirectory) => {
  const manifest = JSON.parse(readFileSync(join(projectDirectory, 'package.json'), 'utf8'));
  expect(manifest['op-sqlite']).toEqual({ sqlcipher: true });
});
