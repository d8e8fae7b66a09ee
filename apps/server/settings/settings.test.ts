import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_LIMITS } from '../config.ts';
import { SettingError } from './setting-error.ts';
import { readSettings } from './settings.ts';
import { VARIABLE_SCHEMAS } from './variables.ts';

const WILDCARD_ADDRESS = expect.stringMatching(/^(::|0\.0\.0\.0)$/);
const PEM = { type: 'pkcs8', format: 'pem' };
const APNS = {
  APNS_KEY: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export(PEM),
  APNS_KEY_ID: 'ABCDE12345',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'com.example.calllink',
};
const WITHOUT_PUSH = {
  PUBLIC_URL: 'https://call.example.com',
  DATABASE_URL: 'postgres://links:password@127.0.0.1/links',
  SERVER_SECRET: 's'.repeat(32),
  TRUSTED_PROXIES: '127.0.0.1',
};
const MINIMAL = { ...WITHOUT_PUSH, ...APNS };
const DIRECT_TLS = {
  TLS_CERTIFICATE_FILE: 'chain.pem',
  TLS_KEY_FILE: 'key.pem',
  TRUSTED_PROXIES: '',
};
const COTURN = { COTURN_HOSTS: 'turn.example.com', RELAY_SECRET: 'r'.repeat(32) };

const readOverridden = (overrides) => readSettings({ ...MINIMAL, ...overrides });

describe('defaults', () => {
  test('behind a proxy, plain HTTP listens on loopback', () => {
    expect(readSettings(MINIMAL).http).toMatchObject({ host: '127.0.0.1', port: 8080 });
  });

  test('with a certificate, HTTPS listens on every address at the port of PUBLIC_URL', () => {
    expect(readOverridden(DIRECT_TLS).http).toMatchObject({ host: WILDCARD_ADDRESS, port: 443 });
  });

  test('no proxy is trusted unless it is listed', () => {
    expect(readOverridden(DIRECT_TLS).config.trustedProxies).toEqual([]);
  });

  test('metrics listen on loopback, whatever HOST is', () => {
    expect(readOverridden({ HOST: '0.0.0.0' }).metrics).toEqual({ host: '127.0.0.1', port: 9464 });
  });

  test('a loopback PUBLIC_URL may use http, and keeps every listener on loopback', () => {
    expect(readOverridden({ PUBLIC_URL: 'http://localhost:4000' })).toMatchObject({
      http: { host: '127.0.0.1', port: 4000 },
      relay: { listen: { hosts: ['127.0.0.1'] } },
    });
  });

  test('the relay is the built-in one, at the host of PUBLIC_URL', () => {
    expect(readSettings(MINIMAL).relay).toMatchObject({
      type: 'built-in',
      listen: { hosts: [WILDCARD_ADDRESS], ports: { udp: 3478, tcp: 3478, tls: undefined } },
      advertise: { host: 'call.example.com' },
    });
  });

  test("the relay serves TLS with the server's certificate", () => {
    expect(readOverridden(DIRECT_TLS).relay).toMatchObject({
      listen: { ports: { tls: 5349 } },
      certificateFiles: { certificatePath: 'chain.pem' },
    });
  });

  test('every process derives the same relay secret, which is not SERVER_SECRET', () => {
    const { relaySecret } = readSettings(MINIMAL).config;

    expect(readOverridden({ PORT: '8081' }).config.relaySecret).toBe(relaySecret);
    expect(relaySecret).not.toContain(MINIMAL.SERVER_SECRET);
  });

  test("one APNs key serves both of Apple's hosts", () => {
    expect(readSettings(MINIMAL).push.apns).toMatchObject({
      production: { url: 'https://api.push.apple.com', key: APNS.APNS_KEY },
      sandbox: { url: 'https://api.sandbox.push.apple.com', key: APNS.APNS_KEY },
    });
  });
});

describe('options', () => {
  test("FCM alone is enough, and uses Google's hosts", () => {
    const FCM_SERVICE_ACCOUNT = JSON.stringify({
      project_id: 'links',
      client_email: 'push@example.com',
      private_key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export(PEM),
    });

    expect(readSettings({ ...WITHOUT_PUSH, FCM_SERVICE_ACCOUNT }).push).toMatchObject({
      apns: null,
      fcm: { url: 'https://fcm.googleapis.com', tokenUrl: 'https://oauth2.googleapis.com/token' },
    });
  });

  test('COTURN_HOSTS replaces the built-in relay', () => {
    const COTURN_HOSTS = 'Turn1.example.com, 198.51.100.7:3479 [2001:db8::1]:80,2001:db8::2,';

    expect(readOverridden({ ...COTURN, COTURN_HOSTS }).relay).toEqual({
      type: 'coturn',
      hosts: [
        { host: 'turn1.example.com', ports: { udp: 3478, tcp: 3478, tls: 5349 } },
        { host: '198.51.100.7', ports: { udp: 3479, tcp: 3479, tls: 5349 } },
        { host: '2001:db8::1', ports: { udp: 80, tcp: 80, tls: 5349 } },
        { host: '2001:db8::2', ports: { udp: 3478, tcp: 3478, tls: 5349 } },
      ],
    });
  });

  test('TRUSTED_PROXIES takes addresses, ranges and localhost', () => {
    const { config } = readOverridden({ TRUSTED_PROXIES: 'localhost, 10.0.0.0/8 2001:DB8::/32' });

    expect(config.trustedProxies).toEqual(['127.0.0.1', '::1', '10.0.0.0/8', '2001:db8::/32']);
  });

  test('RELAY_PUBLIC_PORTS replaces the advertised ports', () => {
    const { advertise } = readOverridden({ RELAY_PUBLIC_PORTS: 'UDP:3478, tls:443' }).relay;

    expect(advertise.ports).toEqual({ udp: 3478, tls: 443 });
  });

  test('METRICS_PORT=off opens no metrics listener', () => {
    expect(readOverridden({ METRICS_PORT: 'OFF' }).metrics).toBeNull();
  });

  test('a limit setting changes that limit alone', () => {
    expect(readOverridden({ LIMIT_PAGE_LOADS_PER_ADDRESS: '50 / 10s' }).config.limits).toEqual({
      ...DEFAULT_LIMITS,
      pageLoadsPerAddress: { count: 50, windowSec: 10 },
    });
  });

  test("a relay limit setting reaches the relay's limits", () => {
    expect(readOverridden({ RELAY_LIMIT_MAX_CALLS: '10' }).relay.limits.maxCalls).toBe(10);
  });
});

describe('typed and pasted values', () => {
  test.each([
    'https://call.example.com/',
    'https://call.example.com:443//',
    'HTTPS://Call.Example.com',
    'call.example.com',
  ])('PUBLIC_URL=%s is the same origin', (PUBLIC_URL) => {
    expect(readOverridden({ PUBLIC_URL }).config.publicUrl).toBe('https://call.example.com');
  });

  test('an empty value counts as unset', () => {
    expect(readOverridden({ PORT: '', COTURN_HOSTS: ' ', HOST: '""' })).toEqual(
      readSettings(MINIMAL),
    );
  });

  test('quotes and whitespace around any value change nothing', () => {
    const clean = { ...MINIMAL, ...COTURN, PORT: '8443', LIMIT_SIGNALS_PER_SOCKET: '9/3' };
    const whitespace = fc.string({ unit: fc.constantFrom(' ', '\t', '\r', '\n', '\u00a0') });
    const quotes = fc.constantFrom(['', ''], ['"', '"'], ["'", "'"], ['“', '”']);
    const names = fc.constantFrom(...Object.keys(clean));
    const expected = readSettings(clean);

    fc.assert(
      fc.property(names, quotes, whitespace, whitespace, (name, [open, close], outer, inner) => {
        const pasted = outer + open + inner + clean[name] + inner + close + outer;
        expect(readSettings({ ...clean, [name]: pasted })).toEqual(expected);
      }),
    );
  });
});

describe('errors', () => {
  test.each([
    ['PUBLIC_URL is required', { PUBLIC_URL: '' }],
    ['PUBLIC_URL must use https', { PUBLIC_URL: 'http://call.example.com' }],
    ['PUBLIC_URL must use https', { PUBLIC_URL: 'http://127.0.0.1.example.com' }],
    ['PUBLIC_URL must have no path', { PUBLIC_URL: 'https://example.com/calls' }],
    ['PUBLIC_URL must have no user name', { PUBLIC_URL: 'https://me:pw@example.com' }],
    ['PUBLIC_URL must use https when', { ...DIRECT_TLS, PUBLIC_URL: 'http://localhost' }],
    ['DATABASE_URL must start with postgres://', { DATABASE_URL: 'mysql://db/links' }],
    ['SERVER_SECRET must have 32 or more', { SERVER_SECRET: 'changeme' }],
    ['PORT must be a number', { PORT: '80a' }],
    ['PORT must be less than or equal to 65535', { PORT: '70000' }],
    ['HOST must hold IP addresses', { HOST: 'call.example.com' }],
    ['METRICS_PORT must be a port number or "off"', { METRICS_PORT: 'none' }],
    ['TRUSTED_PROXIES must list the proxy', { TRUSTED_PROXIES: '' }],
    ['TRUSTED_PROXIES must list IP addresses', { TRUSTED_PROXIES: 'true' }],
    ['TRUSTED_PROXIES must list IP addresses', { TRUSTED_PROXIES: '1' }],
    ['TRUSTED_PROXIES must list IP addresses', { TRUSTED_PROXIES: '0.0.0.0/0' }],
    ['TLS_CERTIFICATE_FILE is required when TLS_KEY_FILE is set', { TLS_KEY_FILE: 'key.pem' }],
    ['APNS_TEAM_ID is required when APNS_KEY is set', { APNS_TEAM_ID: '' }],
    ['APNS_KEY_ID must be the 10 letters', { APNS_KEY_ID: 'AuthKey_ABCDE12345' }],
    ['APNS_BUNDLE_ID must be', { APNS_BUNDLE_ID: 'com.example.calllink.voip' }],
    ['APNS_SANDBOX_KEY_ID is required', { APNS_SANDBOX_KEY: APNS.APNS_KEY }],
    ['APNS_URL must use https', { APNS_URL: 'http://localhost:2197' }],
    ['FCM_TOKEN_URL must use https', { FCM_TOKEN_URL: 'http://oauth.example.com/token' }],
    ['RELAY_PUBLIC_HOST must be reachable', { RELAY_PUBLIC_HOST: '0.0.0.0' }],
    ['RELAY_PUBLIC_HOST must have no port', { RELAY_PUBLIC_HOST: 'turn.example.com:3478' }],
    ['RELAY_PUBLIC_PORTS must list each transport', { RELAY_PUBLIC_PORTS: '3478' }],
    ['RELAY_TLS_CERTIFICATE_FILE is required', { RELAY_TLS_PORT: '443' }],
    ['RELAY_SECRET is required when COTURN_HOSTS is set', { ...COTURN, RELAY_SECRET: '' }],
    ['RELAY_SECRET must differ', { RELAY_SECRET: MINIMAL.SERVER_SECRET }],
    ['COTURN_HOSTS must hold host names', { ...COTURN, COTURN_HOSTS: 'turn:a.example.com' }],
    ['COTURN_HOSTS lists a host twice', { ...COTURN, COTURN_HOSTS: 'a.example a.example:3478' }],
    ['LIMIT_PAGE_LOADS_PER_ADDRESS must be a count and', { LIMIT_PAGE_LOADS_PER_ADDRESS: '600' }],
    ['LIMIT_MAX_SIGNAL_BYTES must be less than', { LIMIT_MAX_SIGNAL_BYTES: '9000' }],
    ['LIMIT_MAX_LINKS is not a setting', { LIMIT_MAX_LINKS: '5' }],
  ])('%s', (message, overrides) => {
    expect(() => readOverridden(overrides)).toThrow(message);
  });

  test('one push service is required', () => {
    expect(() => readSettings(WITHOUT_PUSH)).toThrow('APNS_KEY or FCM_SERVICE_ACCOUNT is required');
  });

  test('any value is accepted, or refused in one line that names the setting and omits the value', () => {
    const names = fc.constantFrom(...Object.keys(VARIABLE_SCHEMAS));
    const affixes = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', '{', '-----BEGIN PRIVATE KEY-----', 'https://', ':', '\n', '{#value}'),
    );

    fc.assert(
      fc.property(names, affixes, affixes, (name, prefix, suffix) => {
        try {
          readOverridden({ [name]: `${prefix}marker${suffix}` });
        } catch (error) {
          expect(error).toBeInstanceOf(SettingError);
          expect(error.message).toContain(name);
          expect(error.message).not.toMatch(/marker|\n/i);
        }
      }),
    );
  });
});
