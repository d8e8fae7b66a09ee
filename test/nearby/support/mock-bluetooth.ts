/**
 * The native modules of react-native-ble-manager and of the patched
 * react-native-multi-ble-peripheral, modeled on their Swift, Java and Kotlin.
 */
import { EventEmitter } from 'node:events';
import { addSubscription, type OperatingSystem } from './native-phone.ts';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const ADVERTISING_INTERVAL_MS = 100;
const PROPERTIES = { read: 2, writeWithoutResponse: 4, notify: 16 };

interface Device {
  address: string;
  name: string;
  state: string;
  maxMtu: number;
  isInRange: boolean;
  /** The running peripheral's id in the library. */
  peripheralId: number | null;
  advertisedUuids: string[];
  characteristics: Map<string, { properties: number; value: number[] }>;
  emit(name: string, event: object): void;
}

interface Link {
  central: Device;
  peripheral: Device;
  /** The peripheral's address when the link was made. */
  address: string;
  mtu: number;
  hasServices: boolean;
  isSubscribed: boolean;
}

/** Converts to the library's convention: a last parameter `callback(error, result)`. */
function withCallback(method: (...parameters: never[]) => unknown) {
  return (...parameters: never[]) => {
    const callback = parameters.pop() as unknown as (error: unknown, result?: unknown) => void;
    (async () => method(...parameters))().then(
      (result) => callback(null, result),
      (error) => callback(String(error)),
    );
  };
}

function getCharacteristic(link: Link, uuid: string, property: number) {
  const characteristic = link.hasServices && link.peripheral.characteristics.get(uuid);
  if (!characteristic || !(characteristic.properties & property)) {
    throw new Error(`Characteristic ${uuid} not found.`);
  }
  return characteristic;
}

export function createMockBluetooth() {
  const devices = new Set<Device>();
  const links = new Set<Link>();

  function dropLinks(shouldDrop: (link: Link) => boolean) {
    for (const link of [...links].filter(shouldDrop)) {
      links.delete(link);
      link.central.emit('disconnect', { peripheral: link.address });
    }
  }

  function listAdvertisers(self: Device) {
    const reachable = [...devices].filter((device) => device.isInRange && device.state === 'on');
    if (!reachable.includes(self)) return [];
    return reachable.filter((other) => other !== self && other.advertisedUuids.length > 0);
  }

  function createCentralModule(os: OperatingSystem, self: Device, events: EventEmitter) {
    const pendingAddresses = new Set<string>();
    let isStarted = false;
    let scanTimer: NodeJS.Timeout | undefined;
    const createEventMethod = (name: string) => (listener: () => void) =>
      addSubscription(events, name, listener);

    function getLink(address: string, requiredOs = os) {
      if (os !== requiredOs) throw new Error('Not supported');
      const link = [...links].find((link) => link.central === self && link.address === address);
      if (!link) throw new Error('Device is not connected');
      return link;
    }

    function reportAdvertisements(serviceUuid: string) {
      for (const { address, name, advertisedUuids } of listAdvertisers(self)) {
        if (!advertisedUuids.includes(serviceUuid)) continue;
        self.emit('discover', { id: address, advertising: { localName: name || undefined } });
      }
    }

    return {
      onDiscoverPeripheral: createEventMethod('discover'),
      onDidUpdateState: createEventMethod('state'),
      onDisconnectPeripheral: createEventMethod('disconnect'),
      onDidUpdateValueForCharacteristic: createEventMethod('notification'),
      isStarted: withCallback(() => isStarted),
      start: withCallback(() => (isStarted = true)),
      checkState: (callback: (state: string) => void) => {
        if (isStarted || os === 'android') callback(self.state);
      },
      scan: withCallback(({ serviceUUIDs }: { serviceUUIDs: string[] }) => {
        clearInterval(scanTimer);
        scanTimer = setInterval(reportAdvertisements, ADVERTISING_INTERVAL_MS, serviceUUIDs[0]);
      }),
      stopScan: withCallback(() => clearInterval(scanTimer)),
      connect: withCallback(async (address: string) => {
        const findPeripheral = () =>
          listAdvertisers(self).find((other) => other.address === address);
        // On iOS an attempt stays pending until the phone is in range or the attempt is canceled.
        pendingAddresses.add(address);
        while (os === 'ios' && pendingAddresses.has(address) && !findPeripheral()) {
          await new Promise((resolve) => setTimeout(resolve, ADVERTISING_INTERVAL_MS));
        }
        const peripheral = findPeripheral();
        if (!peripheral) throw new Error('Connection error');
        const mtu = os === 'ios' ? Math.min(self.maxMtu, peripheral.maxMtu) : DEFAULT_MTU;
        links.add({
          central: self,
          peripheral,
          address,
          mtu,
          hasServices: false,
          isSubscribed: false,
        });
      }),
      disconnect: withCallback((address: string) => {
        pendingAddresses.delete(address);
        dropLinks((link) => link.central === self && link.address === address);
      }),
      retrieveServices: withCallback((address: string) => (getLink(address).hasServices = true)),
      requestMTU: withCallback((address: string, mtu: number) => {
        const link = getLink(address, 'android');
        return (link.mtu = Math.min(mtu, self.maxMtu, link.peripheral.maxMtu));
      }),
      getMaximumWriteValueLengthForWithoutResponse: withCallback(
        (address: string) => getLink(address, 'ios').mtu - ATT_HEADER_BYTES,
      ),
      requestConnectionPriority: withCallback((address: string) => getLink(address, 'android')),
      read: withCallback(
        (address: string, _service: string, uuid: string) =>
          getCharacteristic(getLink(address), uuid, PROPERTIES.read).value,
      ),
      startNotification: withCallback((address: string, _service: string, uuid: string) => {
        getCharacteristic(getLink(address), uuid, PROPERTIES.notify);
        getLink(address).isSubscribed = true;
      }),
      writeWithoutResponse: withCallback(
        (address: string, _service: string, uuid: string, data: number[], maxByteSize: number) => {
          const link = getLink(address);
          getCharacteristic(link, uuid, PROPERTIES.writeWithoutResponse);
          for (let offset = 0; offset < data.length; offset += maxByteSize) {
            const byteCount = Math.min(maxByteSize, link.mtu - ATT_HEADER_BYTES);
            const value = Buffer.from(data.slice(offset, offset + byteCount)).toString('base64');
            link.peripheral.emit('onWrite', { id: link.peripheral.peripheralId, value });
          }
        },
      ),
    };
  }

  function createPeripheralModule(os: OperatingSystem, self: Device) {
    return {
      setDeviceName: async (name: string) => (self.name = name),
      createPeripheral: async (id: number) => {
        if (self.state !== 'on') throw new Error('Peripheral is powered off');
        self.peripheralId = id;
      },
      addService: async () => self.characteristics.clear(),
      addCharacteristic: async (_id: number, _service: string, uuid: string, properties: number) =>
        self.characteristics.set(uuid, { properties, value: [] }),
      updateValue: async (_id: number, _service: string, uuid: string, value: string) => {
        self.characteristics.get(uuid)!.value = [...Buffer.from(value, 'base64')];
      },
      startAdvertising: async (
        id: number,
        services: Record<string, string> | null,
        { includeDeviceName = true },
      ) => {
        if (os === 'android') {
          const hasServiceData = Object.values(services ?? {}).some(Boolean);
          if (includeDeviceName || hasServiceData) throw new Error('Error on advertising, code 1');
          self.address = `${self.address}.${id}`;
        }
        self.advertisedUuids = Object.keys(services ?? {});
      },
      stopAdvertising: async (id: number) => {
        if (id === self.peripheralId) self.advertisedUuids = [];
      },
      sendNotification: async (_id: number, _service: string, _uuid: string, base64: string) => {
        for (const link of links) {
          if (link.peripheral !== self || !link.isSubscribed) continue;
          const value = [...Buffer.from(base64, 'base64')].slice(0, link.mtu - ATT_HEADER_BYTES);
          link.central.emit('notification', { peripheral: link.address, value });
        }
      },
      destroyPeripheral: async (id: number) => {
        if (id === self.peripheralId)
          Object.assign(self, { peripheralId: null, advertisedUuids: [] });
      },
    };
  }

  function addPhone(os: OperatingSystem, maxMtu = 185) {
    const events = new EventEmitter();
    const device: Device = {
      address: `device-${devices.size}`,
      name: '',
      state: 'on',
      maxMtu,
      isInRange: true,
      peripheralId: null,
      advertisedUuids: [],
      characteristics: new Map(),
      emit: (name, event) => setTimeout(() => events.emit(name, event), 1),
    };
    devices.add(device);
    const dropOwnLinks = () =>
      dropLinks((link) => [link.central, link.peripheral].includes(device));

    return {
      device,
      modules: {
        bleManager: createCentralModule(os, device, events),
        blePeripheral: createPeripheralModule(os, device),
        blePeripheralEvents: events,
      },
      setInRange: (isInRange: boolean) => {
        device.isInRange = isInRange;
        if (!isInRange) dropOwnLinks();
      },
      setState: (state: string) => {
        device.state = state;
        device.emit('state', { state });
        if (state !== 'on') dropOwnLinks();
      },
    };
  }

  return { addPhone };
}
