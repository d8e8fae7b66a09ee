/** The browser's microphone and WebRTC, as the caller page uses them. */
import { createBrowserWebRtc } from '@call-link/caller/media/browser-webrtc.ts';
import { switches } from '../system/switches.ts';

export async function openMicrophone(): Promise<MediaStream> {
  if (switches.getState().isMicrophoneDenied)
    throw new Error('The microphone permission is denied');
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

async function getMicrophoneTrack(): Promise<MediaStreamTrack> {
  const [track] = (await openMicrophone()).getAudioTracks();
  if (!track) throw new Error('getUserMedia returned no audio track');
  return track;
}

export const webRtc = createBrowserWebRtc({
  createFrameWorker: () => new Worker(new URL('./frame-worker.ts', window.location.href)),
  getMicrophoneTrack,
  onPlaybackBlocked: (resume) => document.addEventListener('click', resume, { once: true }),
});
