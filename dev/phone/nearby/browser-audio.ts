/** The dev phone's stand-in for the phone's raw audio, on Web Audio. */
import {
  SAMPLE_RATE_HZ,
  type AudioSession,
  type NearbyAudio,
} from '@call-link/phone/nearby/platform.ts';

const INT16_MAX = 0x7fff;
/** Playback restarts this far ahead after an underrun, to absorb the main thread's jitter. */
const PLAYBACK_LEAD_SEC = 0.04;

// Metro cannot emit a worklet as a separate file.
const CAPTURE_WORKLET = `
  registerProcessor('capture', class extends AudioWorkletProcessor {
    process([[samples = new Float32Array(128)]]) {
      this.port.postMessage(samples);
      return true;
    }
  });`;

async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const url = URL.createObjectURL(new Blob([CAPTURE_WORKLET], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(url);
  URL.revokeObjectURL(url);
  return new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
}

export function createBrowserAudio(openMicrophone: () => Promise<MediaStream>): NearbyAudio {
  async function open(onCapture: (samples: Int16Array) => void): Promise<AudioSession> {
    const microphone = await openMicrophone();
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    const captureNode = await createCaptureNode(context);
    captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onCapture(Int16Array.from(data, (sample) => Math.max(-1, Math.min(1, sample)) * INT16_MAX));
    const microphoneNode = context.createMediaStreamSource(microphone);
    microphoneNode.connect(captureNode);

    const speakerNode = context.createMediaStreamDestination();
    const speaker = new Audio();
    speaker.srcObject = speakerNode.stream;
    // A talk always follows a tap, so this rejects only when `close` interrupts it.
    speaker.play().catch(() => {});
    let playbackEndsAtSec = 0;

    return {
      play: (samples) => {
        const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
        buffer.getChannelData(0).set(Float32Array.from(samples, (sample) => sample / INT16_MAX));
        if (playbackEndsAtSec <= context.currentTime) {
          playbackEndsAtSec = context.currentTime + PLAYBACK_LEAD_SEC;
        }
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(speakerNode);
        source.start(playbackEndsAtSec);
        playbackEndsAtSec += buffer.duration;
      },
      close: () => {
        captureNode.port.close();
        microphoneNode.disconnect();
        for (const track of microphone.getTracks()) track.stop();
        speaker.srcObject = null;
        void context.close();
      },
    };
  }

  return { open };
}
