/** The real Nearby Talk service of one phone, with switches for what its system would decide. */
import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { DevicePlatform } from '@call-link/core/protocol/api.ts';
import { createLine } from '@call-link/phone/calls/line.ts';
import { createNearbyService } from '@call-link/phone/nearby/nearby-service.ts';
import type { NearbyAudio, Radio } from '@call-link/phone/nearby/platform.ts';
import { createPermissionService } from '@call-link/phone/onboarding/permission-service.ts';
import type { PermissionName, PermissionStatus } from '@call-link/phone/onboarding/permissions.ts';
import type { SqlExecutor } from '@call-link/phone/storage/database.ts';

export interface NearbyPhoneOptions<Audio> {
  nickname: string;
  radios: Radio[];
  audio: Audio;
  os?: DevicePlatform;
  database?: SqlExecutor;
  permissionStatuses?: Partial<Record<PermissionName, PermissionStatus>>;
}

export function createNearbyPhone<Audio extends NearbyAudio>({
  nickname,
  radios,
  audio,
  os = 'ios',
  database = { execute: async () => [] },
  permissionStatuses = {},
}: NearbyPhoneOptions<Audio>) {
  const system = { isForeground: true, isKeptAwake: false, hasOpenedSettings: false };
  const foregroundChanges = createEmitter<boolean>();
  const lifecycle = {
    isForeground: () => system.isForeground,
    addListener: foregroundChanges.addListener,
  };
  const line = createLine();

  function reportError(code: string, cause: unknown) {
    throw new Error(`reportError was called with ${code}`, { cause });
  }

  const permissions = createPermissionService({
    lifecycle,
    reportError,
    permissions: {
      getStatus: async (name) => permissionStatuses[name] ?? 'granted',
      request: async (name) => (permissionStatuses[name] = 'granted'),
      openSettings: async () => void (system.hasOpenedSettings = true),
    },
  });
  const service = createNearbyService({
    os,
    platform: { radios, audio, setKeepAwake: (isOn) => (system.isKeptAwake = isOn) },
    permissions,
    lifecycle,
    line,
    database,
    getNickname: () => nickname,
    reportError,
  });
  const getState = () => service.store.getState();

  return {
    nickname,
    service,
    audio,
    line,
    system,
    permissionStatuses,
    getState,
    getCall: () => getState().talk!.call,
    getStatus: () => getState().talk?.call.getState().status ?? 'idle',
    listNicknames: () => getState().peers.map((peer) => peer.nickname),
    invite: (other: { nickname: string }) =>
      service.invite(getState().peers.find((peer) => peer.nickname === other.nickname)!),
    setForeground: (isForeground: boolean) => {
      system.isForeground = isForeground;
      foregroundChanges.emit(isForeground);
    },
  };
}
