import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { buildCallerPage } from '@call-link/caller/build/build-page.ts';
import { LANGUAGES } from '@call-link/caller/languages/languages.ts';
import escapeHtml from 'escape-html';
import fc from 'fast-check';
import Fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { registerPageRoutes } from './page-routes.ts';

const SLUG = 'A1b2C3d4E5f6G7h8I9j0Kl';
const LINK_PATH = `/c/${SLUG}`;
const INACTIVE_TEXT = 'This link is no longer active';

const app = Fastify();
const findLink = vi.fn();
const admitPageLoad = vi.fn();
const options = { publicUrl: 'https://call.example', findLink, admitPageLoad };

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'call-link-page-'));
  await buildCallerPage(directory);
  await registerPageRoutes(app, { ...options, directory });
  await rm(directory, { recursive: true });
});

afterAll(() => app.close());

beforeEach(() => {
  findLink.mockReset();
  setLinkName('Front door');
  admitPageLoad.mockReturnValue(null);
});

function setLinkName(name) {
  findLink.mockImplementation(async (slug) => (slug === SLUG ? { name, preset: 'qrSign' } : null));
}

const sendGet = (url, headers = {}) => app.inject({ url, headers });
const getHeading = ({ body }) => /<h1[^>]*>(.*)<\/h1>/s.exec(body)[1];
const getLanguage = ({ body }) => /<html lang="(\w+)"/.exec(body)[1];
const listAssetUrls = ({ body }) => [...new Set(body.match(/\/assets\/[^"]+/g))];

describe('the link document', () => {
  it('holds the name and the preset', async () => {
    const response = await sendGet(LINK_PATH);
    expect(response.statusCode).toBe(200);
    expect(getHeading(response)).toBe('Front door');
    expect(response.body).toContain('"preset":"qrSign"');
  });

  it('holds the name only in the heading, and so in no title or preview tag', async () => {
    const { body } = await sendGet(LINK_PATH, { 'user-agent': 'WhatsApp/2.25' });
    expect(body.match(/Front door/g)).toHaveLength(1);
  });

  it('changes in nothing but the escaped name, whatever the name holds', async () => {
    const [prefix, suffix] = (await sendGet(LINK_PATH)).body.split('Front door');
    const fragment = fc.oneof(
      fc.constantFrom('</h1>', '<script>', '"', '&amp;', '$&', "$'", '{{name}}', '{{preset}}'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: fragment }), async (name) => {
        setLinkName(name);
        expect((await sendGet(LINK_PATH)).body).toBe(prefix + escapeHtml(name) + suffix);
      }),
    );
  });

  it.each(['?fbclid=IwAR0x', '.', ').', '/', '%20', '%E2%80%8F', '?lang=xx&lang=yy'])(
    'opens when a messenger appends %s',
    async (suffix) => {
      expect(getHeading(await sendGet(LINK_PATH + suffix))).toBe('Front door');
    },
  );
});

describe('other documents', () => {
  it.each([
    ['an unknown link', `/c/${'z'.repeat(22)}`, 404, INACTIVE_TEXT],
    ['a truncated link', LINK_PATH.slice(0, -1), 404, INACTIVE_TEXT],
    ['the root', '/', 200, 'Temporary Call Link'],
    ['an unknown path', '/about', 404, 'Page not found'],
    ['an unknown asset', '/assets/call-0000000000.js', 404, 'Page not found'],
    ['a path that leaves the assets', '/assets/..%2Finline-hashes.json', 404, 'Page not found'],
  ])('answers %s', async (_, url, expectedStatus, expectedHeading) => {
    const response = await sendGet(url);
    expect([response.statusCode, getHeading(response)]).toEqual([expectedStatus, expectedHeading]);
  });

  it("leaves an unknown API path to the server's own handler", async () => {
    expect((await sendGet('/v1/unknown')).headers['content-type']).toContain('application/json');
  });

  it('says to try again while the database is down', async () => {
    findLink.mockRejectedValue(new Error('connect ECONNREFUSED'));
    const { statusCode, body } = await sendGet(LINK_PATH);
    expect(statusCode).toBe(503);
    expect(body).toContain('Try again');
    expect(body).not.toContain(INACTIVE_TEXT);
  });

  it('refuses a load past the limit without a database query', async () => {
    admitPageLoad.mockReturnValue({ retryAfterSec: 42 });
    const response = await sendGet(LINK_PATH);
    expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '42']);
    expect(getHeading(response)).toBe('Too many tries');
    expect(findLink).not.toHaveBeenCalled();
  });

  it('serves one document in each language and encoding that is requested', async () => {
    await sendGet('/', { 'accept-language': 'de', 'accept-encoding': 'br' });
    await sendGet('/', { 'accept-language': 'fr' });
    expect(getLanguage(await sendGet('/', { 'accept-language': 'de' }))).toBe('de');
  });

  it('reads only the start of a very long Accept-Language', async () => {
    const headers = { 'accept-language': `fr;q=0.5,${'xx,'.repeat(1_000)}de` };
    expect(getLanguage(await sendGet('/', headers))).toBe('fr');
  });

  it('answers any path, query and negotiation headers without a server error', async () => {
    const request = fc.record({
      suffix: fc.webPath(),
      query: fc.webQueryParameters(),
      header: fc.string(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('/x', '/c', '/assets', LINK_PATH),
        request,
        async (prefix, { suffix, query, header }) => {
          const headers = { 'accept-language': header, 'accept-encoding': header };
          const { statusCode } = await sendGet(`${prefix}${suffix}?lang=${query}`, headers);
          expect([200, 404]).toContain(statusCode);
        },
      ),
    );
  });
});

describe('headers', () => {
  it.each([LINK_PATH, '/c/unknown', '/'])(
    'keep %s out of caches, referrers and indexes',
    async (url) => {
      const { headers } = await sendGet(url);
      expect(headers).toMatchObject({
        'cache-control': expect.stringContaining('no-store'),
        'referrer-policy': 'no-referrer',
        'x-robots-tag': expect.stringContaining('noindex'),
        'permissions-policy': expect.stringContaining('camera=()'),
      });
      expect(headers).not.toHaveProperty('set-cookie');
    },
  );

  it('allow the inline script by its hash, and no other host', async () => {
    const { body, headers } = await sendGet(LINK_PATH);
    const script = /<script>(.*?)<\/script>/s.exec(body)[1];
    const hash = createHash('sha256').update(script).digest('base64');
    expect(headers['content-security-policy'].split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        `script-src 'self' 'sha256-${hash}'`,
        "connect-src 'self' wss://call.example",
        "frame-ancestors 'none'",
      ]),
    );
  });

  it("allow the frame cipher's worker with a directive that Safari 15.4 knows", async () => {
    const { headers } = await sendGet(LINK_PATH);
    expect(headers['content-security-policy'].split('; ')).toContain('child-src blob:');
  });

  it('mark an asset, which is named by its content, as immutable', async () => {
    const [url] = listAssetUrls(await sendGet(LINK_PATH));
    const { body, headers } = await sendGet(url);
    expect(url).toContain(createHash('sha256').update(body).digest('hex').slice(0, 10));
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toBe('accept-encoding');
  });
});

describe('language', () => {
  it.each([
    ['pt-BR,pt;q=0.9,en;q=0.8', 'pt'],
    ['zh-Hant-TW', 'zh'],
    ['nl,de;q=0.8,en;q=0.5', 'de'],
    ['en-US,de;q=0.9,en;q=0.8', 'en'],
    ['fr;q=0.2,JA', 'ja'],
    ['es;q=0,nl', 'en'],
    ['*', 'en'],
  ])('follows Accept-Language "%s" to %s', async (header, expected) => {
    expect(getLanguage(await sendGet(LINK_PATH, { 'accept-language': header }))).toBe(expected);
  });

  it("prefers the picker's choice", async () => {
    expect(getLanguage(await sendGet(`${LINK_PATH}?lang=uk`, { 'accept-language': 'ru' }))).toBe(
      'uk',
    );
  });

  it('follows the browser when the picked language is unknown', async () => {
    expect(
      getLanguage(await sendGet(`${LINK_PATH}?lang=constructor`, { 'accept-language': 'ko' })),
    ).toBe('ko');
  });
});

describe('compression', () => {
  it.each([
    ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
    ['gzip, br;q=0', 'gzip', gunzipSync],
  ])('answers Accept-Encoding "%s" with %s', async (header, expectedEncoding, decompress) => {
    for (const url of [LINK_PATH, ...listAssetUrls(await sendGet(LINK_PATH))]) {
      const { headers, rawPayload } = await sendGet(url, { 'accept-encoding': header });
      expect(headers['content-encoding']).toBe(expectedEncoding);
      expect(decompress(rawPayload).toString()).toBe((await sendGet(url)).body);
    }
  });

  it.each(LANGUAGES)('keeps %s within 6 kB at first and 40 kB in all', async (language) => {
    setLinkName(
      String.fromCodePoint(...Array.from({ length: 40 }, (_, index) => 0x20000 + index * 997)),
    );
    const pageUrl = `${LINK_PATH}?lang=${language}`;
    const measureBytes = async (url) =>
      (await sendGet(url, { 'accept-encoding': 'br' })).rawPayload.length;
    const sizes = await Promise.all(
      [pageUrl, ...listAssetUrls(await sendGet(pageUrl))].map(measureBytes),
    );
    expect(sizes).toHaveLength(2);
    expect(sizes[0]).toBeLessThanOrEqual(6_000);
    expect(sizes[0] + sizes[1]).toBeLessThanOrEqual(40_000);
  });
});

it('names the command to run when the page has not been built', async () => {
  const directory = path.join(tmpdir(), 'call-link-missing-build');
  await expect(registerPageRoutes(Fastify(), { ...options, directory })).rejects.toThrow(
    'npm run build',
  );
});
