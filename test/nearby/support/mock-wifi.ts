/** The native module of expo-nearby-connections, modeled on its patched Swift and its Kotlin. */
import type { OperatingSystem } from './native-phone.ts';

const P2P_CLUSTER = 1;
const MAX_DISPLAY_NAME_BYTES = 63;

type Callback =
  `on${'PeerFound' | 'PeerLost' | 'InvitationReceived' | 'Connected' | 'Disconnected' | 'TextReceived'}`;

interface Endpoint {
  id: string;
  name: string;
  isInRange: boolean;
  isAdvertising: boolean;
  isDiscovering: boolean;
  discovered: Set<Endpoint>;
  inviters: Set<Endpoint>;
  connected: Set<Endpoint>;
  emit(callback: Callback, ...parameters: string[]): void;
}

function getEndpoint(endpoints: Set<Endpoint>, id: string) {
  const endpoint = [...endpoints].find((candidate) => candidate.id === id);
  if (!endpoint) throw new Error('Not found target peer.');
  return endpoint;
}

function disconnectPair(first: Endpoint, second: Endpoint) {
  if (!first.connected.delete(second)) return;
  second.connected.delete(first);
  second.emit('onDisconnected', first.id);
}

export function createMockWifi(os: OperatingSystem) {
  const endpoints = new Set<Endpoint>();
  let idCount = 0;

  function updateDiscovery() {
    for (const self of endpoints) {
      for (const other of endpoints) {
        if (self === other || !self.isDiscovering) continue;
        const isVisible = other.isAdvertising && self.isInRange && other.isInRange;
        if (!isVisible && self.discovered.delete(other)) self.emit('onPeerLost', other.id);
        if (!isVisible || self.discovered.has(other)) continue;
        self.discovered.add(other);
        self.emit('onPeerFound', other.id, other.name);
      }
    }
  }

  function addPhone() {
    const self: Endpoint = {
      id: '',
      name: '',
      isInRange: true,
      isAdvertising: false,
      isDiscovering: false,
      discovered: new Set(),
      inviters: new Set(),
      connected: new Set(),
      emit: (callback, ...parameters) =>
        setTimeout(() => Reflect.get(nearbyConnections, callback)(...parameters), 1),
    };
    endpoints.add(self);

    async function startRole(
      role: 'isAdvertising' | 'isDiscovering',
      name: string,
      strategy: number,
    ) {
      if (Buffer.byteLength(name) > MAX_DISPLAY_NAME_BYTES) throw new Error('Invalid displayName');
      if (os === 'android' && strategy !== P2P_CLUSTER) throw new Error('Unsupported strategy');
      if (name !== self.name) Object.assign(self, { name, id: `endpoint-${(idCount += 1)}` });
      self[role] = true;
      updateDiscovery();
      return self.id;
    }

    const nearbyConnections = {
      startAdvertise: (name: string, strategy: number) =>
        startRole('isAdvertising', name, strategy),
      startDiscovery: (name: string, strategy: number) =>
        startRole('isDiscovering', name, strategy),
      stopAdvertise: async () => {
        self.isAdvertising = false;
        updateDiscovery();
      },
      stopDiscovery: async () => {
        self.isDiscovering = false;
        self.discovered.clear();
      },
      requestConnection: async (id: string) => {
        const other = getEndpoint(self.discovered, id);
        if (os === 'android' && self.inviters.has(other)) throw new Error('Lost the tie-break');
        other.inviters.add(self);
        other.emit('onInvitationReceived', self.id, self.name);
      },
      acceptConnection: async (id: string) => {
        const other = getEndpoint(self.inviters, id);
        self.inviters.delete(other);
        if (self.connected.has(other)) {
          // Assumes the worst outcome when each peer accepts the other's invitation.
          disconnectPair(self, other);
          return self.emit('onDisconnected', other.id);
        }
        self.connected.add(other);
        other.connected.add(self);
        self.emit('onConnected', other.id, other.name);
        other.emit('onConnected', self.id, self.name);
      },
      rejectConnection: async (id: string) => {
        self.inviters.delete(getEndpoint(self.inviters, id));
      },
      disconnect: async (id?: string) => {
        for (const other of self.connected) {
          if (os === 'ios' || id === undefined || id === other.id) disconnectPair(self, other);
        }
      },
      sendText: async (id: string, text: string) =>
        getEndpoint(self.connected, id).emit('onTextReceived', self.id, text),
    };

    function setInRange(isInRange: boolean) {
      self.isInRange = isInRange;
      for (const other of isInRange ? [] : self.connected) {
        disconnectPair(self, other);
        self.emit('onDisconnected', other.id);
      }
      updateDiscovery();
    }

    return { modules: { nearbyConnections }, setInRange };
  }

  return { addPhone };
}
