/** Wi-Fi with no router: Multipeer Connectivity on iOS, Nearby Connections on Android. */
import { Buffer } from 'buffer';
import * as Nearby from 'expo-nearby-connections';
import { Platform } from 'react-native';
import { getMonotonicTimeMs } from '../../nearby/monotonic-time.ts';
import type { Radio, RadioEvent, RadioSession } from '../../nearby/platform.ts';
import { ignoreRejection } from './ignore-rejection.ts';

const MAX_PACKET_BYTES = 768;
/** The library sends only text, so packets travel in base64. */
const MAX_TEXT_LENGTH = (MAX_PACKET_BYTES * 4) / 3;
/** The only strategy in which every phone may both advertise and connect. iOS ignores it. */
const STRATEGY = Nearby.Strategy.P2P_CLUSTER;
/** Android reports no failure of a connection attempt. */
const CONNECT_TIMEOUT_MS = 5_000;

function startWifiSession(beacon: string, listener: (event: RadioEvent) => void): RadioSession {
  const foundAddresses = new Set<string>();
  const openAddresses = new Set<string>();
  /** iOS only: closed for the app, and still members of the one Multipeer session. */
  const idleAddresses = new Set<string>();
  let attempt: { address: string; startedAtMs: number } | null = null;
  let isScanning = true;
  let isStopped = false;

  function emit(event: RadioEvent): void {
    if (!isStopped) listener(event);
  }

  function isConnecting(address: string): boolean {
    if (attempt?.address !== address) return false;
    return getMonotonicTimeMs() - attempt.startedAtMs < CONNECT_TIMEOUT_MS;
  }

  function handleConnected(address: string): void {
    if (attempt?.address === address) attempt = null;
    if (openAddresses.has(address)) return;
    idleAddresses.delete(address);
    openAddresses.add(address);
    emit({ type: 'connected', address, maxPacketBytes: MAX_PACKET_BYTES });
  }

  function handleLost(address: string): void {
    if (foundAddresses.delete(address)) emit({ type: 'lost', address });
  }

  const subscriptions = [
    Nearby.onPeerFound(({ peerId, name }) => {
      foundAddresses.add(peerId);
      emit({ type: 'found', address: peerId, beacon: name });
    }),
    Nearby.onPeerLost(({ peerId }) => handleLost(peerId)),
    Nearby.onInvitationReceived(({ peerId, name }) => {
      // Android merges two simultaneous attempts by itself. On iOS, only one side may accept.
      const isDuplicate = Platform.OS === 'ios' && isConnecting(peerId) && beacon > name;
      if (isDuplicate) ignoreRejection(Nearby.rejectConnection(peerId));
      else ignoreRejection(Nearby.acceptConnection(peerId));
    }),
    Nearby.onConnected(({ peerId }) => handleConnected(peerId)),
    Nearby.onDisconnected(({ peerId }) => {
      idleAddresses.delete(peerId);
      if (openAddresses.delete(peerId)) emit({ type: 'disconnected', address: peerId });
    }),
    Nearby.onTextReceived(({ peerId, text }) => {
      if (text.length > MAX_TEXT_LENGTH) return;
      if (idleAddresses.has(peerId)) handleConnected(peerId);
      const packet = new Uint8Array(Buffer.from(text, 'base64'));
      emit({ type: 'packet', address: peerId, packet });
    }),
  ];

  Promise.all([
    Nearby.startAdvertise(beacon, STRATEGY),
    Nearby.startDiscovery(beacon, STRATEGY),
  ]).then(
    () => emit({ type: 'status', status: 'on' }),
    () => emit({ type: 'status', status: 'unavailable' }),
  );

  return {
    connect: (address) => {
      if (openAddresses.has(address) || isConnecting(address)) return;
      if (idleAddresses.has(address)) {
        setTimeout(() => handleConnected(address), 0);
        return;
      }
      attempt = { address, startedAtMs: getMonotonicTimeMs() };
      ignoreRejection(Nearby.requestConnection(address));
    },
    disconnect: (address) => {
      if (!openAddresses.delete(address)) return;
      // Multipeer can only disconnect all peers at once.
      if (Platform.OS === 'ios' && openAddresses.size > 0) {
        idleAddresses.add(address);
        return;
      }
      idleAddresses.clear();
      ignoreRejection(Nearby.disconnect(address));
    },
    send: (address, packet) =>
      ignoreRejection(Nearby.sendText(address, Buffer.from(packet).toString('base64'))),
    setScanning: (shouldScan) => {
      if (isScanning === shouldScan) return;
      isScanning = shouldScan;
      if (shouldScan) return ignoreRejection(Nearby.startDiscovery(beacon, STRATEGY));
      // The system forgets what it found, and reports those still in range on the next scan.
      const forgottenAddresses = [...foundAddresses];
      ignoreRejection(Nearby.stopDiscovery().then(() => forgottenAddresses.forEach(handleLost)));
    },
    stopAdvertising: () => ignoreRejection(Nearby.stopAdvertise()),
    stop: () => {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      ignoreRejection(Nearby.stopAdvertise());
      ignoreRejection(Nearby.stopDiscovery());
      ignoreRejection(Nearby.disconnect());
    },
  };
}

export function createWifiRadio(): Radio {
  return { kind: 'wifi', start: startWifiSession };
}
