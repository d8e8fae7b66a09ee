/** Registers a link on the server: a new one, or one that the server has lost. */
import { hashSlug } from '@call-link/core/crypto/link-identity.ts';
import { MAX_LIFETIME_SEC, MIN_LIFETIME_SEC } from '@call-link/core/links/lifetime.ts';
import type { ServerLink } from '@call-link/core/protocol/api.ts';
import { hasErrorId } from '../api/api-error.ts';
import type { DeviceApi } from '../api/device-api.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { LinkStore } from './link-store.ts';
import type { Link } from './link.ts';

export interface LinkRestorationParts {
  api: DeviceApi;
  clock: ServerClock;
  linkStore: LinkStore;
}

export function registerLink(api: DeviceApi, link: Link, lifetimeSec: number): Promise<ServerLink> {
  const { id: linkId, slug, name, preset, quietHours, paused } = link;
  return api.sendRequest('links/create', {
    linkId,
    slugHash: hashSlug(slug),
    name,
    preset,
    lifetimeSec,
    quietHours,
    paused,
  });
}

/**
 * Registers a link that the server does not list, so that a printed sign survives a restore of the
 * server's database. If it cannot, marks the link as expired, which keeps its history, and returns
 * false. Must run in the server queue.
 */
export async function restoreLink(
  { api, clock, linkStore }: LinkRestorationParts,
  linkId: string,
): Promise<boolean> {
  const link = linkStore.getLink(linkId);
  const nowMs = clock.getServerTime();
  if (!link || link.expiresAt <= nowMs) return false;

  const remainingSec = Math.min(Math.floor((link.expiresAt - nowMs) / 1000), MAX_LIFETIME_SEC);
  if (remainingSec >= MIN_LIFETIME_SEC) {
    try {
      await linkStore.updateLink(await registerLink(api, link, remainingSec));
      return true;
    } catch (error) {
      // The server refuses the slug of a link that it has deleted rather than lost.
      if (!hasErrorId(error, 'link-inactive')) throw error;
    }
  }
  await linkStore.updateLink({ id: linkId, expiresAt: nowMs });
  return false;
}
