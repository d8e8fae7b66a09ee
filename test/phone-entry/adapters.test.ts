/** Single adapters, where a library's behavior differs from what its interface promises. */
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { SDP } from './mocks/webrtc-module.ts';
import { PUBLIC_URL } from './support/link-server.ts';
import { renderElement } from './support/owner.ts';
import { createPhone, OS, PINS, type Phone } from './support/phone.ts';

let phone: Phone;
let runtime: ReturnType<Phone['startRuntime']>;

beforeEach(async () => {
  phone = await createPhone();
  runtime = phone.startRuntime();
});

afterEach(() => {
  jest.useRealTimers();
  phone.killApp();
});

const loadAdapter = (path) => jest.requireActual(`@call-link/phone/native/${path}`);

describe('notifications', () => {
  const createNotifications = () => loadAdapter('notices/notifications.ts').createNotifications();
  const presentNotice = (data) => phone.notifications.presentNotice({ title: '', body: '', data });

  it('dismisses only the notices of the given link', async () => {
    presentNotice({ linkId: 'deleted' });
    const otherNotice = presentNotice({ linkId: 'other' });
    await createNotifications().dismissForLink('deleted');
    expect(phone.notifications.state.presented).toEqual([otherNotice]);
  });

  it("leaves a call's notification in place when it dismisses all notices", async () => {
    presentNotice({ linkId: 'deleted' });
    const callNotification = presentNotice({});
    await createNotifications().dismissAll();
    expect(phone.notifications.state.presented).toEqual([callNotification]);
  });

  it('delivers the tap that launched the app once', () => {
    phone.notifications.pressNotification(presentNotice({ linkId: 'tapped' }));
    const notifications = createNotifications();
    const listener = jest.fn();
    notifications.addListener(listener);
    notifications.addListener(listener);
    expect(listener.mock.calls).toEqual([[{ action: 'opened', data: { linkId: 'tapped' } }]]);
  });
});

describe('permissions', () => {
  it('asks for alerts and sounds, and not for critical alerts that bypass Focus', async () => {
    const request = jest.spyOn(jest.requireMock('expo-notifications'), 'requestPermissionsAsync');
    await loadAdapter('permissions.ts').systemPermissions.request('notifications');
    expect(request).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reads disabled notifications with canAskAgain %s as %s', async (canAskAgain, expected) => {
    phone.notifications.state.permission = { status: 'denied', granted: false, canAskAgain };
    expect(await loadAdapter('permissions.ts').systemPermissions.getStatus('notifications')).toBe(
      expected,
    );
  });

  it("reads the other system's permission as unsupported", async () => {
    const name = OS === 'ios' ? 'fullScreenCalls' : 'liveActivities';
    expect(await loadAdapter('permissions.ts').systemPermissions.getStatus(name)).toBe(
      'unsupported',
    );
  });
});

it('reports a change of network, and not a repeat of the same state', async () => {
  const listener = jest.fn();
  loadAdapter('network/network-monitor.ts').networkMonitor.addListener(listener);
  await waitForNextTask();
  runtime.network.emitState({ isConnected: true, type: 'WIFI' });
  runtime.network.emitState({ isConnected: true, type: 'CELLULAR' });
  runtime.network.emitState({ isConnected: false, type: 'NONE' });
  await waitForNextTask();
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('sends no request when pinning cannot be enabled', async () => {
  runtime.network.pinningLibrary.initializeSslPinning = () =>
    Promise.reject(new Error('Invalid pin'));
  const client = loadAdapter('network/pinned-http-client.ts').createPinnedHttpClient({
    url: PUBLIC_URL,
    pins: PINS,
  });
  const sendRequest = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const onRejection = jest.fn();

  client.post({ url: `${PUBLIC_URL}/`, headers: {}, body: '' }).catch(onRejection);
  await waitForNextTask();
  expect(sendRequest).not.toHaveBeenCalled();
  expect(onRejection).toHaveBeenCalledWith(new Error('Invalid pin'));
});

it('refuses to open the database in a build without SQLCipher', async () => {
  jest.requireMock('@op-engineering/op-sqlite').isSQLCipher = () => false;
  const sqliteFile = loadAdapter('storage/sqlite-file.ts').createSqliteFile();
  await expect(sqliteFile.open('00'.repeat(32))).rejects.toThrow('sqlcipher');
});

it('saves an image to the photo library and leaves no file behind', async () => {
  const png = Buffer.from('image bytes');
  expect(await loadAdapter('sharing.ts').sharing.saveImage(png.toString('base64'))).toBe('saved');
  expect(phone.sharing.state).toMatchObject({ photos: [png], files: new Map() });
});

describe('WebRTC', () => {
  it('reports each change between frames that decrypt and frames that do not', async () => {
    const { nativeWebRtc } = loadAdapter('calls/webrtc.ts');
    const connection = nativeWebRtc.createPeerConnection({ iceServers: [] }, {});
    await connection.setRemoteDescription({ type: 'offer', sdp: SDP });
    const frameKeys = { send: new Uint8Array(32), receive: new Uint8Array(32) };
    const listener = jest.fn();
    await nativeWebRtc.enableFrameCipher(connection.getTransceivers()[0], frameKeys, listener);

    runtime.webRtc.emitDecryptionState('decryptionFailed');
    runtime.webRtc.emitDecryptionState('ok');
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  // The library declares no type for its native module, so its source is the reference.
  it('the mock has only methods that the native module exports', () => {
    const packagePath = require.resolve('@livekit/react-native-webrtc/package.json');
    const sourceDirectory = join(dirname(packagePath), 'ios/RCTWebRTC');
    const source = readdirSync(sourceDirectory)
      .filter((name) => name.endsWith('.m'))
      .map((name) => readFileSync(join(sourceDirectory, name), 'utf8'))
      .join('\n');
    const exportedNames = [...source.matchAll(/RCT_EXPORT_\w*METHOD\(\s*(\w+)/g)].map(
      (match) => match[1],
    );
    const emitterNames = ['addListener', 'removeListeners'];

    expect([...exportedNames, ...emitterNames]).toEqual(
      expect.arrayContaining(Object.keys(runtime.webRtc.nativeModule)),
    );
  });
});

const PICKER_PROPS = { accessibilityLabel: 'From', value: '22:00' };
const PICKED_TIME = new Date(2026, 0, 15, 7, 5);

if (OS === 'ios') {
  it('delays its suspension at launch, for a ring that was declined before it', () => {
    loadAdapter('native-platform.ts').createNativePlatform({ crashReporter: {} });
    expect(phone.features.state.suspensionDelaysMs).toEqual([10_000]);
  });

  it('delays its suspension when a call ends', async () => {
    loadAdapter('native-platform.ts').createNativePlatform({ crashReporter: {} });
    phone.calls.receivePush({ caller: {} });
    phone.features.state.suspensionDelaysMs = [];
    phone.calls.pressEnd();
    await waitForNextTask();
    expect(phone.features.state.suspensionDelaysMs).toEqual([10_000]);
  });

  it('saves no image when photo access is denied', async () => {
    phone.sharing.state.isPhotoAccessGranted = false;
    expect(await loadAdapter('sharing.ts').sharing.saveImage('')).toBe('denied');
  });

  it('does not treat a canceled print dialog as an error', async () => {
    phone.sharing.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(
      loadAdapter('sharing.ts').sharing.printHtml('<p>Sign</p>'),
    ).resolves.toBeUndefined();
  });

  it('reports a picked time as HH:mm', () => {
    const onChange = jest.fn();
    const { IosTimePicker } = loadAdapter('time-picker.tsx');
    const { screen, fireEvent } = renderElement(IosTimePicker, { ...PICKER_PROPS, onChange });
    fireEvent(screen.getByLabelText('From'), 'change', {
      nativeEvent: { timestamp: PICKED_TIME.getTime() },
    });
    expect(onChange).toHaveBeenCalledWith('07:05');
  });
}

if (OS === 'android') {
  it('creates both notice channels, and neither bypasses Do Not Disturb', async () => {
    loadAdapter('notices/notifications.ts').createNotifications();
    await waitForNextTask();
    const channel = expect.not.objectContaining({ bypassDnd: true });
    expect(Object.entries(phone.notifications.state.channels)).toEqual([
      ['notices', channel],
      ['silent-notices', channel],
    ]);
  });

  it('opens the settings page of full-screen calls when they are denied', async () => {
    phone.features.state.canUseFullScreenIntent = false;
    await loadAdapter('permissions.ts').systemPermissions.request('fullScreenCalls');
    expect(phone.features.state.hasOpenedFullScreenSettings).toBe(true);
  });

  it("replaces FCM's cached token when it renews the tokens", async () => {
    const staleToken = phone.notifications.state.pushToken;
    const pushTokens = loadAdapter('notices/push-tokens.ts').createPushTokenSource();
    await pushTokens.renewTokens();
    await waitForNextTask();
    expect([staleToken, null]).not.toContain((await pushTokens.getTokens()).pushToken);
  });

  it('keeps the headless task pending until after the call has ended', async () => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
    const registerTask = jest.spyOn(
      jest.requireActual('react-native').AppRegistry,
      'registerHeadlessTask',
    );
    loadAdapter('native-platform.ts').createNativePlatform({});
    const runTask = Object.fromEntries(registerTask.mock.calls).CallTask();
    const onTaskEnd = jest.fn();

    phone.calls.receivePush({ caller: {} });
    runTask().then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(60 * 60_000);
    expect(onTaskEnd).not.toHaveBeenCalled();

    phone.calls.pressEnd();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('reports a picked time as HH:mm', async () => {
    const { DateTimePickerAndroid } = jest.requireActual('@react-native-community/datetimepicker');
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation((options) => options.onValueChange({}, PICKED_TIME));
    const onChange = jest.fn();
    const { AndroidTimePicker } = loadAdapter('time-picker.tsx');
    await renderElement(AndroidTimePicker, { ...PICKER_PROPS, onChange }).pressButton(
      'From, 22:00',
    );
    expect(onChange).toHaveBeenCalledWith('07:05');
  });
}
