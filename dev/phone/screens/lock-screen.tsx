import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { switches } from '../system/switches.ts';
import { LiveActivityList } from './live-activity-list.tsx';
import { NoticeList } from './notices.tsx';
import { formatClockTime } from './clock-time.ts';
import { useNow } from './use-now.ts';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});

export function LockScreen(): ReactNode {
  const now = useNow();

  return (
    <section className="system-screen" aria-label="Lock Screen">
      <div className="screen-heading">
        <p className="lock-date">{DATE_FORMAT.format(now)}</p>
        <p className="lock-time">{formatClockTime(now)}</p>
      </div>
      <div className="card-stack">
        <LiveActivityList />
        <NoticeList />
      </div>
      <button className="unlock-button" onClick={() => switches.setState({ isLocked: false })}>
        <Lock size={16} aria-hidden />
        Unlock
      </button>
    </section>
  );
}
