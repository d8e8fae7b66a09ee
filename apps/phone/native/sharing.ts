import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../share/sharing.ts';

/** From Android 11 on, adding an image needs no permission. */
const ANDROID_11_API_LEVEL = 30;
/** In points. iOS ignores the `@page` margin of the HTML. */
const PRINT_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

export const sharing: Sharing = {
  copyText: async (text) => {
    await setStringAsync(text);
  },

  shareText: async (text) => {
    await Share.share({ message: text });
  },

  saveImage: async (pngBase64) => {
    if (!(await requestSavePermission())) return 'denied';
    const file = new File(Paths.cache, `call-link-${Date.now()}.png`);
    file.create();
    try {
      file.write(pngBase64, { encoding: 'base64' });
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
    return 'saved';
  },

  printHtml: async (html) => {
    try {
      await printAsync({ html, margins: PRINT_MARGINS });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELED_CODE) throw error;
    }
  },
};
