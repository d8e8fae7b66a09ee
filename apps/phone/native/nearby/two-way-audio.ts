/** Raw 16 kHz audio with the system's echo cancellation, through expo-two-way-audio. */
import * as TwoWayAudio from '@speechmatics/expo-two-way-audio';
import { Platform, type EventSubscription } from 'react-native';
import type { AudioSession, NearbyAudio } from '../../nearby/platform.ts';

async function startRecording(): Promise<void> {
  try {
    if (!(await TwoWayAudio.initialize())) throw new Error('initialize() returned false');
    if (!TwoWayAudio.toggleRecording(true)) throw new Error('toggleRecording(true) returned false');
  } catch (error) {
    TwoWayAudio.tearDown();
    throw error;
  }
}

async function openAudio(onCapture: (samples: Int16Array) => void): Promise<AudioSession> {
  await startRecording();
  const subscriptions = [
    // The copy aligns the bytes for 16-bit access.
    TwoWayAudio.addExpoTwoWayAudioEventListener('onMicrophoneData', ({ data }) =>
      onCapture(new Int16Array(data.slice().buffer)),
    ),
    // On iOS, `blocked` ends an interruption, such as a refused call, with the engine stopped.
    // On Android the engine keeps running, and `restart` would stop the microphone.
    TwoWayAudio.addExpoTwoWayAudioEventListener('onAudioInterruption', ({ data }) => {
      if (data === 'blocked' && Platform.OS === 'ios') TwoWayAudio.restart();
    }),
  ] as EventSubscription[];

  return {
    play: (samples) => {
      TwoWayAudio.playPCMData(new Uint8Array(samples.slice().buffer));
    },
    close: () => {
      for (const subscription of subscriptions) subscription.remove();
      TwoWayAudio.tearDown();
    },
  };
}

export function createTwoWayAudio(): NearbyAudio {
  return { open: openAudio };
}
