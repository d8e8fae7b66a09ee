import { NOTE_TEXTS } from '@call-link/core/protocol/follow-up.ts';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CallRecord } from '../history/call-record.ts';
import { OUTCOMES } from '../history/outcomes.ts';
import { useLink } from '../links/link-hooks.ts';
import { AppText } from '../ui/app-text.tsx';
import { formatElapsedTime } from '../ui/format-time.ts';
import { Card } from '../ui/group.tsx';
import { IconBadge } from '../ui/icon-badge.tsx';
import { useServices } from '../ui/services-context.ts';
import { RADIUS, SPACING } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { useColors } from '../ui/use-colors.ts';
import { useTickingValue } from '../ui/use-ticking-value.ts';
import { ReplyPanel } from './reply-panel.tsx';

/** Each card polls the server. Older calls offer their replies on their own record. */
const MAX_CARD_COUNT = 2;

/** Cards for the calls that can still get a reply: those of one link, or of all without `linkId`. */
export function RecentCallCards({ linkId }: { linkId?: string }): ReactNode {
  const { replies } = useServices();
  const recentCalls = useStore(replies.store, (state) => state.recentCalls);
  return recentCalls
    .filter((record) => linkId === undefined || record.linkId === linkId)
    .slice(0, MAX_CARD_COUNT)
    .map((record) => <RecentCallCard key={record.id} record={record} />);
}

function RecentCallCard({ record }: { record: CallRecord }): ReactNode {
  const { clock } = useServices();
  const navigation = useNavigation();
  const colors = useColors();
  const link = useLink(record.linkId);
  const { title, icon, tone } = OUTCOMES[record.outcome];
  const elapsedTime = useTickingValue(() =>
    formatElapsedTime(clock.getServerTime() - (record.endedAt ?? record.startedAt)),
  );
  if (!link) return null;

  return (
    <Card testID="recent-call">
      <Touchable
        label={null}
        onPress={() => navigation.navigate('CallRecord', { callId: record.id })}
        style={styles.heading}
      >
        <IconBadge icon={icon} tone={tone} size="medium" />
        <View style={styles.texts}>
          <AppText variant="headline">{link.name}</AppText>
          <AppText variant="footnote" color="secondaryText">
            {title} · {elapsedTime}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Touchable>
      {record.note && (
        <View style={[styles.note, { backgroundColor: colors.fill }]}>
          <AppText>{NOTE_TEXTS[record.note]}</AppText>
        </View>
      )}
      <ReplyPanel callId={record.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.group,
    borderBottomLeftRadius: SPACING.xs,
  },
});
