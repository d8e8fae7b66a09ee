/** The Bluetooth LE peripheral role: advertises this phone and serves incoming connections. */
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import Peripheral, {
  Permission,
  Property,
  TxPowerLevel,
  type WriteEvent,
} from 'react-native-multi-ble-peripheral';
import type { RadioEvent, RadioSession } from '../../nearby/platform.ts';
import {
  BEACON_UUID,
  encodeValue,
  PACKET_UUID,
  parseValue,
  SERVICE_UUID,
  type ConnectionHeader,
} from './bluetooth-profile.ts';
import { ignoreRejection } from './ignore-rejection.ts';

/** In hexadecimal, this is all that fits an advertisement beside the service's UUID. */
const LOCAL_NAME_BYTES = 3;

export interface BluetoothPeripheral extends Omit<RadioSession, 'connect' | 'setScanning'> {
  /** Rejects if the phone cannot advertise. */
  started: Promise<void>;
}

async function startAdvertising(peripheral: Peripheral, beacon: string): Promise<void> {
  await new Promise((resolve, reject) => peripheral.once('ready', resolve).once('error', reject));
  await peripheral.addService(SERVICE_UUID, true);
  await peripheral.addCharacteristic(SERVICE_UUID, BEACON_UUID, Property.READ, Permission.READABLE);
  await peripheral.addCharacteristic(
    SERVICE_UUID,
    PACKET_UUID,
    Property.WRITE_NO_RESPONSE | Property.NOTIFY,
    Permission.WRITEABLE,
  );
  await peripheral.updateValue(SERVICE_UUID, BEACON_UUID, Buffer.from(beacon));

  // An iPhone keeps its address for minutes, so a new name tells centrals to read the beacon again.
  // Android takes a new address for each advertisement, and this call would rename the phone.
  if (Platform.OS === 'ios') {
    await Peripheral.setDeviceName(bytesToHex(randomBytes(LOCAL_NAME_BYTES)));
  }
  await peripheral.startAdvertising(
    { [SERVICE_UUID]: Buffer.alloc(0) },
    { includeDeviceName: false, txPowerLevel: TxPowerLevel.HIGH },
  );
}

export function startBluetoothPeripheral(
  beacon: string,
  listener: (event: RadioEvent) => void,
): BluetoothPeripheral {
  const headersByAddress = new Map<string, ConnectionHeader>();
  const peripheral = new Peripheral();
  const started = startAdvertising(peripheral, beacon);

  peripheral.on('write', (event: WriteEvent) => {
    // iOS passes null for a write without a value.
    const value = parseValue(Buffer.from(event.value ?? '', 'base64'));
    if (!value) return;
    const { header, packet } = value;
    const address = `central/${header.id}/${header.maxPacketBytes}`;
    if (!headersByAddress.has(address)) {
      headersByAddress.set(address, header);
      listener({ type: 'connected', address, maxPacketBytes: header.maxPacketBytes });
    }
    if (packet.length > 0) listener({ type: 'packet', address, packet });
  });

  return {
    started,
    // A peripheral cannot drop a central, so a later write opens the connection again.
    disconnect: (address) => headersByAddress.delete(address),
    send: (address, packet) => {
      const header = headersByAddress.get(address);
      if (!header) return;
      const value = Buffer.from(encodeValue(header, packet));
      ignoreRejection(peripheral.sendNotification(SERVICE_UUID, PACKET_UUID, value));
    },
    stopAdvertising: () => ignoreRejection(started.then(() => peripheral.stopAdvertising())),
    stop: () => {
      peripheral.removeAllListeners('write');
      ignoreRejection(Promise.allSettled([started]).then(() => peripheral.destroy()));
    },
  };
}
