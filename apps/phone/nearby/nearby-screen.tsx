/** The Nearby Talk screen: the phones nearby, then an invitation, then the in-call view. */
import { getCallState } from '@call-link/core/call/call.ts';
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSelector } from '@xstate/react';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CallView } from '../calls/call-view.tsx';
import { useServices } from '../ui/services-context.ts';
import { DiscoveryView } from './discovery-view.tsx';
import { InvitationView } from './invitation-view.tsx';
import type { Talk } from './talk-manager.ts';

export function NearbyScreen(): ReactNode {
  const { nearby } = useServices();
  const talk = useStore(nearby.store, (state) => state.talk);

  useFocusEffect(
    useCallback(() => {
      nearby.open();
      return nearby.close;
    }, [nearby]),
  );

  return talk ? <TalkView talk={talk} /> : <DiscoveryView />;
}

function TalkView({ talk }: { talk: Talk }): ReactNode {
  const status = useSelector(talk.call.actor, (snapshot) => getCallState(snapshot).status);
  const isUnanswered = status === 'calling' || status === 'ringing';
  return isUnanswered ? <InvitationView talk={talk} status={status} /> : <LiveView talk={talk} />;
}

function LiveView({ talk }: { talk: Talk }): ReactNode {
  const navigation = useNavigation();
  // Android's back gesture would close the screen, which hangs up.
  usePreventRemove(true, () => {});
  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: false, gestureEnabled: false });
    return () => navigation.setOptions({ headerShown: true, gestureEnabled: true });
  }, [navigation]);

  return <CallView call={talk.call} title={talk.peer.nickname} />;
}
