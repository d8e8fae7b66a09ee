/** The GATT procedures that a central runs on another phone. */
import { randomBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import BleManager, { ConnectionPriority } from 'react-native-ble-manager';
import {
  BEACON_UUID,
  encodeValue,
  HEADER_BYTES,
  PACKET_UUID,
  SERVICE_UUID,
  type ConnectionHeader,
} from './bluetooth-profile.ts';
import { ignoreRejection } from './ignore-rejection.ts';

/** Every iPhone supports this MTU, and every message fits it. */
const PREFERRED_MTU = 185;
const ATT_HEADER_BYTES = 3;
/** On iOS, a connection attempt never times out by itself. */
const PROCEDURE_TIMEOUT_MS = 6_000;

async function negotiateValueBytes(address: string): Promise<number> {
  const valueBytes =
    Platform.OS === 'ios'
      ? await BleManager.getMaximumWriteValueLengthForWithoutResponse(address)
      : (await BleManager.requestMTU(address, PREFERRED_MTU)) - ATT_HEADER_BYTES;
  return Math.min(valueBytes, PREFERRED_MTU - ATT_HEADER_BYTES);
}

/** Connects and runs `procedure`. Disconnects and rejects if either fails or times out. */
async function runConnected<Result>(
  address: string,
  procedure: (maxValueBytes: number) => Promise<Result>,
): Promise<Result> {
  async function connectAndRun(): Promise<Result> {
    await BleManager.connect(address);
    await BleManager.retrieveServices(address, [SERVICE_UUID]);
    return procedure(await negotiateValueBytes(address));
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const error = new Error(`The GATT procedure exceeded ${PROCEDURE_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), PROCEDURE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([connectAndRun(), timeout]);
  } catch (error) {
    closeConnection(address);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export function readBeacon(address: string): Promise<string> {
  return runConnected(address, async () => {
    const value = await BleManager.read(address, SERVICE_UUID, BEACON_UUID);
    await BleManager.disconnect(address);
    return Buffer.from(value).toString('utf8');
  });
}

export function openConnection(address: string): Promise<ConnectionHeader> {
  return runConnected(address, async (maxValueBytes) => {
    if (Platform.OS === 'android') {
      await BleManager.requestConnectionPriority(address, ConnectionPriority.high);
    }
    await BleManager.startNotification(address, SERVICE_UUID, PACKET_UUID);

    const [id = 0] = randomBytes(1);
    const header = { id, maxPacketBytes: maxValueBytes - HEADER_BYTES };
    // The peripheral learns of the connection from its first write.
    writePacket(address, header, new Uint8Array());
    return header;
  });
}

export function writePacket(address: string, header: ConnectionHeader, packet: Uint8Array): void {
  const value = encodeValue(header, packet);
  // Without the last argument, the library splits the value into writes of 20 bytes.
  ignoreRejection(
    BleManager.writeWithoutResponse(address, SERVICE_UUID, PACKET_UUID, value, value.length),
  );
}

export function closeConnection(address: string): void {
  ignoreRejection(BleManager.disconnect(address));
}
