/** The in-call view of link calls and of Nearby Talk. */
import { formatTimer } from '@call-link/core/call/format-timer.ts';
import { getCallState, type Call, type CallState } from '@call-link/core/call/call.ts';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from '@xstate/react';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../ui/app-text.tsx';
import { CALL_COLORS, DARK_COLORS, MIN_TARGET_SIZE, RADIUS, SPACING } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { useAnnouncement } from '../ui/use-announcement.ts';
import { useTickingValue } from '../ui/use-ticking-value.ts';
import { CallControl } from './call-control.tsx';
import { SafetyCodeView } from './safety-code-view.tsx';

const STATUS_TEXTS: Record<CallState['status'], string> = {
  calling: 'Calling…',
  ringing: 'Ringing…',
  connecting: 'Connecting…',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
};

interface CallViewProps {
  call: Call;
  /** The link's name, or the nearby phone's nickname. */
  title: string;
  /** Absent where the audio route cannot be chosen. */
  speaker?: { isOn: boolean; onChange: (isOn: boolean) => void };
  /** Absent where there is no link to block. */
  onReport?: () => void;
}

/** Fills the whole screen, so its route must hide the navigation header. */
export function CallView({ call, title, speaker, onReport }: CallViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const state = useSelector(call.actor, getCallState, shallowEqual);
  const isEnded = state.status === 'ended';
  useAnnouncement(STATUS_TEXTS[state.status]);

  return (
    <View style={styles.view}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GradientBackground />
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <View style={styles.iconLine}>
            <Lock size={13} color={CALL_COLORS.secondaryText} />
            <AppText variant="footnote" style={styles.secondaryText}>
              End-to-end encrypted
            </AppText>
          </View>
          <AppText role="heading" variant="largeTitle" color="onSolid" isCentered>
            {title}
          </AppText>
          <CallStatusText state={state} />
        </View>
        {state.safetyCode && (
          <View style={styles.panel}>
            <SafetyCodeView safetyCode={state.safetyCode} nameColor={DARK_COLORS.text} />
            <AppText variant="footnote" isCentered style={[styles.secondaryText, styles.hint]}>
              If you both see the same five emoji, nobody is listening in.
            </AppText>
          </View>
        )}
      </ScrollView>

      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        <View style={styles.controls}>
          <CallControl
            label={state.isMuted ? 'Unmute' : 'Mute'}
            icon={state.isMuted ? MicOff : Mic}
            appearance={state.isMuted ? 'on' : 'off'}
            isDisabled={isEnded}
            onPress={() => call.setMuted(!state.isMuted)}
          />
          {speaker && (
            <CallControl
              label={speaker.isOn ? 'Speaker off' : 'Speaker'}
              icon={Volume2}
              appearance={speaker.isOn ? 'on' : 'off'}
              isDisabled={isEnded}
              onPress={() => speaker.onChange(!speaker.isOn)}
            />
          )}
          <CallControl
            label="Hang up"
            icon={Phone}
            appearance="end"
            isDisabled={isEnded}
            onPress={() => call.hangUp()}
          />
        </View>
        {onReport && (
          <Touchable
            label="Report & block"
            onPress={onReport}
            style={[styles.iconLine, styles.report]}
          >
            <Ban size={17} color={DARK_COLORS.danger} />
            <AppText variant="label" style={styles.reportText}>
              Report & block
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** The call's timer while voice flows, and its status otherwise. */
function CallStatusText({ state: { status, connectedAt } }: { state: CallState }): ReactNode {
  const text = useTickingValue(() =>
    status === 'connected' && connectedAt !== null
      ? formatTimer(Date.now() - connectedAt)
      : STATUS_TEXTS[status],
  );
  return (
    <AppText testID="call-status" variant="title" isCentered isTabular style={styles.status}>
      {text}
    </AppText>
  );
}

function GradientBackground(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="call-background" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={CALL_COLORS.gradientTop} />
          <Stop offset="0.8" stopColor={CALL_COLORS.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#call-background)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: CALL_COLORS.background },
  content: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  heading: { gap: SPACING.sm },
  iconLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  secondaryText: { flexShrink: 1, color: CALL_COLORS.secondaryText },
  status: { color: CALL_COLORS.secondaryText, fontWeight: '400' },
  panel: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: CALL_COLORS.panel,
  },
  hint: { paddingHorizontal: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xs },
  controls: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACING.lg },
  report: { alignSelf: 'center', minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  reportText: { color: DARK_COLORS.danger },
});
