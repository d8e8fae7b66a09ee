/** iOS suspends a background app soon after its call ends, with the hang-up possibly still unsent. */
import { addCallSessionRemovedListener } from 'expo-callkit-telecom';
import { SystemFeatures } from '../modules/system-features/system-features.ts';
import { CLEANUP_DURATION_MS } from './call-task.ts';

function delaySuspension(): void {
  void SystemFeatures.delaySuspension(CLEANUP_DURATION_MS);
}

export function reserveCallCleanupTime(): void {
  // The ring that launched the app may have been declined before JavaScript started.
  delaySuspension();
  addCallSessionRemovedListener(delaySuspension);
}
