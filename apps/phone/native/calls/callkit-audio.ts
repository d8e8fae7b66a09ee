/**
 * On iOS, CallKit owns the audio session, and activates it only once an Accept is fulfilled.
 * WebRTC connects while the phone rings, so its audio engine is kept unavailable until then.
 */
import {
  AudioDeviceModule,
  audioDeviceModuleEvents,
  AudioEngineAvailability,
} from '@livekit/react-native-webrtc';
import {
  addAudioSessionActivatedListener,
  addAudioSessionDeactivatedListener,
  addCallSessionRemovedListener,
  getAudioSession,
  restoreAudioSession,
} from 'expo-callkit-telecom';

/** Reads the current state, because events that were queued at start can arrive in any order. */
function updateEngineAvailability(): void {
  void AudioDeviceModule.setEngineAvailability(
    getAudioSession().isActive ? AudioEngineAvailability.default : AudioEngineAvailability.none,
  );
}

export function connectCallKitAudio(): void {
  // Until this has run, the native engine blocks on a reply from JavaScript at each state change.
  audioDeviceModuleEvents.setupListeners();
  updateEngineAvailability();
  addAudioSessionActivatedListener(updateEngineAvailability);
  addAudioSessionDeactivatedListener(updateEngineAvailability);

  // The library restores the session on deactivation, which an unanswered call never reaches.
  addCallSessionRemovedListener(() => {
    if (!getAudioSession().isActive) restoreAudioSession();
  });
}
