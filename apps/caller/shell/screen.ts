/** The parts of the page that every state has: the status line and the main button. */
import { getElement } from './elements.ts';

/** Longer than a double tap, whose second tap would otherwise cancel the call or ring again. */
const BUTTON_LOCK_MS = 500;

export interface MainButton {
  kind: 'start' | 'end';
  label: string;
  onPress: () => void;
}

export interface ScreenContent {
  /** Selects the layout in the style sheets. */
  phase: 'ready' | 'waiting' | 'talking' | 'outcome';
  status: string;
  button: MainButton | null;
}

export interface Screen {
  show(content: ScreenContent): void;
}

export function createScreen(): Screen {
  const statusElement = getElement('status');
  // One element serves as Call, Cancel, Hang up and Call again, so it keeps the focus throughout.
  const buttonElement = getElement('main-button');
  let currentButton: MainButton | null = null;
  let unlockTimer: number | undefined;

  buttonElement.addEventListener('click', () => {
    if (!buttonElement.hasAttribute('aria-disabled')) currentButton?.onPress();
  });

  function lockButton(): void {
    // The `disabled` attribute would drop the focus.
    buttonElement.setAttribute('aria-disabled', 'true');
    clearTimeout(unlockTimer);
    unlockTimer = window.setTimeout(
      () => buttonElement.removeAttribute('aria-disabled'),
      BUTTON_LOCK_MS,
    );
  }

  return {
    show: ({ phase, status, button }) => {
      document.documentElement.dataset.phase = phase;
      // A live region announces every write, even of the same text.
      if (statusElement.textContent !== status) statusElement.textContent = status;

      buttonElement.hidden = !button;
      if (button) {
        if (currentButton && currentButton.kind !== button.kind) lockButton();
        buttonElement.className = button.kind;
        buttonElement.textContent = button.label;
      }
      currentButton = button;
    },
  };
}
