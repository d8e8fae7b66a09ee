/** One request for the microphone. The browser may leave it pending for ever. */
export interface MicrophoneRequest {
  track: Promise<MediaStreamTrack>;
  /** Stops the track, now or whenever the browser grants it. */
  release(): void;
}

async function openMicrophoneTrack(): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const [track] = stream.getAudioTracks();
  if (!track) throw new DOMException('The stream has no audio track', 'NotFoundError');
  return track;
}

export function requestMicrophone(): MicrophoneRequest {
  const track = openMicrophoneTrack();
  const trackOrNull = track.catch(() => null);
  return { track, release: () => void trackOrNull.then((grantedTrack) => grantedTrack?.stop()) };
}
