import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Group } from '../../ui/group.tsx';
import { useIsOffline } from '../../ui/offline-banner.tsx';
import { ActionRow, NavigationRow, SwitchRow } from '../../ui/row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useAction } from '../../ui/use-action.ts';
import { formatQuietHours } from '../format-quiet-hours.ts';
import { useLinkStatus } from '../link-hooks.ts';
import type { LinkProps } from '../link-screen.tsx';

/** What can be changed on a link. An expired link keeps only its private note. */
export function LinkSettings({ link }: LinkProps): ReactNode {
  const { links, permissions, platform } = useServices();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isLive = useLinkStatus(link.id) !== 'expired';
  const areActivitiesDenied = useStore(
    permissions.store,
    (statuses) => statuses.liveActivities === 'denied',
  );
  const activityAction = useAction((isOn: boolean) => links.setLiveActivity(link.id, isOn));
  const settingsAction = useAction(permissions.openSettings);
  const params = { linkId: link.id };

  return (
    <Group>
      {isLive && (
        <NavigationRow
          label="Change expiry"
          icon={Timer}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Expiry', params)}
        />
      )}
      {isLive && (
        <NavigationRow
          label="Quiet hours"
          detail={formatQuietHours(link.quietHours, platform.getTimezone())}
          icon={Moon}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('QuietHours', params)}
        />
      )}
      {isLive && (
        <SwitchRow
          label="Live Activity"
          detail="Countdown on the Lock Screen"
          icon={Smartphone}
          isOn={link.liveActivity}
          onChange={activityAction.run}
        />
      )}
      {isLive && link.liveActivity && areActivitiesDenied && (
        <ActionRow
          label="Allow Live Activities"
          detail="They are turned off for this app in your phone’s settings."
          onPress={settingsAction.run}
        />
      )}
      <NavigationRow
        label="Private note"
        detail={link.privateNote || 'Only on this phone'}
        icon={NotebookPen}
        onPress={() => navigation.navigate('PrivateNote', params)}
      />
    </Group>
  );
}
