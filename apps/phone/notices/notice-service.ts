/** Acts on the notices that the system displays: syncs, opens their link, and extends it. */
import { noticeDataSchema } from '@call-link/core/protocol/push-schemas.ts';
import { createStore } from 'zustand/vanilla';
import type { LinkService } from '../links/link-service.ts';
import type { LinkRemoval, LinkStore } from '../links/link-store.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import { parseServerData } from '../state/validation.ts';
import type { NotificationEvent, Notifications } from './notifications.ts';

export type ExtensionResult = { status: 'extended' } | { status: 'failed'; error: unknown };

/** Both values wait for a screen, because a tap on a notice can start the app before there is one. */
export interface NoticesState {
  linkIdToOpen: string | null;
  /** The result of a reminder's "Extend 30 days" action. */
  extensionResult: ExtensionResult | null;
}

export interface NoticeService {
  store: ReadonlyStore<NoticesState>;
  clearLinkToOpen: () => void;
  clearExtensionResult: () => void;
}

interface NoticeServiceParts {
  notifications: Notifications;
  links: LinkService;
  linkStore: LinkStore;
  syncNow: () => Promise<void>;
  reportError: ReportError;
}

export function createNoticeService(parts: NoticeServiceParts): NoticeService {
  const { notifications, links, linkStore, syncNow, reportError } = parts;
  const store = createStore<NoticesState>(() => ({ linkIdToOpen: null, extensionResult: null }));

  function dismissNotices(removal: LinkRemoval): void {
    const dismissal =
      removal.type === 'all'
        ? notifications.dismissAll()
        : notifications.dismissForLink(removal.linkId);
    dismissal.catch((error) => reportError('notice-dismissal-failed', error));
  }

  function handleNotification({ action, data }: NotificationEvent): void {
    const notice = parseServerData(noticeDataSchema, data);
    if (!notice) return;
    const { linkId } = notice;

    if (!linkStore.getLink(linkId)) {
      dismissNotices({ type: 'one', linkId });
    } else if (action === 'opened') {
      store.setState({ linkIdToOpen: linkId });
    } else if (action === 'extend') {
      store.setState({ linkIdToOpen: linkId });
      links.extendLink(linkId).then(
        () => store.setState({ extensionResult: { status: 'extended' } }),
        (error: unknown) => store.setState({ extensionResult: { status: 'failed', error } }),
      );
    }
    void syncNow();
  }

  notifications.addListener(handleNotification);
  linkStore.addRemovalListener(dismissNotices);

  return {
    store,
    clearLinkToOpen: () => store.setState({ linkIdToOpen: null }),
    clearExtensionResult: () => store.setState({ extensionResult: null }),
  };
}
