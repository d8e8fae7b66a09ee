/** What the APNs and FCM mocks share: scripted replies, listeners and JWT verification. */
import { verify, type KeyObject } from 'node:crypto';
import { createEmitter } from '@call-link/core/call/emitter.ts';

export interface MockReply {
  status: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: object | string;
}

/** Decides the reply to a valid push. Undefined accepts the push. */
export type MockResponder<Push> = (push: Push) => MockReply | void | Promise<MockReply | void>;

export function createPushDispatcher<Push extends { token: string }>() {
  const respondersByToken = new Map<string, MockResponder<Push> | null>();
  const acceptedPushes = createEmitter<Push>();
  return {
    /** `listener` receives each accepted push. Returns its remover. */
    addListener: acceptedPushes.addListener,
    /** Null restores the default, which accepts. */
    setResponder: (token: string, responder: MockResponder<Push> | null) => {
      respondersByToken.set(token, responder);
    },
    dispatchPush: async (push: Push, successReply: MockReply) => {
      const refusal = await respondersByToken.get(push.token)?.(push);
      if (!refusal) acceptedPushes.emit(push);
      return refusal ?? successReply;
    },
  };
}

export function formatReplyBody({ body = '' }: MockReply) {
  return typeof body === 'string' ? body : JSON.stringify(body);
}

export function parseJsonOrNull(text: string) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null unless `jwt` is signed with `algorithm` by the private half of `publicKey`. */
export function verifyJwt(jwt: string, algorithm: 'ES256' | 'RS256', publicKey: KeyObject) {
  const [headerText = '', claimsText = '', signature = ''] = jwt.split('.');
  const [header, claims] = [headerText, claimsText].map((part) =>
    parseJsonOrNull(Buffer.from(part, 'base64url').toString()),
  );
  const isSigned =
    header?.alg === algorithm &&
    verify(
      'sha256',
      Buffer.from(`${headerText}.${claimsText}`),
      { key: publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    );
  return isSigned ? { header, claims } : null;
}
