import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { HistoryList } from '../../history/history-list.tsx';
import { RecentCallCards } from '../../replies/recent-call-cards.tsx';
import { OfflineBanner } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { createLinkScreen, type LinkProps } from '../link-screen.tsx';
import { ExtensionBanner } from './extension-banner.tsx';
import { LinkSettings } from './link-settings.tsx';
import { LinkSummary } from './link-summary.tsx';

function LinkDetail({ link }: LinkProps): ReactNode {
  const { history, syncNow } = useServices();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));
  // On leaving, so that a call which arrives while this screen is open counts as seen too.
  useFocusEffect(useCallback(() => () => void history.markCallsSeen(link.id), [history, link.id]));
  return (
    <HistoryList
      linkId={link.id}
      header={
        <>
          <LinkSummary link={link} />
          <OfflineBanner />
          <ExtensionBanner link={link} />
          <RecentCallCards linkId={link.id} />
          <LinkSettings link={link} />
        </>
      }
    />
  );
}

export const LinkDetailScreen = createLinkScreen(LinkDetail);
