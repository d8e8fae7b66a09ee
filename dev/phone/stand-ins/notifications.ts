/** Stands in for the notification center, which displays notices whether or not the app runs. */
import type { Notice } from '@call-link/core/protocol/push.ts';
import type { NotificationEvent, Notifications } from '@call-link/phone/notices/notifications.ts';
import { createStore } from 'zustand/vanilla';
import { createPersistentStore } from '../system/persistent-store.ts';
import { openApp, switches } from '../system/switches.ts';
import { getPermissionStatus } from './permissions.ts';

const BANNER_DURATION_MS = 4_000;

/** The delivered notices, newest first. */
export const noticeStore = createPersistentStore<{ notices: Notice[] }>('notices', { notices: [] });
/** Names the notice that an unlocked phone shows as a banner. */
export const bannerStore = createStore<{ collapseId: string | null }>(() => ({ collapseId: null }));

const listeners = new Set<(event: NotificationEvent) => void>();
/** The tap that started the app, until the app listens. */
let launchEvent: NotificationEvent | null = null;
let bannerTimer: ReturnType<typeof setTimeout> | undefined;

function emitEvent(event: NotificationEvent): void {
  for (const listener of listeners) listener(event);
}

function removeNotices(shouldRemove: (notice: Notice) => boolean): void {
  noticeStore.setState(({ notices }) => ({
    notices: notices.filter((notice) => !shouldRemove(notice)),
  }));
}

function showBanner(collapseId: string): void {
  bannerStore.setState({ collapseId });
  clearTimeout(bannerTimer);
  bannerTimer = setTimeout(() => bannerStore.setState({ collapseId: null }), BANNER_DURATION_MS);
}

export function deliverNotice(notice: Notice): void {
  if (getPermissionStatus('notifications') !== 'granted') return;
  const { isFocusOn, isLocked } = switches.getState();
  const isSilent = notice.isSilent || isFocusOn;
  removeNotices(({ collapseId }) => collapseId === notice.collapseId);
  noticeStore.setState(({ notices }) => ({ notices: [{ ...notice, isSilent }, ...notices] }));

  // Only an app in the foreground is told of a notice.
  if (isLocked) return;
  if (!isSilent) showBanner(notice.collapseId);
  emitEvent({ action: 'received', data: notice.data });
}

export function openNotice(notice: Notice, action: 'opened' | 'extend'): void {
  removeNotices(({ collapseId }) => collapseId === notice.collapseId);
  openApp();
  const event = { action, data: notice.data };
  if (listeners.size > 0) emitEvent(event);
  else launchEvent = event;
}

export const notifications: Notifications = {
  addListener: (listener) => {
    listeners.add(listener);
    if (launchEvent) listener(launchEvent);
    launchEvent = null;
    return () => listeners.delete(listener);
  },
  dismissForLink: (linkId) => Promise.resolve(removeNotices(({ data }) => data.linkId === linkId)),
  dismissAll: () => Promise.resolve(removeNotices(() => true)),
};
