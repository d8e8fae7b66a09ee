/** Fetches the calls that the phone missed, and reconciles its links with the server's. */
import type { RecordAcknowledgement, SyncResponse } from '@call-link/core/protocol/api.ts';
import type { NetworkMonitor } from '../api/network.ts';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import type { DeviceStore } from '../device/device-store.ts';
import type { PushTokenSource } from '../device/push-tokens.ts';
import type { RecordStore } from '../history/record-store.ts';
import type { LinkDeletion } from '../links/link-deletion.ts';
import { restoreLink, type LinkRestorationParts } from '../links/link-registration.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import { createBackoffTimer } from '../state/backoff-timer.ts';
import { coalesceRuns, type SerialQueue } from '../state/serial-queue.ts';

/** A renewal fires a token change, which syncs. This bounds that cycle if the new token is stale too. */
const MIN_TOKEN_RENEWAL_INTERVAL_MS = 60_000;

export interface SyncService {
  /** Never rejects: a failed sync is retried with backoff. */
  syncNow: () => Promise<void>;
}

interface SyncServiceParts extends LinkRestorationParts {
  serverQueue: SerialQueue;
  deviceStore: DeviceStore;
  linkDeletion: LinkDeletion;
  recordStore: RecordStore;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  pushTokens: PushTokenSource;
  reportError: ReportError;
}

export function createSyncService(parts: SyncServiceParts): SyncService {
  const { api, serverQueue, deviceStore, linkStore, linkDeletion, recordStore } = parts;
  const backoffTimer = createBackoffTimer(() => void syncNow());
  let tokensRenewedAt = -Infinity;

  async function syncPage(acknowledged: RecordAcknowledgement[]): Promise<SyncResponse | null> {
    if (!deviceStore.store.getState().isAgeConfirmed) return null;
    const page = await api.sendRequest('device/sync', { acknowledged });
    await linkStore.reconcileLinks(page.links);
    await recordStore.mergeServerCalls(page.calls);

    const liveLinkIds = new Set(page.links.map((link) => link.id));
    const serverLinkIds = new Set([...liveLinkIds, ...page.calls.map((call) => call.linkId)]);
    for (const linkId of serverLinkIds) {
      if (!linkStore.getLink(linkId)) await linkDeletion.deleteUnknownLink(linkId);
    }
    for (const linkId of linkStore.store.getState().linkIds) {
      if (!liveLinkIds.has(linkId)) await restoreLink(parts, linkId);
    }
    return page;
  }

  async function syncAllPages(): Promise<void> {
    let page = await serverQueue.run(() => syncPage([]));
    while (page && page.calls.length > 0) {
      // A call is acknowledged only once it is stored. Storing it twice changes nothing.
      const acknowledged = page.calls.map(({ callId, revision }) => ({ callId, revision }));
      page = await serverQueue.run(() => syncPage(acknowledged));
    }

    if (page?.isPushStale && Date.now() - tokensRenewedAt >= MIN_TOKEN_RENEWAL_INTERVAL_MS) {
      await serverQueue.run(api.renewRegistration);
      tokensRenewedAt = Date.now();
    }
  }

  const syncNow = coalesceRuns(async () => {
    try {
      await syncAllPages();
      backoffTimer.reset();
    } catch (error) {
      parts.reportError('sync-failed', error);
      backoffTimer.scheduleRetry();
    }
  });

  parts.lifecycle.addListener((isForeground) => {
    if (isForeground) void syncNow();
  });
  parts.network.addListener((isOnline) => {
    if (isOnline) void syncNow();
  });
  parts.pushTokens.addChangeListener(() => void syncNow());
  deviceStore.store.subscribe((device, previousDevice) => {
    if (device.isAgeConfirmed && !previousDevice.isAgeConfirmed) void syncNow();
  });

  return { syncNow };
}
