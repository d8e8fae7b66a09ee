/** What Nearby Talk needs from the device: its radios, and raw audio in both directions. */

/** Audio is mono, signed 16-bit PCM at this rate. */
export const SAMPLE_RATE_HZ = 16_000;

/** The limit of a Multipeer display name, in UTF-8. */
export const MAX_BEACON_BYTES = 63;

/** `unavailable` means that the device lacks the radio, or that it failed to start. */
export type RadioStatus = 'on' | 'off' | 'denied' | 'unavailable';

/** An `address` is one radio's name for another phone. All that a phone sends is untrusted. */
export type RadioEvent =
  | { type: 'status'; status: RadioStatus }
  /** May repeat for an address, also with another `beacon`. */
  | { type: 'found'; address: string; beacon: string }
  | { type: 'lost'; address: string }
  /** Emitted on both sides. The address of an incoming connection may never have been `found`. */
  | { type: 'connected'; address: string; maxPacketBytes: number }
  /** May come late or never for a phone that is out of range. Not emitted for `disconnect`. */
  | { type: 'disconnected'; address: string }
  | { type: 'packet'; address: string; packet: Uint8Array };

/** A running radio. No method throws or emits an event synchronously. */
export interface RadioSession {
  /** Does nothing while `address` is connecting or connected. A failed attempt emits no event. */
  connect(address: string): void;
  disconnect(address: string): void;
  /** Packets arrive in order or not at all. The radio may queue them without a bound. */
  send(address: string, packet: Uint8Array): void;
  /** Scanning competes with voice for airtime. Idempotent. */
  setScanning(isScanning: boolean): void;
  /** Makes this phone undiscoverable, and keeps its connections. */
  stopAdvertising(): void;
  /** Releases the radio. No event follows. */
  stop(): void;
}

export interface Radio {
  kind: 'wifi' | 'bluetooth';
  /** Advertises `beacon`, scans for other phones and accepts their connections. */
  start(beacon: string, listener: (event: RadioEvent) => void): RadioSession;
}

export interface AudioSession {
  /** Appends `samples` to the playback queue. */
  play(samples: Int16Array): void;
  close(): void;
}

export interface NearbyAudio {
  /**
   * Opens the microphone and the speaker, with echo cancellation. `onCapture` receives chunks of
   * any length. Rejects if the microphone cannot be opened.
   */
  open(onCapture: (samples: Int16Array) => void): Promise<AudioSession>;
}

export interface NearbyPlatform {
  /** Fastest first. */
  radios: Radio[];
  audio: NearbyAudio;
  /** Stops the screen from locking by itself, which would stop the radios. */
  setKeepAwake(shouldKeepAwake: boolean): void;
}
