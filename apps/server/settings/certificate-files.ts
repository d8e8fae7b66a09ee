/** A TLS certificate and its key in files, which are read again when they are renewed. */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';
import { describeError } from '../monitoring/describe-error.ts';
import { readSettingFile } from './keys.ts';
import { SettingError } from './setting-error.ts';

/** A certificate chain and its private key, in PEM. */
export interface Certificate {
  cert: string;
  key: string;
}

export interface CertificateFiles {
  /** The settings are this prefix followed by `_CERTIFICATE_FILE` and `_KEY_FILE`. */
  settingPrefix: 'TLS' | 'RELAY_TLS';
  certificatePath: string;
  keyPath: string;
}

function readPemFile(settingName: string, filePath: string): string {
  try {
    return readSettingFile(filePath);
  } catch (error) {
    throw new SettingError(settingName, (error as Error).message);
  }
}

function parseOrThrow<Result>(parse: () => Result, settingName: string, problem: string): Result {
  try {
    return parse();
  } catch (error) {
    throw new SettingError(settingName, `${problem} (${describeError(error).code})`);
  }
}

/** Throws a `SettingError` unless the files hold a certificate and the key that belongs to it. */
export function readCertificate(files: CertificateFiles): Certificate {
  const certificateSetting = `${files.settingPrefix}_CERTIFICATE_FILE`;
  const keySetting = `${files.settingPrefix}_KEY_FILE`;
  const cert = readPemFile(certificateSetting, files.certificatePath);
  const key = readPemFile(keySetting, files.keyPath);

  const leafCertificate = parseOrThrow(
    () => new X509Certificate(cert),
    certificateSetting,
    'holds no certificate in PEM format',
  );
  const privateKey = parseOrThrow(
    () => createPrivateKey(key),
    keySetting,
    'holds no unencrypted private key in PEM format',
  );
  if (!leafCertificate.checkPrivateKey(privateKey)) {
    throw new SettingError(keySetting, `does not match the first entry of ${certificateSetting}`);
  }
  parseOrThrow(
    () => createSecureContext({ cert, key }),
    certificateSetting,
    'has an invalid chain',
  );
  return { cert, key };
}
