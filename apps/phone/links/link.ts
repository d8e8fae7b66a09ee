import type { Preset } from '@call-link/core/links/presets.ts';
import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { ServerLink } from '@call-link/core/protocol/api.ts';

/** In UTF-16 units, as a text input's `maxLength` counts. */
export const MAX_PRIVATE_NOTE_LENGTH = 500;

/** A registered link. Its status depends on the time, so it comes from `link-machine.ts`. */
export interface Link extends ServerLink {
  slug: string;
  /** The address that callers open. */
  url: string;
  name: string;
  preset: Preset;
  liveActivity: boolean;
  /** Never leaves the phone. Empty when there is none. */
  privateNote: string;
}

/** The validated values from which a link is created. */
export interface NewLink {
  preset: Preset;
  name: string;
  lifetimeSec: number;
  quietHours: QuietHours;
  privateNote?: string;
}
