import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from './banner.tsx';
import { useServices } from './services-context.ts';

export function useIsOffline(): boolean {
  const { connectivity } = useServices();
  return useStore(connectivity.store, (state) => !state.isOnline);
}

/** Explains why the actions that need the server are disabled. Renders nothing while online. */
export function OfflineBanner(): ReactNode {
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon={WifiOff}
      tone="warning"
      title="You’re offline"
      message="Calls can’t arrive. Connect to the internet to create or change links."
    />
  );
}
