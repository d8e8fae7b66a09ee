import { SERVER_TIME_HEADER } from '@call-link/core/protocol/api.ts';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;
const PREFLIGHT_CACHE_SEC = 3_600;

/** The dev phone is a page on another origin. A real phone needs no CORS, so production has none. */
export async function allowDevPhoneOrigin(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_CACHE_SEC,
  });
}
