import type { Preset } from '@call-link/core/links/presets.ts';
import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { Report } from '@call-link/core/protocol/api.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { LinkFormValues } from './link-form.ts';
import type { LinkActor } from './link-machine.ts';
import type { Link, NewLink } from './link.ts';

export interface LinkService {
  store: ReadonlyStore<{ linkIds: readonly string[]; linksById: ReadonlyMap<string, Link> }>;
  getLinkActor: (linkId: string) => LinkActor;
  getFormDefaults: (preset: Preset) => LinkFormValues;
  createLink: (values: NewLink) => Promise<Link>;
  createFromPreset: (preset: Preset) => Promise<Link>;
  setPaused: (linkId: string, paused: boolean) => Promise<void>;
  setLifetime: (linkId: string, lifetimeSec: number) => Promise<void>;
  extendLink: (linkId: string) => Promise<void>;
  setQuietHours: (linkId: string, quietHours: QuietHours) => Promise<void>;
  setLiveActivity: (linkId: string, liveActivity: boolean) => Promise<void>;
  setPrivateNote: (linkId: string, privateNote: string) => Promise<void>;
  deleteLink: (linkId: string, report?: Report) => Promise<void>;
}
