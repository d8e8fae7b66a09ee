/** One TURN server that both sides of a call can reach. */
export interface RelayEndpoint {
  /** Names the relay in a call's row. A built-in relay has a new id on every start. */
  id: string;
  /** `turn:` and `turns:` URLs. */
  urls: string[];
  /** Whether it drops media before Accept. If not, credentials are first issued at Accept. */
  isGated: boolean;
}

/** `ringing` passes ICE and DTLS, `connected` passes media too, `ended` drops the allocations. */
export type RelayCallState = 'ringing' | 'connected' | 'ended';

export interface RelayStatistics {
  callCount: number;
  allocationCount: number;
  forwardedPacketCount: number;
  forwardedByteCount: number;
  droppedPacketCount: number;
}

export const EMPTY_RELAY_STATISTICS: RelayStatistics = {
  callCount: 0,
  allocationCount: 0,
  forwardedPacketCount: 0,
  forwardedByteCount: 0,
  droppedPacketCount: 0,
};

export interface RelayCallActivity {
  callId: string;
  /** Whether both sides have sent a packet within the last 10 seconds. */
  isActive: boolean;
}

/** The relays that this process speaks for: its built-in one, or the configured coturn hosts. */
export interface Relay {
  /** Returns the endpoints that are healthy now, from memory. */
  listHealthyEndpoints(): (RelayEndpoint & { hasCapacity: boolean })[];
  /**
   * Applies a call's stored state to the gate. A state never moves backwards. A call with valid
   * credentials and no state yet counts as `ringing`, so an allocation may precede this call.
   */
  setCallState(callId: string, state: RelayCallState): void;
  /** Returns the calls that this process relays, for lease renewal and gate reconciliation. */
  listCalls(): Promise<RelayCallActivity[]>;
  getStatistics(): Promise<RelayStatistics>;
  close(): Promise<void>;
}
