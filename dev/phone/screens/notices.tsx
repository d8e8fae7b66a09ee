/** Delivered notices: a list on the Lock Screen, and a banner on an unlocked phone. */
import type { Notice } from '@call-link/core/protocol/push.ts';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { bannerStore, noticeStore, openNotice } from '../stand-ins/notifications.ts';
import { switches } from '../system/switches.ts';
import { AppIcon } from './app-icon.tsx';

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  return (
    <article className="card" aria-label="Notification">
      <button className="card-row" onClick={() => openNotice(notice, 'opened')}>
        <AppIcon size={38} />
        <span className="card-text">
          <strong>{notice.title}</strong>
          <span>{notice.body}</span>
        </span>
        {notice.isSilent && (
          <span className="silent-mark">
            <BellOff size={13} aria-hidden />
            Silent
          </span>
        )}
      </button>
      {notice.data.type === 'reminder' && (
        <button className="card-footer" onClick={() => openNotice(notice, 'extend')}>
          Extend 30 days
        </button>
      )}
    </article>
  );
}

export function NoticeList(): ReactNode {
  const { notices } = useStore(noticeStore);
  return notices.map((notice) => <NoticeCard key={notice.collapseId} notice={notice} />);
}

export function NoticeBanner(): ReactNode {
  const { isLocked } = useStore(switches);
  const banner = useStore(bannerStore);
  const notice = useStore(noticeStore).notices.find(
    ({ collapseId }) => collapseId === banner.collapseId,
  );
  if (isLocked || !notice) return null;

  return (
    <div className="notice-banner">
      <NoticeCard notice={notice} />
    </div>
  );
}
