import BleManager, { type BleState } from 'react-native-ble-manager';

/** Starts the Bluetooth library if necessary. On iOS, the first start shows the permission prompt. */
export async function readBluetoothState(): Promise<BleState> {
  // A second start would replace the native manager, and lose its connections.
  if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
  return BleManager.checkState();
}
