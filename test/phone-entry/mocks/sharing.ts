/** The clipboard, the cache directory, the photo library and the print dialog. */
import { jest } from '@jest/globals';
import type * as Clipboard from 'expo-clipboard';
import type * as FileSystem from 'expo-file-system';
import type * as MediaLibrary from 'expo-media-library';
import type * as Print from 'expo-print';

export function createSharingMock() {
  const state = {
    clipboard: '',
    files: new Map<string, Buffer>(),
    photos: [] as (Buffer | undefined)[],
    isPhotoAccessGranted: true,
  };
  const printAsync = jest.fn<typeof Print.printAsync>();

  class File implements Pick<FileSystem.File, 'uri' | 'create' | 'write' | 'delete'> {
    uri: string;

    constructor(...parts: ConstructorParameters<typeof FileSystem.File>) {
      this.uri = parts.join('/');
    }

    create() {
      state.files.set(this.uri, Buffer.alloc(0));
    }

    write(...[content, options]: Parameters<FileSystem.File['write']>) {
      state.files.set(this.uri, Buffer.from(content as string, options?.encoding));
    }

    delete() {
      state.files.delete(this.uri);
    }
  }

  const clipboard: Partial<typeof Clipboard> = {
    setStringAsync: async (text) => {
      state.clipboard = text;
      return true;
    },
  };
  const assetClass: Partial<typeof MediaLibrary.Asset> = {
    create: async (uri) => {
      state.photos.push(state.files.get(uri));
      return { id: uri } as MediaLibrary.Asset;
    },
  };
  const mediaLibrary: Partial<typeof MediaLibrary> = {
    Asset: assetClass as typeof MediaLibrary.Asset,
    requestPermissionsAsync: async () =>
      ({ granted: state.isPhotoAccessGranted }) as MediaLibrary.PermissionResponse,
  };

  const libraries = {
    'expo-clipboard': clipboard,
    'expo-file-system': { File, Paths: { cache: 'file:///cache' } },
    'expo-media-library': mediaLibrary,
    'expo-print': { printAsync } satisfies Partial<typeof Print>,
  };
  return { state, printAsync, libraries };
}
