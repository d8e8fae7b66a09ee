/** The owner's fixed replies to missed and declined calls, while the caller's page is open. */
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { ReplyWindow } from '@call-link/core/protocol/api.ts';
import { FOLLOW_UP_WINDOW_MS, type Reply } from '@call-link/core/protocol/follow-up.ts';
import { createStore } from 'zustand/vanilla';
import { hasErrorId } from '../api/api-error.ts';
import type { DeviceApi } from '../api/device-api.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import type { CallRecord } from '../history/call-record.ts';
import type { HistoryParts } from '../history/history-pager.ts';
import { listRecordsEndedAfter, readRecord } from '../history/record-repository.ts';
import type { PermissionService } from '../onboarding/permission-service.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import { coalesceRuns } from '../state/serial-queue.ts';
import { getReplyDeadline, selectRepliableCalls } from './recent-calls.ts';

const POLL_INTERVAL_MS = 2_000;
/** How long after a call's end the caller's page may take to report that it is still open. */
const FIRST_PAGE_POLL_TIMEOUT_MS = 5_000;

export interface RepliesState {
  /** The unanswered calls of the last five minutes, newest first, one for each caller. */
  recentCalls: readonly CallRecord[];
  /** A watched call is absent while its window is unknown, and once it is over. */
  windowsByCallId: ReadonlyMap<string, ReplyWindow>;
}

export interface ReplyService {
  store: ReadonlyStore<RepliesState>;
  /** Polls the call's reply window while the app is in the foreground, until it is unsubscribed. */
  watchWindow: (callId: string) => Unsubscribe;
  sendReply: (callId: string, reply: Reply) => Promise<void>;
}

interface ReplyServiceParts extends HistoryParts {
  api: DeviceApi;
  clock: ServerClock;
  lifecycle: AppLifecycle;
  permissions: PermissionService;
  syncNow: () => Promise<void>;
}

interface Poller {
  watcherCount: number;
  timer?: ReturnType<typeof setTimeout>;
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createReplyService(parts: ReplyServiceParts): ReplyService {
  const { api, clock, database, lifecycle, permissions, recordStore, reportError, syncNow } = parts;
  const store = createStore<RepliesState>(() => ({ recentCalls: [], windowsByCallId: new Map() }));
  const pollersByCallId = new Map<string, Poller>();
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let sentReplyCount = 0;

  const loadRecentCalls = coalesceRuns(async () => {
    const nowMs = clock.getServerTime();
    const records = await listRecordsEndedAfter(database, nowMs - FOLLOW_UP_WINDOW_MS);
    const recentCalls = selectRepliableCalls(records, nowMs);
    if (!isSameJson(recentCalls, store.getState().recentCalls)) store.setState({ recentCalls });

    clearTimeout(deadlineTimer);
    const oldestCall = recentCalls.at(-1);
    if (!oldestCall) return;
    // The cap keeps the delay within `setTimeout`'s range when the phone's clock is set far back.
    const delayMs = Math.min(getReplyDeadline(oldestCall) - nowMs, FOLLOW_UP_WINDOW_MS);
    deadlineTimer = setTimeout(refreshRecentCalls, delayMs);
  });

  function refreshRecentCalls(): void {
    loadRecentCalls().catch((error) => reportError('recent-calls-read-failed', error));
  }

  function setWindow(callId: string, replyWindow: ReplyWindow | undefined): void {
    const windowsByCallId = new Map(store.getState().windowsByCallId);
    if (isSameJson(replyWindow, windowsByCallId.get(callId))) return;
    if (replyWindow) windowsByCallId.set(callId, replyWindow);
    else windowsByCallId.delete(callId);
    store.setState({ windowsByCallId });
  }

  /** The phone can ask before the page's first poll, and the server then reports a closed page. */
  function isPageStateKnown(callId: string, { isPageOpen, expiresAt }: ReplyWindow): boolean {
    if (isPageOpen || store.getState().windowsByCallId.has(callId)) return true;
    const endedAt = expiresAt - FOLLOW_UP_WINDOW_MS;
    return clock.getServerTime() - endedAt >= FIRST_PAGE_POLL_TIMEOUT_MS;
  }

  async function fetchWindow(callId: string): Promise<ReplyWindow | undefined> {
    try {
      const record = await readRecord(database, callId);
      if (!record || getReplyDeadline(record) <= clock.getServerTime()) return undefined;
      const replyWindow = await api.sendRequest('replies/get', { callId });
      // A note is announced by a notice, which the system drops unless notifications are allowed.
      const receivesNotices = permissions.store.getState().notifications === 'granted';
      if (replyWindow.isPageOpen && !record.note && !receivesNotices) void syncNow();
      return isPageStateKnown(callId, replyWindow) ? replyWindow : undefined;
    } catch (error) {
      if (!hasErrorId(error, 'call-not-found', 'follow-up-closed')) {
        reportError('reply-window-read-failed', error);
      }
      return undefined;
    }
  }

  async function pollWindow(callId: string, poller: Poller): Promise<void> {
    if (lifecycle.isForeground()) {
      const initialReplyCount = sentReplyCount;
      const replyWindow = await fetchWindow(callId);
      // A reply that was sent meanwhile has stored a newer window.
      const isCurrent = sentReplyCount === initialReplyCount;
      if (isCurrent && poller.watcherCount > 0) setWindow(callId, replyWindow);
    }
    if (poller.watcherCount > 0) {
      poller.timer = setTimeout(() => void pollWindow(callId, poller), POLL_INTERVAL_MS);
    }
  }

  function watchWindow(callId: string): Unsubscribe {
    const poller = pollersByCallId.get(callId) ?? { watcherCount: 0 };
    pollersByCallId.set(callId, poller);
    poller.watcherCount += 1;
    if (poller.watcherCount === 1) void pollWindow(callId, poller);

    return () => {
      poller.watcherCount -= 1;
      if (poller.watcherCount > 0) return;
      clearTimeout(poller.timer);
      pollersByCallId.delete(callId);
      setWindow(callId, undefined);
    };
  }

  refreshRecentCalls();
  recordStore.addChangeListener(refreshRecentCalls);
  clock.store.subscribe(refreshRecentCalls);
  lifecycle.addListener(refreshRecentCalls);

  return {
    store,
    watchWindow,
    sendReply: async (callId, reply) => {
      const replyWindow = await api.sendRequest('replies/send', { callId, reply });
      sentReplyCount += 1;
      if (pollersByCallId.has(callId)) setWindow(callId, replyWindow);
    },
  };
}
