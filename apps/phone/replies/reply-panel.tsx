import type { ReplyWindow } from '@call-link/core/protocol/api.ts';
import { REPLY_TEXTS, type Reply } from '@call-link/core/protocol/follow-up.ts';
import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../ui/app-text.tsx';
import { Button } from '../ui/button.tsx';
import { useIsOffline } from '../ui/offline-banner.tsx';
import { useServices } from '../ui/services-context.ts';
import { RADIUS, SPACING } from '../ui/theme.ts';
import { useAction } from '../ui/use-action.ts';
import { useColors } from '../ui/use-colors.ts';

function describeWindow(replyWindow: ReplyWindow | undefined, isOffline: boolean): string {
  if (isOffline) return 'Connect to the internet to reply';
  if (!replyWindow) return 'Checking whether the caller is still there…';
  return replyWindow.isPageOpen
    ? 'The caller’s page is still open'
    : 'The caller has left the page';
}

/** Shows whether the caller of an unanswered call still waits, and offers the one-tap replies. */
export function ReplyPanel({ callId }: { callId: string }): ReactNode {
  const { replies } = useServices();
  const colors = useColors();
  const isOffline = useIsOffline();
  const replyWindow = useStore(replies.store, (state) => state.windowsByCallId.get(callId));
  useFocusEffect(useCallback(() => replies.watchWindow(callId), [replies, callId]));
  const replyAction = useAction((reply: Reply) => replies.sendReply(callId, reply));

  const allowedReplies = isOffline ? [] : (replyWindow?.allowedReplies ?? []);
  const sentReply = replyWindow?.reply;
  const statusColor = replyWindow?.isPageOpen && !isOffline ? 'positive' : 'secondaryText';

  return (
    <>
      <View aria-live="polite" style={styles.status}>
        <View style={[styles.statusDot, { backgroundColor: colors[statusColor] }]} />
        <AppText variant="footnote" color={statusColor} style={styles.statusText}>
          {describeWindow(replyWindow, isOffline)}
        </AppText>
      </View>
      {allowedReplies.length > 0 && (
        <View style={styles.replies}>
          {allowedReplies.map((reply) => (
            <Button
              key={reply}
              label={REPLY_TEXTS[reply]}
              icon={reply === sentReply ? Check : undefined}
              variant={reply === sentReply ? 'primary' : 'secondary'}
              size="small"
              isDisabled={replyAction.isPending}
              onPress={() => replyAction.run(reply)}
              style={styles.reply}
            />
          ))}
        </View>
      )}
      {sentReply && (
        <AppText aria-live="polite" variant="footnote" color="secondaryText">
          You replied “{REPLY_TEXTS[sentReply]}”.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusDot: { width: 8, height: 8, borderRadius: RADIUS.capsule },
  statusText: { flex: 1 },
  replies: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reply: { flexGrow: 1, maxWidth: '100%' },
});
