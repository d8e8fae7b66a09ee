import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from './lifetime.ts';
import type { QuietHours } from './quiet-hours.ts';

export const PRESETS = ['delivery', 'meetup', 'business', 'qrSign', 'custom'] as const;
export type Preset = (typeof PRESETS)[number];

export interface PresetDefaults {
  /** The preset's label, and the default name of its links. */
  name: string;
  lifetimeSec: number;
  hasQuietHours: boolean;
}

export const PRESET_DEFAULTS: Record<Preset, PresetDefaults> = {
  delivery: { name: 'Delivery', lifetimeSec: 30 * MINUTE_SEC, hasQuietHours: false },
  meetup: { name: 'First meetup', lifetimeSec: 24 * HOUR_SEC, hasQuietHours: false },
  business: { name: 'Business', lifetimeSec: 4 * HOUR_SEC, hasQuietHours: false },
  qrSign: { name: 'QR sign', lifetimeSec: 30 * DAY_SEC, hasQuietHours: true },
  custom: { name: 'Custom', lifetimeSec: HOUR_SEC, hasQuietHours: false },
};

export function getDefaultQuietHours(preset: Preset, timezone: string): QuietHours {
  return {
    enabled: PRESET_DEFAULTS[preset].hasQuietHours,
    start: '22:00',
    end: '08:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    timezone,
  };
}
