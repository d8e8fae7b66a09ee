import { formatTimer } from '@call-link/core/call/format-timer.ts';
import { NOTE_TEXTS } from '@call-link/core/protocol/follow-up.ts';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { formatDateTime } from '../ui/format-time.ts';
import { Group, GroupCell, GroupTitle } from '../ui/group.tsx';
import { ActionRow, NavigationRow, Row } from '../ui/row.tsx';
import { useServices } from '../ui/services-context.ts';
import { SPACING } from '../ui/theme.ts';
import { useColors } from '../ui/use-colors.ts';
import type { CallRecord } from './call-record.ts';
import type { HistoryPageState } from './history-pager.ts';
import { OUTCOMES } from './outcomes.ts';

interface HistoryListProps {
  linkId: string;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
}

/** The calls of one link, newest first. It fills the screen, and loads more as it scrolls. */
export function HistoryList({ linkId, header }: HistoryListProps): ReactNode {
  const { history } = useServices();
  const insets = useSafeAreaInsets();
  const pager = useMemo(() => history.createPager(linkId), [history, linkId]);
  useEffect(() => pager.watchRecords(), [pager]);
  const state = useStore(pager.store);
  const loadMore = (): void => void pager.loadMore();

  return (
    <FlatList
      data={state.records}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === state.records.length - 1}>
          <HistoryRow record={item} />
        </GroupCell>
      )}
      windowSize={5}
      onEndReached={state.status === 'ready' && state.hasMore ? loadMore : null}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View style={styles.title}>
            <GroupTitle>Call history</GroupTitle>
          </View>
        </View>
      }
      ListFooterComponent={<HistoryStatus state={state} onRetry={loadMore} />}
      contentContainerStyle={[styles.list, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
    />
  );
}

const HistoryRow = memo(function HistoryRow({ record }: { record: CallRecord }): ReactNode {
  const navigation = useNavigation();
  const { title, icon, tone } = OUTCOMES[record.outcome];
  const time = formatDateTime(record.startedAt);
  return (
    <NavigationRow
      testID="call-record"
      label={title}
      value={record.outcome === 'answered' ? formatTimer(record.durationSec * 1000) : undefined}
      detail={record.note ? `“${NOTE_TEXTS[record.note]}”\n${time}` : time}
      icon={icon}
      tone={tone}
      onPress={() => navigation.navigate('CallRecord', { callId: record.id })}
    />
  );
});

interface HistoryStatusProps {
  state: HistoryPageState;
  onRetry: () => void;
}

/** The loading, failed and empty states of the list. */
function HistoryStatus({ state, onRetry }: HistoryStatusProps): ReactNode {
  const colors = useColors();
  if (state.status === 'loading') {
    return <ActivityIndicator aria-label="Loading calls" color={colors.secondaryText} />;
  }
  if (state.status === 'failed') {
    return (
      <Group>
        <ActionRow label="Try again" detail="The calls could not be loaded." onPress={onRetry} />
      </Group>
    );
  }
  if (state.records.length > 0) return null;
  return (
    <Group>
      <Row
        label="No calls yet"
        detail="Calls are listed only here, and are deleted with the link."
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  title: { paddingTop: SPACING.sm },
});
