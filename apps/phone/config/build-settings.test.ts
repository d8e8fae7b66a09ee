import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { base64 } from '@scure/base';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadVariables, readBuildSettings } from './build-settings.ts';

const CURRENT_PIN = `${'A'.repeat(43)}=`;
const BACKUP_PIN = `${'B'.repeat(43)}=`;
const VALID_VARIABLES = {
  LINK_SERVER_URL: 'https://call.example.com',
  LINK_SERVER_PINS: `${CURRENT_PIN},${BACKUP_PIN}`,
  APP_ID: 'com.example.calllink',
};

function readReleaseSettings(overrides) {
  return readBuildSettings({ ...VALID_VARIABLES, ...overrides }, { isPinningRequired: true });
}

describe('release settings', () => {
  it.each([
    ['no address', { LINK_SERVER_URL: '' }, 'LINK_SERVER_URL is required'],
    ['an http address', { LINK_SERVER_URL: 'http://a.example' }, 'must start with https://'],
    ['an address with a path', { LINK_SERVER_URL: 'https://a.example/c' }, 'must be an origin'],
    ['no pins', { LINK_SERVER_PINS: undefined }, 'at least 2 different pins, but holds 0'],
    ['no backup pin', { LINK_SERVER_PINS: CURRENT_PIN }, 'but holds 1'],
    ['the same pin twice', { LINK_SERVER_PINS: `${CURRENT_PIN},${CURRENT_PIN}` }, 'but holds 1'],
    ['a hexadecimal pin', { LINK_SERVER_PINS: 'ab'.repeat(32) }, 'not a base64 SHA-256 hash'],
    ['an id that Android refuses', { APP_ID: 'com.example.call-link' }, 'APP_ID must be'],
  ])('refuses %s', (_name, overrides, expectedMessage) => {
    expect(() => readReleaseSettings(overrides)).toThrow(expectedMessage);
  });

  it('reduces a pasted address to its origin', () => {
    const settings = readReleaseSettings({ LINK_SERVER_URL: ' https://Call.Example.com:443/ ' });
    expect(settings.linkServer.url).toBe('https://call.example.com');
  });

  it('reads the same pins whatever their separator and prefix', () => {
    const pin = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(base64.encode);
    fc.assert(
      fc.property(
        fc.uniqueArray(pin, { minLength: 2, maxLength: 4 }),
        fc.constantFrom(',', ', ', '\n'),
        fc.constantFrom('', 'sha256/', 'sha256//'),
        (pins, separator, prefix) => {
          const text = pins.map((value) => prefix + value).join(separator);
          expect(readReleaseSettings({ LINK_SERVER_PINS: text }).linkServer.pins).toEqual(pins);
        },
      ),
    );
  });
});

it('lets a development build use an http address without pins', () => {
  const variables = { APP_ID: 'com.example.calllink', LINK_SERVER_URL: 'http://localhost:3000' };
  expect(readBuildSettings(variables, { isPinningRequired: false }).linkServer).toEqual({
    url: 'http://localhost:3000',
    pins: [],
  });
});

it("loads the variables in the project's .env file", () => {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'call-link-settings-'));
  onTestFinished(() => rmSync(projectDirectory, { recursive: true }));
  writeFileSync(join(projectDirectory, '.env'), 'APPLE_TEAM_ID=ABCDE12345');
  expect(loadVariables(projectDirectory).APPLE_TEAM_ID).toBe('ABCDE12345');
});
