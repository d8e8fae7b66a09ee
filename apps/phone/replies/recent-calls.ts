import { FOLLOW_UP_WINDOW_MS } from '@call-link/core/protocol/follow-up.ts';
import type { CallRecord } from '../history/call-record.ts';

/** Returns when the caller's page stops waiting for a reply; 0 for a call that has no reply window. */
export function getReplyDeadline({ outcome, endedAt }: CallRecord): number {
  return outcome === 'answered' || endedAt === null ? 0 : endedAt + FOLLOW_UP_WINDOW_MS;
}

/**
 * Returns the calls that a reply can still follow, from `records` in newest-first order. A caller who
 * has tried again waits on the latest attempt only, and on none if that one was answered.
 */
export function selectRepliableCalls(records: readonly CallRecord[], nowMs: number): CallRecord[] {
  const latestByCaller = new Map<string, CallRecord>();
  for (const record of records) {
    const callerKey = `${record.linkId} ${record.callerFingerprint ?? record.id}`;
    if (!latestByCaller.has(callerKey)) latestByCaller.set(callerKey, record);
  }
  return [...latestByCaller.values()].filter((record) => getReplyDeadline(record) > nowMs);
}
