/** The phone's links. Each change is written to SQLite first, and only then shown. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { ServerLink } from '@call-link/core/protocol/api.ts';
import { shallow } from 'zustand/vanilla/shallow';
import type { ServerClock } from '../api/server-clock.ts';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import { createSerialQueue } from '../state/serial-queue.ts';
import type { Database } from '../storage/database.ts';
import { insertOutboxEntry, type OutboxEntry } from '../sync/outbox-repository.ts';
import { createLinkList, type LinkList } from './link-list.ts';
import { deleteLinkRow, listRegisteredLinks, updateRegisteredLink } from './link-repository.ts';
import type { Link } from './link.ts';

type LinkUpdate = Pick<Link, 'id'> & Partial<Link>;

export type LinkRemoval = { type: 'one'; linkId: string } | { type: 'all' };

export interface LinkStore extends Pick<LinkList, 'store' | 'getLink' | 'getLinkActor'> {
  /** Shows a link whose unregistered row is stored already. */
  addRegisteredLink: (link: Link) => Promise<void>;
  /** Ignores a link that has been deleted meanwhile. */
  updateLink: (update: LinkUpdate) => Promise<void>;
  /** Adopts the settings of `serverLinks`, which the server has listed as unexpired. */
  reconcileLinks: (serverLinks: readonly ServerLink[]) => Promise<void>;
  /** Erases the link and its records, and stores `outboxEntry` in the same transaction. */
  eraseLink: (linkId: string, outboxEntry: OutboxEntry) => Promise<void>;
  /** Drops every link from memory, after "Delete all data" has erased their rows. */
  clearLinks: () => void;
  addRemovalListener: (listener: (removal: LinkRemoval) => void) => Unsubscribe;
}

interface LinkStoreParts {
  database: Database;
  serverUrl: string;
  clock: ServerClock;
  lifecycle: AppLifecycle;
}

function hasSameServerFields(link: Link, serverLink: ServerLink): boolean {
  const { days, ...window } = link.quietHours;
  const { days: serverDays, ...serverWindow } = serverLink.quietHours;
  return (
    link.expiresAt === serverLink.expiresAt &&
    link.paused === serverLink.paused &&
    shallow(window, serverWindow) &&
    shallow(days, serverDays)
  );
}

export async function loadLinkStore(parts: LinkStoreParts): Promise<LinkStore> {
  const { database, serverUrl, clock, lifecycle } = parts;
  const list = createLinkList(clock, lifecycle);
  const removals = createEmitter<LinkRemoval>();
  // An update reads a link, writes it and publishes it. Two that overlapped would lose a change.
  const writeQueue = createSerialQueue();
  let clearCount = 0;

  async function saveLinks(links: readonly Link[]): Promise<void> {
    if (links.length === 0) return;
    const initialClearCount = clearCount;
    await database.runTransaction(async (transaction) => {
      for (const link of links) await updateRegisteredLink(transaction, link);
    });
    if (clearCount === initialClearCount) list.putLinks(links);
  }

  async function updateLink(update: LinkUpdate): Promise<void> {
    const link = list.getLink(update.id);
    if (link) await saveLinks([{ ...link, ...update }]);
  }

  async function reconcileLinks(serverLinks: readonly ServerLink[]): Promise<void> {
    const changedLinks = serverLinks.flatMap((serverLink) => {
      const link = list.getLink(serverLink.id);
      return link && !hasSameServerFields(link, serverLink) ? [{ ...link, ...serverLink }] : [];
    });
    await saveLinks(changedLinks);

    for (const { id } of serverLinks) {
      const link = list.getLink(id);
      if (link) list.confirmLink(link);
    }
  }

  async function eraseLink(linkId: string, outboxEntry: OutboxEntry): Promise<void> {
    await database.runTransaction(async (transaction) => {
      await deleteLinkRow(transaction, linkId);
      await insertOutboxEntry(transaction, outboxEntry);
    });
    if (list.getLink(linkId)) list.removeLinks([linkId]);
    removals.emit({ type: 'one', linkId });
  }

  list.putLinks(await listRegisteredLinks(database, serverUrl));

  return {
    store: list.store,
    getLink: list.getLink,
    getLinkActor: list.getLinkActor,
    addRegisteredLink: (link) => saveLinks([link]),
    updateLink: (update) => writeQueue.run(() => updateLink(update)),
    reconcileLinks: (serverLinks) => writeQueue.run(() => reconcileLinks(serverLinks)),
    eraseLink: (linkId, outboxEntry) => writeQueue.run(() => eraseLink(linkId, outboxEntry)),
    clearLinks: () => {
      clearCount += 1;
      list.removeLinks(list.store.getState().linkIds);
      removals.emit({ type: 'all' });
    },
    addRemovalListener: removals.addListener,
  };
}
