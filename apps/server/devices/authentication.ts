/** Verifies the signature on a device's request, and that the request is fresh. */
import { createPublicKey, verify } from 'node:crypto';
import {
  encodeSignedContent,
  MAX_CLOCK_SKEW_MS,
  parseAuthorization,
  type RequestContent,
  type RequestSignature,
} from '@call-link/core/crypto/signed-request.ts';
import { base64, base64urlnopad } from '@scure/base';
import type { ServerContext } from '../context.ts';
import { compileStatement, type GetPlaceholder } from '../database/statement.ts';
import type { DeviceRow } from '../database/tables.ts';
import { ApiError } from '../http/api-error.ts';

/** Twice the accepted skew, so that a process with a fast clock sweeps no nonce too early. */
const NONCE_RETENTION_MS = 2 * MAX_CLOCK_SKEW_MS;

/** Selects a `DeviceRow`. A prepared `select *` fails once a migration has added a column. */
const DEVICE_COLUMNS = [
  'id',
  'identity_public_key',
  'platform',
  'apns_environment',
  'push_token',
  'voip_token',
  'is_push_token_stale',
  'is_voip_token_stale',
  'age_confirmed_at',
  'created_at',
  'registered_at',
  'last_seen_at',
] as const;

/** The proven holder of a signing key. */
export interface Signer {
  publicKey: string;
  /** Null when no device is registered under `publicKey`. */
  device: DeviceRow | null;
}

/** One round trip stores the nonce and reads the device. A known nonce yields no row. */
const storeNonceAndSelectDevice = compileStatement(
  (builder, param: GetPlaceholder<{ publicKey: string; nonce: string; expiresAt: number }>) =>
    builder
      .with('new_nonce', (queries) =>
        queries
          .insertInto('request_nonces')
          .values({ nonce: param('nonce'), expires_at: param('expiresAt') })
          .onConflict((conflict) => conflict.doNothing())
          .returning('nonce'),
      )
      .selectFrom('new_nonce')
      .leftJoin('devices', (join) =>
        join.on('devices.identity_public_key', '=', param('publicKey')),
      )
      .select(DEVICE_COLUMNS)
      .$castTo<DeviceRow | { id: null }>(),
);

function isSignatureValid(content: RequestContent, signature: RequestSignature): boolean {
  const publicKey = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: base64urlnopad.encode(signature.publicKey) },
  });
  return verify(null, encodeSignedContent(content, signature), publicKey, signature.signature);
}

export async function authenticateRequest(
  { database, clock }: ServerContext,
  authorization: string,
  content: RequestContent,
): Promise<Signer> {
  const signature = parseAuthorization(authorization);
  if (!signature || !isSignatureValid(content, signature)) throw new ApiError('invalid-signature');
  if (Math.abs(signature.timeMs - clock.now()) > MAX_CLOCK_SKEW_MS)
    throw new ApiError('clock-skew');

  const publicKey = base64.encode(signature.publicKey);
  const [row] = await storeNonceAndSelectDevice(database, {
    publicKey,
    nonce: base64.encode(signature.nonce),
    expiresAt: signature.timeMs + NONCE_RETENTION_MS,
  });
  if (!row) throw new ApiError('replayed-request');
  return { publicKey, device: row.id === null ? null : row };
}

export function requireDevice({ device }: Signer): DeviceRow {
  if (!device) throw new ApiError('device-not-registered');
  return device;
}
