import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../ui/banner.tsx';
import { useServices } from '../ui/services-context.ts';
import type { Tone } from '../ui/theme.ts';
import { useAction } from '../ui/use-action.ts';
import type { PermissionName } from './permissions.ts';

interface PermissionWarning {
  name: PermissionName;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string;
}

const WARNINGS: PermissionWarning[] = [
  {
    name: 'microphone',
    icon: MicOff,
    tone: 'danger',
    title: 'Microphone is off',
    message: 'You can’t accept calls without it.',
    actionLabel: 'Allow microphone',
  },
  {
    name: 'notifications',
    icon: BellOff,
    tone: 'warning',
    title: 'Notifications are off',
    message: 'Calls may not ring.',
    actionLabel: 'Allow notifications',
  },
  {
    name: 'fullScreenCalls',
    icon: Smartphone,
    tone: 'warning',
    title: 'Full-screen calls are off',
    message: 'A call is easy to miss while your phone is locked.',
    actionLabel: 'Allow full-screen calls',
  },
];

/** One banner for each missing permission that calls depend on. */
export function PermissionBanners(): ReactNode {
  const { permissions } = useServices();
  const statuses = useStore(permissions.store);

  // After a denial the system shows no second prompt, so only its settings page can grant it.
  const allowAction = useAction((name: PermissionName) =>
    statuses[name] === 'denied' ? permissions.openSettings() : permissions.requestPermission(name),
  );

  const activeWarnings = WARNINGS.filter(
    ({ name }) => statuses[name] === 'denied' || statuses[name] === 'undetermined',
  );
  return activeWarnings.map(({ name, actionLabel, ...banner }) => (
    <Banner
      key={name}
      {...banner}
      action={{ label: actionLabel, onPress: () => allowAction.run(name) }}
    />
  ));
}
