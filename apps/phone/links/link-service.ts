/** What the owner can do with links. An edit that the server enforces shows once it has confirmed. */
import { MAX_LIFETIME_SEC } from '@call-link/core/links/lifetime.ts';
import { getUniqueName } from '@call-link/core/links/name.ts';
import {
  getDefaultQuietHours,
  PRESET_DEFAULTS,
  type Preset,
} from '@call-link/core/links/presets.ts';
import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { LinkChanges, ServerLink } from '@call-link/core/protocol/api.ts';
import { hasErrorId } from '../api/api-error.ts';
import { createLinkCreator, type LinkCreationParts } from './link-creation.ts';
import type { LinkDeletion } from './link-deletion.ts';
import type { LinkFormValues } from './link-form.ts';
import type { LinkList } from './link-list.ts';
import { restoreLink } from './link-registration.ts';
import type { Link, NewLink } from './link.ts';

export interface LinkService
  extends Pick<LinkList, 'store' | 'getLinkActor'>, Pick<LinkDeletion, 'deleteLink'> {
  /** Returns the preset's values, with a name that no other link has. */
  getFormDefaults: (preset: Preset) => LinkFormValues;
  /** A double tap or a retry creates one link. */
  createLink: (values: NewLink) => Promise<Link>;
  createFromPreset: (preset: Preset) => Promise<Link>;
  setPaused: (linkId: string, paused: boolean) => Promise<void>;
  /** `lifetimeSec` counts from now. */
  setLifetime: (linkId: string, lifetimeSec: number) => Promise<void>;
  /** "Extend 30 days": the link expires 30 days from now, and keeps its address. */
  extendLink: (linkId: string) => Promise<void>;
  setQuietHours: (linkId: string, quietHours: QuietHours) => Promise<void>;
  setLiveActivity: (linkId: string, liveActivity: boolean) => Promise<void>;
  setPrivateNote: (linkId: string, privateNote: string) => Promise<void>;
}

interface LinkServiceParts extends LinkCreationParts {
  getTimezone: () => string;
  syncNow: () => Promise<void>;
}

export function createLinkService(parts: LinkServiceParts): LinkService {
  const { api, serverQueue, linkStore, linkDeletion, getTimezone, syncNow } = parts;
  const createLink = createLinkCreator(parts);

  function getPresetValues(preset: Preset): NewLink {
    const { name, lifetimeSec } = PRESET_DEFAULTS[preset];
    const usedNames = Array.from(
      linkStore.store.getState().linksById.values(),
      (link) => link.name,
    );
    return {
      preset,
      name: getUniqueName(name, usedNames),
      lifetimeSec,
      quietHours: getDefaultQuietHours(preset, getTimezone()),
    };
  }

  async function sendChanges(linkId: string, changes: LinkChanges): Promise<ServerLink> {
    const request = { linkId, ...changes };
    try {
      return await api.sendRequest('links/update', request);
    } catch (error) {
      const isRestored = hasErrorId(error, 'link-inactive') && (await restoreLink(parts, linkId));
      if (!isRestored) throw error;
      return api.sendRequest('links/update', request);
    }
  }

  function updateOnServer(linkId: string, changes: LinkChanges): Promise<void> {
    return serverQueue.run(async () => {
      try {
        await linkStore.updateLink(await sendChanges(linkId, changes));
      } catch (error) {
        // The server may have applied the change before its response was lost.
        void syncNow();
        throw error;
      }
    });
  }

  return {
    store: linkStore.store,
    getLinkActor: linkStore.getLinkActor,
    deleteLink: linkDeletion.deleteLink,
    getFormDefaults: (preset) => {
      const { lifetimeSec, ...values } = getPresetValues(preset);
      return { ...values, lifetime: { kind: 'option', lifetimeSec } };
    },
    createLink,
    createFromPreset: (preset) => createLink(getPresetValues(preset)),
    setPaused: (linkId, paused) => updateOnServer(linkId, { paused }),
    setLifetime: (linkId, lifetimeSec) => updateOnServer(linkId, { lifetimeSec }),
    extendLink: (linkId) => updateOnServer(linkId, { lifetimeSec: MAX_LIFETIME_SEC }),
    setQuietHours: (linkId, quietHours) => updateOnServer(linkId, { quietHours }),
    setLiveActivity: (id, liveActivity) => linkStore.updateLink({ id, liveActivity }),
    setPrivateNote: (id, privateNote) =>
      linkStore.updateLink({ id, privateNote: privateNote.trim() }),
  };
}
