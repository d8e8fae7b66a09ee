/** Owns a call's frame cipher, microphone and playback, and keeps them in a safe order. */
import type { DirectionalKeys } from '../../crypto/key-exchange.ts';
import type {
  AudioTransceiver,
  Closeable,
  Microphone,
  Playback,
  WebRtcPlatform,
} from './platform.ts';
import { startVoiceMonitor } from './voice-monitor.ts';

/** How long no frame may decrypt, after one that did not, before the call fails. */
const DECRYPTION_TIMEOUT_MS = 3_000;

export interface CallAudio extends Closeable {
  /** Enables the frame cipher. `publish` and `subscribe` wait for it. */
  prepare(transceiver: AudioTransceiver, frameKeys: DirectionalKeys): Promise<void>;
  publish(): void;
  subscribe(): void;
  setMuted(isMuted: boolean): void;
}

export interface CallAudioHandlers {
  onFailure: (reason: 'microphone-failed' | 'decryption-failed') => void;
  /** Repeats from `subscribe` on, for as long as the other side's audio arrives. */
  onVoiceReceived: () => void;
}

interface EncryptedMedia {
  transceiver: AudioTransceiver;
  playback: Playback;
}

export function createCallAudio(
  platform: WebRtcPlatform,
  { onFailure, onVoiceReceived }: CallAudioHandlers,
): CallAudio {
  const resources: Closeable[] = [];
  let isClosed = false;
  let isMuted = false;
  let microphone: Microphone<AudioTransceiver> | null = null;
  let decryptionTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveEncryptedMedia: (media: EncryptedMedia) => void;
  const encryptedMedia = new Promise<EncryptedMedia>((resolve) => {
    resolveEncryptedMedia = resolve;
  });

  /** Returns false, and closes `resource`, if the call ended while it was being opened. */
  function retainResource(resource: Closeable): boolean {
    if (isClosed) resource.close();
    else resources.push(resource);
    return !isClosed;
  }

  function handleDecryptionChange(isDecrypting: boolean): void {
    clearTimeout(decryptionTimer);
    if (isDecrypting || isClosed) return;
    decryptionTimer = setTimeout(() => onFailure('decryption-failed'), DECRYPTION_TIMEOUT_MS);
  }

  async function attachMicrophone(): Promise<void> {
    const { transceiver } = await encryptedMedia;
    if (isClosed) return;
    const openedMicrophone = await platform.openMicrophone();
    if (!retainResource(openedMicrophone)) return;
    microphone = openedMicrophone;
    microphone.setMuted(isMuted);
    await microphone.attach(transceiver);
  }

  return {
    prepare: async (transceiver, frameKeys) => {
      const playback = platform.createPlayback(transceiver);
      retainResource(playback);
      retainResource(
        await platform.enableFrameCipher(transceiver, frameKeys, handleDecryptionChange),
      );
      resolveEncryptedMedia({ transceiver, playback });
    },
    publish: () => {
      attachMicrophone().catch(() => onFailure('microphone-failed'));
    },
    subscribe: () => {
      void encryptedMedia.then(({ transceiver, playback }) => {
        if (isClosed) return;
        playback.start();
        retainResource(startVoiceMonitor(transceiver, onVoiceReceived));
      });
    },
    setMuted: (value) => {
      isMuted = value;
      microphone?.setMuted(value);
    },
    close: () => {
      isClosed = true;
      microphone = null;
      clearTimeout(decryptionTimer);
      // In reverse, so that the microphone stops before the cipher does.
      for (const resource of resources.splice(0).reverse()) resource.close();
    },
  };
}
