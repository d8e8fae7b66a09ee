/** Limits a byte rate, and allows the burst that follows a short network stall. */
export interface TokenBucket {
  /** Returns false, and consumes nothing, if `byteCount` exceeds the budget at `nowMs`. */
  tryConsume(byteCount: number, nowMs: number): boolean;
}

const BURST_DURATION_SEC = 2;

export function createTokenBucket(bytesPerSecond: number, createdAtMs: number): TokenBucket {
  const capacityBytes = bytesPerSecond * BURST_DURATION_SEC;
  // V8 updates a fractional object field in place, but allocates for a captured variable.
  const state = { availableBytes: capacityBytes, refilledAtMs: createdAtMs };

  return {
    tryConsume(byteCount, nowMs) {
      const refillBytes = ((nowMs - state.refilledAtMs) * bytesPerSecond) / 1000;
      state.availableBytes = Math.min(capacityBytes, state.availableBytes + refillBytes);
      state.refilledAtMs = nowMs;
      if (byteCount > state.availableBytes) return false;
      state.availableBytes -= byteCount;
      return true;
    },
  };
}
