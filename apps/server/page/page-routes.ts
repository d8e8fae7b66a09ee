/** Serves the caller page. A load only reads the link's name and preset: it never rings or counts. */
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { parseSlugFromPath } from '@call-link/core/links/address.ts';
import type { Preset } from '@call-link/core/links/presets.ts';
import { API_PREFIX } from '@call-link/core/protocol/api.ts';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createDocumentHeaders } from './document-headers.ts';
import { selectEncoding, selectLanguage, type Encoding } from './negotiation.ts';
import { readPageBuild, type DocumentName } from './page-build.ts';

/** Higher qualities take longer than the bytes that they save would take to arrive. */
const DOCUMENT_BROTLI_QUALITY = 5;

/** All that the page may know about a link before the caller taps Call. */
export interface PageLink {
  name: string;
  preset: Preset;
}

export interface PageRoutesOptions {
  /** The caller page's build output. */
  directory: string;
  publicUrl: string;
  /** Resolves null for an unknown, deleted or expired link. Rejects while the database is down. */
  findLink: (slug: string) => Promise<PageLink | null>;
  /** Returns null to admit the load. */
  admitPageLoad: (request: FastifyRequest) => { retryAfterSec: number } | null;
}

/** One pass with a replacer function, so a name that holds a placeholder or `$&` stays as typed. */
function fillPlaceholders(template: string, link: PageLink): string {
  return template.replace(/\{\{(name|preset)\}\}/g, (_, key: keyof PageLink) =>
    escapeHtml(link[key]),
  );
}

function encodeDocument(html: string, encoding: Encoding): Buffer {
  switch (encoding) {
    case 'br':
      return brotliCompressSync(html, {
        params: { [constants.BROTLI_PARAM_QUALITY]: DOCUMENT_BROTLI_QUALITY },
      });
    case 'gzip':
      return gzipSync(html);
    case 'identity':
      return Buffer.from(html);
  }
}

function sendEncoded(reply: FastifyReply, getBody: (encoding: Encoding) => Buffer): FastifyReply {
  const encoding = selectEncoding(reply.request);
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.send(getBody(encoding));
}

export async function registerPageRoutes(
  app: FastifyInstance,
  options: PageRoutesOptions,
): Promise<void> {
  const build = await readPageBuild(options.directory);
  const documentHeaders = createDocumentHeaders(options.publicUrl, build.inlineHashes);

  /** Documents without a link are few, and no rate limit covers them, so each is compressed once. */
  const staticBodies = new Map<string, Buffer>();

  function sendDocument(reply: FastifyReply, name: DocumentName, link?: PageLink): FastifyReply {
    const language = selectLanguage(reply.request, build.languages);
    const template = build.getDocument(language, name);
    return sendEncoded(reply.headers(documentHeaders), (encoding) => {
      if (link) return encodeDocument(fillPlaceholders(template, link), encoding);
      const key = `${language} ${name} ${encoding}`;
      const body = staticBodies.get(key) ?? encodeDocument(template, encoding);
      staticBodies.set(key, body);
      return body;
    });
  }

  app.get('/c/*', async (request, reply) => {
    const refusal = options.admitPageLoad(request);
    if (refusal) {
      reply.code(429).header('retry-after', refusal.retryAfterSec);
      return sendDocument(reply, 'too-many-loads');
    }

    const slug = parseSlugFromPath(request.url);
    let link: PageLink | null;
    try {
      link = slug === null ? null : await options.findLink(slug);
    } catch {
      // "No longer active" would make the caller give up on a link that still works.
      return sendDocument(reply.code(503), 'service-down');
    }
    return link ? sendDocument(reply, 'link', link) : sendDocument(reply.code(404), 'inactive');
  });

  app.get<{ Params: { fileName: string } }>('/assets/:fileName', (request, reply) => {
    const asset = build.findAsset(request.params.fileName);
    if (!asset) return sendDocument(reply.code(404), 'not-found');
    reply.headers({
      'content-type': 'text/javascript; charset=utf-8',
      'cache-control': 'public, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
      vary: 'accept-encoding',
    });
    return sendEncoded(reply, (encoding) => asset[encoding]);
  });

  app.get('/', (_, reply) => sendDocument(reply, 'home'));

  app.get('/*', (request, reply) => {
    if (request.url.startsWith(API_PREFIX)) return reply.callNotFound();
    return sendDocument(reply.code(404), 'not-found');
  });
}
