/** What the screens of one link have in common. */
import { listExpiryNotices } from '@call-link/core/links/expiry-notices.ts';
import { useSelector } from '@xstate/react';
import { useStore } from 'zustand';
import { useConfirmation } from '../ui/confirmation.tsx';
import { useServices } from '../ui/services-context.ts';
import { useAction } from '../ui/use-action.ts';
import { useTickingValue } from '../ui/use-ticking-value.ts';
import { getLifecycleStatus, type LifecycleStatus } from './link-machine.ts';
import type { Link } from './link.ts';

/** Returns undefined once the link is deleted. */
export function useLink(linkId: string): Link | undefined {
  const { links } = useServices();
  return useStore(links.store, (state) => state.linksById.get(linkId));
}

export function useLinkStatus(linkId: string): LifecycleStatus {
  const { links } = useServices();
  return useSelector(links.getLinkActor(linkId), getLifecycleStatus);
}

/** Whether `link` is a long one that is between its first reminder and its expiry. */
export function useIsReminderDue(link: Link): boolean {
  const { clock } = useServices();
  const firstReminder = listExpiryNotices(link).find(({ type }) => type === 'reminder');
  return useTickingValue(() => {
    const nowMs = clock.getServerTime();
    return firstReminder !== undefined && nowMs >= firstReminder.dueAt && nowMs < link.expiresAt;
  });
}

/** Returns a function that asks for confirmation, then deletes `link`. */
export function useLinkDeletion(link: Link): () => void {
  const { links } = useServices();
  const requestConfirmation = useConfirmation();
  const deleteAction = useAction(() => links.deleteLink(link.id));
  return () =>
    requestConfirmation({
      title: `Delete “${link.name}”?`,
      message: 'The link and its QR code stop working for good, and its call history is erased.',
      confirmLabel: 'Delete',
      onConfirm: deleteAction.run,
    });
}
