/** Bluetooth LE, in both roles at once, for as long as Bluetooth is switched on. */
import BleManager, { BleState } from 'react-native-ble-manager';
import type { Radio, RadioEvent, RadioSession, RadioStatus } from '../../nearby/platform.ts';
import { startBluetoothCentral, type BluetoothCentral } from './bluetooth-central.ts';
import { startBluetoothPeripheral, type BluetoothPeripheral } from './bluetooth-peripheral.ts';
import { readBluetoothState } from './bluetooth-state.ts';

/** Null while the system has not determined the state. */
const STATUS_BY_STATE: Record<BleState, RadioStatus | null> = {
  [BleState.On]: 'on',
  [BleState.Off]: 'off',
  [BleState.TurningOn]: 'off',
  [BleState.TurningOff]: 'off',
  [BleState.Resetting]: 'off',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unavailable',
  [BleState.Unknown]: null,
};

function startBluetoothSession(
  beacon: string,
  listener: (event: RadioEvent) => void,
): RadioSession {
  let roles: { central: BluetoothCentral; peripheral: BluetoothPeripheral } | null = null;
  let currentStatus: RadioStatus | null = null;
  let isScanning = true;
  let isAdvertising = true;
  let isStopped = false;

  function startRoles(): void {
    const central = startBluetoothCentral(listener);
    const peripheral = startBluetoothPeripheral(beacon, listener);
    roles = { central, peripheral };
    central.setScanning(isScanning);
    Promise.all([central.started, peripheral.started]).catch(() => {
      if (roles?.central === central) setStatus('unavailable');
    });
  }

  function stopRoles(): void {
    roles?.central.stop();
    roles?.peripheral.stop();
    roles = null;
  }

  function setStatus(status: RadioStatus | null): void {
    if (isStopped || status === null || status === currentStatus) return;
    currentStatus = status;
    if (status === 'on' && isAdvertising) startRoles();
    else stopRoles();
    listener({ type: 'status', status });
  }

  const subscription = BleManager.onDidUpdateState(({ state }) =>
    setStatus(STATUS_BY_STATE[state]),
  );
  readBluetoothState().then(
    (state) => setStatus(STATUS_BY_STATE[state]),
    () => setStatus('unavailable'),
  );

  // Each role ignores the addresses of the other.
  return {
    connect: (address) => roles?.central.connect(address),
    disconnect: (address) => {
      roles?.central.disconnect(address);
      roles?.peripheral.disconnect(address);
    },
    send: (address, packet) => {
      roles?.central.send(address, packet);
      roles?.peripheral.send(address, packet);
    },
    setScanning: (shouldScan) => {
      isScanning = shouldScan;
      roles?.central.setScanning(shouldScan);
    },
    stopAdvertising: () => {
      isAdvertising = false;
      roles?.peripheral.stopAdvertising();
    },
    stop: () => {
      isStopped = true;
      subscription.remove();
      stopRoles();
    },
  };
}

export function createBluetoothRadio(): Radio {
  return { kind: 'bluetooth', start: startBluetoothSession };
}
