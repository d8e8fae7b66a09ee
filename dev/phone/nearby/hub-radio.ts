/** The dev phone's stand-in for Bluetooth: a remote control for a radio in the Nearby hub. */
import type { Radio, RadioEvent, RadioSession } from '@call-link/phone/nearby/platform.ts';
import { base64 } from '@scure/base';
import type { HubCommand, HubEvent, RadioSwitches } from './hub-protocol.ts';

export interface HubRadioOptions {
  hubUrl: string;
  switches: { getState(): RadioSwitches; subscribe(listener: () => void): () => void };
}

export function createHubRadio({ hubUrl, switches }: HubRadioOptions): Radio {
  function start(beacon: string, listener: (event: RadioEvent) => void): RadioSession {
    const socket = new WebSocket(hubUrl);
    const queuedCommands: HubCommand[] = [];

    function sendCommand(command: HubCommand): void {
      if (socket.readyState === WebSocket.CONNECTING) queuedCommands.push(command);
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(command));
    }

    function sendSwitches(): void {
      const { isOutOfRange, isBluetoothOff } = switches.getState();
      sendCommand({ type: 'set-switches', isOutOfRange, isBluetoothOff });
    }

    socket.onopen = () => queuedCommands.splice(0).forEach(sendCommand);
    socket.onclose = () => listener({ type: 'status', status: 'unavailable' });
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data as string) as HubEvent;
      listener(event.type === 'packet' ? { ...event, packet: base64.decode(event.packet) } : event);
    };

    const unsubscribe = switches.subscribe(sendSwitches);
    sendSwitches();
    sendCommand({ type: 'start', beacon });

    return {
      connect: (address) => sendCommand({ type: 'connect', address }),
      disconnect: (address) => sendCommand({ type: 'disconnect', address }),
      send: (address, packet) =>
        sendCommand({ type: 'send', address, packet: base64.encode(packet) }),
      setScanning: (isScanning) => sendCommand({ type: 'set-scanning', isScanning }),
      stopAdvertising: () => sendCommand({ type: 'stop-advertising' }),
      stop: () => {
        unsubscribe();
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  }

  return { kind: 'bluetooth', start };
}
