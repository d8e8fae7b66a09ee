/**
 * Waking the thread with cold caches costs more CPU than forwarding a packet. So a busy thread
 * sleeps whenever it has drained its sockets, and then finds a batch of packets waiting. Network
 * cards do the same, as interrupt coalescing.
 */

/** The most that a packet is delayed. A receiver's jitter buffer holds ten times as much. */
const MAX_SLEEP_MS = 4;
/** What may arrive during a sleep. It fits Linux's default receive buffer. */
const MAX_BATCH_PACKET_COUNT = 64;
/** A smaller batch saves less than the sleep's own wake-up costs. */
const MIN_BATCH_PACKET_COUNT = 4;
const RATE_WINDOW_MS = 250;

export interface ReadBatcher {
  recordPacket(): void;
}

export function createReadBatcher({
  getMonotonicMs,
  sleepThread,
}: {
  getMonotonicMs: () => number;
  /** Blocks the event loop, which a timer would leave to wake for each packet. */
  sleepThread: (durationMs: number) => void;
}): ReadBatcher {
  let windowStartedAtMs = getMonotonicMs();
  let windowPacketCount = 0;
  let sleepMs = 0;
  let isDraining = false;

  function updateSleepDuration(): void {
    const nowMs = getMonotonicMs();
    if (nowMs - windowStartedAtMs < RATE_WINDOW_MS) return;
    const packetsPerMs = windowPacketCount / (nowMs - windowStartedAtMs);
    const isBusy = packetsPerMs * MAX_SLEEP_MS >= MIN_BATCH_PACKET_COUNT;
    sleepMs = isBusy ? Math.min(MAX_SLEEP_MS, MAX_BATCH_PACKET_COUNT / packetsPerMs) : 0;
    windowStartedAtMs = nowMs;
    windowPacketCount = 0;
  }

  /** The sockets are drained once a whole turn of the event loop has read no packet. */
  function sleepWhenDrained(previousPacketCount: number): void {
    if (windowPacketCount > previousPacketCount) {
      setImmediate(sleepWhenDrained, windowPacketCount);
      return;
    }
    isDraining = false;
    updateSleepDuration();
    if (sleepMs > 0) sleepThread(sleepMs);
  }

  return {
    recordPacket: () => {
      if (!isDraining) setImmediate(sleepWhenDrained, windowPacketCount);
      isDraining = true;
      windowPacketCount += 1;
    },
  };
}
