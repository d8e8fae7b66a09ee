/** The Bluetooth LE central role: finds other phones and connects to them. */
import BleManager, { BleScanMode, type Peripheral } from 'react-native-ble-manager';
import { getMonotonicTimeMs } from '../../nearby/monotonic-time.ts';
import type { RadioEvent, RadioSession } from '../../nearby/platform.ts';
import { closeConnection, openConnection, readBeacon, writePacket } from './bluetooth-gatt.ts';
import { parseValue, SERVICE_UUID, type ConnectionHeader } from './bluetooth-profile.ts';
import { ignoreRejection } from './ignore-rejection.ts';

const MAX_ADVERTISERS = 64;
/** Bluetooth has no event for a phone that stops advertising. */
const ADVERTISEMENT_TIMEOUT_MS = 5_000;
const EXPIRY_CHECK_INTERVAL_MS = 1_000;
const BEACON_RETRY_DELAY_MS = 2_000;

interface Advertiser {
  lastSeenAtMs: number;
  localName: string | undefined;
  /** Null while the beacon that was last read is current. */
  beaconDueAtMs: number | null;
}

export interface BluetoothCentral extends Omit<RadioSession, 'stopAdvertising'> {
  /** Rejects if the phone cannot scan. */
  started: Promise<void>;
}

function startScan(): Promise<void> {
  return BleManager.scan({
    serviceUUIDs: [SERVICE_UUID],
    allowDuplicates: true,
    scanMode: BleScanMode.LowLatency,
  });
}

export function startBluetoothCentral(listener: (event: RadioEvent) => void): BluetoothCentral {
  const advertisers = new Map<string, Advertiser>();
  const headersByAddress = new Map<string, ConnectionHeader>();
  const connectingAddresses = new Set<string>();
  /** Beacons are read one at a time, because a phone supports only a few connections. */
  let readingAddress: string | null = null;
  let isScanning = true;
  let isStopped = false;

  function isInUse(address: string): boolean {
    return (
      address === readingAddress ||
      connectingAddresses.has(address) ||
      headersByAddress.has(address)
    );
  }

  async function updateBeacon(address: string, advertiser: Advertiser): Promise<void> {
    readingAddress = address;
    advertiser.beaconDueAtMs = null;
    const beacon = await readBeacon(address).catch(() => null);
    readingAddress = null;
    if (beacon === null) advertiser.beaconDueAtMs = getMonotonicTimeMs() + BEACON_RETRY_DELAY_MS;
    else if (!isStopped) listener({ type: 'found', address, beacon });
  }

  function handleAdvertisement({ id: address, advertising: { localName } }: Peripheral): void {
    if (!advertisers.has(address) && advertisers.size >= MAX_ADVERTISERS) return;
    const nowMs = getMonotonicTimeMs();
    const known = advertisers.get(address);
    const isCurrent = known && (!localName || localName === known.localName);
    const advertiser = isCurrent ? known : { lastSeenAtMs: nowMs, localName, beaconDueAtMs: nowMs };
    advertiser.lastSeenAtMs = nowMs;
    advertisers.set(address, advertiser);

    const isBeaconDue = advertiser.beaconDueAtMs !== null && advertiser.beaconDueAtMs <= nowMs;
    if (isBeaconDue && readingAddress === null && !isInUse(address)) {
      void updateBeacon(address, advertiser);
    }
  }

  function expireAdvertisers(): void {
    const nowMs = getMonotonicTimeMs();
    for (const [address, advertiser] of advertisers) {
      if (!isScanning || isInUse(address)) advertiser.lastSeenAtMs = nowMs;
      if (nowMs - advertiser.lastSeenAtMs < ADVERTISEMENT_TIMEOUT_MS) continue;
      advertisers.delete(address);
      listener({ type: 'lost', address });
    }
  }

  async function connect(address: string): Promise<void> {
    if (isInUse(address)) return;
    connectingAddresses.add(address);
    const header = await openConnection(address).catch(() => null);
    connectingAddresses.delete(address);
    if (!header) return;
    if (isStopped) return closeConnection(address);
    headersByAddress.set(address, header);
    listener({ type: 'connected', address, maxPacketBytes: header.maxPacketBytes });
  }

  function disconnect(address: string): void {
    if (headersByAddress.delete(address)) closeConnection(address);
  }

  const subscriptions = [
    BleManager.onDiscoverPeripheral(handleAdvertisement),
    BleManager.onDisconnectPeripheral(({ peripheral: address }) => {
      if (headersByAddress.delete(address)) listener({ type: 'disconnected', address });
    }),
    BleManager.onDidUpdateValueForCharacteristic((event) => {
      const address = event.peripheral;
      const value = parseValue(event.value);
      if (!value || value.header.id !== headersByAddress.get(address)?.id) return;
      listener({ type: 'packet', address, packet: value.packet });
    }),
  ];
  const expiryTimer = setInterval(expireAdvertisers, EXPIRY_CHECK_INTERVAL_MS);

  return {
    started: startScan(),
    connect: (address) => void connect(address),
    disconnect,
    send: (address, packet) => {
      const header = headersByAddress.get(address);
      if (header) writePacket(address, header, packet);
    },
    setScanning: (shouldScan) => {
      if (isScanning === shouldScan) return;
      isScanning = shouldScan;
      ignoreRejection(shouldScan ? startScan() : BleManager.stopScan());
    },
    stop: () => {
      isStopped = true;
      clearInterval(expiryTimer);
      for (const subscription of subscriptions) subscription.remove();
      for (const address of headersByAddress.keys()) disconnect(address);
      ignoreRejection(BleManager.stopScan());
    },
  };
}
