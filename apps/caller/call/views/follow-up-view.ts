/** After an unanswered call: the notes to pick from, the note that was sent, and the reply. */
import type { Preset } from '@call-link/core/links/presets.ts';
import { NOTES_BY_PRESET } from '@call-link/core/protocol/follow-up.ts';
import type { PagePhrases } from '../../languages/phrases.ts';
import type { FollowUpState, PageActions } from '../page-state.ts';
import { createButton, createElement, createHint } from './element.ts';

export interface FollowUpView {
  /** Returns the elements to show for `state`. */
  render(state: FollowUpState): Element[];
  /** Like `render` without the notes, for a page that no longer shows the attempt's outcome. */
  renderReplyOnly(state: FollowUpState): Element[];
}

/** Returns a function that renders one card, which a screen reader announces once per text. */
function createMessageCard(className: string, caption: string): (text: string) => HTMLElement {
  const message = createElement('p', { class: 'title' });
  const card = createElement(
    'div',
    { class: `card ${className}`, role: 'alert' },
    createElement('h2', {}, caption),
    message,
  );
  return (text) => {
    if (message.textContent !== text) message.textContent = text;
    return card;
  };
}

export function createFollowUpView(
  preset: Preset,
  phrases: PagePhrases,
  actions: PageActions,
): FollowUpView {
  const noteButtons = NOTES_BY_PRESET[preset].map((note) =>
    createButton('note', () => actions.sendNote(note), phrases.notes[note]),
  );
  const notePicker = createElement(
    'section',
    { class: 'notes' },
    createElement('h2', {}, phrases.leaveNote),
    ...noteButtons,
  );
  const noteError = createElement('p', { role: 'alert' }, phrases.noteFailed);
  const keepOpenHint = createHint(phrases.keepPageOpen);
  const renderReply = createMessageCard('reply', phrases.theyReplied);
  const renderSentNote = createMessageCard('sent-note', phrases.noteSent);

  return {
    render: ({ isOpen, note, reply }) => {
      notePicker.setAttribute('aria-busy', String(note?.delivery === 'sending'));
      const elements: Element[] = [];
      if (reply) elements.push(renderReply(phrases.replies[reply]));
      if (isOpen && note?.delivery === 'failed') elements.push(noteError);
      if (note?.delivery === 'sent') elements.push(renderSentNote(phrases.notes[note.id]));
      else if (isOpen) elements.push(notePicker);
      if (isOpen && !reply) elements.push(keepOpenHint);
      return elements;
    },
    renderReplyOnly: ({ isOpen, reply }) => {
      if (reply) return [renderReply(phrases.replies[reply])];
      return isOpen ? [keepOpenHint] : [];
    },
  };
}
