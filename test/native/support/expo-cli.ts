/** Runs Expo's command line offline, with the settings of an imaginary deployment. */
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
export const PHONE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/phone');
export const DEVELOPMENT_BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'dev/device');
export const APP_ID = 'com.example.calllink';

const RELEASE_SETTINGS = {
  APP_ID,
  APPLE_TEAM_ID: 'ABCDE12345',
  LINK_SERVER_URL: 'https://call.example.com',
  LINK_SERVER_PINS: `${'A'.repeat(43)}=,${'B'.repeat(43)}=`,
};

export async function runExpo(projectDirectory: string, args: string[], settings = {}) {
  const { PATH, HOME, TMPDIR } = process.env;
  const expoFlags = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const { stdout } = await promisify(execFile)(
    join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    args,
    {
      cwd: projectDirectory,
      env: { PATH, HOME, TMPDIR, ...expoFlags, ...RELEASE_SETTINGS, ...settings },
    },
  );
  return stdout;
}

/** Returns the parsed output of the command with which CocoaPods and Gradle find native modules. */
export async function runAutolinking(projectDirectory: string, command: string, platform: string) {
  const { stdout } = await promisify(execFile)(
    join(ROOT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking'),
    [command, '--platform', platform, '--json'],
    { cwd: projectDirectory },
  );
  return JSON.parse(stdout);
}
