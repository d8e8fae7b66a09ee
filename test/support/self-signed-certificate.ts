/** Creates a TLS certificate for loopback, so that no key is committed. */
import { generate } from 'selfsigned';

// The GeneralName tags of RFC 5280.
const DNS_NAME_TAG = 2;
const IP_ADDRESS_TAG = 7;

export async function createSelfSignedCertificate() {
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: DNS_NAME_TAG, value: 'localhost' },
          { type: IP_ADDRESS_TAG, ip: '127.0.0.1' },
          { type: IP_ADDRESS_TAG, ip: '::1' },
        ],
      },
    ],
  });
  // Without a final line break, certificates cannot be concatenated into a chain.
  return { key: pems.private, cert: `${pems.cert}\n` };
}
