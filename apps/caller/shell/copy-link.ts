/** The "Copy link" button, for a caller who has to move to another browser. */
import { getElement } from './elements.ts';

async function copyText(element: HTMLElement): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(element.textContent);
    return true;
  } catch {
    // Android WebViews, which most need this button, refuse the Clipboard API. If the command fails
    // too, the address stays selected for a manual copy.
    getSelection()?.selectAllChildren(element);
    return document.execCommand('copy');
  }
}

export function enableCopyLink(copiedText: string): void {
  getElement('copy-link').hidden = false;
  getElement('copy-button').addEventListener('click', () => {
    const address = getElement('link-address');
    address.textContent = location.origin + location.pathname;
    void copyText(address).then((isCopied) => {
      getElement('copy-status').textContent = isCopied ? copiedText : '';
    });
  });
}
