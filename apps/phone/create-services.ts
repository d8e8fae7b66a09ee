/** Wires the services to each other. Each one names the parts that it takes from `parts`. */
import type { CallTransport } from '@call-link/core/call/transport.ts';
import { createWebRtcTransport } from '@call-link/core/call/webrtc/webrtc-transport.ts';
import { parseServerMessage } from '@call-link/core/protocol/signalling-schemas.ts';
import { createConnectivity } from './api/connectivity.ts';
import { createDeviceApi } from './api/device-api.ts';
import { createSignedClient } from './api/signed-client.ts';
import { createCallService } from './calls/call-service.ts';
import { createLine } from './calls/line.ts';
import { createRingDispatcher } from './calls/ring-dispatcher.ts';
import type { SystemCallBuffer } from './calls/system-call-buffer.ts';
import { createDeviceService } from './device/device-service.ts';
import { createHistoryService } from './history/history-service.ts';
import { createLinkDeletion } from './links/link-deletion.ts';
import { createLinkService } from './links/link-service.ts';
import { startActivityReconciler } from './live-activity/activity-reconciler.ts';
import type { ReportError } from './monitoring/report-error.ts';
import { createNearbyService } from './nearby/nearby-service.ts';
import { createNoticeService } from './notices/notice-service.ts';
import { createPermissionService } from './onboarding/permission-service.ts';
import type { Platform } from './platform.ts';
import { createReplyService } from './replies/reply-service.ts';
import type { Services } from './services.ts';
import type { StoredState } from './storage/load-stored-state.ts';
import { createOutbox } from './sync/outbox.ts';
import { createServerQueue } from './sync/server-queue.ts';
import { createSyncService } from './sync/sync-service.ts';
import { createTestRingService } from './test-ring/test-ring-service.ts';

interface ServicesInput {
  platform: Platform;
  storedState: StoredState;
  systemCallBuffer: SystemCallBuffer;
  reportError: ReportError;
}

function createOwnerTransport(platform: Platform): CallTransport {
  return createWebRtcTransport({
    role: 'owner',
    serverUrl: platform.serverUrl,
    platform: platform.webRtc,
    openSocket: platform.openSocket,
    parseMessage: parseServerMessage,
    addNetworkChangeListener: (listener) =>
      platform.network.addListener((isOnline) => {
        if (isOnline) listener();
      }),
  });
}

export function createServices(input: ServicesInput): Services {
  const { platform, storedState, systemCallBuffer, reportError } = input;
  const { clock, deviceStore, linkStore } = storedState;

  const base = { ...platform, ...storedState, reportError };
  const client = createSignedClient(base);
  const api = createDeviceApi({ ...base, client });
  const outbox = createOutbox({ ...base, client });
  const serverQueue = createServerQueue({ api, deviceStore, outbox });
  const linkDeletion = createLinkDeletion({ deviceStore, linkStore, outbox });
  const { syncNow } = createSyncService({ ...base, api, serverQueue, linkDeletion });
  const permissions = createPermissionService(base);
  const line = createLine();
  const parts = { ...base, api, serverQueue, linkDeletion, syncNow, permissions, line };

  const links = createLinkService({ ...parts, getTimezone: () => platform.getTimezone() });
  const calls = createCallService({
    ...parts,
    createTransport: () => createOwnerTransport(platform),
  });
  const testRing = createTestRingService(parts);
  const nearby = createNearbyService({
    ...parts,
    platform: platform.nearby,
    getNickname: () => deviceStore.store.getState().nickname,
  });

  // A ring that started the app is handled before any other work.
  systemCallBuffer.setListener(
    createRingDispatcher({
      systemCalls: platform.systemCalls,
      startCallRing: calls.startRing,
      startTestRing: testRing.startRing,
      onSpeakerChange: calls.handleSpeakerChange,
      reportError,
    }),
  );
  // The sync would delay that ring's keys, and the end of its call syncs anyway.
  if (calls.store.getState().currentCall) outbox.requestFlush();
  else void syncNow();

  for (const linkId of storedState.unregisteredLinkIds) {
    linkDeletion
      .deleteUnknownLink(linkId)
      .catch((error) => reportError('unregistered-link-deletion-failed', error));
  }
  clock.store.subscribe(({ offsetMs }) => {
    deviceStore
      .updateDevice({ clockOffsetMs: offsetMs })
      .catch((error) => reportError('clock-offset-write-failed', error));
  });
  startActivityReconciler({ ...parts, calls });
  platform.localNotices?.startScheduling(parts);

  return {
    platform,
    clock,
    connectivity: createConnectivity(platform.network, reportError),
    device: createDeviceService(parts),
    permissions,
    links,
    history: createHistoryService(parts),
    calls,
    replies: createReplyService(parts),
    testRing,
    notices: createNoticeService({ ...parts, links }),
    nearby,
    outbox,
    syncNow,
    deleteAllData: () => {
      nearby.close();
      return deviceStore.replaceDevice(() => {
        linkStore.clearLinks();
        testRing.resetState();
        // Through the server queue, so that the deletion follows a registration that is in flight.
        void syncNow();
      });
    },
    reportError,
  };
}
