/** All radios as one network of peers and messages, for as long as the phone keeps one id. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { Radio, RadioEvent, RadioSession, RadioStatus } from '../platform.ts';
import { encodeBeacon, parseBeacon, type Peer } from '../protocol/beacon.ts';
import {
  createConnectionPool,
  type Connection,
  type ConnectionPool,
  type ReceivedMessage,
} from './connection-pool.ts';

export const MAX_PEERS_PER_RADIO = 32;

export interface RadioNetwork extends Pick<RadioSession, 'setScanning' | 'stopAdvertising'> {
  /** Returns the open connections to `peerId`, and starts one on each other radio that sees it. */
  connect(peerId: string): Connection[];
  addMessageListener(listener: (received: ReceivedMessage) => void): Unsubscribe;
  /** `listener` runs whenever a connection opens. */
  addConnectionListener(listener: () => void): Unsubscribe;
  /** Idempotent. */
  stop(): void;
}

interface RadioNetworkOptions {
  radios: Radio[];
  localPeer: Peer;
  /** `peers` holds each phone once, sorted by nickname. */
  onPeersChange: (peers: Peer[]) => void;
  onStatusChange: (kind: Radio['kind'], status: RadioStatus) => void;
}

interface RunningRadio {
  kind: Radio['kind'];
  session: RadioSession;
  connections: ConnectionPool;
  /** In the order in which they were found. */
  peersByAddress: Map<string, Peer>;
}

/** A phone's address can rotate, so the newest one is the most likely to answer. */
function findNewestAddress({ peersByAddress }: RunningRadio, peerId: string): string | undefined {
  return [...peersByAddress].reverse().find(([, peer]) => peer.id === peerId)?.[0];
}

export function startRadioNetwork(options: RadioNetworkOptions): RadioNetwork {
  const { localPeer, onPeersChange, onStatusChange } = options;
  const messages = createEmitter<ReceivedMessage>();
  const connectionOpenings = createEmitter<void>();
  const radios = options.radios.map(startRadio);

  function startRadio(radio: Radio, radioIndex: number): RunningRadio {
    const session = radio.start(encodeBeacon(localPeer), (event) => handleEvent(running, event));
    const running: RunningRadio = {
      kind: radio.kind,
      session,
      connections: createConnectionPool({ session, radioIndex, onMessage: messages.emit }),
      peersByAddress: new Map(),
    };
    return running;
  }

  function publishPeers(): void {
    const sightings = radios.flatMap((radio) => [...radio.peersByAddress.values()]);
    const peers = [...new Map(sightings.map((peer) => [peer.id, peer])).values()];
    onPeersChange(peers.sort((first, second) => first.nickname.localeCompare(second.nickname)));
  }

  function addPeer({ peersByAddress }: RunningRadio, address: string, beacon: string): void {
    if (!peersByAddress.has(address) && peersByAddress.size >= MAX_PEERS_PER_RADIO) return;
    const peer = parseBeacon(beacon);
    if (!peer || peer.id === localPeer.id) return;
    peersByAddress.set(address, peer);
    publishPeers();
  }

  function handleEvent(radio: RunningRadio, event: RadioEvent): void {
    switch (event.type) {
      case 'status':
        if (event.status !== 'on') {
          radio.connections.clear();
          radio.peersByAddress.clear();
          publishPeers();
        }
        return onStatusChange(radio.kind, event.status);
      case 'found':
        return addPeer(radio, event.address, event.beacon);
      case 'lost':
        if (radio.peersByAddress.delete(event.address)) publishPeers();
        return;
      case 'connected':
        radio.connections.add(event.address, event.maxPacketBytes);
        return connectionOpenings.emit();
      case 'disconnected':
        return radio.connections.remove(event.address);
      case 'packet':
        return radio.connections.receivePacket(event.address, event.packet);
    }
  }

  return {
    connect: (peerId) =>
      radios.flatMap((radio) => {
        const address = findNewestAddress(radio, peerId);
        if (address === undefined) return [];
        const connection = radio.connections.get(address);
        if (!connection) radio.session.connect(address);
        return connection ?? [];
      }),
    addMessageListener: messages.addListener,
    addConnectionListener: connectionOpenings.addListener,
    setScanning: (isScanning) => radios.forEach(({ session }) => session.setScanning(isScanning)),
    stopAdvertising: () => radios.forEach(({ session }) => session.stopAdvertising()),
    stop: () => {
      for (const { session, connections } of radios.splice(0)) {
        connections.clear();
        session.stop();
      }
    },
  };
}
