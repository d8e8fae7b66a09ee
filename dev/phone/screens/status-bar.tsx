import BatteryFull from 'lucide-react-native/icons/battery-full';
import Moon from 'lucide-react-native/icons/moon';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { switches } from '../system/switches.ts';
import { formatClockTime } from './clock-time.ts';
import { useNow } from './use-now.ts';

/** What the system draws in the safe-area insets: the status bar, the camera and the home bar. */
export function StatusBar(): ReactNode {
  const { isAndroid, isFocusOn, isOffline } = useStore(switches);
  const now = useNow();

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>
          {formatClockTime(now)}
          {isFocusOn && <Moon size={14} fill="currentColor" />}
        </span>
        <span>
          {isOffline ? (
            <Plane size={17} fill="currentColor" />
          ) : (
            <Wifi size={18} strokeWidth={2.6} />
          )}
          <BatteryFull size={25} />
        </span>
      </div>
      <div className="home-bar" />
      <div className={isAndroid ? 'camera-cutout' : 'dynamic-island'} />
    </div>
  );
}
