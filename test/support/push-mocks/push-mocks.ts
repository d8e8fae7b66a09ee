/** Both APNs environments and FCM, with the settings that point a production server at them. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { ApnsEnvironment } from '@call-link/core/protocol/api.ts';
import { NOTICE_CHANNEL_IDS } from '@call-link/core/protocol/push.ts';
import type { RecordedPush } from '../recording-push-sender.ts';
import { createSelfSignedCertificate } from '../self-signed-certificate.ts';
import { startApnsMock, type ApnsPush } from './apns-mock.ts';
import { startFcmMock, type FcmPush } from './fcm-mock.ts';

export type PushMocks = Awaited<ReturnType<typeof startPushMocks>>;

function decodeApnsPush(
  { token, headers, payload }: ApnsPush,
  environment: ApnsEnvironment,
): RecordedPush {
  const target = { platform: 'ios', token, environment } as const;
  if (payload.incomingCall) return { kind: 'ring', target, ring: payload.incomingCall.metadata };
  const notice = {
    ...payload.aps.alert,
    data: payload.body,
    isSilent: !payload.aps.sound,
    collapseId: headers['apns-collapse-id'],
  };
  return { kind: 'notice', target, notice };
}

function decodeFcmPush({ token, data }: FcmPush): RecordedPush {
  const target = { platform: 'android', token } as const;
  if (data.incomingCall) {
    return { kind: 'ring', target, ring: JSON.parse(data.incomingCall).metadata };
  }
  const notice = {
    title: data.title,
    body: data.message,
    data: JSON.parse(data.body),
    isSilent: data.channelId === NOTICE_CHANNEL_IDS.silent,
    collapseId: data.tag,
  };
  return { kind: 'notice', target, notice };
}

/** The mocks store no push, so their memory stays flat under load. */
export async function startPushMocks() {
  const certificate = await createSelfSignedCertificate();
  const [production, sandbox, fcm] = await Promise.all([
    startApnsMock(certificate),
    startApnsMock(certificate),
    startFcmMock(),
  ]);
  const acceptedPushes = createEmitter<RecordedPush>();
  production.addListener((push) => acceptedPushes.emit(decodeApnsPush(push, 'production')));
  sandbox.addListener((push) => acceptedPushes.emit(decodeApnsPush(push, 'sandbox')));
  fcm.addListener((push) => acceptedPushes.emit(decodeFcmPush(push)));
  const { projectId, clientEmail, privateKey } = fcm.settings.serviceAccount;

  return {
    apns: { production, sandbox },
    fcm,
    /** A client of the APNs mocks must trust this PEM certificate. */
    caCertificate: certificate.cert,
    environment: {
      APNS_URL: production.settings.url,
      APNS_KEY: production.settings.key,
      APNS_KEY_ID: production.settings.keyId,
      APNS_TEAM_ID: production.settings.teamId,
      APNS_BUNDLE_ID: production.settings.bundleId,
      APNS_SANDBOX_URL: sandbox.settings.url,
      APNS_SANDBOX_KEY: sandbox.settings.key,
      APNS_SANDBOX_KEY_ID: sandbox.settings.keyId,
      FCM_URL: fcm.settings.url,
      FCM_TOKEN_URL: fcm.settings.tokenUrl,
      FCM_SERVICE_ACCOUNT: JSON.stringify({
        type: 'service_account',
        project_id: projectId,
        client_email: clientEmail,
        private_key: privateKey,
      }),
    },
    /** `listener` receives each push that any mock accepts, as a phone would read it. */
    addListener: acceptedPushes.addListener,
    close: () => Promise.all([production.close(), sandbox.close(), fcm.close()]),
  };
}
