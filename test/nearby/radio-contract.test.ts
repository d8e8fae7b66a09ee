/** One contract for the stand-in radios and for both real adapters on both systems. */
import { createHubRadio } from '@call-link/dev-phone/nearby/hub-radio.ts';
import { startNearbyHub } from '@call-link/dev/server/nearby-hub.ts';
import { createNearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { MAX_BEACON_BYTES, type Radio, type RadioEvent } from '@call-link/phone/nearby/platform.ts';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import { createMockBluetooth } from './support/mock-bluetooth.ts';
import { createMockWifi } from './support/mock-wifi.ts';
import {
  loadNativePhone,
  type NativeModules,
  type OperatingSystem,
} from './support/native-phone.ts';
import {
  advanceTime,
  installVirtualTime,
  openPhone,
  startTalking,
  waitForVoice,
  waitUntil,
} from './support/scenario.ts';

type CreateRadio = () => Radio & { setInRange(isInRange: boolean): void };

async function setUpHub(): Promise<CreateRadio> {
  vi.stubGlobal('WebSocket', WebSocket);
  const hub = await startNearbyHub({ host: '127.0.0.1', port: 0 });
  onTestFinished(hub.close);
  return () => {
    const switches = createStore(() => ({ isOutOfRange: false, isBluetoothOff: false }));
    const setInRange = (isInRange: boolean) => switches.setState({ isOutOfRange: !isInRange });
    return { ...createHubRadio({ hubUrl: hub.url, switches }), setInRange };
  };
}

function loadRadio(
  kind: Radio['kind'],
  os: OperatingSystem,
  { modules, setInRange }: { modules: NativeModules; setInRange(isInRange: boolean): void },
) {
  const { radios } = loadNativePhone(os, modules).createNativeNearbyPlatform();
  return { ...radios.find((radio) => radio.kind === kind)!, setInRange };
}

function setUpWifi(os: OperatingSystem): CreateRadio {
  const wifi = createMockWifi(os);
  return () => loadRadio('wifi', os, wifi.addPhone());
}

function setUpBluetooth(systems: OperatingSystem[], maxMtu?: number): CreateRadio {
  const bluetooth = createMockBluetooth();
  let phoneCount = 0;
  return () => {
    const os = systems[phoneCount++ % systems.length];
    return loadRadio('bluetooth', os, bluetooth.addPhone(os, maxMtu));
  };
}

const SETUPS: Record<string, () => CreateRadio | Promise<CreateRadio>> = {
  'the simulated medium': () => createNearbyMedium().createRadio,
  "the dev phone's radio": setUpHub,
  'Wi-Fi on iOS': () => setUpWifi('ios'),
  'Wi-Fi on Android': () => setUpWifi('android'),
  'Bluetooth from iOS to Android': () => setUpBluetooth(['ios', 'android']),
  'Bluetooth from Android to iOS': () => setUpBluetooth(['android', 'ios']),
  'Bluetooth with an MTU of 23': () => setUpBluetooth(['android'], 23),
};

function startRadio(radio: Radio, beacon: string) {
  const events: RadioEvent[] = [];
  const session = radio.start(beacon, (event) => events.push(event));
  const listEvents = <Type extends RadioEvent['type']>(type: Type) =>
    events.filter((event): event is Extract<RadioEvent, { type: Type }> => event.type === type);

  async function waitForBeacon(expectedBeacon: string) {
    const findEvent = () => listEvents('found').find((event) => event.beacon === expectedBeacon);
    await waitUntil(findEvent);
    return findEvent()!.address;
  }

  return {
    beacon,
    session,
    events,
    listEvents,
    waitForBeacon,
    getLastConnection: () => listEvents('connected').at(-1)!,
    listPackets: () => listEvents('packet').map((event) => [...event.packet]),
  };
}

type StartedRadio = ReturnType<typeof startRadio>;

/** Returns the `connected` events of `initiator` and of `target`. */
async function connectRadios(initiator: StartedRadio, target: StartedRadio) {
  const previousConnection = target.getLastConnection();
  initiator.session.connect(await initiator.waitForBeacon(target.beacon));
  await waitUntil(
    () => initiator.getLastConnection() && target.getLastConnection() !== previousConnection,
  );
  return [initiator.getLastConnection(), target.getLastConnection()];
}

installVirtualTime();

describe.each(Object.entries(SETUPS))('%s', (_name, setUp) => {
  async function startRadios(...beacons: string[]) {
    const createRadio = await setUp();
    return beacons.map((beacon) => startRadio(createRadio(), beacon));
  }

  test('reports its status after start has returned', async () => {
    const createRadio = await setUp();
    const radio = startRadio(createRadio(), 'first');
    expect(radio.events).toEqual([]);

    await waitUntil(() => radio.events.length > 0);
    expect(radio.events).toEqual([{ type: 'status', status: 'on' }]);
  });

  test('delivers a beacon of the maximum size unchanged', async () => {
    const beacon = '語'.repeat(MAX_BEACON_BYTES / 3);
    const [first] = await startRadios('first', beacon);

    await waitUntil(() => first.listEvents('found').length > 0);
    expect(first.listEvents('found')).toMatchObject([{ beacon }]);
  });

  test('finds the new beacon of a phone that restarts at once', async () => {
    const createRadio = await setUp();
    const [first, second] = [startRadio(createRadio(), 'first'), createRadio()];
    const { session } = startRadio(second, 'old');
    await first.waitForBeacon('old');

    session.stop();
    startRadio(second, 'new');
    expect(await first.waitForBeacon('new')).toBeTypeOf('string');
  });

  test.each(['stop', 'stopAdvertising'] as const)('loses a phone after its %s', async (method) => {
    const [first, second] = await startRadios('first', 'second');
    const address = await first.waitForBeacon('second');

    second.session[method]();
    await waitUntil(() => first.listEvents('lost').length > 0);
    expect(first.listEvents('lost')).toEqual([{ type: 'lost', address }]);
  });

  test('finds no phone until scanning resumes', async () => {
    const createRadio = await setUp();
    const first = startRadio(createRadio(), 'first');
    first.session.setScanning(false);
    await waitUntil(() => first.events.length > 0);
    await startRadio(createRadio(), 'second').waitForBeacon('first');
    await advanceTime(1_000);
    expect(first.listEvents('found')).toEqual([]);

    first.session.setScanning(true);
    await first.waitForBeacon('second');
  });

  test('carries packets of the maximum size both ways, in order', async () => {
    const [first, second] = await startRadios('first', 'second');
    const [outgoing, incoming] = await connectRadios(first, second);
    const packets = [0x00, 0x80, 0xff].map((byte) => Array(outgoing.maxPacketBytes).fill(byte));

    for (const packet of packets) {
      first.session.send(outgoing.address, Uint8Array.from(packet));
      second.session.send(incoming.address, Uint8Array.from(packet));
    }
    await waitUntil(() => first.listPackets().length >= 3 && second.listPackets().length >= 3);
    expect([first.listPackets(), second.listPackets()]).toEqual([packets, packets]);
  });

  test('makes one connection for repeated connect calls', async () => {
    const [first, second] = await startRadios('first', 'second');
    first.session.connect(await first.waitForBeacon('second'));
    const [{ address }] = await connectRadios(first, second);
    first.session.connect(address);

    first.session.send(address, Uint8Array.of(1));
    await waitUntil(() => second.listPackets().length > 0);
    expect(second.listEvents('connected')).toHaveLength(1);
  });

  test('connects two phones that call connect at the same time', async () => {
    const [first, second] = await startRadios('first', 'second');
    const secondAddress = await first.waitForBeacon('second');
    const firstAddress = await second.waitForBeacon('first');

    first.session.connect(secondAddress);
    second.session.connect(firstAddress);
    await waitUntil(() => first.getLastConnection() && second.getLastConnection());
    first.session.send(secondAddress, Uint8Array.of(1));
    second.session.send(firstAddress, Uint8Array.of(2));
    await waitUntil(() => first.listPackets().length > 0 && second.listPackets().length > 0);
    expect([first.listPackets(), second.listPackets()]).toEqual([[[2]], [[1]]]);
  });

  test('sends a packet only to its address', async () => {
    const [first, host, third] = await startRadios('first', 'host', 'third');
    const [, toFirst] = await connectRadios(first, host);
    const [, toThird] = await connectRadios(third, host);

    host.session.send(toFirst.address, Uint8Array.of(1));
    host.session.send(toThird.address, Uint8Array.of(3));
    await waitUntil(() => first.listPackets().length > 0 && third.listPackets().length > 0);
    expect([first.listPackets(), third.listPackets()]).toEqual([[[1]], [[3]]]);
  });

  test('keeps one connection when it closes another', async () => {
    const [first, host, third] = await startRadios('first', 'host', 'third');
    const [, toFirst] = await connectRadios(first, host);
    const [, toThird] = await connectRadios(third, host);

    host.session.disconnect(toThird.address);
    host.session.send(toFirst.address, Uint8Array.of(1));
    await waitUntil(() => first.listPackets().length > 0);
    expect(first.listEvents('disconnected')).toEqual([]);
  });

  test('ignores an address that it does not know', async () => {
    const [first] = await startRadios('first');
    await waitUntil(() => first.events.length > 0);

    first.session.connect('unknown');
    first.session.send('unknown', Uint8Array.of(1));
    first.session.disconnect('unknown');
    await advanceTime(10_000);
    expect(first.events).toEqual([{ type: 'status', status: 'on' }]);
  });

  test('emits nothing after stop', async () => {
    const [first, second] = await startRadios('first', 'second');
    const [{ address }] = await connectRadios(first, second);

    first.session.send(address, Uint8Array.of(1));
    second.session.stop();
    const eventCount = second.events.length;
    first.session.disconnect(address);
    await waitUntil(() => first.listEvents('lost').length > 0);
    expect(second.events).toHaveLength(eventCount);
  });

  test('carries a talk, and resumes it after 8 seconds out of range', async () => {
    const createRadio = await setUp();
    const [aliceRadio, bobRadio] = [createRadio(), createRadio()];
    const alice = openPhone('Alice', { radios: [aliceRadio] });
    const bob = openPhone('Bob', { radios: [bobRadio] });
    await startTalking(alice, bob);

    bobRadio.setInRange(false);
    await advanceTime(8_000);
    expect(alice.getStatus()).toBe('reconnecting');
    bobRadio.setInRange(true);
    await waitForVoice(alice, bob);
  });
});
