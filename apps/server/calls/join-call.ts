import type { JoinCallResponse } from '@call-link/core/protocol/api.ts';
import type { ServerContext } from '../context.ts';
import { compileStatement, type GetPlaceholder } from '../database/statement.ts';
import type { DeviceRow } from '../database/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { issueToken } from './tokens.ts';

const selectDeviceCall = compileStatement(
  (builder, param: GetPlaceholder<{ callId: string; deviceId: string }>) =>
    builder
      .selectFrom('calls')
      .select(['caller_fingerprint as callerFingerprint', 'end_reason as reason'])
      .where('id', '=', param('callId'))
      .where('device_id', '=', param('deviceId')),
);

/** Gives a phone that was rung the owner's token, or tells it why the call is already over. */
export async function joinCall(
  { database, config }: ServerContext,
  device: DeviceRow,
  callId: string,
): Promise<JoinCallResponse> {
  const [call] = await selectDeviceCall(database, { callId, deviceId: device.id });
  if (!call) throw new ApiError('call-not-found');
  const { callerFingerprint, reason } = call;
  if (reason) return { result: 'ended', callerFingerprint, reason };
  const token = issueToken(config.secret, callId, 'owner');
  return { result: 'admitted', callerFingerprint, roomId: callId, token };
}
