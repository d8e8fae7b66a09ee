/** A call in progress: the timer, "Tap to hear", the safety code and Mute. */
import { SAFETY_EMOJI } from '@call-link/core/crypto/safety-code.ts';
import type { PagePhrases } from '../../languages/phrases.ts';
import type { LiveCall, PageActions } from '../page-state.ts';
import { createCallTimer } from './call-timer.ts';
import { createButton, createElement, createHint } from './element.ts';
import { createIcon } from './icon.ts';

export interface CallView {
  muteButton: HTMLElement;
  /** Returns the elements to show for `call`. */
  render(call: LiveCall): Element[];
  close(): void;
}

function createSafetyCodeCard(safetyCode: string, phrases: PagePhrases): HTMLElement {
  const emojiElements = Array.from(safetyCode, (emoji) => createElement('span', {}, emoji));
  const nameElements = Array.from(safetyCode, (emoji) =>
    createElement('li', {}, phrases.emojiNames[SAFETY_EMOJI.indexOf(emoji)] ?? ''),
  );
  return createElement(
    'section',
    { class: 'card safety-code' },
    createElement('h2', {}, phrases.safetyCode.title),
    // Left to right in every language, so that both screens show the same order.
    createElement(
      'div',
      { dir: 'ltr' },
      // A screen reader would otherwise say each name twice.
      createElement(
        'p',
        { class: 'emoji', 'aria-hidden': 'true', 'data-testid': 'safety-code' },
        ...emojiElements,
      ),
      createElement('ol', {}, ...nameElements),
    ),
    createHint(phrases.safetyCode.hint),
  );
}

/** Serves one call, whose safety code never changes. */
export function createCallView(phrases: PagePhrases, actions: PageActions): CallView {
  const timer = createCallTimer();
  const muteButton = createButton('mute', actions.toggleMute);
  const hearButton = createButton(
    'hear',
    actions.resumePlayback,
    createIcon('speaker'),
    phrases.tapToHear,
  );
  let safetyCodeCard: HTMLElement | null = null;

  return {
    muteButton,
    render: ({ connectedAt, safetyCode, isMuted, isPlaybackBlocked }) => {
      muteButton.setAttribute('aria-pressed', String(isMuted));
      muteButton.replaceChildren(
        createIcon(isMuted ? 'microphoneOff' : 'microphone'),
        phrases.mute,
      );
      timer.setStartTime(connectedAt);
      if (connectedAt === null || safetyCode === null) return [];

      safetyCodeCard ??= createSafetyCodeCard(safetyCode, phrases);
      return isPlaybackBlocked
        ? [timer.element, hearButton, safetyCodeCard]
        : [timer.element, safetyCodeCard];
    },
    close: () => timer.setStartTime(null),
  };
}
