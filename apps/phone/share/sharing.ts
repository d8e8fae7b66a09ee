/** The system's ways of passing a link on. Cancelling a system dialog is not an error. */
export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  saveImage(pngBase64: string): Promise<'saved' | 'denied'>;
  printHtml(html: string): Promise<void>;
}
