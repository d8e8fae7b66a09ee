import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createSelfSignedCertificate } from '../../../test/support/self-signed-certificate.ts';
import { readCertificate } from './certificate-files.ts';
import { readApnsKey, readServiceAccount } from './keys.ts';

const PEM = { type: 'pkcs8', format: 'pem' };
const ecKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const EC_KEY = ecKeyPair.privateKey.export(PEM);
const ENCRYPTED_KEY = ecKeyPair.privateKey.export({
  ...PEM,
  cipher: 'aes-128-cbc',
  passphrase: 'x',
});
const RSA_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export(PEM);
const { cert, key } = await createSelfSignedCertificate();

const directory = mkdtempSync(join(tmpdir(), 'call-link-keys-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(content) {
  const filePath = join(directory, randomUUID());
  writeFileSync(filePath, content);
  return filePath;
}

const formatAsWindowsText = (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`;

describe('an APNs key', () => {
  test.each([
    ['a file', writeTemporaryFile(EC_KEY)],
    ['a file with CRLF and a byte order mark', writeTemporaryFile(formatAsWindowsText(EC_KEY))],
    ['pasted text', EC_KEY],
    ['text with escaped line feeds', EC_KEY.replaceAll('\n', '\\n')],
    ['text joined into one line', EC_KEY.replaceAll('\n', ' ')],
  ])('is read from %s', (_form, value) => {
    expect(readApnsKey(value)).toBe(EC_KEY);
  });

  test.each([
    ['a missing file', join(directory, 'absent.p8'), 'names no readable file (ENOENT)'],
    ['a directory', directory, 'names no readable file (EISDIR)'],
    ['an RSA key', RSA_KEY, 'must be a P-256 key'],
    ['a certificate', cert, 'holds no unencrypted private key'],
    ['an encrypted key', ENCRYPTED_KEY, 'holds no unencrypted private key'],
    ['a truncated key', EC_KEY.slice(0, 100), 'holds no unencrypted private key'],
  ])('is refused as %s', (_form, value, message) => {
    expect(() => readApnsKey(value)).toThrow(message);
  });
});

describe('a service account', () => {
  const fields = { project_id: 'links', client_email: 'push@example.com', private_key: RSA_KEY };
  const json = JSON.stringify({ type: 'service_account', ...fields }, null, 2);

  test.each([
    ['a file with CRLF and a byte order mark', writeTemporaryFile(formatAsWindowsText(json))],
    ['pasted text', json],
    ['text whose escaped line feeds were expanded', json.replaceAll('\\n', '\n')],
  ])('is read from %s', (_form, value) => {
    expect(readServiceAccount(value)).toEqual({
      projectId: 'links',
      clientEmail: 'push@example.com',
      privateKey: RSA_KEY,
    });
  });

  test.each([
    ["the app's google-services.json", '{"project_info":{}}', "must be a service account's JSON"],
    ['truncated JSON', json.slice(0, 200), "must be a service account's JSON"],
    ['an account with an EC key', JSON.stringify({ ...fields, private_key: EC_KEY }), 'an RSA key'],
  ])('is refused as %s', (_form, value, message) => {
    expect(() => readServiceAccount(value)).toThrow(message);
  });
});

describe('a TLS certificate', () => {
  function readFromFiles(certificateText, keyText) {
    return readCertificate({
      settingPrefix: 'TLS',
      certificatePath: writeTemporaryFile(certificateText),
      keyPath: writeTemporaryFile(keyText),
    });
  }

  test.each([
    ['files with CRLF and a byte order mark', formatAsWindowsText(cert), formatAsWindowsText(key)],
    ['one file that holds both parts', key + cert, key + cert],
  ])('is read from %s', (_form, certificateText, keyText) => {
    expect(readFromFiles(certificateText, keyText).cert).toContain('BEGIN CERTIFICATE');
  });

  test.each([
    ['swapped files', key, cert, 'TLS_CERTIFICATE_FILE holds no certificate'],
    ['an empty key file', cert, '', 'TLS_KEY_FILE holds no unencrypted private key'],
    ['an encrypted key', cert, ENCRYPTED_KEY, 'TLS_KEY_FILE holds no unencrypted private key'],
    ['the key of another certificate', cert, RSA_KEY, 'TLS_KEY_FILE does not match'],
    [
      'a truncated chain',
      cert + cert.slice(0, 200),
      key,
      'TLS_CERTIFICATE_FILE has an invalid chain',
    ],
  ])('is refused with %s', (_form, certificateText, keyText, message) => {
    expect(() => readFromFiles(certificateText, keyText)).toThrow(message);
  });
});
