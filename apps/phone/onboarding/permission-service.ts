/** The status of each permission, read again whenever the app returns from the system settings. */
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../device/app-lifecycle.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
  type SystemPermissions,
} from './permissions.ts';

/** A status is absent until it has been read for the first time. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface PermissionService {
  store: ReadonlyStore<PermissionStatuses>;
  /** Reads one status from the system, and updates the store. */
  readStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

interface PermissionServiceParts {
  permissions: SystemPermissions;
  lifecycle: AppLifecycle;
  reportError: ReportError;
}

export function createPermissionService(parts: PermissionServiceParts): PermissionService {
  const { permissions, lifecycle, reportError } = parts;
  const store = createStore<PermissionStatuses>(() => ({}));

  function storeStatus(name: PermissionName, status: PermissionStatus): PermissionStatus {
    if (store.getState()[name] !== status) store.setState({ [name]: status });
    return status;
  }

  async function readStatus(name: PermissionName): Promise<PermissionStatus> {
    return storeStatus(name, await permissions.getStatus(name));
  }

  function readAllStatuses(): void {
    for (const name of PERMISSION_NAMES) {
      readStatus(name).catch((error) => reportError('permission-read-failed', error));
    }
  }

  readAllStatuses();
  lifecycle.addListener((isForeground) => {
    if (isForeground) readAllStatuses();
  });

  return {
    store,
    readStatus,
    requestPermission: async (name) => storeStatus(name, await permissions.request(name)),
    openSettings: () => permissions.openSettings(),
  };
}
