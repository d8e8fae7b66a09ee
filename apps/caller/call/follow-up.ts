/** The minutes after an unanswered call: sends the caller's note, and polls for the owner's reply. */
import { FOLLOW_UP_POLL_INTERVAL_MS, type Note } from '@call-link/core/protocol/follow-up.ts';
import { sendRequest } from './api.ts';
import type { FollowUpTicket } from './follow-up-storage.ts';
import type { FollowUpState } from './page-state.ts';

export interface FollowUp {
  sendNote(note: Note): Promise<void>;
  /** Tells the owner that the page has gone. If the browser restores it, the next poll undoes this. */
  reportPageClosed(): void;
  /** Ends the follow-up for good, with no further `onChange`. */
  stop(): void;
}

export function startFollowUp(
  { token, closesAt }: FollowUpTicket,
  onChange: (state: FollowUpState) => void,
): FollowUp {
  let state: FollowUpState = { isOpen: true, note: null, reply: null };
  let isStopped = false;
  // Deferred, so that a page which ends its call by unloading never reports itself as open.
  let pollTimer = setTimeout(() => void pollReply(), 0);

  function updateState(changes: Partial<FollowUpState>): void {
    state = { ...state, ...changes };
    if (!isStopped) onChange(state);
  }

  async function pollReply(): Promise<void> {
    const result = await sendRequest('follow-up/poll', { token });
    if (isStopped) return;
    if (result.error === null && result.body.reply !== state.reply) {
      updateState({ reply: result.body.reply });
    }

    const isRefused = result.error === 'follow-up-closed' || result.error === 'invalid-token';
    if (isRefused || Date.now() >= closesAt) updateState({ isOpen: false });
    else pollTimer = setTimeout(() => void pollReply(), FOLLOW_UP_POLL_INTERVAL_MS);
  }

  async function sendNote(note: Note): Promise<void> {
    const previousNote = state.note;
    if (previousNote && previousNote.delivery !== 'failed') return;
    updateState({ note: { id: note, delivery: 'sending' } });

    const { error } = await sendRequest('follow-up/send-note', { token, note });
    if (error === 'note-already-sent') {
      // The previous request arrived, and only its response was lost.
      updateState({ note: { id: previousNote?.id ?? note, delivery: 'sent' } });
    } else {
      updateState({ note: { id: note, delivery: error === null ? 'sent' : 'failed' } });
    }
  }

  function reportPageClosed(): void {
    if (state.isOpen) void sendRequest('follow-up/leave', { token });
  }

  onChange(state);
  return {
    sendNote,
    reportPageClosed,
    stop: () => {
      isStopped = true;
      clearTimeout(pollTimer);
      reportPageClosed();
    },
  };
}
