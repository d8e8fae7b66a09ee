/** The headers of every HTML document. They travel ahead of the Call button, so they are few. */
import type { InlineHashes } from './page-build.ts';

function createContentSecurityPolicy(publicUrl: string, { scripts, styles }: InlineHashes): string {
  // Older Safari does not count a WebSocket to the page's own host as 'self'.
  const socketOrigin = new URL(publicUrl).origin.replace(/^http/, 'ws');
  return [
    "default-src 'none'",
    `script-src 'self' ${scripts.join(' ')}`,
    `style-src ${styles.join(' ')}`,
    `connect-src 'self' ${socketOrigin}`,
    // The call code carries the frame cipher's worker as a string. Safari 15.4 has no worker-src,
    // and every other browser falls back to this directive.
    'child-src blob:',
    // For the empty icon.
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function createDocumentHeaders(
  publicUrl: string,
  inlineHashes: InlineHashes,
): Record<string, string> {
  return {
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'content-security-policy': createContentSecurityPolicy(publicUrl, inlineHashes),
    'permissions-policy': 'microphone=(self), camera=(), geolocation=()',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  };
}
