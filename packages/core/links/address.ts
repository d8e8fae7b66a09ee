/** A link's address is `PUBLIC_URL/c/SLUG`. Printed signs depend on this format. */

export const SLUG_LENGTH = 22;
export const SLUG_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

const LINK_PATH = /^\/c\/([0-9A-Za-z]+)/;

export function formatLinkUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}/c/${slug}`;
}

/** Returns the slug in a URL `path`, ignoring what messengers append, such as a full stop. */
export function parseSlugFromPath(path: string): string | null {
  const slug = LINK_PATH.exec(path)?.[1];
  return slug?.length === SLUG_LENGTH ? slug : null;
}
