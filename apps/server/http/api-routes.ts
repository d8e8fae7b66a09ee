/** Maps each route of `protocol/api.ts` to its handler, behind validation and authentication. */
import {
  API_PREFIX,
  type CallerRoutes,
  type DeviceRoutes,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@call-link/core/protocol/api.ts';
import { REQUEST_SCHEMAS } from '@call-link/core/protocol/api-schemas.ts';
import { STRICT_VALIDATION } from '@call-link/core/protocol/field-schemas.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { joinCall } from '../calls/join-call.ts';
import { ringLink } from '../calls/ring-link.ts';
import type { ServerContext } from '../context.ts';
import { authenticateRequest, requireDevice, type Signer } from '../devices/authentication.ts';
import { deleteDevice } from '../devices/delete-device.ts';
import { registerDevice } from '../devices/register-device.ts';
import { syncDevice } from '../devices/sync-device.ts';
import { getTestRing, scheduleTestRing } from '../devices/test-rings.ts';
import { leaveFollowUp, pollFollowUp, sendNote } from '../follow-up/caller-follow-up.ts';
import { getReplyWindow, sendReply } from '../follow-up/owner-replies.ts';
import { createLocalRateLimiter } from '../limits/local-rate-limiter.ts';
import { createLink } from '../links/create-link.ts';
import { deleteLink } from '../links/delete-link.ts';
import { updateLink } from '../links/update-link.ts';
import { ApiError } from './api-error.ts';
import { sendApiResponse } from './app.ts';
import type { GetClientAddress } from './client-address.ts';

type ApiRequest = FastifyRequest<{ Body: string | undefined }>;

/** A route's handler. `address` is the client's. */
type Handler<Name extends RouteName, Input> = (
  input: { body: RouteRequest<Name>; address: string } & Input,
) => Promise<RouteResponse<Name>>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('invalid-request', { message: 'The body is not valid JSON.' });
  }
}

function parseBody<Name extends RouteName>(name: Name, text: string): RouteRequest<Name> {
  const result = REQUEST_SCHEMAS[name].validate(parseJson(text), STRICT_VALIDATION);
  if (result.error) throw new ApiError('invalid-request', { message: result.error.message });
  return result.value;
}

export function registerApiRoutes(
  app: FastifyInstance,
  context: ServerContext,
  getClientAddress: GetClientAddress,
): void {
  const { clock, config } = context;
  const requestLimiter = createLocalRateLimiter({ rate: config.limits.requestsPerAddress, clock });

  function addRoute<Name extends RouteName>(
    name: Name,
    handle: Handler<Name, { request: ApiRequest }>,
  ): void {
    app.post(API_PREFIX + name, async (request: ApiRequest, reply) => {
      const address = getClientAddress(request.raw);
      const refusal = requestLimiter.consume(address);
      if (refusal) throw new ApiError('rate-limited', refusal);
      const body = parseBody(name, request.body ?? '');
      return sendApiResponse(reply, clock, await handle({ body, address, request }));
    });
  }

  function addCallerRoute<Name extends keyof CallerRoutes>(
    name: Name,
    handle: Handler<Name, unknown>,
  ): void {
    addRoute(name, handle);
  }

  function addDeviceRoute<Name extends keyof DeviceRoutes>(
    name: Name,
    handle: Handler<Name, { signer: Signer }>,
  ): void {
    addRoute(name, async ({ body, address, request }) => {
      const signer = await authenticateRequest(context, request.headers.authorization ?? '', {
        host: new URL(config.publicUrl).host,
        method: request.method,
        path: API_PREFIX + name,
        body: request.body ?? '',
      });
      return handle({ body, address, signer });
    });
  }

  addDeviceRoute('device/register', ({ signer, body, address }) =>
    registerDevice(context, signer, body, address),
  );
  addDeviceRoute('device/delete', ({ signer }) => deleteDevice(context, signer));
  addDeviceRoute('device/sync', ({ signer, body }) =>
    syncDevice(context, requireDevice(signer), body.acknowledged),
  );
  addDeviceRoute('test-ring/schedule', ({ signer }) =>
    scheduleTestRing(context, requireDevice(signer)),
  );
  addDeviceRoute('test-ring/get', ({ signer, body }) =>
    getTestRing(context, requireDevice(signer), body.testRingId),
  );
  addDeviceRoute('links/create', ({ signer, body }) =>
    createLink(context, requireDevice(signer), body),
  );
  addDeviceRoute('links/update', ({ signer, body }) =>
    updateLink(context, requireDevice(signer), body),
  );
  addDeviceRoute('links/delete', ({ signer, body }) => deleteLink(context, signer, body));
  addDeviceRoute('calls/join', ({ signer, body }) =>
    joinCall(context, requireDevice(signer), body.callId),
  );
  addDeviceRoute('replies/get', ({ signer, body }) =>
    getReplyWindow(context, requireDevice(signer), body.callId),
  );
  addDeviceRoute('replies/send', ({ signer, body }) =>
    sendReply(context, requireDevice(signer), body),
  );

  addCallerRoute('calls/ring', ({ body, address }) => ringLink(context, body, address));
  addCallerRoute('follow-up/send-note', ({ body }) => sendNote(context, body));
  addCallerRoute('follow-up/poll', ({ body }) => pollFollowUp(context, body.token));
  addCallerRoute('follow-up/leave', ({ body }) => leaveFollowUp(context, body.token));
}
