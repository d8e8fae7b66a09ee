/** Chooses the language and the content encoding of a response. */
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

const DEFAULT_LANGUAGE = 'en';
/** In our order of preference. Browsers list gzip first, although Brotli is smaller. */
const COMPRESSED_ENCODINGS = ['br', 'gzip'] as const;

/** Browsers send far less, and parsing a long list takes milliseconds. */
const MAX_HEADER_LENGTH = 256;

export type Encoding = (typeof COMPRESSED_ENCODINGS)[number] | 'identity';

function createNegotiator(
  { headers }: FastifyRequest,
  headerName: 'accept-language' | 'accept-encoding',
): Negotiator {
  return new Negotiator({
    headers: { [headerName]: headers[headerName]?.slice(0, MAX_HEADER_LENGTH) },
  });
}

/** The picker's `?lang=` comes first, then `Accept-Language`. Regions are ignored: pt-BR is pt. */
export function selectLanguage(request: FastifyRequest, languages: string[]): string {
  const { lang } = request.query as Record<string, unknown>;
  const pickedTags = typeof lang === 'string' ? [lang] : [];
  const acceptedTags = createNegotiator(request, 'accept-language').languages();
  const requestedLanguages = [...pickedTags, ...acceptedTags].map((tag) =>
    tag.toLowerCase().replace(/[^a-z].*/, ''),
  );
  return requestedLanguages.find((language) => languages.includes(language)) ?? DEFAULT_LANGUAGE;
}

export function selectEncoding(request: FastifyRequest): Encoding {
  const negotiator = createNegotiator(request, 'accept-encoding');
  return COMPRESSED_ENCODINGS.find((encoding) => negotiator.encoding([encoding])) ?? 'identity';
}
