import { getCallState } from '@call-link/core/call/call.ts';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useSelector } from '@xstate/react';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../navigation/routes.ts';
import { useServices } from '../ui/services-context.ts';
import { useAction } from '../ui/use-action.ts';
import { CallView } from './call-view.tsx';

/** "Call ended" stays briefly, so that a late tap on Hang up does not reach the screen below. */
const CLOSE_DELAY_MS = 800;

/** The in-call screen of a link call. It cannot be left during the call, and closes itself after. */
export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactNode {
  const { calls } = useServices();
  // The service drops a call as soon as it ends, while this screen still shows it.
  const [currentCall] = useState(() => calls.store.getState().currentCall);
  const isSpeakerOn = useStore(calls.store, (state) => state.isSpeakerOn);
  const speakerAction = useAction(calls.setSpeakerOn);
  const isFocused = useIsFocused();
  const isEnded = useSelector(
    currentCall?.call.actor,
    (snapshot) => !snapshot || getCallState(snapshot).status === 'ended',
  );

  usePreventRemove(!isEnded, ({ data }) => {
    // Report & block ends the call and leaves before this screen has rendered that ending.
    if (currentCall?.call.getState().status === 'ended') navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isEnded || !isFocused) return;
    const timer = setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnded, isFocused, navigation]);

  if (!currentCall) return null;
  const { call, callId, linkName } = currentCall;
  return (
    <CallView
      call={call}
      title={linkName}
      speaker={{ isOn: isSpeakerOn, onChange: speakerAction.run }}
      onReport={() => navigation.navigate('Report', { callId, linkName })}
    />
  );
}
