/** Reads the push services' keys. No error quotes the setting's value, which may be the key itself. */
import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import Joi from 'joi';
import { describeError } from '../monitoring/describe-error.ts';
import type { ServiceAccount } from '../push/fcm-access-token.ts';

const PEM_PRIVATE_KEY = /(-----BEGIN [A-Z ]*PRIVATE KEY-----)(.*?)(-----END [A-Z ]+-----)/s;

const serviceAccountSchema = Joi.object<
  Record<'project_id' | 'client_email' | 'private_key', string>
>({
  project_id: Joi.string()
    .pattern(/^[\w.:-]+$/)
    .required(),
  client_email: Joi.string().required(),
  private_key: Joi.string().required(),
}).unknown();

/** Expands a leading `~`, which no shell has done for a value in `.env`. */
export function readSettingFile(filePath: string): string {
  try {
    return readFileSync(filePath.replace(/^~(?=\/)/, homedir), 'utf8').trim();
  } catch (cause) {
    throw new Error(`names no readable file (${describeError(cause).code})`, { cause });
  }
}

/** Accepts PEM whose line breaks have become CRLF, spaces or the two characters `\n`. */
function parsePrivateKey(text: string): KeyObject {
  const [, header, body = '', footer] = PEM_PRIVATE_KEY.exec(text) ?? [];
  try {
    return createPrivateKey([header, body.replace(/\\[nr]|\s/g, ''), footer].join('\n'));
  } catch (cause) {
    throw new Error('holds no unencrypted private key in PEM format', { cause });
  }
}

function formatPem(key: KeyObject): string {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** `value` is the path of a .p8 file, or its content. */
export function readApnsKey(value: string): string {
  const key = parsePrivateKey(value.includes('-----BEGIN') ? value : readSettingFile(value));
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new Error('must be a P-256 key, as in the .p8 file from Apple');
  }
  return formatPem(key);
}

function parseServiceAccount(json: string): ServiceAccount {
  try {
    // Some tools expand the key's `\n` escapes, and JSON allows no line break within a string.
    const fields = Joi.attempt(JSON.parse(json.replace(/[\r\n]/g, ' ')), serviceAccountSchema);
    return {
      projectId: fields.project_id,
      clientEmail: fields.client_email,
      privateKey: fields.private_key,
    };
  } catch (cause) {
    throw new Error(
      "must be a service account's JSON key, with project_id, client_email and private_key (google-services.json is the app's file)",
      { cause },
    );
  }
}

/** `value` is the path of a service account's JSON key, or its content. */
export function readServiceAccount(value: string): ServiceAccount {
  const account = parseServiceAccount(value.startsWith('{') ? value : readSettingFile(value));
  const key = parsePrivateKey(account.privateKey);
  if (key.asymmetricKeyType !== 'rsa') throw new Error('must hold an RSA key in private_key');
  return { ...account, privateKey: formatPem(key) };
}
