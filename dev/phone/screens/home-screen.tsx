import type { ReactNode } from 'react';
import { openApp } from '../system/switches.ts';
import { AppIcon } from './app-icon.tsx';

/** What an unlocked phone shows while the app is killed. */
export function HomeScreen(): ReactNode {
  return (
    <section className="system-screen" aria-label="Home Screen">
      <button className="app-launcher" onClick={openApp}>
        <AppIcon size={64} />
        Call Link
      </button>
      <p className="screen-footer">
        The app is not running. A ring or a tap on its icon starts it.
      </p>
    </section>
  );
}
