/** Asks the server whether a pushed call still rings, and for the token of its room. */
import type { JoinCallResponse } from '@call-link/core/protocol/api.ts';
import { hasErrorId } from '../api/api-error.ts';
import type { DeviceApi } from '../api/device-api.ts';

/** A phone that a push has just woken often has no usable connection for the first moment. */
const RETRY_DELAYS_MS = [250, 1_000, 3_000];

export async function requestJoin(api: DeviceApi, callId: string): Promise<JoinCallResponse> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await api.sendRequest('calls/join', { callId });
    } catch (error) {
      if (!hasErrorId(error, 'network-error', 'service-unavailable')) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return api.sendRequest('calls/join', { callId });
}
