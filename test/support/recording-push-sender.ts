import type { Notice, RingPush } from '@call-link/core/protocol/push.ts';
import type { PushResult, PushSender, PushTarget } from '@call-link/server/push/push-sender.ts';

export type RecordedPush =
  | { kind: 'ring'; target: PushTarget; ring: RingPush }
  | { kind: 'notice'; target: PushTarget; notice: Notice };

type Responder = (push: RecordedPush) => PushResult | Promise<PushResult>;

/** Stands in for APNs and FCM. It records every push, whatever it answers. */
export interface RecordingPushSender extends PushSender {
  pushes: RecordedPush[];
  /** Replaces the answer `sent` for one push token. Null restores it. */
  setResponder(token: string, responder: Responder | null): void;
  /** `listener` receives each push that was answered with `sent`. Returns its remover. */
  addListener(listener: (push: RecordedPush) => void): () => void;
}

export function createRecordingPushSender(): RecordingPushSender {
  const pushes: RecordedPush[] = [];
  const respondersByToken = new Map<string, Responder | null>();
  const listeners = new Set<(push: RecordedPush) => void>();

  async function sendPush(push: RecordedPush): Promise<PushResult> {
    pushes.push(push);
    const result = (await respondersByToken.get(push.target.token)?.(push)) ?? { status: 'sent' };
    if (result.status === 'sent') listeners.forEach((listener) => listener(push));
    return result;
  }

  return {
    pushes,
    sendRing: (target, ring) => sendPush({ kind: 'ring', target, ring }),
    sendNotice: (target, notice) => sendPush({ kind: 'notice', target, notice }),
    setResponder: (token, responder) => void respondersByToken.set(token, responder),
    addListener: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
