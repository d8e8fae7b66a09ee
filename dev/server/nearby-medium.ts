/** A simulated radio medium for Nearby Talk: each of its radios reaches all that are in range. */
import type { Radio, RadioEvent, RadioSession } from '@call-link/phone/nearby/platform.ts';

/** An ATT MTU of 185, less the ATT header and the Bluetooth adapter's own. */
export const BLUETOOTH_PACKET_BYTES = 180;

/** Like a real radio, the medium reports a phone that left the range only after a delay. */
const SUPERVISION_TIMEOUT_MS = 4_000;

export interface SimulatedRadio extends Radio {
  setInRange(isInRange: boolean): void;
  setPowered(isPowered: boolean): void;
}

export interface NearbyMedium {
  createRadio(): SimulatedRadio;
}

interface NearbyMediumOptions {
  kind?: Radio['kind'];
  maxPacketBytes?: number;
  /** Decides when `packet` arrives, by calling `deliver` asynchronously or not at all. */
  transmit?: (packet: Uint8Array, deliver: () => void, senderAddress: string) => void;
}

/** One session of one radio. */
interface Station {
  address: string;
  /** Null once it has stopped advertising. */
  beacon: string | null;
  isScanning: boolean;
  isReachable(): boolean;
  foundStations: Set<Station>;
  connectedStations: Set<Station>;
  emit(event: RadioEvent): void;
}

function canCommunicate(first: Station, second: Station): boolean {
  return first !== second && first.isReachable() && second.isReachable();
}

export function createNearbyMedium({
  kind = 'bluetooth',
  maxPacketBytes = BLUETOOTH_PACKET_BYTES,
  transmit = (_packet, deliver) => queueMicrotask(deliver),
}: NearbyMediumOptions = {}): NearbyMedium {
  const stations = new Map<string, Station>();
  let stationCount = 0;

  function reportFoundStations(): void {
    for (const station of stations.values()) {
      for (const other of stations.values()) {
        const isNew = station.isScanning && !station.foundStations.has(other);
        if (!isNew || other.beacon === null || !canCommunicate(station, other)) continue;
        station.foundStations.add(other);
        station.emit({ type: 'found', address: other.address, beacon: other.beacon });
      }
    }
  }

  function reportLostStations(): void {
    for (const station of stations.values()) {
      for (const other of station.connectedStations) {
        if (canCommunicate(station, other)) continue;
        station.connectedStations.delete(other);
        station.emit({ type: 'disconnected', address: other.address });
      }
      for (const other of station.foundStations) {
        if (other.beacon !== null && canCommunicate(station, other)) continue;
        station.foundStations.delete(other);
        station.emit({ type: 'lost', address: other.address });
      }
    }
  }

  function createSession(station: Station): RadioSession {
    return {
      connect: (address) => {
        const other = stations.get(address);
        if (!other || !canCommunicate(station, other)) return;
        if (station.connectedStations.has(other)) return;
        station.connectedStations.add(other);
        other.connectedStations.add(station);
        station.emit({ type: 'connected', address, maxPacketBytes });
        other.emit({ type: 'connected', address: station.address, maxPacketBytes });
      },
      disconnect: (address) => {
        const other = stations.get(address);
        if (!other || !station.connectedStations.delete(other)) return;
        other.connectedStations.delete(station);
        other.emit({ type: 'disconnected', address: station.address });
      },
      send: (address, packet) => {
        const other = stations.get(address);
        if (!other || packet.length > maxPacketBytes) return;
        const deliver = (): void => {
          if (!station.connectedStations.has(other) || !canCommunicate(station, other)) return;
          other.emit({ type: 'packet', address: station.address, packet });
        };
        transmit(packet, deliver, station.address);
      },
      setScanning: (isScanning) => {
        station.isScanning = isScanning;
        reportFoundStations();
      },
      stopAdvertising: () => {
        station.beacon = null;
        reportLostStations();
      },
      stop: () => {
        stations.delete(station.address);
        reportLostStations();
      },
    };
  }

  function createRadio(): SimulatedRadio {
    const switches = { isInRange: true, isPowered: true };
    let station: Station | undefined;
    let supervisionTimer: NodeJS.Timeout | undefined;

    function reportStatus(): void {
      station?.emit({ type: 'status', status: switches.isPowered ? 'on' : 'off' });
      reportLostStations();
      reportFoundStations();
    }

    return {
      kind,
      start: (beacon, listener) => {
        stationCount += 1;
        const address = `station-${stationCount}`;
        station = {
          address,
          beacon,
          isScanning: true,
          isReachable: () => stations.has(address) && switches.isInRange && switches.isPowered,
          foundStations: new Set(),
          connectedStations: new Set(),
          emit: (event) =>
            queueMicrotask(() => {
              if (stations.has(address)) listener(event);
            }),
        };
        stations.set(address, station);
        reportStatus();
        return createSession(station);
      },
      setInRange: (isInRange) => {
        if (switches.isInRange === isInRange) return;
        switches.isInRange = isInRange;
        clearTimeout(supervisionTimer);
        if (isInRange) reportFoundStations();
        else supervisionTimer = setTimeout(reportLostStations, SUPERVISION_TIMEOUT_MS).unref();
      },
      setPowered: (isPowered) => {
        if (switches.isPowered === isPowered) return;
        switches.isPowered = isPowered;
        reportStatus();
      },
    };
  }

  return { createRadio };
}
