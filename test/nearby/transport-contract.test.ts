/** The Nearby Talk transport under the contract that the WebRTC transport also passes. */
import type { TransportEvent } from '@call-link/core/call/transport.ts';
import { createCallerKeyExchange } from '@call-link/core/crypto/key-exchange.ts';
import { createNearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { createLocalPeer } from '@call-link/phone/nearby/protocol/beacon.ts';
import type { InviteMessage } from '@call-link/phone/nearby/protocol/messages.ts';
import {
  createNearbyTransport,
  type NearbySide,
} from '@call-link/phone/nearby/transport/nearby-transport.ts';
import {
  startRadioNetwork,
  type RadioNetwork,
} from '@call-link/phone/nearby/transport/radio-network.ts';
import { onTestFinished, test } from 'vitest';
import { TRANSPORT_CONTRACT, type ContractFixture } from '../transport/contract.ts';
import { advanceTime, installVirtualTime, waitUntil } from './support/scenario.ts';
import { createToneAudio } from './support/simulated-audio.ts';

const TONES_HZ = { caller: 750, owner: 1700 };

function createSide(side: NearbySide, network: RadioNetwork, invitation: InviteMessage) {
  const audio = createToneAudio(TONES_HZ[side.role]);
  const peerToneHz = side.role === 'caller' ? TONES_HZ.owner : TONES_HZ.caller;
  const transport = createNearbyTransport({ side, invitation, network, audio, onClosed: () => {} });
  const events: TransportEvent[] = [];
  transport.addListener((event) => events.push(event));
  onTestFinished(() => transport.leave('hang-up'));
  return {
    transport,
    events,
    join: () => transport.join(invitation.sessionId, ''),
    isMicrophoneOpen: () => audio.isOpen,
    isHearingPeer: () => audio.isPlayingTone(peerToneHz),
  };
}

async function createFixture(): Promise<ContractFixture> {
  const medium = createNearbyMedium();
  const [caller, owner] = ['Caller', 'Owner'].map(createLocalPeer);
  const [callerNetwork, ownerNetwork] = [caller, owner].map((localPeer) =>
    startRadioNetwork({
      radios: [medium.createRadio()],
      localPeer,
      onPeersChange: () => {},
      onStatusChange: () => {},
    }),
  );
  await waitUntil(() => ownerNetwork.connect(caller.id).length > 0);
  const [connection] = ownerNetwork.connect(caller.id);
  const invitation: InviteMessage = {
    type: 'invite',
    sessionId: '0123456789abcdef',
    recipientId: owner.id,
    keyCommitment: createCallerKeyExchange(null).keyCommitment,
    sender: caller,
  };
  return {
    caller: createSide({ role: 'caller' }, callerNetwork, invitation),
    owner: createSide({ role: 'owner', connection }, ownerNetwork, invitation),
    waitUntil,
    sleep: advanceTime,
  };
}

installVirtualTime();

test.each(Object.entries(TRANSPORT_CONTRACT))('%s', async (_name, runCase) => {
  await runCase(await createFixture());
});
