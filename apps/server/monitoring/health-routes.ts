import type { FastifyInstance } from 'fastify';

/** `/healthz` answers while the process runs; `/readyz` only while it can admit a new call. */
export function registerHealthRoutes(app: FastifyInstance, isReady: () => boolean): void {
  app.get('/healthz', () => ({ status: 'ok' }));
  app.get('/readyz', (_request, reply) =>
    isReady() ? reply.send({ status: 'ok' }) : reply.code(503).send({ status: 'unavailable' }),
  );
}
