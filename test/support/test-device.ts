/** An owner's phone reduced to its signed requests. It checks each response against the protocol. */
import { randomBytes, randomUUID } from 'node:crypto';
import { deriveLinkIdentity, deriveSlug, hashSlug } from '@call-link/core/crypto/link-identity.ts';
import { deriveSigningKeyPair, signRequest } from '@call-link/core/crypto/signed-request.ts';
import { formatLinkUrl } from '@call-link/core/links/address.ts';
import { getDefaultQuietHours, PRESET_DEFAULTS } from '@call-link/core/links/presets.ts';
import { RESPONSE_SCHEMAS } from '@call-link/core/protocol/api-schemas.ts';
import {
  API_PREFIX,
  type CreateLinkRequest,
  type DeviceRegistration,
  type DeviceRoutes,
  type Report,
  type RouteRequest,
  type RouteResponse,
  type UnansweredCall,
} from '@call-link/core/protocol/api.ts';
import { STRICT_VALIDATION } from '@call-link/core/protocol/field-schemas.ts';
import type { Clock } from '@call-link/server/clock.ts';
import Joi from 'joi';
import { createClientAddress, postText, readApiResponse } from './api-request.ts';
import type { RecordingPushSender } from './recording-push-sender.ts';
import { joinRoom } from './test-socket.ts';

/** A `TestServer`, or just the `url` of a server in another process. */
export interface DeviceServer {
  url: string;
  config?: { publicUrl: string };
  clock?: Clock;
  push?: RecordingPushSender;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
export type TestLink = Awaited<ReturnType<TestDevice['createLink']>>;

/** Returns a device that is not yet registered. The same `deviceSecret` gives the same device. */
export function createTestDevice(
  server: DeviceServer,
  { deviceSecret = randomBytes(32) as Uint8Array, address = createClientAddress() } = {},
) {
  const keyPair = deriveSigningKeyPair(deviceSecret);
  const publicUrl = server.config?.publicUrl ?? server.url;
  const tokenSuffix = Buffer.from(keyPair.publicKey).toString('hex');
  const pushToken = `push-${tokenSuffix}`;
  const voipToken = `voip-${tokenSuffix}`;

  /** Returns the `Authorization` header for `body`. */
  function sign(route: string, body: string, timeMs = (server.clock ?? Date).now()) {
    const content = {
      host: new URL(publicUrl).host,
      method: 'POST',
      path: API_PREFIX + route,
      body,
    };
    return signRequest(content, keyPair, timeMs);
  }

  /** Rejects with an `ApiRefusal`. */
  async function request<Name extends keyof DeviceRoutes>(
    route: Name,
    body: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    const text = JSON.stringify(body);
    const headers = { authorization: sign(route, text), 'x-forwarded-for': address };
    const json = await readApiResponse(await postText(server.url, route, text, headers));
    return Joi.attempt(json, RESPONSE_SCHEMAS[route], STRICT_VALIDATION);
  }

  /** Returns the slug and the `links/create` request of a new link, by default a Delivery. */
  function prepareLink(fields: Partial<CreateLinkRequest> = {}) {
    const { linkId = randomUUID(), preset = 'delivery' } = fields;
    const slug = deriveSlug(deriveLinkIdentity(deviceSecret, linkId).publicKey);
    const { name, lifetimeSec } = PRESET_DEFAULTS[preset];
    const quietHours = getDefaultQuietHours(preset, 'UTC');
    const createRequest: CreateLinkRequest = {
      linkId,
      slugHash: hashSlug(slug),
      name,
      preset,
      lifetimeSec,
      quietHours,
      ...fields,
    };
    return { slug, createRequest };
  }

  function listPushes() {
    return (server.push?.pushes ?? []).filter(({ target }) => target.token.endsWith(tokenSuffix));
  }

  return {
    deviceSecret,
    publicKey: keyPair.publicKey,
    pushToken,
    voipToken,
    sign,
    request,
    prepareLink,

    /** By default an iPhone whose owner has confirmed their age. */
    register: (fields: Partial<DeviceRegistration> = {}) => {
      const platformFields =
        fields.platform === 'android'
          ? ({ platform: 'android', voipToken: null, apnsEnvironment: null } as const)
          : ({ platform: 'ios', voipToken, apnsEnvironment: 'sandbox' } as const);
      return request('device/register', {
        ...platformFields,
        pushToken,
        ageConfirmed: true,
        ...fields,
      });
    },

    createLink: async (fields: Partial<CreateLinkRequest> = {}) => {
      const { slug, createRequest } = prepareLink(fields);
      const link = await request('links/create', createRequest);
      const { slugHash, name } = createRequest;
      return { ...link, name, slug, slugHash, url: formatLinkUrl(publicUrl, slug) };
    },

    deleteLink: (link: { id: string; slugHash: string }, report: Report | null = null) =>
      request('links/delete', { linkId: link.id, slugHash: link.slugHash, report }),

    /** Acknowledges nothing. */
    sync: () => request('device/sync', { acknowledged: [] }),

    /** Fetches and acknowledges every waiting record. */
    takeRecords: async () => {
      const records: UnansweredCall[] = [];
      let page: UnansweredCall[] = [];
      do {
        const acknowledged = page.map(({ callId, revision }) => ({ callId, revision }));
        page = (await request('device/sync', { acknowledged })).calls;
        records.push(...page);
      } while (page.length > 0);
      return records;
    },

    /** Fetches the owner's token and joins the call's room. */
    joinCall: async (callId: string) => {
      const response = await request('calls/join', { callId });
      if (response.result === 'ended') throw new Error(`The call has ended: ${response.reason}`);
      return joinRoom(server.url, response, address);
    },

    listRings: () => listPushes().flatMap((push) => (push.kind === 'ring' ? [push.ring] : [])),
    listNotices: () =>
      listPushes().flatMap((push) => (push.kind === 'notice' ? [push.notice] : [])),
  };
}

export async function registerTestDevice(
  server: DeviceServer,
  fields: Partial<DeviceRegistration> = {},
) {
  const device = createTestDevice(server);
  const { deviceId } = await device.register(fields);
  return { ...device, id: deviceId };
}
