/** Each call reaches a locked phone whose app was killed, and no screen is ever rendered for it. */
import { FRAME_KEY_SALT } from '@call-link/core/crypto/frame-key.ts';
import { createIncomingCallEnvelope } from '@call-link/core/protocol/push.ts';
import { afterAll, afterEach, beforeAll, describe, expect, it, jest } from '@jest/globals';
import { base64 } from '@scure/base';
import { startLinkServer, type LinkServer } from './support/link-server.ts';
import { createFirstLink } from './support/owner.ts';
import { createPhone, OS, type Phone } from './support/phone.ts';
import { waitUntil } from './support/wait-until.ts';

let server: LinkServer;
let phone: Phone;
let slug: string;

beforeAll(async () => {
  server = await startLinkServer();
  phone = await createPhone(server.url);
  const { link, screen } = await createFirstLink(phone);
  slug = link.slug;
  await waitUntil(() =>
    expect(phone.sqlite.selectRows('SELECT * FROM live_activities')).toHaveLength(1),
  );
  screen.unmount();
  phone.killApp();
  phone.keychain.state.isLocked = true;
});

afterEach(async () => {
  await server.hangUpCaller();
  await waitForSystemCallEnd();
  phone.killApp();
  await server.resetClock();
  expect(phone.crashlytics.uploads.errors.splice(0)).toEqual([]);
});

afterAll(() => server.close());

/** Returns the ring that the server has handed to the push service. */
async function placeCall() {
  await server.placeCall(slug);
  return waitUntil(
    async () => (await server.takePushes()).find((push) => push.kind === 'ring').ring,
  );
}

function deliverRing(ring) {
  phone.calls.receivePush(createIncomingCallEnvelope(ring));
}

/** Resolves once both sides are connected and the phone still rings. */
async function ringPhone() {
  const ring = await placeCall();
  deliverRing(ring);
  const app = phone.launchApp('background');
  await waitUntil(() => expect(app.webRtc.state.isConnected).toBe(true));
  return { ring, app, media: app.webRtc.state };
}

async function answerCall() {
  const call = await ringPhone();
  phone.calls.pressAccept();
  await waitForCaller({ status: 'connected' });
  await waitUntil(() => expect(call.media.steps).toContain('start recording'));
  await waitUntil(() => expect(phone.calls.state.session.status).toBe('connected'));
  return call;
}

function waitForCaller(expectedState) {
  return waitUntil(async () => expect(await server.getCallerState()).toMatchObject(expectedState));
}

function waitForSystemCallEnd() {
  return waitUntil(() => expect(phone.calls.state.session).toBeNull());
}

function waitForRecord({ sessionId }, outcome) {
  const query = 'SELECT outcome FROM call_records WHERE id = ? AND ended_at IS NOT NULL';
  return waitUntil(() =>
    expect(phone.sqlite.selectRows(query, [sessionId])).toEqual([{ outcome }]),
  );
}

describe('while it rings', () => {
  it('acceptance check 3: a push starts the app, and nothing answers without a tap', async () => {
    await ringPhone();
    await waitForCaller({ status: 'ringing' });
    expect(phone.calls.state).toMatchObject({ label: 'Delivery', session: { status: 'ringing' } });
  });

  it('neither opens the microphone nor records', async () => {
    const { media } = await ringPhone();
    expect(media.steps).toEqual(['enable sender cipher', 'enable receiver cipher']);
  });

  it('plays nothing', async () => {
    const { media } = await ringPhone();
    expect(media.isTrackEnabled.remote).toBe(false);
  });

  it('Decline ends the call for the caller', async () => {
    const { ring } = await ringPhone();
    phone.calls.pressEnd();
    await waitForCaller({ status: 'ended' });
    await waitForRecord(ring, 'declined');
  });

  it("the caller's cancel stops the ring", async () => {
    const { ring } = await ringPhone();
    await server.hangUpCaller();
    await waitForSystemCallEnd();
    await waitForRecord(ring, 'missed');
  });
});

describe('before JavaScript listens', () => {
  it('Accept joins exactly once', async () => {
    deliverRing(await placeCall());
    phone.calls.pressAccept();
    const { network, webRtc } = phone.launchApp('background');

    await waitUntil(() => expect(phone.calls.state.session.status).toBe('connected'));
    expect(network.requests.filter(({ path }) => path.endsWith('calls/join'))).toHaveLength(1);
    expect(webRtc.state.peerConnectionCount).toBe(1);
  });

  it('Decline still reaches the caller', async () => {
    const ring = await placeCall();
    deliverRing(ring);
    phone.calls.pressEnd();
    phone.launchApp('background');

    await waitForCaller({ status: 'ended' });
    await waitForRecord(ring, 'declined');
  });

  it('Accept of a call that the caller has canceled ends it as missed', async () => {
    const ring = await placeCall();
    await server.hangUpCaller();
    deliverRing(ring);
    phone.calls.pressAccept();
    phone.launchApp('background');

    await waitForSystemCallEnd();
    await waitForRecord(ring, 'missed');
  });
});

describe('after Accept', () => {
  it('enables the cipher before it opens the microphone', async () => {
    const { media } = await answerCall();
    expect(media.steps).toEqual([
      'enable sender cipher',
      'enable receiver cipher',
      'open microphone',
      'attach microphone',
      'start recording',
    ]);
  });

  it("gives the cipher the caller's keys, each in the opposite direction", async () => {
    const { media } = await answerCall();
    const { frameKeys } = await server.getCallerState();
    expect(media.frameKeys).toEqual({ sender: frameKeys.receive, receiver: frameKeys.send });
  });

  it("configures the cipher for the caller page's key derivation, with no unencrypted frames", async () => {
    const { media } = await answerCall();
    expect(media.keyProviderOptions).toMatchObject({
      keyDerivationAlgorithm: jest.requireActual('@livekit/react-native-webrtc')
        .RTCKeyDerivationAlgorithm.HKDF,
      ratchetSalt: base64.encode(FRAME_KEY_SALT),
      sharedKey: false,
      discardFrameWhenCryptorNotReady: true,
    });
    expect(media.keyProviderOptions).not.toHaveProperty('uncryptedMagicBytes');
  });

  it("plays the caller's audio", async () => {
    const { media } = await answerCall();
    expect(media.isTrackEnabled.remote).toBe(true);
  });

  it("acceptance check 4: the system's call label starts with the caller's safety code", async () => {
    await answerCall();
    const { safetyCode } = await server.getCallerState();
    expect(phone.calls.state.label).toBe(`${safetyCode} Delivery`);
  });

  it("shows the safety code in the link's countdown", async () => {
    await answerCall();
    const { safetyCode } = await server.getCallerState();
    await waitUntil(() => {
      const [countdown] = phone.features.state.countdowns.values();
      expect(countdown.content).toContain(safetyCode);
    });
  });

  it("the system's mute button disables the microphone", async () => {
    const { media } = await answerCall();
    phone.calls.setMuted(true);
    await waitUntil(() => expect(media.isTrackEnabled.microphone).toBe(false));
  });

  it("the system's hang-up button ends the call for the caller", async () => {
    const { ring } = await answerCall();
    phone.calls.pressEnd();
    await waitForCaller({ status: 'ended' });
    await waitForRecord(ring, 'answered');
  });

  it('disposes the cipher last when the call ends', async () => {
    const { media } = await answerCall();
    await server.hangUpCaller();
    await waitForSystemCallEnd();
    expect(media.steps.slice(-4)).toEqual([
      'release microphone',
      'close connection',
      'dispose sender cipher',
      'dispose receiver cipher',
    ]);
  });
});

if (OS === 'ios') {
  it('joins a redial that rang beside the canceled call before JavaScript listened', async () => {
    deliverRing(await placeCall());
    await server.hangUpCaller();
    deliverRing(await placeCall());
    phone.launchApp('background');

    await waitForCaller({ status: 'ringing' });
  });

  it('can record after Accept, even if another call has ended during the ring', async () => {
    await ringPhone();
    phone.calls.endOtherCall();
    phone.calls.pressAccept();
    await waitUntil(() => expect(phone.calls.state.isAudioActive).toBe(true));
    expect(phone.calls.state.audioCategory).toBe('playAndRecord');
  });

  describe("WebRTC's audio engine", () => {
    const UNAVAILABLE = { isInputAvailable: false, isOutputAvailable: false };

    it('is unavailable while it rings', async () => {
      const { media } = await ringPhone();
      expect(media.engineAvailability).toEqual(UNAVAILABLE);
    });

    it('is available once CallKit has activated the audio session', async () => {
      const { media } = await answerCall();
      expect(media.engineAvailability).toEqual({ isInputAvailable: true, isOutputAvailable: true });
    });

    it('is unavailable again after the call', async () => {
      const { media } = await answerCall();
      await server.hangUpCaller();
      await waitUntil(() => expect(media.engineAvailability).toEqual(UNAVAILABLE));
    });
  });
}

if (OS === 'android') {
  it('uses the proximity sensor only while a call is on the earpiece', async () => {
    await answerCall();
    expect(phone.features.state.isProximitySensorEnabled).toBe(true);
    await server.hangUpCaller();
    await waitUntil(() => expect(phone.features.state.isProximitySensorEnabled).toBe(false));
  });
}

it('ends a ring that arrives 5 minutes late as one missed call, without connecting', async () => {
  const ring = await placeCall();
  await server.advanceClock(5 * 60_000);
  deliverRing(ring);
  const { webRtc } = phone.launchApp('background');

  await waitForSystemCallEnd();
  await waitForRecord(ring, 'missed');
  expect(webRtc.state.peerConnectionCount).toBe(0);
});
