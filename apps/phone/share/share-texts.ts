/** What a caller reads in a shared message and on a sign. */
import { formatFullDateTime } from '../ui/format-time.ts';

export interface SharedLink {
  name: string;
  url: string;
  expiresAt: number;
}

export const SIGN_HEADLINE = 'Scan to call me';
export const SIGN_INSTRUCTIONS = 'Point your camera at the code and tap Call. No app needed.';

export function formatSignExpiry(link: SharedLink): string {
  return `Works until ${formatFullDateTime(link.expiresAt)}`;
}

/** The URL stands alone on the last line, so that no messenger takes punctuation as part of it. */
export function formatShareMessage(link: SharedLink): string {
  const expiry = formatFullDateTime(link.expiresAt);
  return `Call me from your browser, with no app or number. The link expires on ${expiry}.\n${link.url}`;
}
