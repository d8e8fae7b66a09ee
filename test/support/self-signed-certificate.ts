/** Creates a TLS certificate for loopback with the `openssl` command, so that no key is committed. */
import { execFileSync } from 'node:child_process';

export function createSelfSignedCertificate() {
  const pem = execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-nodes', '-days', '1', '-keyout', '-'],
      ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1'],
      ...['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost,IP:127.0.0.1,IP:::1'],
    ],
    { encoding: 'utf8', stdio: 'pipe' },
  );
  const certificateIndex = pem.indexOf('-----BEGIN CERTIFICATE-----');
  return { key: pem.slice(0, certificateIndex), cert: pem.slice(certificateIndex) };
}
