/**
 * Creates a link: stores it, registers it, and only then shows it.
 *
 * A failed attempt may have reached the server, so it is deleted there through the outbox, which
 * precedes the retry. That leaves one link whatever was lost, and whatever the owner edited between.
 */
import { deriveLinkIdentity, deriveSlug } from '@call-link/core/crypto/link-identity.ts';
import { formatLinkUrl } from '@call-link/core/links/address.ts';
import { DAY_SEC } from '@call-link/core/links/lifetime.ts';
import { v4 as generateUuid } from 'uuid';
import { ApiError } from '../api/api-error.ts';
import type { DeviceApi } from '../api/device-api.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { DeviceStore } from '../device/device-store.ts';
import type { SerialQueue } from '../state/serial-queue.ts';
import type { Database } from '../storage/database.ts';
import type { LinkDeletion } from './link-deletion.ts';
import { registerLink } from './link-registration.ts';
import { insertUnregisteredLink } from './link-repository.ts';
import type { LinkStore } from './link-store.ts';
import type { Link, NewLink } from './link.ts';

export interface LinkCreationParts {
  serverUrl: string;
  database: Database;
  clock: ServerClock;
  api: DeviceApi;
  serverQueue: SerialQueue;
  deviceStore: DeviceStore;
  linkStore: LinkStore;
  linkDeletion: LinkDeletion;
}

/** A countdown suits a link whose call the owner expects. It would be clutter for weeks on a sign. */
function hasLiveActivityByDefault({ preset, lifetimeSec }: NewLink): boolean {
  return preset !== 'qrSign' && lifetimeSec <= DAY_SEC;
}

export function createLinkCreator(parts: LinkCreationParts): (values: NewLink) => Promise<Link> {
  const { serverUrl, database, clock, api, serverQueue, deviceStore, linkStore } = parts;
  const pendingCreations = new Map<string, Promise<Link>>();

  function buildLink(values: NewLink): Link {
    const id = generateUuid();
    const slug = deriveSlug(deriveLinkIdentity(deviceStore.getSecret(), id).publicKey);
    const createdAt = clock.getServerTime();
    return {
      id,
      slug,
      url: formatLinkUrl(serverUrl, slug),
      name: values.name,
      preset: values.preset,
      createdAt,
      expiresAt: createdAt + values.lifetimeSec * 1000,
      paused: false,
      quietHours: values.quietHours,
      liveActivity: hasLiveActivityByDefault(values),
      privateNote: values.privateNote?.trim() ?? '',
    };
  }

  async function createLink(values: NewLink): Promise<Link> {
    if (!deviceStore.store.getState().isAgeConfirmed) throw new ApiError('age-not-confirmed');
    const unregisteredLink = buildLink(values);
    await insertUnregisteredLink(database, unregisteredLink);
    try {
      const serverLink = await registerLink(api, unregisteredLink, values.lifetimeSec);
      const link = { ...unregisteredLink, ...serverLink };
      await linkStore.addRegisteredLink(link);
      return link;
    } catch (error) {
      await parts.linkDeletion.deleteUnknownLink(unregisteredLink.id);
      throw error;
    }
  }

  return (values) => {
    // The second tap of a double tap has the same values, and shares the first one's result.
    const valuesKey = JSON.stringify(values);
    let creation = pendingCreations.get(valuesKey);
    if (!creation) {
      creation = serverQueue
        .run(() => createLink(values))
        .finally(() => pendingCreations.delete(valuesKey));
      pendingCreations.set(valuesKey, creation);
    }
    return creation;
  };
}
