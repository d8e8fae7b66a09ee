/** Turns an Android screen off at the ear, so that a cheek presses nothing. CallKit does this on iOS. */
import {
  addAudioRouteChangedListener,
  addAudioSessionActivatedListener,
  addAudioSessionDeactivatedListener,
  getAudioSession,
} from 'expo-callkit-telecom';
import { SystemFeatures } from '../modules/system-features/system-features.ts';

function updateProximitySensor(): void {
  const { isActive, currentRoute } = getAudioSession();
  const isOnEarpiece = currentRoute.outputs[0]?.portType === 'builtInReceiver';
  SystemFeatures.setProximitySensorEnabled(isActive && isOnEarpiece);
}

export function connectProximitySensor(): void {
  addAudioSessionActivatedListener(updateProximitySensor);
  addAudioSessionDeactivatedListener(updateProximitySensor);
  addAudioRouteChangedListener(updateProximitySensor);
}
