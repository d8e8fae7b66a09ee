import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../ui/banner.tsx';
import { formatCount } from '../ui/format-time.ts';
import { Group } from '../ui/group.tsx';
import { useIsOffline } from '../ui/offline-banner.tsx';
import { ActionRow } from '../ui/row.tsx';
import { useServices } from '../ui/services-context.ts';
import { SPACING } from '../ui/theme.ts';
import { useAction } from '../ui/use-action.ts';
import { useTickingValue } from '../ui/use-ticking-value.ts';
import { TEST_RING_FAILURE_TEXTS, type TestRingState } from './test-ring-state.ts';

const IN_PROGRESS_STATUSES: TestRingState['status'][] = ['scheduling', 'waiting', 'ringing'];

/** The Test ring button, with the progress or the result of the latest test below it. */
export function TestRingGroup(): ReactNode {
  const { testRing } = useServices();
  const isOffline = useIsOffline();
  const state = useStore(testRing.store);
  const scheduleAction = useAction(testRing.scheduleRing);
  return (
    <View style={styles.container}>
      <Group
        footer={
          isOffline
            ? 'Needs an internet connection.'
            : 'Rings this phone in five seconds, as a real call would.'
        }
      >
        <ActionRow
          label="Test ring"
          icon={BellRing}
          isDisabled={isOffline || IN_PROGRESS_STATUSES.includes(state.status)}
          onPress={scheduleAction.run}
        />
      </Group>
      <TestRingResult state={state} />
    </View>
  );
}

function TestRingResult({ state }: { state: TestRingState }): ReactNode {
  switch (state.status) {
    case 'idle':
    case 'scheduling':
      return null;
    case 'waiting':
      return <WaitingBanner ringAt={state.ringAt} />;
    case 'ringing':
      return (
        <Banner
          icon={BellRing}
          tone="accent"
          title="Ringing now"
          message="Accept or decline the call to finish the test."
        />
      );
    case 'succeeded':
      return (
        <Banner
          icon={CircleCheck}
          tone="positive"
          title="Your phone rang"
          message="Calls to your links reach you the same way."
        />
      );
    case 'failed':
      return (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="The test did not get through"
          message={TEST_RING_FAILURE_TEXTS[state.cause]}
        />
      );
  }
}

function WaitingBanner({ ringAt }: { ringAt: number }): ReactNode {
  const { clock } = useServices();
  const title = useTickingValue(() => {
    const remainingSec = Math.ceil((ringAt - clock.getServerTime()) / 1000);
    return remainingSec > 0 ? `Ringing in ${formatCount(remainingSec, 'second')}` : 'Ringing soon…';
  });
  return (
    <Banner
      icon={Timer}
      tone="accent"
      title={title}
      message="Lock your phone now to see how a call arrives."
    />
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
