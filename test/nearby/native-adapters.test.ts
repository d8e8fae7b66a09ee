/** What the real adapters do beyond the radio contract. */
import { EventEmitter } from 'node:events';
import { describe, expect, test, vi } from 'vitest';
import { createMockBluetooth } from './support/mock-bluetooth.ts';
import { addSubscription, loadNativePhone, type OperatingSystem } from './support/native-phone.ts';
import { advanceTime, installVirtualTime, openPhone, waitUntil } from './support/scenario.ts';

installVirtualTime();

describe('Bluetooth', () => {
  function loadPhone(os: OperatingSystem, bluetooth = createMockBluetooth()) {
    const hardware = bluetooth.addPhone(os);
    const { radios } = loadNativePhone(os, hardware.modules).createNativeNearbyPlatform();
    return { ...hardware, radios: radios.filter((radio) => radio.kind === 'bluetooth') };
  }

  test.each([
    ['off', 'off'],
    ['unauthorized', 'denied'],
    ['unsupported', 'unavailable'],
  ])('reports the system state %s as %s', async (state, expectedStatus) => {
    const { radios, setState } = loadPhone('ios');
    setState(state);
    const phone = openPhone('Alice', { radios });

    await advanceTime(100);
    expect(phone.getState().radioStatuses).toEqual({ bluetooth: expectedStatus });
  });

  test('becomes discoverable once it is switched on', async () => {
    const bluetooth = createMockBluetooth();
    const alice = openPhone('Alice', loadPhone('ios', bluetooth));
    const { radios, setState } = loadPhone('android', bluetooth);
    setState('off');
    openPhone('Bob', { radios });
    await advanceTime(1_000);
    expect(alice.listNicknames()).toEqual([]);

    setState('on');
    await waitUntil(() => alice.listNicknames().includes('Bob'));
  });

  test('is unavailable on a phone that cannot advertise', async () => {
    const { radios, modules } = loadPhone('android');
    modules.blePeripheral.createPeripheral = () => Promise.reject(new Error('No advertiser'));
    const phone = openPhone('Alice', { radios });

    await advanceTime(100);
    expect(phone.getState().radioStatuses).toEqual({ bluetooth: 'unavailable' });
  });

  test('never renames an Android phone', async () => {
    const { radios, device } = loadPhone('android');
    openPhone('Alice', { radios });

    await waitUntil(() => device.advertisedUuids.length > 0);
    expect(device.name).toBe('');
  });

  test('stops advertising when the screen closes during startup', async () => {
    const { radios, device, modules } = loadPhone('ios');
    const { addService } = modules.blePeripheral;
    const phone = openPhone('Alice', { radios });
    modules.blePeripheral.addService = () => {
      phone.service.close();
      return addService();
    };

    await advanceTime(100);
    expect(device.characteristics.size).toBe(2);
    expect(device).toMatchObject({ advertisedUuids: [], peripheralId: null });
  });

  test.each([null, '', 'AQ==', '%%%', 'AQAA'])('survives a write of %j', async (value) => {
    const { radios, device } = loadPhone('ios');
    const phone = openPhone('Alice', { radios });
    await waitUntil(() => device.advertisedUuids.length > 0);

    device.emit('onWrite', { id: device.peripheralId, value });
    await advanceTime(100);
    expect(phone.getState()).toMatchObject({ talk: null, radioStatuses: { bluetooth: 'on' } });
  });
});

describe('audio', () => {
  function loadAudio(os: OperatingSystem = 'ios') {
    const events = new EventEmitter();
    const twoWayAudio = {
      initialize: vi.fn(async () => true),
      toggleRecording: vi.fn((isRecording: boolean) => isRecording),
      playPCMData: vi.fn(),
      restart: vi.fn(),
      tearDown: vi.fn(),
      addListener: (name: string, listener: () => void) => addSubscription(events, name, listener),
    };
    const { audio } = loadNativePhone(os, { twoWayAudio }).createNativeNearbyPlatform();
    return { audio, twoWayAudio, events };
  }

  test('captures little-endian samples from unaligned bytes', async () => {
    const { audio, events } = loadAudio();
    const onCapture = vi.fn();
    await audio.open(onCapture);

    events.emit('onMicrophoneData', { data: Uint8Array.of(9, 0x02, 0x01, 0xff, 0xff).subarray(1) });
    expect(onCapture).toHaveBeenCalledExactlyOnceWith(Int16Array.of(0x0102, -1));
  });

  test('plays only the samples in view', async () => {
    const { audio, twoWayAudio } = loadAudio();
    const session = await audio.open(() => {});

    session.play(Int16Array.of(7, 0x0102, 7).subarray(1, 2));
    expect(twoWayAudio.playPCMData).toHaveBeenCalledExactlyOnceWith(Uint8Array.of(0x02, 0x01));
  });

  test('releases the engine and its listeners on close', async () => {
    const { audio, twoWayAudio, events } = loadAudio();
    (await audio.open(() => {})).close();

    expect(twoWayAudio.tearDown).toHaveBeenCalledOnce();
    expect(events.eventNames()).toEqual([]);
  });

  test.each(['initialize', 'toggleRecording'] as const)(
    'rejects and releases the engine when %s fails',
    async (method) => {
      const { audio, twoWayAudio } = loadAudio();
      twoWayAudio[method].mockReturnValue(false as never);

      await expect(audio.open(() => {})).rejects.toThrow(method);
      expect(twoWayAudio.tearDown).toHaveBeenCalledOnce();
    },
  );

  test.each([
    ['ios', 1],
    ['android', 0],
  ] as const)('on %s, an interruption restarts the engine %i times', async (os, expectedCount) => {
    const { audio, twoWayAudio, events } = loadAudio(os);
    await audio.open(() => {});

    events.emit('onAudioInterruption', { data: 'began' });
    events.emit('onAudioInterruption', { data: 'blocked' });
    expect(twoWayAudio.restart).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the nearby permission', () => {
  function loadAndroid(apiLevel: number, isGrantedByUser: boolean) {
    const requestedNames: string[] = [];
    const permissionsAndroid = {
      check: async (name: string) => isGrantedByUser && requestedNames.includes(name),
      requestMultiple: async (names: string[]) => requestedNames.push(...names),
    };
    return { ...loadNativePhone('android', { apiLevel, permissionsAndroid }), requestedNames };
  }

  const LOCATION = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
  const BLUETOOTH = ['BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN'];

  test.each([
    [30, LOCATION],
    [32, [...BLUETOOTH, ...LOCATION]],
    [33, [...BLUETOOTH, 'NEARBY_WIFI_DEVICES']],
  ])('on Android API level %i, requests %j', async (apiLevel, expectedNames) => {
    const phone = loadAndroid(apiLevel, true);

    expect(await phone.requestNearbyPermission()).toBe('granted');
    expect(phone.requestedNames).toEqual(expectedNames.map((name) => `android.permission.${name}`));
  });

  test('on Android, is undetermined until a request has been refused', async () => {
    const phone = loadAndroid(33, false);

    expect(await phone.getNearbyPermissionStatus()).toBe('undetermined');
    expect(await phone.requestNearbyPermission()).toBe('denied');
  });

  test('on iOS, is read without starting Bluetooth, which would prompt', async () => {
    const { modules } = createMockBluetooth().addPhone('ios');
    const start = vi.spyOn(modules.bleManager, 'start');

    expect(await loadNativePhone('ios', modules).getNearbyPermissionStatus()).toBe('undetermined');
    expect(start).not.toHaveBeenCalled();
  });

  test.each([
    ['on', 'granted'],
    ['off', 'granted'],
    ['unauthorized', 'denied'],
  ])('on iOS, a prompt that ends in the state %s gives %s', async (state, expectedStatus) => {
    const { modules, setState } = createMockBluetooth().addPhone('ios');
    setState('unknown');
    const status = loadNativePhone('ios', modules).requestNearbyPermission();
    await advanceTime(5_000);

    setState(state);
    await advanceTime(100);
    expect(await status).toBe(expectedStatus);
  });
});
