import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { useAction } from '../ui/use-action.ts';
import { FeatureList, type Feature } from './feature-list.tsx';
import { PERMISSION_NAMES, type PermissionName } from './permissions.ts';

const PERMISSION_REASONS: Record<PermissionName, Feature> = {
  microphone: {
    icon: Mic,
    title: 'Microphone',
    description: 'So callers can hear you. It is on only after you accept.',
  },
  notifications: {
    icon: Bell,
    title: 'Notifications',
    description: 'For incoming calls, missed calls and links about to expire.',
  },
  fullScreenCalls: {
    icon: Smartphone,
    title: 'Full-screen calls',
    description: 'So a call fills the screen while your phone is locked.',
  },
  liveActivities: {
    icon: Timer,
    title: 'Live Activities',
    description: 'For a link’s countdown and the safety code on the Lock Screen.',
  },
  nearby: {
    icon: Bluetooth,
    title: 'Local network and Bluetooth',
    description: 'So Nearby Talk can find phones close by, with no internet.',
  },
};

/** Gives the reason for each permission, then shows the system's prompts one after another. */
export function PermissionsScreen(): ReactNode {
  const { device, permissions, reportError } = useServices();
  const statuses = useStore(permissions.store);
  const supportedNames = PERMISSION_NAMES.filter((name) => statuses[name] !== 'unsupported');

  async function requestIfUndetermined(name: PermissionName): Promise<void> {
    try {
      const status = await permissions.readStatus(name);
      if (status === 'undetermined') await permissions.requestPermission(name);
    } catch (error) {
      // A failed prompt must not block the app. The Links screen offers the permission again.
      reportError('permission-request-failed', error);
    }
  }

  const continueAction = useAction(async () => {
    for (const name of supportedNames) await requestIfUndetermined(name);
    await device.completeOnboarding();
  });

  return (
    <Screen
      footer={
        <Button
          label="Continue"
          onPress={continueAction.run}
          isPending={continueAction.isPending}
        />
      }
    >
      <EmptyState
        icon={BellRing}
        title="Permissions"
        titleVariant="largeTitle"
        message="Your phone asks for these next. You can change them at any time."
      >
        <FeatureList features={supportedNames.map((name) => PERMISSION_REASONS[name])} />
      </EmptyState>
    </Screen>
  );
}
