/** The page: the phone's display, and the switches beside it. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { callStore, type DisplayedCall } from '../stand-ins/system-calls.ts';
import { appProcess } from '../system/app-process.ts';
import { switches, type Switches } from '../system/switches.ts';
import { AppWindow } from './app-window.tsx';
import { InCallScreen, IncomingCallScreen } from './call-screens.tsx';
import { ControlPanel } from './control-panel.tsx';
import { HomeScreen } from './home-screen.tsx';
import { LockScreen } from './lock-screen.tsx';
import { NoticeBanner } from './notices.tsx';
import { ShareSheet } from './share-sheet.tsx';
import { StatusBar } from './status-bar.tsx';
import './device.css';
import './system-screens.css';

/** Returns the system's screen that covers the app, or null if the app is visible. */
function renderSystemScreen(
  call: DisplayedCall | null,
  { isLocked, isAppKilled }: Switches,
): ReactNode {
  if (call && !call.isAnswered) return <IncomingCallScreen call={call} />;
  if (isLocked) return call ? <InCallScreen call={call} /> : <LockScreen />;
  return isAppKilled ? <HomeScreen /> : null;
}

export function DevPhone(): ReactNode {
  const app = useStore(appProcess);
  const systemScreen = renderSystemScreen(useStore(callStore).call, useStore(switches));

  return (
    <>
      <main className="display">
        {app.status === 'running' && (
          <AppWindow isCovered={systemScreen !== null}>
            <app.App />
          </AppWindow>
        )}
        {systemScreen ?? <ShareSheet />}
        <NoticeBanner />
        <StatusBar />
      </main>
      <ControlPanel />
    </>
  );
}

export function DuplicateTabNotice(): ReactNode {
  return (
    <main className="display">
      <p className="duplicate-tab-notice">
        This phone is open in another tab. Close that tab, or add <code>?phone=NAME</code> to the
        address for a second phone.
      </p>
    </main>
  );
}
