/** The JSON between a dev phone and the Nearby hub: the `Radio` interface, with bytes in base64. */
import type { RadioEvent } from '@call-link/phone/nearby/platform.ts';

export interface RadioSwitches {
  isOutOfRange: boolean;
  isBluetoothOff: boolean;
}

/** Closing the socket stops the radio. */
export type HubCommand =
  | ({ type: 'set-switches' } & RadioSwitches)
  | { type: 'start'; beacon: string }
  | { type: 'connect' | 'disconnect'; address: string }
  | { type: 'send'; address: string; packet: string }
  | { type: 'set-scanning'; isScanning: boolean }
  | { type: 'stop-advertising' };

export type HubEvent =
  Exclude<RadioEvent, { type: 'packet' }> | { type: 'packet'; address: string; packet: string };
