/** Reports that the other side's audio is still arriving, which WebRTC has no event for. */
import type { AudioTransceiver, Closeable } from './platform.ts';

/** In silence Opus sends few packets, and some intervals have none. */
export const VOICE_CHECK_INTERVAL_MS = 500;

/** Calls `onVoiceReceived` after each interval in which a packet arrived. */
export function startVoiceMonitor(
  { receiver }: AudioTransceiver,
  onVoiceReceived: () => void,
): Closeable {
  let previousPacketCount = 0;

  async function checkPacketCount(): Promise<void> {
    const reports = [...(await receiver.getStats()).values()];
    const packetCount = reports.find(({ type }) => type === 'inbound-rtp')?.packetsReceived ?? 0;
    if (packetCount > previousPacketCount) onVoiceReceived();
    previousPacketCount = packetCount;
  }

  // A failed reading counts as an interval without voice.
  const timer = setInterval(
    () => void checkPacketCount().catch(() => undefined),
    VOICE_CHECK_INTERVAL_MS,
  );
  return { close: () => clearInterval(timer) };
}
