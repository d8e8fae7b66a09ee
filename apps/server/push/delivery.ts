/** Sends a push to a device: picks its token, and marks a dead one as stale. */
import type { Notice, RingPush } from '@call-link/core/protocol/push.ts';
import type { ServerContext } from '../context.ts';
import type { DeviceRow } from '../database/tables.ts';
import type { PushResult, PushTarget } from './push-sender.ts';

type PushKind = 'ring' | 'notice';
type TokenColumn = 'push_token' | 'voip_token';

/** Selects a `PushRecipient` in a query that joins `devices`. */
export const RECIPIENT_COLUMNS = [
  'devices.id as device_id',
  'devices.platform',
  'devices.apns_environment',
  'devices.push_token',
  'devices.voip_token',
  'devices.is_push_token_stale',
  'devices.is_voip_token_stale',
  'devices.registered_at',
] as const;

export type PushRecipient = { device_id: string } & Pick<
  DeviceRow,
  'platform' | 'apns_environment' | 'registered_at' | TokenColumn | `is_${TokenColumn}_stale`
>;

const STALE_COLUMNS = {
  push_token: 'is_push_token_stale',
  voip_token: 'is_voip_token_stale',
} as const;

function getTokenColumn(recipient: PushRecipient, kind: PushKind): TokenColumn {
  return kind === 'ring' && recipient.platform === 'ios' ? 'voip_token' : 'push_token';
}

/** Returns null when the device has no usable token for this `kind` of push. */
export function findPushTarget(recipient: PushRecipient, kind: PushKind): PushTarget | null {
  const tokenColumn = getTokenColumn(recipient, kind);
  const token = recipient[tokenColumn];
  if (token === null || recipient[STALE_COLUMNS[tokenColumn]]) return null;
  const environment = recipient.apns_environment;
  return environment ? { platform: 'ios', token, environment } : { platform: 'android', token };
}

async function deliverPush(
  { database, logger, metrics }: ServerContext,
  recipient: PushRecipient,
  kind: PushKind,
  send: (target: PushTarget) => Promise<PushResult>,
): Promise<PushResult> {
  const target = findPushTarget(recipient, kind);
  if (!target) return { status: 'token-dead', detail: 'NoUsableToken', invalidatedAt: null };

  const result = await send(target);
  metrics.pushes.inc({ kind, status: result.status });
  if (result.status === 'sent') return result;

  const level = result.status === 'misconfigured' ? 'error' : 'warn';
  logger[level](
    { kind, platform: target.platform, status: result.status, detail: result.detail },
    'push refused',
  );
  if (result.status === 'token-dead') {
    const tokenColumn = getTokenColumn(recipient, kind);
    await database
      .updateTable('devices')
      .set(STALE_COLUMNS[tokenColumn], true)
      .where('id', '=', recipient.device_id)
      .where(tokenColumn, '=', target.token)
      // A later registration shows that the token works again.
      .where('registered_at', '<=', result.invalidatedAt ?? recipient.registered_at)
      .execute();
  }
  return result;
}

export function deliverRing(
  context: ServerContext,
  recipient: PushRecipient,
  ring: RingPush,
): Promise<PushResult> {
  return deliverPush(context, recipient, 'ring', (target) => context.push.sendRing(target, ring));
}

export function deliverNotice(
  context: ServerContext,
  recipient: PushRecipient,
  notice: Notice,
): Promise<PushResult> {
  return deliverPush(context, recipient, 'notice', (target) =>
    context.push.sendNotice(target, notice),
  );
}
