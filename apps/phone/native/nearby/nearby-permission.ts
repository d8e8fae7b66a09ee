/** The `nearby` permission: what each system requires before the radios may start. */
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import type { PermissionStatus } from '../../onboarding/permissions.ts';
import { readBluetoothState } from './bluetooth-state.ts';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

/** Android tells a denied permission from an undetermined one only in the result of a request. */
let hasRequestedOnAndroid = false;

function listAndroidPermissions(): Permission[] {
  const location: Permission[] = [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ];
  const bluetooth: Permission[] = [
    'android.permission.BLUETOOTH_ADVERTISE',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_SCAN',
  ];
  const apiLevel = Number(Platform.Version);
  if (apiLevel < ANDROID_12_API_LEVEL) return location;
  if (apiLevel < ANDROID_13_API_LEVEL) return [...bluetooth, ...location];
  return [...bluetooth, 'android.permission.NEARBY_WIFI_DEVICES'];
}

async function getAndroidStatus(): Promise<PermissionStatus> {
  const grants = await Promise.all(
    listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  if (grants.every(Boolean)) return 'granted';
  return hasRequestedOnAndroid ? 'denied' : 'undetermined';
}

/**
 * iOS has no query for local network access, and asks for it on first use. The library reveals
 * Bluetooth access only once it has started, so the status is undetermined after each launch.
 */
async function getIosStatus(): Promise<PermissionStatus> {
  const state = (await BleManager.isStarted()) ? await BleManager.checkState() : BleState.Unknown;
  if (state === BleState.Unknown) return 'undetermined';
  return state === BleState.Unauthorized ? 'denied' : 'granted';
}

/** The state stays unknown until the user has answered the prompt. */
function requestIosBluetooth(): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    function handleState(state: BleState): void {
      if (state === BleState.Unknown) return;
      subscription.remove();
      resolve();
    }
    readBluetoothState().then(handleState, reject);
  });
}

/** Never shows a prompt. */
export function getNearbyPermissionStatus(): Promise<PermissionStatus> {
  return Platform.OS === 'android' ? getAndroidStatus() : getIosStatus();
}

export async function requestNearbyPermission(): Promise<PermissionStatus> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    hasRequestedOnAndroid = true;
  } else {
    await requestIosBluetooth();
  }
  return getNearbyPermissionStatus();
}
