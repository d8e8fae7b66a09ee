/** Keeps the Lock Screen's Live Activities in step with the links and the current call. */
import { HOUR_SEC } from '@call-link/core/links/lifetime.ts';
import type { DevicePlatform } from '@call-link/core/protocol/api.ts';
import { shallow } from 'zustand/vanilla/shallow';
import type { ServerClock } from '../api/server-clock.ts';
import type { CallService } from '../calls/call-service.ts';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import type { LinkStore } from '../links/link-store.ts';
import type { Link } from '../links/link.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import type { PermissionService } from '../onboarding/permission-service.ts';
import { coalesceRuns } from '../state/serial-queue.ts';
import type { Database } from '../storage/database.ts';
import { listStoredActivities, saveActivity, type StoredActivity } from './activity-repository.ts';
import type { LiveActivities, LiveActivityContent } from './live-activities.ts';

/** iOS limits an app's concurrent activities, so only the links that expire first get one. */
const MAX_ACTIVITY_COUNT = 5;
const IOS_ACTIVITY_LIFETIME_MS = 8 * HOUR_SEC * 1000;
/** Restarting a younger activity would gain too little to be worth its flicker. */
const MIN_RESTART_AGE_MS = HOUR_SEC * 1000;
const EXPIRED_DISPLAY_MS = HOUR_SEC * 1000;

interface ActivityReconcilerParts {
  os: DevicePlatform;
  liveActivities: LiveActivities;
  lifecycle: AppLifecycle;
  database: Database;
  clock: ServerClock;
  linkStore: LinkStore;
  calls: CallService;
  permissions: PermissionService;
  reportError: ReportError;
}

export function startActivityReconciler(parts: ActivityReconcilerParts): void {
  const { os, liveActivities, lifecycle, database, clock, linkStore, calls, permissions } = parts;
  const contentsByActivityId = new Map<string, LiveActivityContent>();
  /** Outlives the stored activities, which are erased with their links. */
  const activityIdsByLinkId = new Map<string, string>();

  function reportFailure(error: unknown): void {
    parts.reportError('live-activity-failed', error);
  }

  function getContent(link: Link): LiveActivityContent {
    const { currentCall } = calls.store.getState();
    return {
      linkId: link.id,
      linkName: link.name,
      expiresAt: clock.toDeviceTime(link.expiresAt),
      safetyCode: currentCall?.linkId === link.id ? currentCall.safetyCode : null,
    };
  }

  /** Returns the links that may have an activity: live ones first, then those that show "Expired". */
  function selectLinks(nowMs: number): Link[] {
    const links = [...linkStore.store.getState().linksById.values()]
      .filter((link) => link.liveActivity && link.expiresAt > nowMs - EXPIRED_DISPLAY_MS)
      .sort((first, second) => first.expiresAt - second.expiresAt);
    const liveLinks = links.filter((link) => link.expiresAt > nowMs);
    const expiredLinks = links.filter((link) => link.expiresAt <= nowMs);
    return [...liveLinks, ...expiredLinks.reverse()].slice(0, MAX_ACTIVITY_COUNT);
  }

  function canStartActivity(link: Link, nowMs: number): boolean {
    const isDenied = permissions.store.getState().liveActivities === 'denied';
    return link.expiresAt > nowMs && lifecycle.isForeground() && !isDenied;
  }

  function needsRestart(link: Link, { startedAt }: StoredActivity, nowMs: number): boolean {
    const outlivesActivity = os === 'ios' && link.expiresAt > startedAt + IOS_ACTIVITY_LIFETIME_MS;
    return outlivesActivity && nowMs - startedAt >= MIN_RESTART_AGE_MS;
  }

  async function startActivity(link: Link, nowMs: number): Promise<void> {
    const content = getContent(link);
    const activityId = await liveActivities.start(content);
    contentsByActivityId.set(activityId, content);
    activityIdsByLinkId.set(link.id, activityId);
    await saveActivity(database, { linkId: link.id, activityId, startedAt: nowMs });
  }

  async function updateActivity(link: Link, activityId: string): Promise<void> {
    const content = getContent(link);
    if (shallow(content, contentsByActivityId.get(activityId))) return;
    await liveActivities.update(activityId, content);
    contentsByActivityId.set(activityId, content);
  }

  /** These need `end` even if they are not listed, or Android would still post their "Expired". */
  function takeDeletedLinkActivityIds(storedActivities: StoredActivity[]): string[] {
    for (const { linkId, activityId } of storedActivities) {
      activityIdsByLinkId.set(linkId, activityId);
    }
    const deletedEntries = [...activityIdsByLinkId].filter(
      ([linkId]) => !linkStore.getLink(linkId),
    );
    for (const [linkId] of deletedEntries) activityIdsByLinkId.delete(linkId);
    return deletedEntries.map(([, activityId]) => activityId);
  }

  const reconcileActivities = coalesceRuns(async () => {
    const [runningIds, storedActivities] = await Promise.all([
      liveActivities.listIds(),
      listStoredActivities(database),
    ]);
    const nowMs = clock.getServerTime();
    const links = selectLinks(nowMs);

    const keptIdsByLinkId = new Map<string, string>();
    for (const link of links) {
      const activity = storedActivities.find(({ linkId }) => linkId === link.id);
      if (!activity || !runningIds.includes(activity.activityId)) continue;
      if (canStartActivity(link, nowMs) && needsRestart(link, activity, nowMs)) continue;
      keptIdsByLinkId.set(link.id, activity.activityId);
    }

    const obsoleteIds = new Set([...runningIds, ...takeDeletedLinkActivityIds(storedActivities)]);
    for (const activityId of keptIdsByLinkId.values()) obsoleteIds.delete(activityId);
    for (const activityId of obsoleteIds) {
      contentsByActivityId.delete(activityId);
      await liveActivities.end(activityId).catch(reportFailure);
    }
    for (const link of links) {
      const activityId = keptIdsByLinkId.get(link.id);
      if (activityId) await updateActivity(link, activityId).catch(reportFailure);
      else if (canStartActivity(link, nowMs)) await startActivity(link, nowMs).catch(reportFailure);
    }
  });

  function requestReconciliation(): void {
    reconcileActivities().catch(reportFailure);
  }

  requestReconciliation();
  linkStore.store.subscribe(requestReconciliation);
  calls.store.subscribe(requestReconciliation);
  clock.store.subscribe(requestReconciliation);
  permissions.store.subscribe(requestReconciliation);
  lifecycle.addListener(requestReconciliation);
}
