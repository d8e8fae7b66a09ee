import { detectFrameTransformApi } from '../media/frame-transform-api.ts';

export type BrowserSupport = 'supported' | 'cannot-encrypt' | 'no-microphone-api';

export function detectBrowserSupport(): BrowserSupport {
  // In-app browsers may omit `mediaDevices`, although the DOM types declare it as always present.
  if (!navigator.mediaDevices?.getUserMedia) return 'no-microphone-api';
  return detectFrameTransformApi() ? 'supported' : 'cannot-encrypt';
}
