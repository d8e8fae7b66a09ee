import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { useIsOffline } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useIsReminderDue } from '../link-hooks.ts';
import type { LinkProps } from '../link-screen.tsx';

export const EXTENDED_TEXT = 'The link now expires in 30 days';

/** Offers "Extend 30 days" while a long link nears its end. */
export function ExtensionBanner({ link }: LinkProps): ReactNode {
  const { links } = useServices();
  const isOffline = useIsOffline();
  const isReminderDue = useIsReminderDue(link);
  const extendAction = useAction(async () => {
    await links.extendLink(link.id);
    showSuccessToast(EXTENDED_TEXT);
  });

  if (!isReminderDue) return null;
  return (
    <Banner
      icon={Hourglass}
      tone="warning"
      title="This link ends soon"
      message="Extend it, and the same address and printed signs keep working."
      action={isOffline ? undefined : { label: 'Extend 30 days', onPress: extendAction.run }}
    />
  );
}
