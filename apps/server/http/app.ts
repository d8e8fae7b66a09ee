/** The Fastify instance: body parsing, error responses and request metrics. */
import { formatLinkUrl, parseSlugFromPath } from '@call-link/core/links/address.ts';
import { SERVER_TIME_HEADER } from '@call-link/core/protocol/api.ts';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Clock } from '../clock.ts';
import type { ServerContext } from '../context.ts';
import { DatabaseUnavailableError } from '../database/pool.ts';
import { describeError } from '../monitoring/describe-error.ts';
import { ApiError } from './api-error.ts';

/** For a client to send its whole request. */
const REQUEST_TIMEOUT_MS = 20_000;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('service-unavailable');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('body-too-large');
  if (statusCode === 415) {
    return new ApiError('invalid-request', { message: 'Content-Type must be application/json.' });
  }
  return new ApiError(statusCode < 500 ? 'invalid-request' : 'internal-error');
}

export function sendApiResponse(reply: FastifyReply, clock: Clock, body: object): FastifyReply {
  return reply
    .header(SERVER_TIME_HEADER, clock.now())
    .header('cache-control', 'no-store')
    .send(body);
}

export function createApp({ config, clock, logger, metrics }: ServerContext): FastifyInstance {
  function sendError(reply: FastifyReply, { statusCode, response }: ApiError): FastifyReply {
    if (response.retryAfterSec) reply.header('retry-after', response.retryAfterSec);
    return sendApiResponse(reply.code(statusCode), clock, response);
  }

  const app = Fastify({
    // Fastify's own log lines hold URLs and addresses, and a page's URL holds its slug.
    logger: false,
    https: config.certificate ?? null,
    bodyLimit: config.limits.maxBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // The path does not decode. A messenger that appends "%" to a link causes that too.
    frameworkErrors: (_error, request, reply: FastifyReply) => {
      const slug = parseSlugFromPath(request.url);
      if (slug) reply.redirect(formatLinkUrl(config.publicUrl, slug));
      else sendError(reply, new ApiError('invalid-request'));
    },
  });

  // A signature covers the body's exact text, so routes receive it unparsed. Accepting JSON alone
  // keeps other sites from making their visitors' browsers ring a link: it needs a CORS preflight.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) =>
    done(null, text),
  );

  app.setNotFoundHandler((_request, reply) => sendError(reply, new ApiError('route-not-found')));
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const apiError = toApiError(error);
    if (apiError.response.error === 'internal-error') {
      logger.error(
        { route: request.routeOptions.url, error: describeError(error) },
        'request failed',
      );
    }
    return sendError(reply, apiError);
  });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = { route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    metrics.requestDuration.observe(labels, reply.elapsedTime / 1000);
    logger.debug({ ...labels, durationMs: Math.round(reply.elapsedTime) }, 'request completed');
    done();
  });
  return app;
}
