/**
 * Takes the caller through each attempt, and holds what the attempt has opened.
 *
 *   ready -> microphone-prompt -> call -> ended (note, reply) -> microphone-prompt ...
 *                 \-> microphone-help
 */
import {
  createCallerKeyExchange,
  type CallerKeyExchange,
} from '@call-link/core/crypto/key-exchange.ts';
import { FOLLOW_UP_WINDOW_MS } from '@call-link/core/protocol/follow-up.ts';
import { requestMicrophone, type MicrophoneRequest } from '../shell/microphone.ts';
import { loadTicket, storeTicket, type FollowUpTicket } from './follow-up-storage.ts';
import { startFollowUp, type FollowUp } from './follow-up.ts';
import { startLinkCall, type LinkCall } from './link-call.ts';
import { classifyMicrophoneError } from './microphone-problem.ts';
import type { CallOutcome, FollowUpState, PageActions, PageState } from './page-state.ts';

/** Some in-app browsers never show the prompt. The request stays open while the help is shown. */
const MICROPHONE_PROMPT_TIMEOUT_MS = 8_000;

export interface PageController extends PageActions {
  placeCall: (microphone: MicrophoneRequest) => void;
  /** Continues the wait for a reply, if an earlier load of this page began one. */
  resumeFollowUp: () => void;
  /** The page is being closed, or put into the back/forward cache. */
  leavePage: () => void;
}

export function createPageController(
  slug: string,
  onChange: (state: PageState) => void,
): PageController {
  // The first call's keys are generated ahead of the tap. Each set is used once.
  let unusedKeyExchange: CallerKeyExchange | null = createCallerKeyExchange(slug);
  let microphone: MicrophoneRequest | null = null;
  let promptTimer: number | undefined;
  let linkCall: LinkCall | null = null;
  let previousLineRelease = Promise.resolve();
  let followUp: FollowUp | null = null;

  function releaseMicrophone(): void {
    clearTimeout(promptTimer);
    microphone?.release();
    microphone = null;
  }

  function placeCall(request: MicrophoneRequest): void {
    followUp?.stop();
    followUp = null;
    storeTicket(slug, null);
    releaseMicrophone();

    microphone = request;
    onChange({ view: 'microphone-prompt' });
    promptTimer = window.setTimeout(
      () => onChange({ view: 'microphone-help', problem: 'unanswered' }),
      MICROPHONE_PROMPT_TIMEOUT_MS,
    );
    request.track.then(
      (track) => {
        if (microphone === request) ringOwner(track);
      },
      (error: unknown) => {
        if (microphone !== request) return;
        releaseMicrophone();
        onChange({ view: 'microphone-help', problem: classifyMicrophoneError(error) });
      },
    );
  }

  function ringOwner(microphoneTrack: MediaStreamTrack): void {
    clearTimeout(promptTimer);
    const keyExchange = unusedKeyExchange ?? createCallerKeyExchange(slug);
    unusedKeyExchange = null;
    linkCall = startLinkCall({
      slug,
      keyExchange,
      microphoneTrack,
      previousLineRelease,
      onChange: (call) => onChange({ view: 'call', call }),
      onEnd: handleCallEnd,
    });
    previousLineRelease = linkCall.lineRelease;
  }

  function handleCallEnd(outcome: CallOutcome): void {
    linkCall = null;
    releaseMicrophone();
    if (outcome.followUpToken === null) {
      onChange({ view: 'ended', outcome, followUp: null });
      return;
    }
    const ticket = { token: outcome.followUpToken, closesAt: Date.now() + FOLLOW_UP_WINDOW_MS };
    storeTicket(slug, ticket);
    runFollowUp(ticket, (state) => ({ view: 'ended', outcome, followUp: state }));
  }

  function resumeFollowUp(): void {
    const ticket = loadTicket(slug);
    if (ticket) runFollowUp(ticket, (state) => ({ view: 'ready', followUp: state }));
  }

  function runFollowUp(
    ticket: FollowUpTicket,
    toPageState: (state: FollowUpState) => PageState,
  ): void {
    followUp = startFollowUp(ticket, (state) => {
      if (!state.isOpen) storeTicket(slug, null);
      onChange(toPageState(state));
    });
  }

  function hangUp(): void {
    if (linkCall) {
      linkCall.hangUp();
    } else if (microphone) {
      releaseMicrophone();
      onChange({ view: 'ready' });
    }
  }

  return {
    placeCall,
    resumeFollowUp,
    call: () => placeCall(requestMicrophone()),
    hangUp,
    toggleMute: () => linkCall?.toggleMute(),
    resumePlayback: () => linkCall?.resumePlayback(),
    sendNote: (note) => void followUp?.sendNote(note),
    leavePage: () => {
      hangUp();
      followUp?.reportPageClosed();
    },
  };
}
