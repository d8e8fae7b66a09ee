/** Draws each `PageState` into the link document. */
import type { Preset } from '@call-link/core/links/presets.ts';
import type { PagePhrases } from '../../languages/phrases.ts';
import { getElement } from '../../shell/elements.ts';
import type { MainButton, Screen, ScreenContent } from '../../shell/screen.ts';
import type { MicrophoneProblem } from '../microphone-problem.ts';
import type {
  CallOutcome,
  FollowUpState,
  LiveCall,
  PageActions,
  PageState,
} from '../page-state.ts';
import { createCallView, type CallView } from './call-view.ts';
import { createHint, setChildren } from './element.ts';
import { getEndingMessage } from './ending-message.ts';
import { createFollowUpView } from './follow-up-view.ts';
import { createMicrophoneHelp } from './microphone-help.ts';

export interface PageViewOptions {
  screen: Screen;
  preset: Preset;
  phrases: PagePhrases;
  actions: PageActions;
}

export interface PageView {
  render(state: PageState): void;
}

interface PageContent extends ScreenContent {
  /** Below the status line. */
  details?: Element[];
  /** Beside the main button. */
  sideControls?: Element[];
}

export function createPageView({ screen, preset, phrases, actions }: PageViewOptions): PageView {
  const copyLink = getElement('copy-link');
  const followUpView = createFollowUpView(preset, phrases, actions);
  let callView: CallView | null = null;

  function getStartButton(label: string): MainButton {
    return { kind: 'start', label, onPress: actions.call };
  }

  function getEndButton(label: string): MainButton {
    return { kind: 'end', label, onPress: actions.hangUp };
  }

  function renderMicrophoneHelp(problem: MicrophoneProblem): PageContent {
    const { title, instructions } = createMicrophoneHelp(problem, phrases);
    return {
      phase: 'outcome',
      status: title,
      details: [instructions, createHint(phrases.otherBrowserHint), copyLink],
      button: getStartButton(phrases.tryAgain),
    };
  }

  function renderCall(call: LiveCall): PageContent {
    callView ??= createCallView(phrases, actions);
    const isAnswered = call.status !== 'calling' && call.status !== 'ringing';
    return {
      phase: call.connectedAt === null ? 'waiting' : 'talking',
      status: phrases[call.status],
      details: callView.render(call),
      sideControls: [callView.muteButton],
      button: getEndButton(isAnswered ? phrases.hangUp : phrases.cancel),
    };
  }

  function renderEnding(outcome: CallOutcome, followUp: FollowUpState | null): PageContent {
    const { title, hint } = getEndingMessage(outcome, phrases, document.documentElement.lang);
    const details = followUp ? followUpView.render(followUp) : [];
    return {
      phase: 'outcome',
      status: title,
      details: hint ? [createHint(hint), ...details] : details,
      button: outcome.reason === 'inactive' ? null : getStartButton(phrases.callAgain),
    };
  }

  function renderContent(state: PageState): PageContent {
    switch (state.view) {
      case 'ready':
        return {
          phase: 'ready',
          status: '',
          details: state.followUp ? followUpView.renderReplyOnly(state.followUp) : [],
          button: getStartButton(phrases.call),
        };
      case 'microphone-prompt':
        return {
          phase: 'waiting',
          status: phrases.waitingForMicrophone,
          button: getEndButton(phrases.cancel),
        };
      case 'microphone-help':
        return renderMicrophoneHelp(state.problem);
      case 'call':
        return renderCall(state.call);
      case 'ended':
        return renderEnding(state.outcome, state.followUp);
    }
  }

  return {
    render: (state) => {
      if (state.view !== 'call') {
        callView?.close();
        callView = null;
      }
      const focusedElement = document.activeElement;
      const { details = [], sideControls = [], ...screenContent } = renderContent(state);
      screen.show(screenContent);
      setChildren(getElement('details'), details);
      setChildren(getElement('side-controls'), sideControls);

      // If the focused control has disappeared, a screen reader would restart from the top.
      if (focusedElement?.getClientRects().length === 0) getElement('status').focus();
      document.querySelector('.reply')?.scrollIntoView({ block: 'nearest' });
    },
  };
}
