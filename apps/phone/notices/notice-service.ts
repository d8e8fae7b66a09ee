import type { ReadonlyStore } from '../state/readonly-store.ts';

export type ExtensionResult = { status: 'extended' } | { status: 'failed'; error: unknown };

export interface NoticesState {
  linkIdToOpen: string | null;
  extensionResult: ExtensionResult | null;
}

export interface NoticeService {
  store: ReadonlyStore<NoticesState>;
  clearLinkToOpen: () => void;
  clearExtensionResult: () => void;
}
