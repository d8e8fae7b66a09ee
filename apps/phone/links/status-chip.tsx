import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Chip, type ChipProps } from '../ui/chip.tsx';
import type { LifecycleStatus } from './link-machine.ts';

const STATUS_CHIPS: Record<LifecycleStatus, ChipProps> = {
  active: { label: 'Active', icon: Check, tone: 'positive' },
  paused: { label: 'Paused', icon: Pause, tone: 'warning' },
  quiet: { label: 'Quiet', icon: Moon, tone: 'accent' },
  expired: { label: 'Expired', icon: TimerOff, tone: 'neutral' },
  deleted: { label: 'Deleted', icon: Trash, tone: 'neutral' },
};

export function StatusChip({ status }: { status: LifecycleStatus }): ReactNode {
  return <Chip {...STATUS_CHIPS[status]} />;
}
