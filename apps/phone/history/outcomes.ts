/** How the screens present a call's outcome. */
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { Tone } from '../ui/theme.ts';
import type { CallOutcome } from './call-record.ts';

export const OUTCOMES: Record<CallOutcome, { title: string; icon: LucideIcon; tone: Tone }> = {
  answered: { title: 'Answered', icon: PhoneIncoming, tone: 'positive' },
  missed: { title: 'Missed', icon: PhoneMissed, tone: 'danger' },
  declined: { title: 'Declined', icon: PhoneOff, tone: 'neutral' },
  blockedDuringQuiet: { title: 'Missed in quiet hours', icon: Moon, tone: 'accent' },
};
