/** The links in memory: their order, their lifecycle actors, and the one timer that advances both. */
import { createActor } from 'xstate';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ServerClock } from '../api/server-clock.ts';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import { linkMachine, type LinkActor } from './link-machine.ts';
import type { Link } from './link.ts';

const MINUTE_MS = 60_000;

/** A link object, and `linkIds`, keep their identity until their content changes. */
export interface LinksState {
  /** Live links, newest first, and then expired links, most recently expired first. */
  linkIds: readonly string[];
  linksById: ReadonlyMap<string, Link>;
}

export interface LinkList {
  store: ReadonlyStore<LinksState>;
  getLink: (linkId: string) => Link | undefined;
  /** The actor of an unknown `linkId` is in the state `deleted`. */
  getLinkActor: (linkId: string) => LinkActor;
  putLinks: (links: readonly Link[]) => void;
  removeLinks: (linkIds: readonly string[]) => void;
  /** Reverts an expiry that only the phone's clock had caused. */
  confirmLink: (link: Link) => void;
}

function sortLinkIds(linksById: LinksState['linksById'], nowMs: number): string[] {
  // Reversed, so that the stable sort puts the later of two simultaneous links first.
  const links = [...linksById.values()].reverse();
  const liveLinks = links.filter((link) => link.expiresAt > nowMs);
  const expiredLinks = links.filter((link) => link.expiresAt <= nowMs);
  liveLinks.sort((first, second) => second.createdAt - first.createdAt);
  expiredLinks.sort((first, second) => second.expiresAt - first.expiresAt);
  return [...liveLinks, ...expiredLinks].map((link) => link.id);
}

export function createLinkList(clock: ServerClock, lifecycle: AppLifecycle): LinkList {
  const store = createStore<LinksState>(() => ({ linkIds: [], linksById: new Map() }));
  // Actors are created on demand, so only the links that a screen has shown cost anything.
  const actorsByLinkId = new Map<string, LinkActor>();
  const deletedActor = createActor(linkMachine, { input: null }).start();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let refreshDueAt = Infinity;

  function getLink(linkId: string): Link | undefined {
    return store.getState().linksById.get(linkId);
  }

  function updateActors(links: Iterable<Link>): void {
    const nowMs = clock.getServerTime();
    for (const link of links) actorsByLinkId.get(link.id)?.send({ type: 'update', link, nowMs });
  }

  /** Quiet hours change on a full minute. That also keeps the delay within `setTimeout`'s range. */
  function scheduleRefresh(links: Iterable<Link>, nowMs: number): void {
    const expiries = Array.from(links, (link) => link.expiresAt).filter((time) => time > nowMs);
    if (expiries.length === 0 || !lifecycle.isForeground()) return;
    const nextMinuteAt = nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
    // The timer only moves earlier, so that an edit never cancels a refresh that is overdue.
    refreshDueAt = Math.min(refreshDueAt, nextMinuteAt, ...expiries);
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refreshStatuses, Math.max(0, refreshDueAt - nowMs));
  }

  function publishLinks(linksById: LinksState['linksById']): void {
    const nowMs = clock.getServerTime();
    const state = store.getState();
    const sortedIds = sortLinkIds(linksById, nowMs);
    const linkIds = shallow(sortedIds, state.linkIds) ? state.linkIds : sortedIds;
    scheduleRefresh(linksById.values(), nowMs);
    if (!shallow({ linkIds, linksById }, state)) store.setState({ linkIds, linksById });
  }

  function refreshStatuses(): void {
    clearTimeout(refreshTimer);
    refreshDueAt = Infinity;
    const { linksById } = store.getState();
    publishLinks(linksById);
    updateActors(linksById.values());
  }

  clock.store.subscribe(refreshStatuses);
  lifecycle.addListener(refreshStatuses);

  return {
    store,
    getLink,
    getLinkActor: (linkId) => {
      const link = getLink(linkId);
      if (!link) return deletedActor;
      let actor = actorsByLinkId.get(linkId);
      if (!actor) {
        actor = createActor(linkMachine, { input: { link, nowMs: clock.getServerTime() } }).start();
        actorsByLinkId.set(linkId, actor);
      }
      return actor;
    },
    putLinks: (links) => {
      const linksById = new Map(store.getState().linksById);
      for (const link of links) linksById.set(link.id, link);
      publishLinks(linksById);
      updateActors(links);
    },
    removeLinks: (linkIds) => {
      const linksById = new Map(store.getState().linksById);
      for (const linkId of linkIds) linksById.delete(linkId);
      publishLinks(linksById);
      for (const linkId of linkIds) {
        actorsByLinkId.get(linkId)?.send({ type: 'delete' });
        actorsByLinkId.delete(linkId);
      }
    },
    confirmLink: (link) => {
      const actor = actorsByLinkId.get(link.id);
      if (actor?.getSnapshot().matches('expired')) {
        actor.send({ type: 'confirm', link, nowMs: clock.getServerTime() });
      }
    },
  };
}
