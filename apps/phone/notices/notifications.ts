import type { Unsubscribe } from '@call-link/core/call/transport.ts';

export interface NotificationEvent {
  /** `extend` is the "Extend 30 days" action of a reminder. Like `opened`, it opens the app. */
  action: 'received' | 'opened' | 'extend';
  /** The unvalidated `NoticeData`. */
  data: unknown;
}

/** The system's notification centre. It displays the server's notices without the app. */
export interface Notifications {
  /** The first listener also receives the tap that started the app, once. */
  addListener(listener: (event: NotificationEvent) => void): Unsubscribe;
  /** Removes the delivered notices of one link, which hold its name. */
  dismissForLink(linkId: string): Promise<void>;
  dismissAll(): Promise<void>;
}
