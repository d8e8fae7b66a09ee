/** Nothing is heard before Accept, and neither side learns the other's address. */
import { startBuiltInRelay } from '@call-link/server/relay/built-in/start-relay.ts';
import {
  expectMediaRecord,
  expectToneNeverHeard,
  expectVoiceBothWays,
  getMediaRecord,
} from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';
import { canBindAddress, startSourceAddressProxy } from './support/source-address-proxy.ts';

/** Silence has no event to wait for, so it is observed for this long. */
const SILENCE_OBSERVATION_MS = 1_000;
/** One second of audio. */
const EARLY_PACKET_COUNT = 25;
const STUN_MAGIC_COOKIE = [0x21, 0x12, 0xa4, 0x42];

/** Changes the caller page so that it sends its tone as soon as it has a peer connection. */
function sendAudioBeforeAccept() {
  const { addTransceiver } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.addTransceiver = function (_kind, init) {
    const [track] = window.mediaProbe.createToneStream().getTracks();
    return addTransceiver.call(this, track, init);
  };
}

/** Returns the encodings in which `bytes` holds the IPv4 `address`. */
function findAddressEncodings(bytes: Buffer, address: string) {
  const octets = address.split('.').map(Number);
  const encodings = {
    text: Buffer.from(address),
    binary: Buffer.from(octets),
    stunXor: Buffer.from(octets.map((octet, index) => octet ^ STUN_MAGIC_COOKIE[index])),
  };
  return Object.keys(encodings).filter((name) => bytes.includes(encodings[name]));
}

test("nothing is heard during the ring, and the owner's microphone stays closed", async ({
  phone,
  ringingCaller,
}) => {
  await expectMediaRecord(ringingCaller.page, {
    connectionStates: ['connected'],
    openMicrophoneCount: 1,
  });

  await phone.page.waitForTimeout(SILENCE_OBSERVATION_MS);

  await expectToneNeverHeard(phone, ringingCaller);
  await expectToneNeverHeard(ringingCaller, phone);
  await expectMediaRecord(ringingCaller.page, { sentPacketCount: 0 });
  await expectMediaRecord(phone.page, { sentPacketCount: 0, getUserMediaCallCount: 0 });
});

test('audio that a changed caller page sends during the ring never reaches the phone', async ({
  phone,
  linkUrl,
  openCaller,
}) => {
  const caller = await openCaller(linkUrl, { initScript: sendAudioBeforeAccept });

  await caller.call();
  await expect
    .poll(async () => (await getMediaRecord(caller.page)).sentPacketCount)
    .toBeGreaterThan(EARLY_PACKET_COUNT);

  await expectToneNeverHeard(phone, caller);
  await expectMediaRecord(phone.page, {
    connectionStates: ['connected'],
    receivedPacketCount: 0,
    getUserMediaCallCount: 0,
  });
});

test("every candidate on both sides is a relay's", async ({ phone, connectedCaller }) => {
  for (const { page } of [phone, connectedCaller]) {
    const { localCandidates, remoteCandidates } = await getMediaRecord(page);
    for (const candidates of [localCandidates, remoteCandidates]) {
      const types = candidates.map((candidate) => / typ (\w+)/.exec(candidate)[1]);
      expect(new Set(types)).toEqual(new Set(['relay']));
    }
  }
});

test.describe('with the two sides on different addresses', () => {
  const CALLER_ADDRESS = '127.83.41.7';
  const OWNER_ADDRESS = '127.92.56.9';

  // The proxies carry only TCP.
  test.use({
    serverOptions: {
      startRelay: (options) =>
        startBuiltInRelay({ ...options, listen: { ...options.listen, ports: { tcp: 0 } } }),
    },
  });

  test('neither address reaches the other side', async ({ openPhone, openCaller }) => {
    test.skip(!(await canBindAddress(CALLER_ADDRESS)), 'This system has one loopback address');
    const callerProxy = await startSourceAddressProxy(CALLER_ADDRESS);
    const ownerProxy = await startSourceAddressProxy(OWNER_ADDRESS);
    const phone = await openPhone('owner', {
      contextOptions: { proxy: { server: ownerProxy.url } },
    });
    await phone.completeOnboarding();
    const caller = await openCaller(await phone.createLink(), {
      contextOptions: { proxy: { server: callerProxy.url } },
    });

    await caller.call();
    await phone.accept();
    await expectVoiceBothWays(phone, caller);
    callerProxy.close();
    ownerProxy.close();

    // The relay tells each side its own address, which proves that it saw these two.
    expect(findAddressEncodings(callerProxy.getReceivedBytes(), CALLER_ADDRESS)).toEqual([
      'stunXor',
    ]);
    expect(findAddressEncodings(ownerProxy.getReceivedBytes(), OWNER_ADDRESS)).toEqual(['stunXor']);
    expect(findAddressEncodings(callerProxy.getReceivedBytes(), OWNER_ADDRESS)).toEqual([]);
    expect(findAddressEncodings(ownerProxy.getReceivedBytes(), CALLER_ADDRESS)).toEqual([]);
  });
});
