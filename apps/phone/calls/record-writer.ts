/** Keeps one call's history record current from its first ring, so that a crash loses no call. */
import type { CallRingPush } from '@call-link/core/protocol/push.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { shallow } from 'zustand/vanilla/shallow';
import type { ServerClock } from '../api/server-clock.ts';
import type { CallProgress } from '../history/record-repository.ts';
import type { RecordStore } from '../history/record-store.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import { getMissedCause, getOutcome, type OwnerCallState } from './call-ending.ts';

export interface RecordWriterParts {
  clock: ServerClock;
  recordStore: RecordStore;
  reportError: ReportError;
}

/** Stores the ring at once, and returns the function that stores each later state of its call. */
export function createRecordWriter(
  ring: CallRingPush,
  { clock, recordStore, reportError }: RecordWriterParts,
): (state: OwnerCallState, callerFingerprint: string | null) => void {
  const { sessionId: id, linkId, deadline } = ring;
  const reportFailure = (error: unknown): void => reportError('record-write-failed', error);
  const saveRing = (): Promise<boolean> =>
    recordStore.saveRing({ id, linkId, startedAt: deadline - RING_TIMEOUT_MS });
  let ringSaved = saveRing();
  ringSaved.catch(reportFailure);
  let lastProgress: CallProgress | null = null;

  function getEndTime({ status, hasTalked }: OwnerCallState): number | null {
    if (status !== 'ended') return null;
    // A late push arrives after its ring has ended.
    return hasTalked ? clock.getServerTime() : Math.min(clock.getServerTime(), deadline);
  }

  function getDurationSec({ hasTalked, connectedAt }: OwnerCallState): number {
    if (!hasTalked || connectedAt === null) return 0;
    return Math.max(0, Math.round((Date.now() - connectedAt) / 1000));
  }

  async function saveProgress(progress: CallProgress): Promise<void> {
    // Each save retries a failed insertion, without which it would have no row to update.
    ringSaved = ringSaved.catch(saveRing);
    const isNewRecord = await ringSaved;
    // A push that repeats after a restart must not turn the stored outcome into `missed`.
    if (isNewRecord || progress.outcome === 'answered') await recordStore.saveProgress(progress);
  }

  return (state, callerFingerprint) => {
    const progress: CallProgress = {
      id,
      linkId,
      callerFingerprint,
      outcome: getOutcome(state),
      endedAt: getEndTime(state),
      durationSec: getDurationSec(state),
      safetyCode: state.hasTalked ? state.safetyCode : null,
      missedCause: getMissedCause(state),
    };
    if (shallow(progress, lastProgress)) return;
    lastProgress = progress;
    saveProgress(progress).catch(reportFailure);
  };
}
