/** Gives each dev phone, in whatever window or browser, a radio on one simulated medium. */
import type { RadioEvent, RadioSession } from '@call-link/phone/nearby/platform.ts';
import { base64 } from '@scure/base';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import type { HubCommand, HubEvent } from '../phone/nearby/hub-protocol.ts';
import { createNearbyMedium, type SimulatedRadio } from './nearby-medium.ts';

const MAX_COMMAND_BYTES = 1_024;

export interface NearbyHub {
  url: string;
  close(): Promise<void>;
}

function serveRadio(socket: WebSocket, radio: SimulatedRadio): void {
  let session: RadioSession | undefined;

  function sendEvent(event: RadioEvent): void {
    const hubEvent: HubEvent =
      event.type === 'packet' ? { ...event, packet: base64.encode(event.packet) } : event;
    socket.send(JSON.stringify(hubEvent));
  }

  function runCommand(command: HubCommand): void {
    switch (command.type) {
      case 'set-switches':
        radio.setInRange(!command.isOutOfRange);
        return radio.setPowered(!command.isBluetoothOff);
      case 'start':
        session ??= radio.start(command.beacon, sendEvent);
        return;
      case 'connect':
        return session?.connect(command.address);
      case 'disconnect':
        return session?.disconnect(command.address);
      case 'send':
        return session?.send(command.address, base64.decode(command.packet));
      case 'set-scanning':
        return session?.setScanning(command.isScanning);
      case 'stop-advertising':
        return session?.stopAdvertising();
    }
  }

  socket.on('message', (data: Buffer) => {
    try {
      runCommand(JSON.parse(data.toString()) as HubCommand);
    } catch {
      socket.terminate();
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => session?.stop());
}

export async function startNearbyHub(address: { host: string; port: number }): Promise<NearbyHub> {
  const medium = createNearbyMedium();
  const server = new WebSocketServer({ ...address, maxPayload: MAX_COMMAND_BYTES });
  server.on('connection', (socket) => serveRadio(socket, medium.createRadio()));
  await once(server, 'listening');

  return {
    url: `ws://${address.host}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      for (const socket of server.clients) socket.terminate();
      server.close();
      await once(server, 'close');
    },
  };
}
