import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEVELOPMENT_BUILD_DIRECTORY, PHONE_DIRECTORY, runExpo } from './support/expo-cli.ts';

/** React Native ships the Hermes compiler for Linux only as an x64 binary. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = mkdtempSync(join(tmpdir(), 'call-link-export-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function readBundle(exportDirectory, platform) {
  const { bundle } = readJson(join(exportDirectory, 'metadata.json')).fileMetadata[platform];
  return { path: bundle, sources: readJson(join(exportDirectory, `${bundle}.map`)).sources };
}

describe('the release', () => {
  const exportDirectory = join(outputDirectory, 'release');

  beforeAll(async () => {
    const flags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
    await runExpo(PHONE_DIRECTORY, [
      'export',
      '--output-dir',
      exportDirectory,
      '--source-maps',
      ...flags,
    ]);
  });

  describe.each(['ios', 'android'])('for %s', (platform) => {
    it('is compiled for Hermes from the production entry', () => {
      const { path, sources } = readBundle(exportDirectory, platform);
      expect(path).toMatch(HAS_HERMES_COMPILER ? /\.hbc$/ : /\.js$/);
      expect(sources).toContain('/apps/phone/index.ts');
    });

    it('holds nothing from dev/, test/, bench/ or another app', () => {
      const { sources } = readBundle(exportDirectory, platform);
      const forbiddenSource = /^\/(dev|test|bench|apps\/(server|caller))\/|\.test\.tsx?$/;
      expect(sources.filter((source) => forbiddenSource.test(source))).toEqual([]);
    });

    it("holds the WebRTC library's patched source, not its prebuilt copy", () => {
      expect(readBundle(exportDirectory, platform).sources).toContain(
        '/node_modules/@livekit/react-native-webrtc/src/RTCFrameCryptor.ts',
      );
    });
  });
});

it('the development build bundles the real adapters and local notices', async () => {
  const exportDirectory = join(outputDirectory, 'development');
  const flags = ['--platform', 'ios', '--source-maps', '--no-bytecode', '--no-minify'];
  await runExpo(DEVELOPMENT_BUILD_DIRECTORY, ['export', '--output-dir', exportDirectory, ...flags]);

  expect(readBundle(exportDirectory, 'ios').sources).toEqual(
    expect.arrayContaining([
      '/apps/phone/native/native-platform.ts',
      '/dev/device/local-notice-scheduler.ts',
    ]),
  );
});

describe.each([
  ['apps/phone', PHONE_DIRECTORY],
  ['dev/device', DEVELOPMENT_BUILD_DIRECTORY],
])('a release of %s', (_workspace, projectDirectory) => {
  const output = join(outputDirectory, 'refused');

  describe.each([
    ['expo export', ['export', '--output-dir', output]],
    [
      'the bundling step of Xcode, Gradle and EAS',
      ['export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', output],
    ],
  ])('through %s', (_command, args) => {
    it('fails without pins', async () => {
      await expect(runExpo(projectDirectory, args, { LINK_SERVER_PINS: '' })).rejects.toThrow(
        'LINK_SERVER_PINS must hold at least 2 different pins',
      );
    });

    it('fails without https', async () => {
      const settings = { LINK_SERVER_URL: 'http://call.example.com' };
      await expect(runExpo(projectDirectory, args, settings)).rejects.toThrow(
        'LINK_SERVER_URL must start with https://',
      );
    });
  });
});
