import type { Sharing } from '@call-link/phone/share/sharing.ts';
import { createStore } from 'zustand/vanilla';
import { switches } from '../system/switches.ts';

export interface ShareRequest {
  text: string;
  close: () => void;
}

/** What the system's share sheet displays, while it is open. */
export const shareStore = createStore<{ request: ShareRequest | null }>(() => ({ request: null }));

export const sharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),

  shareText: (text) =>
    new Promise((resolve) => {
      function close(): void {
        shareStore.setState({ request: null });
        resolve();
      }
      shareStore.setState({ request: { text, close } });
    }),

  saveImage: (pngBase64) => {
    if (switches.getState().isPhotosDenied) return Promise.resolve('denied');
    const anchor = document.createElement('a');
    anchor.href = `data:image/png;base64,${pngBase64}`;
    anchor.download = 'call-link.png';
    anchor.click();
    return Promise.resolve('saved');
  },

  printHtml: (html) => {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
    const printWindow = window.open(url);
    if (!printWindow) return Promise.reject(new Error('The browser blocked the print window'));
    printWindow.addEventListener('load', () => printWindow.print());
    return Promise.resolve();
  },
};
