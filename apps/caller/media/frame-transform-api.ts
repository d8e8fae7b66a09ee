export type FrameTransformApi = 'script-transform' | 'encoded-streams';

/** Returns how this browser exposes encoded frames, or null if it cannot encrypt a call. */
export function detectFrameTransformApi(): FrameTransformApi | null {
  if (typeof RTCPeerConnection === 'undefined' || typeof RTCRtpSender === 'undefined') return null;
  if (typeof RTCRtpScriptTransform !== 'undefined') return 'script-transform';
  return 'createEncodedStreams' in RTCRtpSender.prototype ? 'encoded-streams' : null;
}
