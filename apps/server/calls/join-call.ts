import type { JoinCallResponse } from '@call-link/core/protocol/api.ts';
import type { ServerContext } from '../context.ts';
import type { DeviceRow } from '../database/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { issueToken } from './tokens.ts';

/** Gives a phone that was rung the owner's token, or tells it why the call is already over. */
export async function joinCall(
  { database, config }: ServerContext,
  device: DeviceRow,
  callId: string,
): Promise<JoinCallResponse> {
  const { callerFingerprint, reason } = await database
    .selectFrom('calls')
    .select(['caller_fingerprint as callerFingerprint', 'end_reason as reason'])
    .where('id', '=', callId)
    .where('device_id', '=', device.id)
    .executeTakeFirstOrThrow(() => new ApiError('call-not-found'));
  if (reason) return { result: 'ended', callerFingerprint, reason };
  const token = issueToken(config.secret, callId, 'owner');
  return { result: 'admitted', callerFingerprint, roomId: callId, token };
}
