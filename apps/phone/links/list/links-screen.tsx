/** The home screen. */
import Link2 from 'lucide-react-native/icons/link-2';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { GroupCell } from '../../ui/group.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useIsOffline } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { SPACING } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { LinkRow } from './link-row.tsx';
import { LinksHeader } from './links-header.tsx';

export function LinksScreen({ navigation }: ScreenProps<'Links'>): ReactNode {
  const { links, syncNow } = useServices();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const refreshAction = useAction(syncNow);
  const { linkIds, linksById } = useStore(links.store);
  const sortedLinks = useMemo(
    () => linkIds.flatMap((linkId) => linksById.get(linkId) ?? []),
    [linkIds, linksById],
  );
  const openCreate = (): void => navigation.navigate('Create');

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.titleBar}>
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          Links
        </AppText>
        <IconButton
          label="Nearby Talk"
          icon={Radio}
          background="surface"
          onPress={() => navigation.navigate('Nearby')}
        />
        <IconButton
          label="Settings"
          icon={Settings}
          background="surface"
          onPress={() => navigation.navigate('Settings')}
        />
        <IconButton
          label="New link"
          icon={Plus}
          color="onSolid"
          background="accentSolid"
          isDisabled={isOffline}
          onPress={openCreate}
        />
      </View>
      <FlatList
        data={sortedLinks}
        keyExtractor={(link) => link.id}
        renderItem={({ item, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === sortedLinks.length - 1}>
            <LinkRow link={item} />
          </GroupCell>
        )}
        windowSize={5}
        refreshing={refreshAction.isPending}
        onRefresh={refreshAction.run}
        ListHeaderComponent={LinksHeader}
        ListEmptyComponent={<NoLinks isOffline={isOffline} onCreate={openCreate} />}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      />
    </View>
  );
}

function NoLinks({ isOffline, onCreate }: { isOffline: boolean; onCreate: () => void }): ReactNode {
  const { device } = useServices();
  const isAgeConfirmed = useStore(device.store, (state) => state.isAgeConfirmed);
  return (
    <EmptyState
      icon={Link2}
      tone="neutral"
      title="No links yet"
      message={
        isAgeConfirmed
          ? 'Share a link, and anyone who has it can call you until it expires.'
          : 'Links are for people who are 18 or older. You can still use Nearby Talk.'
      }
    >
      <Button
        label="Create"
        icon={isAgeConfirmed ? undefined : Lock}
        variant="secondary"
        isDisabled={isOffline}
        onPress={onCreate}
        style={styles.createButton}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  createButton: { minWidth: 140 },
});
