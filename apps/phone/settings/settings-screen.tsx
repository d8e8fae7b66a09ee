import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../navigation/routes.ts';
import { TestRingGroup } from '../test-ring/test-ring-group.tsx';
import { useConfirmation } from '../ui/confirmation.tsx';
import { Group } from '../ui/group.tsx';
import { useIsOffline } from '../ui/offline-banner.tsx';
import { ActionRow, NavigationRow, Row } from '../ui/row.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { useAction } from '../ui/use-action.ts';
import { FOCUS_GUIDES } from './focus-guides.ts';

const DELETION_MESSAGE =
  'All your links, calls and notes are erased from this phone and from the server. This cannot be undone.';
const OFFLINE_DELETION_MESSAGE = `${DELETION_MESSAGE} Your links stop working once this phone is back online.`;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { platform, device, testRing, deleteAllData } = useServices();
  const isOffline = useIsOffline();
  const nickname = useStore(device.store, (state) => state.nickname);
  const requestConfirmation = useConfirmation();
  const deleteAction = useAction(deleteAllData);

  // The result of an old test ring would be misleading on the next visit.
  useEffect(() => testRing.resetState, [testRing]);

  function requestDeletion(): void {
    requestConfirmation({
      title: 'Delete all data?',
      message: isOffline ? OFFLINE_DELETION_MESSAGE : DELETION_MESSAGE,
      confirmLabel: 'Delete all data',
      onConfirm: deleteAction.run,
    });
  }

  return (
    <Screen>
      <Group>
        <NavigationRow
          label={FOCUS_GUIDES[platform.os].modeName}
          detail="How to let calls ring while it is on"
          icon={Moon}
          onPress={() => navigation.navigate('FocusGuide')}
        />
        <NavigationRow
          label="Nickname"
          detail={`${nickname}, in Nearby Talk`}
          icon={Radio}
          onPress={() => navigation.navigate('Nickname')}
        />
      </Group>
      <TestRingGroup />
      <Group title="Good to know">
        <Row
          label="No emergency calls"
          detail="This app only receives calls, over the internet. It cannot reach emergency services. Use your phone’s dialer."
          icon={Siren}
          tone="warning"
        />
        <Row
          label="End-to-end encrypted"
          detail="Calls are never recorded. Your call history and notes stay on this phone."
          icon={Lock}
          tone="neutral"
        />
      </Group>
      <Group>
        <ActionRow
          label="Delete all data"
          icon={Trash}
          tone="danger"
          isDisabled={deleteAction.isPending}
          onPress={requestDeletion}
        />
      </Group>
    </Screen>
  );
}
