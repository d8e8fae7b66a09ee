/**
 * Nearby Talk as its screen sees it. The radios run only while the screen is open, the app is in
 * the foreground and the permissions are granted, and each run uses a new peer id. On iOS, a
 * connected talk keeps them running in the background until it ends.
 */
import type { Unsubscribe } from '@call-link/core/call/transport.ts';
import type { DevicePlatform } from '@call-link/core/protocol/api.ts';
import { createStore } from 'zustand/vanilla';
import type { Line } from '../calls/line.ts';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import type { PermissionService } from '../onboarding/permission-service.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { SqlExecutor } from '../storage/database.ts';
import type { NearbyPlatform, Radio, RadioStatus } from './platform.ts';
import { createLocalPeer, type Peer } from './protocol/beacon.ts';
import { saveNearbySession } from './session-store.ts';
import { createTalkManager, type Talk, type TalkManager } from './talk-manager.ts';
import {
  getTalkNotice,
  LEFT_APP_NOTICE,
  LINE_IN_USE_NOTICE,
  type TalkNotice,
} from './talk-notice.ts';
import { startRadioNetwork, type RadioNetwork } from './transport/radio-network.ts';

const REQUIRED_PERMISSIONS = ['nearby', 'microphone'] as const;
export type RequiredPermission = (typeof REQUIRED_PERMISSIONS)[number];

export interface NearbyState {
  missingPermission: RequiredPermission | null;
  /** This phone as others see it, or null while it cannot be found. */
  localPeer: Peer | null;
  /** A radio has no entry while it starts. */
  radioStatuses: Partial<Record<Radio['kind'], RadioStatus>>;
  peers: Peer[];
  talk: Talk | null;
  notice: TalkNotice | null;
}

export interface NearbyService {
  store: ReadonlyStore<NearbyState>;
  /** Call when the screen opens. Prompts for each permission that is still undetermined. */
  open: () => void;
  /** Call when the screen closes. Hangs up, and stops the radios. */
  close: () => void;
  invite: (peer: Peer) => void;
  /** Prompts for `missingPermission`, or opens the system settings if it was denied. */
  requestMissingPermission: () => void;
}

interface NearbyServiceOptions {
  os: DevicePlatform;
  platform: NearbyPlatform;
  permissions: PermissionService;
  lifecycle: AppLifecycle;
  line: Line;
  database: SqlExecutor;
  getNickname: () => string;
  reportError: ReportError;
}

export function createNearbyService(options: NearbyServiceOptions): NearbyService {
  const { os, platform, permissions, lifecycle, line, database, reportError } = options;
  const store = createStore<NearbyState>(() => ({
    missingPermission: null,
    localPeer: null,
    radioStatuses: {},
    peers: [],
    talk: null,
    notice: null,
  }));

  let isScreenOpen = false;
  let removeLifecycleListener: Unsubscribe | undefined;
  let running: { network: RadioNetwork; talks: TalkManager } | null = null;
  /** The previous network, which may still be delivering a hang-up. */
  let closingNetwork: RadioNetwork | null = null;

  const reportStartError = (error: unknown): void => reportError('nearby-start-failed', error);

  function startRadios(): void {
    if (running) return;
    closingNetwork?.stop();
    const localPeer = createLocalPeer(options.getNickname());
    store.setState({ localPeer, radioStatuses: {}, peers: [] });

    const network = startRadioNetwork({
      radios: platform.radios,
      localPeer,
      onPeersChange: (peers) => {
        if (running) store.setState({ peers });
      },
      onStatusChange: (kind, status) =>
        store.setState((state) => ({ radioStatuses: { ...state.radioStatuses, [kind]: status } })),
    });
    const talks = createTalkManager({
      network,
      audio: platform.audio,
      localPeer,
      line,
      onTalkStart: (talk) => store.setState({ talk, notice: null }),
      onTalkConnect: (session) => {
        saveNearbySession(database, session).catch((error) =>
          reportError('nearby-save-failed', error),
        );
      },
      onTalkEnd: (talk) => {
        store.setState({ talk: null, notice: getTalkNotice(talk) });
        if (!lifecycle.isForeground()) stopRadios();
      },
    });
    running = { network, talks };
  }

  function stopRadios(): void {
    if (!running) return;
    const { network, talks } = running;
    running = null;
    closingNetwork = network;
    void talks.close().then(() => network.stop());
    // Android pauses timers in the background, so discoverability must not wait for the hang-up.
    network.setScanning(false);
    network.stopAdvertising();
    store.setState({ localPeer: null, peers: [] });
  }

  function isTalking(): boolean {
    return store.getState().talk?.call.getState().hasTalked ?? false;
  }

  /** Without a foreground service, Android silences the microphone and stops the timers. */
  function canRunInBackground(): boolean {
    return os === 'ios' && isTalking();
  }

  async function findMissingPermission(): Promise<RequiredPermission | null> {
    for (const name of REQUIRED_PERMISSIONS) {
      const status = await permissions.readStatus(name);
      if (status === 'denied' || status === 'undetermined') return name;
    }
    return null;
  }

  async function updateRadios(): Promise<void> {
    const missingPermission = await findMissingPermission();
    store.setState({ missingPermission });
    const canRun = lifecycle.isForeground() || canRunInBackground();
    if (isScreenOpen && canRun && !missingPermission) startRadios();
    else stopRadios();
  }

  async function requestUndeterminedPermissions(): Promise<void> {
    for (const name of REQUIRED_PERMISSIONS) {
      const status = await permissions.readStatus(name);
      if (status === 'undetermined' && isScreenOpen) await permissions.requestPermission(name);
    }
    await updateRadios();
  }

  async function requestMissingPermission(): Promise<void> {
    const name = await findMissingPermission();
    if (name && (await permissions.readStatus(name)) === 'denied') await permissions.openSettings();
    else await requestUndeterminedPermissions();
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) return void updateRadios().catch(reportStartError);
    if (canRunInBackground()) return;
    const wasTalking = isTalking();
    stopRadios();
    if (wasTalking) store.setState({ notice: LEFT_APP_NOTICE });
  }

  return {
    store,
    open: () => {
      if (isScreenOpen) return;
      isScreenOpen = true;
      removeLifecycleListener = lifecycle.addListener(handleForegroundChange);
      platform.setKeepAwake(true);
      requestUndeterminedPermissions().catch(reportStartError);
    },
    close: () => {
      if (!isScreenOpen) return;
      isScreenOpen = false;
      removeLifecycleListener?.();
      platform.setKeepAwake(false);
      stopRadios();
      store.setState({ missingPermission: null, notice: null });
    },
    invite: (peer) => {
      if (!running || store.getState().talk) return;
      if (!running.talks.invite(peer)) store.setState({ notice: LINE_IN_USE_NOTICE });
    },
    requestMissingPermission: () => void requestMissingPermission().catch(reportStartError),
  };
}
