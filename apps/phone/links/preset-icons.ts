import type { Preset } from '@call-link/core/links/presets.ts';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Coffee from 'lucide-react-native/icons/coffee';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

export const PRESET_ICONS: Record<Preset, LucideIcon> = {
  delivery: Package,
  meetup: Coffee,
  business: BriefcaseBusiness,
  qrSign: QrCode,
  custom: SlidersHorizontal,
};
