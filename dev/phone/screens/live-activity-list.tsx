import { formatTimer } from '@call-link/core/call/format-timer.ts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { activityStore } from '../stand-ins/live-activities.ts';
import { switches } from '../system/switches.ts';
import { AppIcon } from './app-icon.tsx';
import { useNow } from './use-now.ts';

/** As on a phone, the system runs each countdown and shows "Expired" without the app. */
export function LiveActivityList(): ReactNode {
  const { activities } = useStore(activityStore);
  const isDenied = useStore(switches, (state) =>
    state.isAndroid ? state.isNotificationsDenied : state.isLiveActivitiesDenied,
  );
  const now = useNow();
  if (isDenied) return null;

  return activities.map(({ id, content: { linkName, expiresAt, safetyCode } }) => (
    <article key={id} className="card live-activity" aria-label="Live Activity">
      <div className="card-row">
        <AppIcon size={38} />
        <span className="card-text">
          <strong>{linkName}</strong>
          <span>Call link</span>
        </span>
        <span className="live-activity-timer" role="timer">
          {now < expiresAt ? formatTimer(expiresAt - now) : 'Expired'}
        </span>
      </div>
      {safetyCode && (
        <p className="card-footer">
          Safety code <span className="live-activity-code">{safetyCode}</span>
        </p>
      )}
    </article>
  ));
}
