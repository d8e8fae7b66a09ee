/** The dev phone's stand-ins for Nearby Talk. */
import type { NearbyPlatform } from '@call-link/phone/nearby/platform.ts';
import { createBrowserAudio } from './browser-audio.ts';
import { createHubRadio, type HubRadioOptions } from './hub-radio.ts';

interface DevNearbyOptions extends HubRadioOptions {
  openMicrophone: () => Promise<MediaStream>;
}

export function createDevNearbyPlatform(options: DevNearbyOptions): NearbyPlatform {
  return {
    radios: [createHubRadio(options)],
    audio: createBrowserAudio(options.openMicrophone),
    // The dev phone never locks by itself.
    setKeepAwake: () => {},
  };
}
