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

/** How long after a call's end the next ring may wait for the server to confirm that end. */
const LINE_RELEASE_TIMEOUT_MS = 4_000;

export interface LinkCallOptions {
  slug: string;
  keyExchange: CallerKeyExchange;
  microphoneTrack: MediaStreamTrack;
  /** The ring waits for it. On a slow network it would otherwise find its own last call busy. */
  previousLineRelease: Promise<void>;
  onChange: (call: LiveCall) => void;
  onEnd: (outcome: CallOutcome) => void;
}

export interface LinkCall {
  /** Resolves once this call no longer holds the owner's line. */
  lineRelease: Promise<void>;
  hangUp(): void;
  toggleMute(): void;
  /** Must run inside a user gesture. */
  resumePlayback(): void;
}

export function startLinkCall(options: LinkCallOptions): LinkCall {
  const { slug, keyExchange, microphoneTrack } = options;
  let followUpToken: string | null = null;
  let retryAfterSec = 0;
  let hasServerReportedFailure = false;
  let resumeBlockedPlayback: (() => void) | null = null;
  let resolveLineRelease: () => void;
  const lineRelease = new Promise<void>((resolve) => {
    resolveLineRelease = resolve;
  });

  async function sendRing(): Promise<Admission> {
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

  async function requestAdmission(): Promise<Admission> {
    await options.previousLineRelease;
    const { endReason } = call.getState();
    const admission: Admission = endReason
      ? { result: 'ended', reason: endReason }
      : await sendRing();
    if (admission.result !== 'admitted') resolveLineRelease();
    return admission;
  }

  function receiveMessage(text: string): ServerMessage {
    // The server that sends these messages also supplied this code, so a schema would add no trust.
    const message = JSON.parse(text) as ServerMessage;
    if (message.type === 'status' && message.status.state === 'ended') {
      hasServerReportedFailure = message.status.reason === 'failed';
      resolveLineRelease();
    }
    return message;
  }

  function reportLiveCall(): void {
    const { status, safetyCode, connectedAt, isMuted } = call.getState();
    if (status === 'ended') return;
    const isPlaybackBlocked = resumeBlockedPlayback !== null;
    options.onChange({ status, safetyCode, connectedAt, isMuted, isPlaybackBlocked });
  }

  function reportOutcome({ endReason, connectedAt, hasTalked }: CallState): void {
    setTimeout(resolveLineRelease, LINE_RELEASE_TIMEOUT_MS);
    const reason = endReason ?? 'failed';
    // The owner's microphone can fail after this side has connected. The call then counts as missed.
    const isAnswered = hasTalked && !hasServerReportedFailure;
    options.onEnd({
      reason,
      durationMs: hasTalked && connectedAt !== null ? Date.now() - connectedAt : null,
      retryAfterSec,
      followUpToken: isAnswered || reason === 'inactive' ? null : followUpToken,
    });
  }

  function setBlockedPlayback(resume: (() => void) | null): void {
    resumeBlockedPlayback = resume;
    reportLiveCall();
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
    parseMessage: receiveMessage,
    addNetworkChangeListener,
  });
  const call = startCall({ keyExchange, transport, requestAdmission });
  call.addListener((state) => {
    if (state.status === 'ended') reportOutcome(state);
    // In a later task, so that on Accept the microphone is attached before the page is drawn.
    else setTimeout(reportLiveCall);
  });
  // The first report opens the audio output, which is slow, so the ring request goes ahead of it.
  queueMicrotask(reportLiveCall);
  // Fires when the device is unplugged or the permission is withdrawn, and not on `stop`.
  microphoneTrack.addEventListener('ended', () => call.abort('failed'));

  return {
    lineRelease,
    hangUp: () => call.hangUp(),
    toggleMute: () => call.setMuted(!call.getState().isMuted),
    resumePlayback: () => {
      resumeBlockedPlayback?.();
      setBlockedPlayback(null);
    },
  };
}
