/** LiveKit's Node client, which holds the same C++ frame cipher as the phone's WebRTC library. */
import { once } from 'node:events';
import { FRAME_KEY_SALT } from '@call-link/core/crypto/frame-key.ts';
import {
  AudioFrame,
  AudioSource,
  AudioStream,
  LocalAudioTrack,
  Room,
  RoomEvent,
  TrackPublishOptions,
  TrackSource,
} from '@livekit/rtc-node';

const SAMPLE_RATE_HZ = 48_000;
/** 100 ms, which holds a whole number of periods of each test tone. */
const WINDOW_SAMPLE_COUNT = 4_800;
const FULL_SCALE = 32_767;
const TONE_GAIN = 0.5;
/** `KeyDerivationFunction.HKDF`, which the package does not export. */
const HKDF = 1;

/**
 * As in apps/phone/native/calls/frame-cipher.ts, but for one difference: both directions share a
 * key, because this client's `setKey` takes none. The AES key is derived in the same way.
 */
function getKeyProviderOptions(frameKey: Uint8Array) {
  return {
    sharedKey: frameKey,
    keyDerivationFunction: HKDF,
    ratchetSalt: FRAME_KEY_SALT,
    ratchetWindowSize: 0,
    failureTolerance: 10,
  };
}

function getPhase(frequencyHz: number, sampleIndex: number) {
  return (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
}

/** Returns the amplitude of `frequencyHz` in `samples`, as a fraction of full scale. */
function measureToneAmplitude(samples: number[], frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    real += sample * Math.cos(getPhase(frequencyHz, index));
    imaginary += sample * Math.sin(getPhase(frequencyHz, index));
  });
  return (2 * Math.hypot(real, imaginary)) / WINDOW_SAMPLE_COUNT / FULL_SCALE;
}

/** Joins the room at `url`, publishes a tone, and decodes the other participant's audio. */
export async function connectNativePeer(options: {
  url: string;
  frameKey: Uint8Array;
  toneHz: number;
}) {
  const { url, frameKey, toneHz } = options;
  const room = new Room();
  const source = new AudioSource(SAMPLE_RATE_HZ, 1);
  const decodedSamples: number[] = [];
  let isClosed = false;

  async function sendTone() {
    const samples = Int16Array.from(
      { length: WINDOW_SAMPLE_COUNT },
      (_, index) => TONE_GAIN * FULL_SCALE * Math.sin(getPhase(toneHz, index)),
    );
    while (!isClosed) {
      await source.captureFrame(new AudioFrame(samples, SAMPLE_RATE_HZ, 1, samples.length));
    }
  }

  const subscription = once(room, RoomEvent.TrackSubscribed);
  await room.connect(url, 'unused-token', {
    autoSubscribe: true,
    dynacast: false,
    encryption: { keyProviderOptions: getKeyProviderOptions(frameKey) },
  });
  const [remoteTrack] = await subscription;
  void new AudioStream(remoteTrack, SAMPLE_RATE_HZ, 1).pipeTo(
    new WritableStream({ write: (frame) => void decodedSamples.push(...frame.data) }),
  );
  await room.localParticipant.publishTrack(
    LocalAudioTrack.createAudioTrack('microphone', source),
    new TrackPublishOptions({ source: TrackSource.SOURCE_MICROPHONE, red: false }),
  );
  const sending = sendTone();

  return {
    toneHz,
    /** In the latest 100 ms of decoded audio, as a fraction of full scale. */
    getToneAmplitude: (frequencyHz: number) =>
      measureToneAmplitude(decodedSamples.slice(-WINDOW_SAMPLE_COUNT), frequencyHz),
    /** In all decoded audio, as a fraction of full scale. */
    getPeakAmplitude: () =>
      decodedSamples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / FULL_SCALE,
    close: async () => {
      isClosed = true;
      await sending;
      await room.disconnect();
    },
  };
}
