import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import type { ListenAddress } from '../settings/settings.ts';
import { createListenError } from './startup-errors.ts';

/** Serves `registry` and the process's own metrics at `/metrics`, apart from the public port. */
export async function startMetricsListener(
  registry: Registry,
  address: ListenAddress,
): Promise<FastifyInstance> {
  collectDefaultMetrics({ register: registry });
  const app = Fastify({ forceCloseConnections: true });
  app.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  try {
    await app.listen(address);
  } catch (error) {
    throw createListenError(error, { host: 'METRICS_HOST', port: 'METRICS_PORT' });
  }
  return app;
}
