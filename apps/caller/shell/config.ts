import type { Preset } from '@call-link/core/links/presets.ts';
import type { PagePhrases } from '../languages/phrases.ts';

/** The JSON in the link document. Keeping it out of the script leaves one CSP hash for all pages. */
export interface ShellConfig {
  preset: Preset;
  callCodeUrl: string;
  phrases: PagePhrases;
}
