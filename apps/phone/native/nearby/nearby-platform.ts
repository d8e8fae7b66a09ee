/** The phone's real radios and audio. Nothing here touches a device until the screen opens. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { NearbyPlatform } from '../../nearby/platform.ts';
import { createBluetoothRadio } from './bluetooth-radio.ts';
import { ignoreRejection } from './ignore-rejection.ts';
import { createTwoWayAudio } from './two-way-audio.ts';
import { createWifiRadio } from './wifi-radio.ts';

const KEEP_AWAKE_TAG = 'nearby-talk';

export function createNativeNearbyPlatform(): NearbyPlatform {
  return {
    radios: [createWifiRadio(), createBluetoothRadio()],
    audio: createTwoWayAudio(),
    setKeepAwake: (shouldKeepAwake) => {
      if (shouldKeepAwake) ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
      else ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
    },
  };
}
