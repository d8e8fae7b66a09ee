/** A caller that signals differently from ours, as another WebRTC stack might, with valid HMACs. */
import { base64 } from '@scure/base';
import type { PeerSignal } from '@call-link/core/call/webrtc/peer-signal.ts';
import type { Socket } from '@call-link/core/call/webrtc/platform.ts';
import { createSignalChannel } from '@call-link/core/call/webrtc/signal-channel.ts';
import {
  createWebRtcTransport,
  type WebRtcTransportOptions,
} from '@call-link/core/call/webrtc/webrtc-transport.ts';
import type { SessionKeys } from '@call-link/core/crypto/key-exchange.ts';

/** Returns the signals to send in place of `signal`. */
type SignalRewrite = (signal: PeerSignal) => PeerSignal[];

export const SIGNAL_REWRITES = {
  sendCandidateFirst(): SignalRewrite {
    const delayedSignals: PeerSignal[] = [];
    return (signal) => {
      if (signal.type === 'candidate') return [signal, ...delayedSignals.splice(0)];
      delayedSignals.push(signal);
      return [];
    };
  },

  preferRedundantAudio(): SignalRewrite {
    return (signal) => {
      if (signal.type !== 'offer') return [signal];
      const sdp = signal.sdp.replace('SAVPF 111', 'SAVPF 63 111');
      return [{ type: 'offer', sdp: `${sdp}a=rtpmap:63 red/48000/2\r\na=fmtp:63 111/111\r\n` }];
    };
  },
};

export function createRewritingTransport(options: WebRtcTransportOptions, rewrite: SignalRewrite) {
  const sentSignals: PeerSignal[] = [];
  let socket: Socket;
  let nextSequence = 0;
  const channel = createSignalChannel({
    sendMessage: (message) => socket.send(JSON.stringify(message)),
    onPeerKeys: () => {},
    onSignal: () => {},
    onVerificationFailure: () => {},
  });

  function interceptMessage(text: string) {
    const { signal } = JSON.parse(text);
    if (!signal) return socket.send(text);
    if (signal.sequence < nextSequence) return channel.resend();
    nextSequence += 1;
    if (signal.sequence === 0) return channel.sendKeys(base64.decode(signal.body));

    for (const rewrittenSignal of rewrite(JSON.parse(signal.body))) {
      sentSignals.push(rewrittenSignal);
      channel.send(JSON.stringify(rewrittenSignal));
    }
  }

  const transport = createWebRtcTransport({
    ...options,
    openSocket: (url, handlers) => {
      socket = options.openSocket(url, handlers);
      return { send: interceptMessage, close: () => socket.close() };
    },
  });

  function setSessionKeys(keys: SessionKeys) {
    channel.setSignalKeys(keys.signals);
    transport.setSessionKeys(keys);
  }
  return { ...transport, setSessionKeys, sentSignals };
}
