/**
 * The native half of @livekit/react-native-webrtc, under the library's real JavaScript. It carries
 * no media, and connects as soon as it has an answer and a remote candidate.
 */
import type {
  AudioEngineAvailability,
  MediaStreamTrack,
  RTCRtpSendParametersInit,
} from '@livekit/react-native-webrtc';

type TrackInfo = ConstructorParameters<typeof MediaStreamTrack>[0];
type Endpoint = 'sender' | 'receiver';

export const SDP = 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\na=rtpmap:111 opus/48000/2\r\n';
export const CANDIDATE = {
  candidate: 'candidate:1 1 udp 1 192.0.2.1 5000 typ relay',
  sdpMLineIndex: 0,
};

function describeTrack(id: 'microphone' | 'remote', peerConnectionId: number): TrackInfo {
  const remote = id === 'remote';
  return {
    id,
    remote,
    peerConnectionId,
    kind: 'audio',
    enabled: true,
    readyState: 'live',
    constraints: {},
    settings: {},
  };
}

export function createWebRtcModuleMock(emit: (eventName: string, event: object) => void) {
  const state = {
    peerConnectionCount: 0,
    isConnected: false,
    isEncodingActive: true,
    /** Null while the track does not exist. */
    isTrackEnabled: { microphone: null, remote: null } as Record<string, boolean | null>,
    engineAvailability: {
      isInputAvailable: true,
      isOutputAvailable: true,
    } as AudioEngineAvailability,
    keyProviderOptions: {},
    /** Base64. */
    frameKeys: {} as Partial<Record<Endpoint, string>>,
    /** The steps whose order decides whether audio can leak. */
    steps: [] as string[],
  };
  const participantIds: Partial<Record<Endpoint, string>> = {};
  const keysByParticipant = new Map<string | undefined, string>();

  function describeParameters(): RTCRtpSendParametersInit {
    const encodings = [{ active: state.isEncodingActive }];
    return {
      transactionId: '',
      encodings,
      codecs: [],
      headerExtensions: [],
      rtcp: { cname: '', reducedSize: true },
    };
  }

  /** libwebrtc records whenever a connected sender's encoding is active, with or without a track. */
  function updateRecording() {
    if (state.isConnected && state.isEncodingActive) state.steps.push('start recording');
  }

  function emitDecryptionState(decryptionState: 'ok' | 'decryptionFailed') {
    const event = { frameCryptorId: 'receiver', participantId: participantIds.receiver };
    emit('frameCryptionStateChanged', { ...event, state: decryptionState });
  }

  const doNothing = () => {};
  const peerConnectionMethods = {
    peerConnectionInit: () => ++state.peerConnectionCount > 0,
    peerConnectionSetRemoteDescription: async (peerConnectionId: number, sdpInfo: object) => {
      state.isTrackEnabled.remote = true;
      // A sender that an offer has created has no encoding until the answer is applied.
      const endpoint = {
        peerConnectionId,
        rtpParameters: { ...describeParameters(), encodings: [] },
      };
      const transceiver = {
        peerConnectionId,
        direction: 'recvonly',
        sender: { ...endpoint, id: 'sender' },
        receiver: { ...endpoint, id: 'receiver', track: describeTrack('remote', peerConnectionId) },
      };
      return {
        sdpInfo,
        newTransceivers: [{ transceiverOrder: 0, transceiver }],
        transceiversInfo: [],
      };
    },
    peerConnectionCreateAnswer: async () => ({
      sdpInfo: { type: 'answer', sdp: SDP },
      transceiversInfo: [],
    }),
    peerConnectionSetLocalDescription: async (pcId: number, sdpInfo: object) => {
      emit('peerConnectionGotICECandidate', { pcId, sdp: sdpInfo, candidate: CANDIDATE });
      const parameters = describeParameters();
      const update = {
        transceiverId: 'sender',
        senderRtpParameters: parameters,
        receiverRtpParameters: parameters,
      };
      return { sdpInfo, transceiversInfo: [update] };
    },
    peerConnectionAddICECandidate: async (pcId: number) => {
      state.isConnected = true;
      updateRecording();
      emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
      return { type: 'offer', sdp: SDP };
    },
    peerConnectionClose: () => {
      state.isConnected = false;
      state.steps.push('close connection');
    },
    peerConnectionSetConfiguration: doNothing,
    transceiverSetDirection: async () => {},
    senderReplaceTrack: async () => void state.steps.push('attach microphone'),
    senderSetParameters: async (
      _pcId: number,
      _senderId: string,
      parameters: RTCRtpSendParametersInit,
    ) => {
      state.isEncodingActive = parameters.encodings.some((encoding) => encoding.active);
      updateRecording();
      return describeParameters();
    },
  };

  const trackMethods = {
    requestPermission: async () => true,
    getUserMedia: (
      _constraints: object,
      onSuccess: (streamId: string, tracks: TrackInfo[]) => void,
    ) => {
      state.isTrackEnabled.microphone = true;
      state.steps.push('open microphone');
      onSuccess('stream', [describeTrack('microphone', -1)]);
    },
    mediaStreamTrackSetEnabled: (_pcId: number, trackId: string, isEnabled: boolean) => {
      state.isTrackEnabled[trackId] = isEnabled;
    },
    mediaStreamTrackRelease: (trackId: string) => {
      state.isTrackEnabled[trackId] = null;
      state.steps.push(`release ${trackId}`);
    },
    mediaStreamRemoveTrack: doNothing,
    mediaStreamRelease: doNothing,
  };

  const cipherMethods = {
    frameCryptorFactoryCreateKeyProvider: (options: object) => {
      state.keyProviderOptions = options;
      return 'key-provider';
    },
    frameCryptorFactoryCreateFrameCryptor: (options: { type: Endpoint; participantId: string }) => {
      participantIds[options.type] = options.participantId;
      return options.type;
    },
    keyProviderSetKey: async (options: { participantId: string; key: string }) => {
      keysByParticipant.set(options.participantId, options.key);
      return { result: true };
    },
    frameCryptorSetEnabled: async ({
      frameCryptorId,
      enabled,
    }: {
      frameCryptorId: Endpoint;
      enabled: boolean;
    }) => {
      // Completes in a later task, so that a missing `await` changes the order of the steps.
      await new Promise((resolve) => setImmediate(resolve));
      state.frameKeys[frameCryptorId] = keysByParticipant.get(participantIds[frameCryptorId]);
      state.steps.push(`${enabled ? 'enable' : 'disable'} ${frameCryptorId} cipher`);
      return { result: enabled };
    },
    frameCryptorDispose: async (options: { frameCryptorId: Endpoint }) => {
      state.steps.push(`dispose ${options.frameCryptorId} cipher`);
    },
    keyProviderDispose: async () => {},
  };

  const audioEngineMethods = {
    audioDeviceModuleSetEngineAvailability: async (availability: AudioEngineAvailability) => {
      state.engineAvailability = availability;
    },
    audioDeviceModuleSetEngineCreatedActive: doNothing,
    audioDeviceModuleSetWillEnableEngineActive: doNothing,
    audioDeviceModuleSetWillStartEngineActive: doNothing,
    audioDeviceModuleSetDidStopEngineActive: doNothing,
    audioDeviceModuleSetDidDisableEngineActive: doNothing,
    audioDeviceModuleSetWillReleaseEngineActive: doNothing,
  };

  const nativeModule = {
    ...peerConnectionMethods,
    ...trackMethods,
    ...cipherMethods,
    ...audioEngineMethods,
    addListener: doNothing,
    removeListeners: doNothing,
  };
  return { state, emitDecryptionState, nativeModule };
}
