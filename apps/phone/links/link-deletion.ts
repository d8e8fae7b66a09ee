/** Deletes a link on the phone at once, and on the server through the outbox. */
import { deriveLinkIdentity, deriveSlug, hashSlug } from '@call-link/core/crypto/link-identity.ts';
import type { Report } from '@call-link/core/protocol/api.ts';
import type { DeviceStore } from '../device/device-store.ts';
import type { LinkDeletionKind } from '../sync/outbox-repository.ts';
import type { Outbox } from '../sync/outbox.ts';
import type { LinkStore } from './link-store.ts';

export interface LinkDeletion {
  /** Resolves once the link and its records are erased on the phone. It works offline. */
  deleteLink: (linkId: string, report?: Report) => Promise<void>;
  /** Deletes a link that the server may hold although the phone does not list it. */
  deleteUnknownLink: (linkId: string) => Promise<void>;
}

interface LinkDeletionParts {
  deviceStore: DeviceStore;
  linkStore: LinkStore;
  outbox: Outbox;
}

export function createLinkDeletion({
  deviceStore,
  linkStore,
  outbox,
}: LinkDeletionParts): LinkDeletion {
  async function queueDeletion(
    kind: LinkDeletionKind,
    linkId: string,
    report: Report | null,
  ): Promise<void> {
    const slug =
      linkStore.getLink(linkId)?.slug ??
      deriveSlug(deriveLinkIdentity(deviceStore.getSecret(), linkId).publicKey);
    await linkStore.eraseLink(linkId, {
      kind,
      request: { linkId, slugHash: hashSlug(slug), report },
      signingKeyPair: deviceStore.getSigningKeyPair(),
    });
    outbox.requestFlush();
  }

  return {
    deleteLink: (linkId, report) => queueDeletion('link-deletion', linkId, report ?? null),
    deleteUnknownLink: (linkId) => queueDeletion('link-cleanup', linkId, null),
  };
}
