import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatLinkUrl, parseSlugFromPath } from './address.ts';

const SLUG = 'E6HHDQeCC0nNS2tJen9vOq';

describe('parseSlugFromPath', () => {
  it.each(['.', '/', ')', '?fbclid=abc', '%20', '%E3%80%82', '#top'])(
    'ignores the suffix %s',
    (suffix) => {
      expect(parseSlugFromPath(`/c/${SLUG}${suffix}`)).toBe(SLUG);
    },
  );

  it.each(['/c/', `/c/${SLUG.slice(1)}`, `/c/${SLUG}x`, `/x/${SLUG}`])(
    'finds none in %s',
    (path) => {
      expect(parseSlugFromPath(path)).toBeNull();
    },
  );

  it('reads back the slug of every formatted address', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9A-Za-z]{22}$/), (slug) => {
        const { pathname } = new URL(formatLinkUrl('https://call.example', slug));
        expect(parseSlugFromPath(pathname)).toBe(slug);
      }),
    );
  });
});
