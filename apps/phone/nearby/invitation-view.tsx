/** An invitation that has not been answered, on either side. */
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';
import { SPACING } from '../ui/theme.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';
import type { Talk } from './talk-manager.ts';

interface InvitationViewProps {
  talk: Talk;
  status: 'calling' | 'ringing';
}

export function InvitationView({ talk, status }: InvitationViewProps): ReactNode {
  if (talk.role === 'owner') return <IncomingInvitation talk={talk} />;
  return <OutgoingInvitation talk={talk} status={status} />;
}

function OutgoingInvitation({ talk: { peer, call }, status }: InvitationViewProps): ReactNode {
  const message = status === 'calling' ? 'Inviting…' : 'Waiting for an answer…';
  useAnnouncement(message);
  return (
    <Screen footer={<Button label="Cancel" variant="neutral" onPress={() => call.hangUp()} />}>
      <EmptyState icon={PhoneOutgoing} title={peer.nickname} message={message} />
    </Screen>
  );
}

function IncomingInvitation({ talk: { peer, call } }: { talk: Talk }): ReactNode {
  useAnnouncement(`${peer.nickname} wants to talk`);
  useEffect(() => Vibration.vibrate(), [call]);

  const footer = (
    <View style={styles.answers}>
      <Button
        label="Decline"
        variant="destructive"
        icon={PhoneOff}
        onPress={() => call.hangUp()}
        style={styles.answer}
      />
      <Button
        label="Accept"
        variant="accept"
        icon={Phone}
        onPress={() => call.accept()}
        style={styles.answer}
      />
    </View>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={PhoneIncoming}
        tone="positive"
        title={`${peer.nickname} wants to talk`}
        message="Your microphone is off until you accept."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  answer: { flexGrow: 1 },
});
