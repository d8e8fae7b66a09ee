import { formatTimer } from '@call-link/core/call/format-timer.ts';
import { NOTE_TEXTS } from '@call-link/core/protocol/follow-up.ts';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CALL_FAILURE_TEXTS } from '../calls/call-failure-texts.ts';
import { SafetyCodeView } from '../calls/safety-code-view.tsx';
import { useLink } from '../links/link-hooks.ts';
import type { ScreenProps } from '../navigation/routes.ts';
import { ReplyPanel } from '../replies/reply-panel.tsx';
import { Banner } from '../ui/banner.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { formatDateTime } from '../ui/format-time.ts';
import { Card, Group } from '../ui/group.tsx';
import { PageHeading } from '../ui/page-heading.tsx';
import { ActionRow, Row } from '../ui/row.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { SPACING } from '../ui/theme.ts';
import { useColors } from '../ui/use-colors.ts';
import type { CallRecord } from './call-record.ts';
import { OUTCOMES } from './outcomes.ts';

export function CallRecordScreen({ route }: ScreenProps<'CallRecord'>): ReactNode {
  const { history } = useServices();
  const { callId } = route.params;
  const [record, setRecord] = useState<CallRecord | null | 'loading'>('loading');
  useEffect(() => history.watchRecord(callId, setRecord), [history, callId]);

  if (record === 'loading') return null;
  if (record !== null) return <CallRecordDetails record={record} />;
  return (
    <EmptyState
      icon={PhoneOff}
      tone="neutral"
      title="This call is gone"
      message="It was deleted with its link."
    />
  );
}

function CallRecordDetails({ record }: { record: CallRecord }): ReactNode {
  const { replies } = useServices();
  const navigation = useNavigation();
  const colors = useColors();
  const link = useLink(record.linkId);
  const isRecent = useStore(replies.store, ({ recentCalls }) =>
    recentCalls.some(({ id }) => id === record.id),
  );
  if (!link) return null;

  return (
    <Screen>
      <PageHeading {...OUTCOMES[record.outcome]} message={formatDateTime(record.startedAt)} />
      {record.missedCause && (
        <Banner icon={CircleAlert} tone="warning" {...CALL_FAILURE_TEXTS[record.missedCause]} />
      )}
      <Group>
        <Row label="Link" value={link.name} />
        {record.outcome === 'answered' && (
          <Row label="Duration" value={formatTimer(record.durationSec * 1000)} />
        )}
        {record.note && <Row label="Caller’s note" value={`“${NOTE_TEXTS[record.note]}”`} />}
      </Group>
      {isRecent && (
        <Card>
          <ReplyPanel callId={record.id} />
        </Card>
      )}
      {record.safetyCode && (
        <Group title="Safety code">
          <View style={styles.safetyCode}>
            <SafetyCodeView safetyCode={record.safetyCode} nameColor={colors.secondaryText} />
          </View>
        </Group>
      )}
      <Group footer="Deletes this link, so that the caller cannot reach you through it again.">
        <ActionRow
          label="Report & block"
          icon={Ban}
          tone="danger"
          onPress={() => navigation.navigate('Report', { callId: record.id, linkName: link.name })}
        />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  safetyCode: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
});
