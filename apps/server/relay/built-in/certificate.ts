/** The TLS listener's certificate. */
import { constants } from 'node:crypto';
import { createSecureContext, type SecureContext } from 'node:tls';

/** A certificate chain and its private key, in PEM. */
export interface RelayCertificate {
  cert: string;
  key: string;
}

/** Throws if the PEM is malformed, or if the key does not match the certificate. */
export function createRelaySecureContext({ cert, key }: RelayCertificate): SecureContext {
  // Node accepts empty strings, which a read during a renewal can produce.
  if (!cert || !key) throw new Error('The relay certificate needs a non-empty cert and key');
  // Renegotiation would let one connection demand handshakes without limit.
  return createSecureContext({ cert, key, secureOptions: constants.SSL_OP_NO_RENEGOTIATION });
}
