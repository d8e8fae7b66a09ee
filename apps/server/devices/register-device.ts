import { randomUUID } from 'node:crypto';
import type { DeviceRegistration } from '@call-link/core/protocol/api.ts';
import type { ServerContext } from '../context.ts';
import { consumeRateLimit } from '../limits/shared-rate-limit.ts';
import type { Signer } from './authentication.ts';

/** Creates the signer's device, or replaces its tokens and age confirmation. */
export async function registerDevice(
  context: ServerContext,
  signer: Signer,
  registration: DeviceRegistration,
  address: string,
): Promise<{ deviceId: string }> {
  const { database, clock } = context;
  if (!signer.device) {
    await consumeRateLimit(context, database, {
      limit: 'registrationsPerAddress',
      subject: address,
    });
  }

  const nowMs = clock.now();
  const columns = {
    platform: registration.platform,
    apns_environment: registration.apnsEnvironment,
    push_token: registration.pushToken,
    voip_token: registration.voipToken,
    is_push_token_stale: false,
    is_voip_token_stale: false,
    age_confirmed_at: registration.ageConfirmed ? (signer.device?.age_confirmed_at ?? nowMs) : null,
    registered_at: nowMs,
    last_seen_at: nowMs,
  };
  return database
    .insertInto('devices')
    .values({
      ...columns,
      id: randomUUID(),
      identity_public_key: signer.publicKey,
      created_at: nowMs,
    })
    .onConflict((conflict) => conflict.column('identity_public_key').doUpdateSet(columns))
    .returning('id as deviceId')
    .executeTakeFirstOrThrow();
}
