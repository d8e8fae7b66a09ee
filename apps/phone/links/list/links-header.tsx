import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PermissionBanners } from '../../onboarding/permission-banners.tsx';
import { RecentCallCards } from '../../replies/recent-call-cards.tsx';
import { Banner } from '../../ui/banner.tsx';
import { GroupTitle } from '../../ui/group.tsx';
import { OfflineBanner } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { SPACING } from '../../ui/theme.ts';
import { PresetShortcuts } from './preset-shortcuts.tsx';

/** What stands above the rows of the Links screen: warnings, just-missed calls and the shortcuts. */
export function LinksHeader(): ReactNode {
  const { links, outbox } = useServices();
  const hasLinks = useStore(links.store, (state) => state.linkIds.length > 0);
  const hasDelayedDeletions = useStore(outbox.store, (state) => state.hasDelayedDeletions);
  return (
    <View style={styles.header}>
      <OfflineBanner />
      {hasDelayedDeletions && (
        <Banner
          icon={CloudOff}
          tone="neutral"
          title="Deleted on this phone"
          message="A deleted link stops working once this phone is back online."
        />
      )}
      <PermissionBanners />
      <RecentCallCards />
      <View style={styles.section}>
        <GroupTitle>Make a link in one tap</GroupTitle>
        <PresetShortcuts />
      </View>
      {hasLinks && (
        <View style={styles.section}>
          <GroupTitle>Your links</GroupTitle>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  section: { gap: SPACING.sm, paddingTop: SPACING.md },
});
