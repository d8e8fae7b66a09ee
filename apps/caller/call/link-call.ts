/** One attempt to call a link: core's call machine, wired to this browser and the ring request. */
import { startCall, type CallState } from '@call-link/core/call/call.ts';
import type { Admission } from '@call-link/core/call/machine.ts';
import { createSocketOpener } from '@call-link/core/call/webrtc/web-socket.ts';
import { createWebRtcTransport } from '@call-link/core/call/webrtc/webrtc-transport.ts';
import type { CallerKeyExchange } from '@call-link/core/crypto/key-exchange.ts';
import type { ServerMessage } from '@call-link/core/protocol/signalling.ts';
import { createBrowserWebRtc } from '../media/browser-webrtc.ts';
// Inlined, so that a call needs no further download once it rings.
import FrameWorker from '../media/frame-worker.ts?worker&inline';
import { sendRequest } from './api.ts';
import { addNetworkChangeListener } from './network-change.ts';
import type { CallOutcome, LiveCall } from './page-state.ts';

export interface LinkCallOptions {
  slug: string;
  keyExchange: CallerKeyExchange;
  microphoneTrack: MediaStreamTrack;
  onChange: (call: LiveCall) => void;
  onEnd: (outcome: CallOutcome) => void;
}

export interface LinkCall {
  hangUp(): void;
  toggleMute(): void;
  /** Must run inside a user gesture. */
  resumePlayback(): void;
}

export function startLinkCall(options: LinkCallOptions): LinkCall {
  const { slug, keyExchange, microphoneTrack } = options;
  let followUpToken: string | null = null;
  let retryAfterSec = 0;
  let resumeBlockedPlayback: (() => void) | null = null;

  async function requestAdmission(): Promise<Admission> {
    const result = await sendRequest('calls/ring', { slug, ...keyExchange.keyCommitment });
    switch (result.error) {
      case null:
        followUpToken = result.body.followUpToken;
        return result.body;
      case 'link-inactive':
        return { result: 'refused', reason: 'inactive' };
      case 'rate-limited':
        retryAfterSec = result.retryAfterSec ?? 0;
        return { result: 'refused', reason: 'rate-limited' };
      default:
        return { result: 'refused', reason: 'failed' };
    }
  }

  function reportState(state: CallState): void {
    const { status, safetyCode, connectedAt, isMuted, hasTalked } = state;
    if (status !== 'ended') {
      const isPlaybackBlocked = resumeBlockedPlayback !== null;
      options.onChange({ status, safetyCode, connectedAt, isMuted, isPlaybackBlocked });
      return;
    }
    const reason = state.endReason ?? 'failed';
    options.onEnd({
      reason,
      durationMs: hasTalked && connectedAt !== null ? Date.now() - connectedAt : null,
      retryAfterSec,
      followUpToken: hasTalked || reason === 'inactive' ? null : followUpToken,
    });
  }

  function setBlockedPlayback(resume: (() => void) | null): void {
    resumeBlockedPlayback = resume;
    const state = call.getState();
    if (state.status !== 'ended') reportState(state);
  }

  const transport = createWebRtcTransport({
    role: 'caller',
    serverUrl: location.origin,
    platform: createBrowserWebRtc({
      createFrameWorker: () => new FrameWorker(),
      getMicrophoneTrack: () => Promise.resolve(microphoneTrack),
      onPlaybackBlocked: setBlockedPlayback,
    }),
    openSocket: createSocketOpener(WebSocket),
    // The server that sends these messages also supplied this code, so a schema would add no trust.
    parseMessage: (text) => JSON.parse(text) as ServerMessage,
    addNetworkChangeListener,
  });
  const call = startCall({ keyExchange, transport, requestAdmission });
  call.addListener(reportState);
  reportState(call.getState());
  // Fires when the device is unplugged or the permission is withdrawn, and not on `stop`.
  microphoneTrack.addEventListener('ended', () => call.abort('failed'));

  return {
    hangUp: () => call.hangUp(),
    toggleMute: () => call.setMuted(!call.getState().isMuted),
    resumePlayback: () => {
      resumeBlockedPlayback?.();
      setBlockedPlayback(null);
    },
  };
}
