/** The list of nearby phones, or what to do when there is none. */
import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Info from 'lucide-react-native/icons/info';
import MicOff from 'lucide-react-native/icons/mic-off';
import Radar from 'lucide-react-native/icons/radar';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Group } from '../ui/group.tsx';
import { ActionRow, NavigationRow } from '../ui/row.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';
import { useColors } from '../ui/use-colors.ts';
import type { RequiredPermission } from './nearby-service.ts';

/** How long the first search lasts before the screen says that it found nobody. */
const FIRST_SEARCH_DURATION_MS = 3_000;

const PERMISSION_HELP = {
  nearby: {
    icon: BluetoothOff,
    title: 'Nearby access is off',
    message:
      'To find other phones, allow Bluetooth and the local network (“Nearby devices” on Android) for this app in Settings.',
  },
  microphone: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'To talk, allow the microphone for this app in Settings.',
  },
};

const BLUETOOTH_HELP = {
  on: null,
  off: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth to find every phone nearby. It also works in airplane mode.',
  },
  denied: {
    title: 'Bluetooth access is off',
    message: 'Allow Bluetooth for this app in Settings to find every phone nearby.',
  },
  unavailable: {
    title: 'Bluetooth did not start',
    message: 'Turn Bluetooth off and on again. Until then, both phones need Wi-Fi turned on.',
  },
};

export function DiscoveryView(): ReactNode {
  const { nearby } = useServices();
  const navigation = useNavigation();
  const { missingPermission, localPeer, radioStatuses, peers, notice } = useStore(nearby.store);
  const bluetoothHelp = BLUETOOTH_HELP[radioStatuses.bluetooth ?? 'on'];
  useAnnouncement(notice && `${notice.title}. ${notice.message}`);

  if (missingPermission) return <PermissionHelp permission={missingPermission} />;
  return (
    <Screen>
      {localPeer && (
        <Group footer="You can be found only while this screen is open.">
          <NavigationRow
            label="You appear as"
            value={localPeer.nickname}
            onPress={() => navigation.navigate('Nickname')}
          />
        </Group>
      )}
      {bluetoothHelp && <Banner icon={BluetoothOff} tone="warning" {...bluetoothHelp} />}
      {notice && <Banner icon={Info} tone="accent" {...notice} />}
      {peers.length === 0 ? (
        <SearchStatus />
      ) : (
        <Group title="Nearby phones" footer="Tap a name to invite them. No internet is needed.">
          {peers.map((peer) => (
            <ActionRow
              key={peer.id}
              testID="nearby-peer"
              icon={Smartphone}
              label={peer.nickname}
              onPress={() => nearby.invite(peer)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

function PermissionHelp({ permission }: { permission: RequiredPermission }): ReactNode {
  const { nearby, permissions } = useServices();
  const isDenied = useStore(permissions.store, (statuses) => statuses[permission] === 'denied');
  const label = isDenied ? 'Open Settings' : 'Allow';
  return (
    <Screen footer={<Button label={label} onPress={nearby.requestMissingPermission} />}>
      <EmptyState tone="warning" {...PERMISSION_HELP[permission]} />
    </Screen>
  );
}

function SearchStatus(): ReactNode {
  const colors = useColors();
  const [isFirstSearch, setIsFirstSearch] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFirstSearch(false), FIRST_SEARCH_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <EmptyState
      icon={Radar}
      title={isFirstSearch ? 'Looking for nearby phones…' : 'No nearby phones found'}
      message="Ask the other person to open Nearby Talk in this app, with Bluetooth on, and stay close to each other."
    >
      <ActivityIndicator aria-label="Searching" color={colors.secondaryText} />
    </EmptyState>
  );
}
